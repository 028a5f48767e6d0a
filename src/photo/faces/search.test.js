import fc from 'fast-check';
import range from 'lodash/range';
import { arrangeFaces } from './arrange';
import { searchForFaces } from './search';

const clampShare = (share) => Math.min(1, Math.max(0, share));

/**
 * Models with the real ones' faults: they miss faces under 3% of a view, box the part of a face
 * that a view cuts off more surely than a whole one, and see only 70% of a tilt.
 */
function modelsSeeing(faces) {
    const boxIn = (view) => (face) => {
        const [left, right, top, bottom] = [
            face.x - view.x,
            face.x + face.w - view.x,
            face.y - view.y,
            face.y + face.h - view.y,
        ].map((offset) => clampShare(offset / view.side + 0.5));
        const [w, h] = [right - left, bottom - top];
        const whole = Math.abs(w * h * view.side ** 2 - face.w * face.h) < 0.01;
        return Math.min(w, h) < 0.03 ? [] : { x: left, y: top, w, h, score: whole ? 0.8 : 0.9 };
    };
    const landmarksOf = (view) => {
        const { roll } = faces.find(
            ({ x, y, w, h }) => Math.hypot(x + w / 2 - view.x, y + h / 2 - view.y) < 1,
        );
        const seen = (0.7 * (roll - view.turn) * Math.PI) / 180;
        return range(68).map((index) => ({ x: index * Math.cos(seen), y: index * Math.sin(seen) }));
    };
    return {
        boxesIn: async (views) => views.map((view) => faces.flatMap(boxIn(view))),
        landmarksIn: async (views) => views.map(landmarksOf),
    };
}

test('a face of any size, place and tilt is boxed once and whole, with its roll', async () => {
    const side = fc.integer({ min: 1500, max: 4096 });
    const share = fc.nat(1000).map((thousandths) => thousandths / 1000);
    const tilt = fc.integer({ min: -50, max: 50 });
    const found = fc.asyncProperty(
        fc.record({ width: side, height: side }),
        fc.tuple(share, share, share, tilt),
        async (size, [bigness, across, down, roll]) => {
            // From a face that only the tiles can see, to one that fills the photo.
            const least = 0.02 * Math.max(size.width, size.height);
            const w = least + bigness ** 3 * (Math.min(size.width, size.height) - least);
            const box = { x: across * (size.width - w), y: down * (size.height - w), w, h: w };
            const faces = await searchForFaces(size, modelsSeeing([{ ...box, roll }]));

            expect(faces).toHaveLength(1);
            for (const key of 'xywh') expect(faces[0][key]).toBeCloseTo(box[key]);
            expect(Math.abs(faces[0].roll - roll)).toBeLessThan(2);
        },
    );
    await fc.assert(found, { seed: 1, numRuns: 300 });
});

test('faces cheek to cheek stay two, each with its own roll', async () => {
    const pair = [
        { x: 400, y: 300, w: 100, h: 140, roll: 25 },
        { x: 480, y: 310, w: 100, h: 140, roll: 0 },
    ];
    const faces = await searchForFaces({ width: 1000, height: 800 }, modelsSeeing(pair));
    expect(faces.map(({ x, roll }) => [Math.round(x), Math.round(roll / 5) * 5])).toEqual([
        [400, 25],
        [480, 0],
    ]);
});

test('a photo without faces has none', async () => {
    expect(await searchForFaces({ width: 1, height: 900 }, modelsSeeing([]))).toEqual([]);
});

test('of a crowd, the largest 20 are kept, from left to right', () => {
    const crowd = range(29).map((index) => ({
        x: ((index * 7) % 29) * 100,
        y: 0,
        w: 10 + index,
        h: 50,
    }));
    expect(arrangeFaces(crowd)).toEqual(crowd.slice(9).sort((a, b) => a.x - b.x));
});
