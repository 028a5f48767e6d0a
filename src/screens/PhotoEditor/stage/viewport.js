import { intoCrop } from '../../../photo/geometry';
import { TOUCH } from '../../../styles/common';

/** Room round a crop frame for its handles. */
export const CROP_INSET = TOUCH / 2;

/** How a crop lies in a square stage of `size`, `inset` from its sides: `scale` and the `frame`. */
export function viewportOf(crop, size, inset = 0) {
    const scale = (size - 2 * inset) / Math.max(crop.w, crop.h);
    const [w, h] = [crop.w * scale, crop.h * scale];
    const frame = { x: (size - w) / 2, y: (size - h) / 2, w, h };
    const fromCrop = ([x, y]) => [frame.x + x * scale, frame.y + y * scale];
    return {
        crop,
        size,
        scale,
        frame,
        fromCrop,
        fromSource: (point) => fromCrop(intoCrop(crop, point)),
        toCrop: ([x, y]) => [(x - frame.x) / scale, (y - frame.y) / scale],
    };
}
