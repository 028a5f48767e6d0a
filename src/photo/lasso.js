import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { boundsOf, outOfCrop } from './geometry';
import { PHOTO_LIMITS } from './layer';
import { simplified } from './polygon';

// In shares of the crop's longer side.
const SMALLEST_LOOP = 0.04;
const TOLERANCE = 0.001;

/** The area that a stroke goes round, over its length: near 0 for a tap or a straight line. */
function thicknessOf(points) {
    const [originX, originY] = points[0];
    const swept = points.slice(1).reduce((sum, [x, y], index) => {
        const [lastX, lastY] = points[index];
        return (
            sum + Math.abs((lastX - originX) * (y - originY) - (x - originX) * (lastY - originY))
        );
    }, 0);
    const { w, h } = boundsOf(points);
    return swept / 2 / Math.max(w, h, 1);
}

/** The `lassoPath` for a finger's stroke, measured in the crop, or null if it encloses nothing. */
export function lassoFrom(stroke, crop) {
    const side = Math.max(crop.w, crop.h);
    const inCrop = stroke.map(([x, y]) => [clamp(x, 0, crop.w), clamp(y, 0, crop.h)]);
    let points;
    for (let tolerance = side * TOLERANCE; ; tolerance *= 1.5) {
        points = simplified(inCrop, tolerance);
        if (points.length <= PHOTO_LIMITS.lassoPoints) break;
    }
    if (points.length < 3 || thicknessOf(points) < side * SMALLEST_LOOP) return null;
    return points.map((point) => outOfCrop(crop, point).map((value) => round(value, 2)));
}
