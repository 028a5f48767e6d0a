import { File, Paths } from 'expo-file-system';
import attempt from 'lodash/attempt';
import { writeFailure } from './storageFailure';

// The system keeps some blocks back, so writes fail before free space reaches zero.
const RESERVE_BYTES = 4 * 1024 * 1024;

/** iOS words its errors in the user's language, so on a phone the free space is asked too. */
export const phoneWriteFailure = (error, size) =>
    writeFailure(error, (Paths.availableDiskSpace ?? Infinity) < size + RESERVE_BYTES);

/** Writes all of `bytes` to a file in `folder` and returns it, or throws and leaves no file. */
export function writeWhole(folder, name, bytes) {
    const file = new File(folder, name);
    try {
        folder.create({ idempotent: true, intermediates: true });
        file.write(bytes);
        // On a filling disk Android stops short without saying so.
        if (file.size !== bytes.length) throw new Error('No space left on device');
        return file;
    } catch (error) {
        const failure = phoneWriteFailure(error, bytes.length);
        attempt(() => file.delete());
        throw failure;
    }
}
