import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { nearestQuarter, turned } from '../../../photo/geometry';
import { STICKER_LIMITS, STICKER_SIDE } from '../../../sticker/record';

const CENTRE = STICKER_SIDE / 2;
const SNAP_PIXELS = 10;
const SNAP_DEGREES = 4;
// Thin text is easier to grab with a little room around it.
const REACH = 16;

/** The topmost layer under a point of the sticker, or null. */
export function layerAt(layers, point) {
    const isUnder = ({ cx, cy, w, h, rotation }) => {
        const [x, y] = turned([point.x - cx, point.y - cy], -rotation);
        return Math.abs(x) <= w / 2 + REACH && Math.abs(y) <= h / 2 + REACH;
    };
    return ['text', 'photo'].find((name) => layers[name] && isUnder(layers[name])) ?? null;
}

const snapped = (value, to, within) => (Math.abs(value - to) <= within ? to : value);

/** A layer after a drag, pinch and turn. Its centre stays on the canvas, so it cannot be lost. */
export function movedLayer(layer, { dx = 0, dy = 0, zoom = 1, turn = 0 }) {
    const { offset, scale: scales } = STICKER_LIMITS.transform;
    const { transform } = layer;
    const place = (centre) => snapped(clamp(centre, 0, STICKER_SIDE), CENTRE, SNAP_PIXELS);
    const cx = dx ? place(layer.cx + dx) : layer.cx;
    const cy = dy ? place(layer.cy + dy) : layer.cy;
    const scale = clamp(round(transform.scale * zoom, 3), scales.min, scales.max);
    const degrees = transform.rotation + turn;
    const level = snapped(degrees, nearestQuarter(degrees), SNAP_DEGREES);
    const rotation = round(level - 360 * Math.round(level / 360), 1) + 0;
    const shift = (from, by) => clamp(round(from + by, 2), offset.min, offset.max) + 0;

    return {
        cx,
        cy,
        w: (layer.w * scale) / transform.scale,
        h: (layer.h * scale) / transform.scale,
        rotation,
        transform: {
            x: shift(transform.x, cx - layer.cx),
            y: shift(transform.y, cy - layer.cy),
            scale,
            rotation,
        },
    };
}

/** The change to a design that gives one of its layers a transform. */
export const placing = (design, name, transform) =>
    name === 'text' ? { textTransform: transform } : { photo: { ...design.photo, transform } };
