import {
    centreOf,
    cornersOf,
    cropAround,
    keptInside,
    nearestQuarter,
    partOfCrop,
    photoBox,
    showsPoint,
} from './geometry';

export const SMALLEST_CROP = 24;
// A strip any thinner would have no room for its corner handles.
const LONGEST_RATIO = 6;
const HALVINGS = 16;

const withinTurn = (degrees) => ((((degrees + 180) % 360) + 360) % 360) - 180;

/** The changes for a crop made by hand. A lasso that it no longer shows any of is dropped. */
export function cropChanges({ lassoPath }, crop) {
    const lassoShows = lassoPath?.some((point) => showsPoint(crop, point));
    return { crop, faceIndex: null, lassoPath: lassoShows ? lassoPath : null };
}

/** The same part of the photo, a quarter turn clockwise. */
export const quarterTurned = (crop) =>
    cropAround(centreOf(crop), crop.h, crop.w, withinTurn(crop.rotation + 90));

/** The degrees, from -45 to 45, by which a crop is off its quarter turn. */
export const tiltOf = (crop) => crop.rotation - nearestQuarter(crop.rotation);

export const tilted = (crop, photo, tilt) =>
    keptInside({ ...crop, rotation: nearestQuarter(crop.rotation) + tilt }, photo);

/** A crop as long as this one, `ratio` times as wide as it is high. */
export function withRatio(crop, photo, ratio) {
    const side = Math.max(crop.w, crop.h);
    const [w, h] = ratio >= 1 ? [side, side / ratio] : [side * ratio, side];
    return keptInside(cropAround(centreOf(crop), w, h, crop.rotation), photo);
}

/** The largest share from 0 to 1 that is `allowed`, given that 0 is. */
function furthest(allowed) {
    if (allowed(1)) return 1;
    let share = 0;
    for (let halving = 1; halving <= HALVINGS; halving++) {
        if (allowed(share + 2 ** -halving)) share += 2 ** -halving;
    }
    return share;
}

/**
 * Drags a corner by `[dx, dy]`, measured in the crop, as far as the photo allows. `corner` is
 * [0 or 1, 0 or 1] from the top left. With `locked`, the proportions stay.
 */
export function withCornerMoved(crop, photo, { corner: [right, bottom], by: [dx, dy], locked }) {
    const start = keptInside(crop, photo);
    const grown = (wider, higher) => {
        const [w, h] = [start.w + wider, start.h + higher];
        return partOfCrop(start, { x: right ? 0 : -wider, y: bottom ? 0 : -higher, w, h });
    };
    const smallest = Math.min(SMALLEST_CROP, start.w, start.h);
    const longest = Math.max(LONGEST_RATIO, start.w / start.h, start.h / start.w);
    const allowed = (next) =>
        Math.min(next.w, next.h) >= Math.max(smallest, Math.max(next.w, next.h) / longest) &&
        cornersOf(next).every((point) => showsPoint(photoBox(photo), point));

    const [wider, higher] = [right ? dx : -dx, bottom ? dy : -dy];
    if (locked) {
        const growth = (wider * start.w + higher * start.h) / (start.w ** 2 + start.h ** 2);
        const scaled = (share) => grown(start.w * growth * share, start.h * growth * share);
        return scaled(furthest((share) => allowed(scaled(share))));
    }
    // Both sides go together until one is stopped; then each goes on alone.
    const both = furthest((share) => allowed(grown(wider * share, higher * share)));
    const onward = (share) => both + (1 - both) * share;
    const across =
        wider * onward(furthest((share) => allowed(grown(wider * onward(share), higher * both))));
    const down =
        higher * onward(furthest((share) => allowed(grown(across, higher * onward(share)))));
    return grown(across, down);
}
