import { PHOTO_LIMITS } from '../src/photo/layer';

/** As long as a lasso can be in storage: the most points, none of them rounded. */
export const longestLasso = (side = PHOTO_LIMITS.sourceSide) =>
    Array.from({ length: PHOTO_LIMITS.lassoPoints }, (_, at) => {
        const angle = (2 * Math.PI * (at + 0.1)) / PHOTO_LIMITS.lassoPoints;
        return [Math.cos(angle), Math.sin(angle)].map((unit) => side * (0.5 + unit / 4));
    });
