// A matrix is Skia's nine numbers, row by row. A box is { x, y, w, h }.

export const IDENTITY = [1, 0, 0, 0, 1, 0, 0, 0, 1];

const RADIANS = Math.PI / 180;

/** Does `n`, then `m`. */
export const multiply = (m, n) => [
    m[0] * n[0] + m[1] * n[3],
    m[0] * n[1] + m[1] * n[4],
    m[0] * n[2] + m[1] * n[5] + m[2],
    m[3] * n[0] + m[4] * n[3],
    m[3] * n[1] + m[4] * n[4],
    m[3] * n[2] + m[4] * n[5] + m[5],
    0,
    0,
    1,
];

export const scaledTo = (scale, x, y) => [scale, 0, x, 0, scale, y, 0, 0, 1];

export const mapPoint = (m, [x, y]) => [m[0] * x + m[1] * y + m[2], m[3] * x + m[4] * y + m[5]];

/** The matrix that gives `box` a pose. A pivot of -1 or 1 is a side of the box. */
export function poseMatrix(pose, box) {
    const { x = 0, y = 0, turn = 0, scale = 1, scaleX = 1, scaleY = 1, skew = 0, slope = 0 } = pose;
    const pivotX = box.x + (box.w * (1 + (pose.pivotX ?? 0))) / 2;
    const pivotY = box.y + (box.h * (1 + (pose.pivotY ?? 0))) / 2;
    const cos = Math.cos(turn * RADIANS);
    const sin = Math.sin(turn * RADIANS);
    const a = cos * scale * scaleX;
    const c = sin * scale * scaleX + slope * a;
    const b = (-cos * skew - sin) * scale * scaleY;
    const d = (cos - sin * skew) * scale * scaleY + slope * b;
    const tx = pivotX + x - a * pivotX - b * pivotY;
    const ty = pivotY + y - c * pivotX - d * pivotY;
    return [a, b, tx, c, d, ty, 0, 0, 1];
}

/** The bounds under `m` of `box` with a round edge of `pad`. */
export function mapBox(m, box, pad = 0) {
    const cx = box.x + box.w / 2;
    const cy = box.y + box.h / 2;
    const w = Math.abs(m[0]) * box.w + Math.abs(m[1]) * box.h + 2 * pad * Math.hypot(m[0], m[1]);
    const h = Math.abs(m[3]) * box.w + Math.abs(m[4]) * box.h + 2 * pad * Math.hypot(m[3], m[4]);
    const x = m[0] * cx + m[1] * cy + m[2] - w / 2;
    const y = m[3] * cx + m[4] * cy + m[5] - h / 2;
    return { x, y, w, h };
}

export function boundsAround(boxes) {
    let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const { x, y, w, h } of boxes) {
        left = Math.min(left, x);
        top = Math.min(top, y);
        right = Math.max(right, x + w);
        bottom = Math.max(bottom, y + h);
    }
    return { x: left, y: top, w: right - left, h: bottom - top };
}

export const grown = ({ x, y, w, h }, by) => ({
    x: x - by,
    y: y - by,
    w: w + 2 * by,
    h: h + 2 * by,
});

export const isInside = (box, room) =>
    box.x >= room.x &&
    box.y >= room.y &&
    box.x + box.w <= room.x + room.w &&
    box.y + box.h <= room.y + room.h;

/** The least shrinking, to no more than `largest`, and shifting that puts `box` in `room`. */
export function intoRoom(box, room, largest = 1) {
    const scale = Math.min(largest, room.w / box.w, room.h / box.h);
    const shift = (start, length, roomStart, roomLength) => {
        const wanted = start + (length * (1 - scale)) / 2;
        const last = roomStart + roomLength - length * scale;
        return Math.max(roomStart, Math.min(last, wanted)) - start * scale;
    };
    return scaledTo(
        scale,
        shift(box.x, box.w, room.x, room.w),
        shift(box.y, box.h, room.y, room.h),
    );
}

/** Drops what no eye can see, so that poses that look alike are equal. */
export const rounded = (m) => [
    Math.round(m[0] * 4096) / 4096,
    Math.round(m[1] * 4096) / 4096,
    Math.round(m[2] * 16) / 16,
    Math.round(m[3] * 4096) / 4096,
    Math.round(m[4] * 4096) / 4096,
    Math.round(m[5] * 16) / 16,
    0,
    0,
    1,
];
