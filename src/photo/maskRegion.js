import { boundsOf, centreOf, cornersOf, overlapOf, photoBox, showsPoint } from './geometry';

// The model loses hair on a tight crop, so it is shown the surroundings too.
const SURROUNDINGS = 2.2;
// A mask is a few hundred pixels wide, and too coarse for a much smaller crop than it was made for.
const SMALLEST_SHARE = 0.2;

/** The part of the photo in which to look for the subject of `crop`, in whole pixels. */
export function maskRegionFor(crop, photo) {
    const [centreX, centreY] = centreOf(crop);
    const reach = (Math.max(crop.w, crop.h) * SURROUNDINGS) / 2;
    const [x, y] = [Math.floor(centreX - reach), Math.floor(centreY - reach)];
    const side = Math.ceil(2 * reach) + 1;
    return overlapOf({ x, y, w: side, h: side }, photoBox(photo)) ?? photoBox(photo);
}

/** Whether a mask found in `region` will do for `crop`, or must be found again. */
export function regionServes(region, crop, photo) {
    const ideal = maskRegionFor(crop, photo);
    const needed = overlapOf(boundsOf(cornersOf(crop)), photoBox(photo)) ?? ideal;
    const covers = (point) => showsPoint({ ...region, rotation: 0 }, point);
    return (
        cornersOf({ ...needed, rotation: 0 }).every(covers) &&
        ideal.w * ideal.h >= SMALLEST_SHARE * region.w * region.h
    );
}
