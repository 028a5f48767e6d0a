import sortBy from 'lodash/sortBy';
import { AppError } from '../../utilities/errors';

const MAX_FACES = 20;

/** The largest faces that a photo may have boxed, from left to right. */
export function arrangeFaces(faces) {
    const largest = sortBy(faces, ({ w, h }) => -w * h).slice(0, MAX_FACES);
    return sortBy(largest, [({ x, w }) => x + w / 2, 'y']);
}

export const detectionFailure = () =>
    new AppError(
        'detectorFailed',
        "Couldn't look for faces",
        'The face detector failed. Try again, or crop by hand.',
    );
