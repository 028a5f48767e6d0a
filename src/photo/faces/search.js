import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { arrangeFaces } from './arrange';

// A view is a square of the photo: its centre `x` and `y`, its `side`, and its `turn` in degrees
// clockwise. The models look at one view at a time and answer in shares of it, from 0 to 1.

const TILE_SHARE = 0.6;
const TILE_RIM = 0.01;
const EYE_LANDMARKS = [range(36, 42), range(42, 48)];
const HEAD_MARGIN = 1;
const MOST_LOOKS = 4;
const LEVEL_ENOUGH = 4;

/** Overlapping close-ups, since the model sees only 512 pixels and a crowd's faces are small. */
function tilesOf({ width, height }) {
    const side = Math.max(width, height) * TILE_SHARE;
    const centres = (length) => (length <= side ? [length / 2] : [side / 2, length - side / 2]);
    return centres(width).flatMap((x) => centres(height).map((y) => ({ x, y, side, turn: 0 })));
}

const inPhoto = (box, view) => ({
    x: view.x + (box.x - 0.5) * view.side,
    y: view.y + (box.y - 0.5) * view.side,
    w: box.w * view.side,
    h: box.h * view.side,
    score: box.score,
});

/** Whether a box runs into a side of the view beyond which the photo goes on. */
function isCutOff({ x, y, w, h }, view, { width, height }) {
    const reach = view.side * (0.5 - TILE_RIM);
    const isCutAlong = (start, end, centre, length) =>
        (start < centre - reach && centre - view.side / 2 > 1) ||
        (end > centre + reach && centre + view.side / 2 < length - 1);
    return isCutAlong(x, x + w, view.x, width) || isCutAlong(y, y + h, view.y, height);
}

function areOneFace(a, b) {
    const across = Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
    const down = Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
    return across > 0 && across * down > Math.min(a.w * a.h, b.w * b.h) / 2;
}

async function findBoxes(size, boxesIn) {
    const { width, height } = size;
    const whole = { x: width / 2, y: height / 2, side: Math.max(width, height), turn: 0 };
    const views = [whole, ...tilesOf(size)];
    const answers = await boxesIn(views);
    const found = views.flatMap((view, index) =>
        answers[index].map((box) => inPhoto(box, view)).filter((box) => !isCutOff(box, view, size)),
    );
    const distinct = [];
    for (const { score, ...box } of sortBy(found, 'score').reverse()) {
        if (!distinct.some((kept) => areOneFace(kept, box))) distinct.push(box);
    }
    return distinct;
}

function slopeOfEyes(landmarks) {
    const [left, right] = EYE_LANDMARKS.map((eye) => ({
        x: meanBy(eye, (index) => landmarks[index].x),
        y: meanBy(eye, (index) => landmarks[index].y),
    }));
    return (Math.atan2(right.y - left.y, right.x - left.x) * 180) / Math.PI;
}

/** The model underrates a steep tilt, so each view is turned by its answer and shown again. */
async function measureRolls(boxes, landmarksIn) {
    const views = boxes.map(({ x, y, w, h }) => ({
        x: x + w / 2,
        y: y + h / 2,
        side: Math.max(w, h) * HEAD_MARGIN,
        turn: 0,
    }));
    let tilted = views;
    for (let look = 0; look < MOST_LOOKS && tilted.length > 0; look++) {
        const slopes = (await landmarksIn(tilted)).map(slopeOfEyes);
        tilted.forEach((view, index) => (view.turn += slopes[index]));
        tilted = tilted.filter((view, index) => Math.abs(slopes[index]) > LEVEL_ENOUGH);
    }
    return views.map(({ turn }) => turn);
}

/**
 * The faces of a photo of `size`. Given a list of views, `boxesIn` resolves to the scored boxes in
 * each, and `landmarksIn` to the 68 landmarks of the face that fills each.
 */
export async function searchForFaces(size, { boxesIn, landmarksIn }) {
    const boxes = arrangeFaces(await findBoxes(size, boxesIn));
    const rolls = await measureRolls(boxes, landmarksIn);
    return boxes.map((box, index) => ({ ...box, roll: rolls[index] }));
}
