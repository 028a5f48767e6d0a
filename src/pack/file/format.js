import { AppError } from '../../utilities/errors';
import { cutToUnits } from '../../utilities/text';

const MB = 1024 * 1024;
const DETAIL_UNITS = 200;

export const FORMAT_VERSION = 1;
export const MANIFEST_NAME = 'manifest.json';

/** The largest pack that the app can export, 30 photos of pure noise, is 68 MB in 32 files. */
export const PACK_FILE_LIMITS = {
    archiveBytes: 100 * MB,
    entries: 500,
    unpackedBytes: 100 * MB,
    manifestBytes: 2 * MB,
    imageBytes: 5 * MB,
    imageSide: 1024,
};

export const megabytes = (bytes) => `${bytes / MB} MB`;

/** `cause` may quote the file, so it is cut to what a dialog can show. */
export const invalidPack = (cause) =>
    new AppError('invalidPackFile', 'Not a valid pack file', cutToUnits(cause, DETAIL_UNITS));
