import { AppError } from '../utilities/errors';

// No platform has a code for a full disk. These are the words of Linux, SQLite and browsers.
const FULL_DISK = /ENOSPC|No space left|SQLITE_FULL|disk is full|QuotaExceeded/i;

/** A failed write in the user's words. `isFull` is for a caller that knows the cause already. */
export function writeFailure(error, isFull = false) {
    return isFull || FULL_DISK.test(`${error?.name} ${error?.message}`)
        ? new AppError('noSpace', 'Not enough storage', 'Free some space and try again.')
        : new AppError('writeFailed', "Couldn't save", error?.message);
}

export const readFailure = (error) =>
    new AppError('readFailed', "Couldn't read a saved file", error?.message);
