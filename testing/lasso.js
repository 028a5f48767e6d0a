import { PHOTO_LIMITS } from '../src/photo/layer';

/** As long as a lasso can be in storage: the most points, none of them rounded. */
export const longestLasso = () =>
    Array.from({ length: PHOTO_LIMITS.lassoPoints }, (_, at) => {
        const angle = (2 * Math.PI * (at + 0.1)) / PHOTO_LIMITS.lassoPoints;
        return [2048 + 1000 * Math.cos(angle), 2048 + 1000 * Math.sin(angle)];
    });
