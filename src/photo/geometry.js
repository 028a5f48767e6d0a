import clamp from 'lodash/clamp';

// A crop is a `w` by `h` window at `x`, `y` in source pixels, behind which the photo is turned
// `rotation` degrees clockwise about the window's centre. "In the crop" means measured from the
// window's top left corner, along its sides.

/** Turns a vector `degrees` clockwise, with y pointing down. */
export function turned([x, y], degrees) {
    const angle = (degrees * Math.PI) / 180;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    return [x * cos - y * sin, x * sin + y * cos];
}

export const nearestQuarter = (degrees) => Math.round(degrees / 90) * 90 || 0;

export const centreOf = ({ x, y, w, h }) => [x + w / 2, y + h / 2];

export const cropAround = ([x, y], w, h, rotation) => ({
    x: x - w / 2,
    y: y - h / 2,
    w,
    h,
    rotation,
});

export function intoCrop(crop, [x, y]) {
    const [centreX, centreY] = centreOf(crop);
    const [dx, dy] = turned([x - centreX, y - centreY], crop.rotation);
    return [dx + crop.w / 2, dy + crop.h / 2];
}

export function outOfCrop(crop, [x, y]) {
    const [centreX, centreY] = centreOf(crop);
    const [dx, dy] = turned([x - crop.w / 2, y - crop.h / 2], -crop.rotation);
    return [centreX + dx, centreY + dy];
}

/** The crop that shows `box`, which is measured in `crop`. */
export const partOfCrop = (crop, box) =>
    cropAround(outOfCrop(crop, centreOf(box)), box.w, box.h, crop.rotation);

export function boundsOf(points) {
    const xs = points.map(([x]) => x);
    const ys = points.map(([, y]) => y);
    const [x, y] = [Math.min(...xs), Math.min(...ys)];
    return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
}

export const cornersOf = (crop) =>
    [
        [0, 0],
        [crop.w, 0],
        [crop.w, crop.h],
        [0, crop.h],
    ].map((corner) => outOfCrop(crop, corner));

export const photoBox = ({ width, height }) => ({ x: 0, y: 0, w: width, h: height, rotation: 0 });

/** The part that two boxes share, or null. */
export function overlapOf(one, other) {
    const [x, y] = [Math.max(one.x, other.x), Math.max(one.y, other.y)];
    const w = Math.min(one.x + one.w, other.x + other.w) - x;
    const h = Math.min(one.y + one.h, other.y + other.h) - y;
    return w > 0 && h > 0 ? { x, y, w, h } : null;
}

const ROUNDING = 1e-6;

export function showsPoint(crop, point) {
    const [x, y] = intoCrop(crop, point);
    return Math.min(x, y, crop.w - x, crop.h - y) >= -ROUNDING;
}

/** The smallest crop at `rotation` that shows the whole photo. */
export function wholeCrop({ width, height }, rotation = 0) {
    const { w, h } = boundsOf(cornersOf({ ...photoBox({ width, height }), rotation }));
    return cropAround([width / 2, height / 2], w, h, rotation);
}

/** The nearest crop of the same proportions with no empty corner: moved, and smaller if need be. */
export function keptInside(crop, { width, height }) {
    const bounds = boundsOf(cornersOf(crop));
    const scale = Math.min(1, width / bounds.w, height / bounds.h);
    const [reachX, reachY] = [(bounds.w * scale) / 2, (bounds.h * scale) / 2];
    const [x, y] = centreOf(crop);
    const centre = [clamp(x, reachX, width - reachX), clamp(y, reachY, height - reachY)];
    return cropAround(centre, crop.w * scale, crop.h * scale, crop.rotation);
}

/** Makes a canvas that counts in the crop count in source pixels. */
export function enterSource(canvas, crop) {
    const [x, y] = centreOf(crop);
    canvas.translate(crop.w / 2, crop.h / 2);
    canvas.rotate(crop.rotation, 0, 0);
    canvas.translate(-x, -y);
}

/** SVG path data for a closed polygon. */
export const polygonPath = (points) =>
    `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`;
