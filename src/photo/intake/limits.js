import { AppError } from '../../utilities/errors';
import { PHOTO_LIMITS } from '../layer';
import { sizeWithin } from '../skia';

const MAX_MEGAPIXELS = 200;
export const JPEG_QUALITY = 92;

export const unreadablePhoto = (cause) =>
    new AppError('unreadablePhoto', "Couldn't open this photo", cause);

export const damagedPhoto = () =>
    unreadablePhoto('The file is damaged or incomplete. Choose another photo.');

/** Judges the size that a file's header states, so that nothing is decoded to refuse it. */
export function refuseOversize({ width, height }) {
    const megapixels = Math.ceil((width * height) / 1e6);
    if (megapixels <= MAX_MEGAPIXELS) return;
    throw new AppError(
        'photoTooLarge',
        'This photo is too large',
        `It has ${megapixels} megapixels, and the limit is ${MAX_MEGAPIXELS}. Choose a smaller copy.`,
    );
}

export const needsShrinking = ({ width, height }) =>
    Math.max(width, height) > PHOTO_LIMITS.sourceSide;

export const storedSize = ({ width, height }) =>
    needsShrinking({ width, height })
        ? sizeWithin({ width, height }, PHOTO_LIMITS.sourceSide)
        : { width, height };

/** Cameras' formats stay compact; any other may be transparent, which only PNG keeps. */
export const storedExtension = (format) => (/jpe?g|hei[cf]|dng/i.test(format) ? 'jpg' : 'png');
