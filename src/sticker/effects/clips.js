import range from 'lodash/range';
import { cosine, sine } from './curves';

// A clip is a list of polygons, in units that run from -1 to 1 across what moves.

const BEYOND = 1.2;

/** The part from `start` to `end` along a direction, leaning by `slant`. */
export function band(start, end, { dx, dy }, slant = 0) {
    const corner = (along, across) => {
        const shifted = along - slant * across;
        return dx ? [shifted * dx, across] : [across, shifted * dy];
    };
    return [
        corner(start, -BEYOND),
        corner(end, -BEYOND),
        corner(end, BEYOND),
        corner(start, BEYOND),
    ];
}

/** A true circle whatever the proportions of the box. `radius` is in pixels. */
export const disc = (u, v, radius, { w, h }) =>
    range(40).map((at) => [
        u + (2 * radius * cosine(at / 40)) / w,
        v + (2 * radius * sine(at / 40)) / h,
    ]);

/** Everything below the line whose height is `levelAt(u)`. */
export const below = (levelAt) => [
    ...range(49).map((at) => [at / 24 - 1, levelAt(at / 24 - 1)]),
    [1, 2],
    [-1, 2],
];

/** Overlays that stripe the letters in each colour in turn, moved on by `shift` whole sets. */
export function stripes(colors, width, shift, direction, slant) {
    const period = width * colors.length;
    const sets = range(-Math.ceil(1.6 / period) - 2, Math.ceil(1.6 / period) + 1);
    return colors.map((overlay, at) => ({
        overlay,
        clip: sets.map((set) => {
            const start = (set + shift) * period + at * width;
            return band(start, start + width + 0.01, direction, slant);
        }),
    }));
}
