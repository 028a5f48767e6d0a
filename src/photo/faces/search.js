import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { arrangeFaces } from './arrange';

// A view is a square of the photo: its centre `x` and `y`, its `side`, and its `turn` in degrees
// clockwise. The models answer in shares of a view, from 0 to 1.

export const LEAST_SCORE = 0.3;
const TILE_SHARE = 0.6;
const EYES = [range(36, 42), range(42, 48)];

function viewsOf({ width, height }) {
    const whole = { x: width / 2, y: height / 2, side: Math.max(width, height), turn: 0 };
    const side = whole.side * TILE_SHARE;
    const centres = (length) => (length <= side ? [length / 2] : [side / 2, length - side / 2]);
    const tiles = centres(width).flatMap((x) =>
        centres(height).map((y) => ({ x, y, side, turn: 0 })),
    );
    return [whole, ...tiles];
}

const inPhoto = (box, view) => ({
    x: view.x + (box.x - 0.5) * view.side,
    y: view.y + (box.y - 0.5) * view.side,
    w: box.w * view.side,
    h: box.h * view.side,
    score: box.score,
});

function areSameFace(a, b) {
    const across = Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
    const down = Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
    return across > 0 && across * down > 0.5 * Math.min(a.w * a.h, b.w * b.h);
}

function rollOf(landmarks) {
    const [left, right] = EYES.map((eye) => ({
        x: meanBy(eye, (index) => landmarks[index].x),
        y: meanBy(eye, (index) => landmarks[index].y),
    }));
    return (Math.atan2(right.y - left.y, right.x - left.x) * 180) / Math.PI;
}

export async function searchForFaces(size, { boxesIn, landmarksIn }) {
    const views = viewsOf(size);
    const found = (await boxesIn(views)).flatMap((boxes, index) =>
        boxes.map((box) => inPhoto(box, views[index])),
    );
    const distinct = [];
    for (const box of sortBy(found, ({ score }) => -score)) {
        if (box.score >= 0.5 && !distinct.some((kept) => areSameFace(kept, box)))
            distinct.push(box);
    }
    const faces = arrangeFaces(distinct);
    const landmarks = await landmarksIn(
        faces.map(({ x, y, w, h }) => ({
            x: x + w / 2,
            y: y + h / 2,
            side: Math.max(w, h),
            turn: 0,
        })),
    );
    return faces.map(({ score, ...box }, index) => ({ ...box, roll: rollOf(landmarks[index]) }));
}
