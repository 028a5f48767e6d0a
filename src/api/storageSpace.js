import { Paths } from 'expo-file-system';
import { writeFailure } from './storageFailure';

// The system keeps some blocks back, so writes fail before free space reaches zero.
const RESERVE_BYTES = 4 * 1024 * 1024;

/** iOS words its errors in the user's language, so on a phone the free space is asked too. */
export const phoneWriteFailure = (error, size) =>
    writeFailure(error, (Paths.availableDiskSpace ?? Infinity) < size + RESERVE_BYTES);
