import fc from 'fast-check';
import range from 'lodash/range';
import { boxesInCrop, faceChanges, faceCrop } from './faceCrop';
import {
    centreOf,
    cornersOf,
    intoCrop,
    keptInside,
    outOfCrop,
    photoBox,
    showsPoint,
    turned,
    wholeCrop,
} from './geometry';
import { lassoFrom } from './lasso';
import { newPhotoLayer } from './layer';
import {
    cropChanges,
    quarterTurned,
    tilted,
    tiltOf,
    withCornerMoved,
    withRatio,
} from './manualCrop';
import { maskRegionFor, regionServes } from './maskRegion';

const PHOTO = { width: 900, height: 600 };
const LAYER = newPhotoLayer({ sourceUri: 'source', ...PHOTO });

const whole = (min, max) => fc.integer({ min, max });
const crops = fc
    .record({
        x: whole(0, 900),
        y: whole(0, 600),
        w: whole(40, 900),
        h: whole(40, 600),
        rotation: whole(-180, 180),
    })
    .map((crop) => keptInside(crop, PHOTO));
const faces = fc
    .record({ x: whole(-20, 860), y: whole(-20, 560), h: whole(60, 400), roll: whole(-40, 40) })
    .map((face) => ({ ...face, w: face.h * 0.75 }));

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 4, numRuns: 300 });
const inPhoto = (point) => showsPoint(photoBox(PHOTO), point);
const isInside = (crop) => cornersOf(crop).every(inPhoto);
const near = (numbers) => numbers.map((number) => expect.closeTo(number, 4));

describe('face crop', () => {
    test('keeps hair, chin and ears wherever the face is, at any padding, levelled or not', () => {
        holds(faces, whole(0, 100), fc.boolean(), (face, percent, levelled) => {
            const crop = faceCrop(face, PHOTO, {
                padding: percent / 100,
                rotation: levelled ? -face.roll : 0,
            });
            const [x, y] = centreOf(face);
            const head = [
                [0, -0.77],
                [0, 0.5],
                [-0.45, 0],
                [0.45, 0],
            ]
                .map((offset) => turned(offset, face.roll))
                .map(([dx, dy]) => [x + dx * face.h, y + dy * face.h]);
            expect(head.filter((point) => inPhoto(point) && !showsPoint(crop, point))).toEqual([]);
            if (!levelled) expect(isInside(crop)).toBe(true);
        });
    });

    const group = [
        { x: 100, y: 250, w: 60, h: 80, roll: 0 },
        { x: 420, y: 200, w: 60, h: 80, roll: 20 },
    ];

    test('grows with its padding', () => {
        const sides = [0, 0.5, 1].map(
            (padding) => faceCrop(group[1], PHOTO, { padding, rotation: 0 }).w,
        );
        expect(sides).toEqual(near([120, 176, 232]));
    });

    test('levels the eyes, and goes back', () => {
        const levelled = faceChanges({ ...LAYER, faceLevelled: true }, PHOTO, group, 1);
        const [x, y] = centreOf(group[1]);
        const eyes = [-15, 15].map((along) => turned([along, 0], 20));
        const [left, right] = eyes.map(([dx, dy]) => intoCrop(levelled.crop, [x + dx, y + dy]));
        expect(left[1]).toBeCloseTo(right[1]);
        expect(faceChanges({ ...LAYER, ...levelled }, PHOTO, group, 1).crop.rotation).toBe(0);
    });

    test('keeps a quarter turn, and drops a lasso round someone else', () => {
        const layer = { ...LAYER, crop: wholeCrop(PHOTO, 90), faceIndex: 0, lassoPath: [[1, 1]] };
        expect(faceChanges(layer, PHOTO, group, 1)).toMatchObject({
            crop: { rotation: 90 },
            lassoPath: null,
        });
        expect(faceChanges(layer, PHOTO, group, 0).lassoPath).toBe(layer.lassoPath);
    });

    test('boxes follow a crop and a turn, and keep their numbers', () => {
        const crop = { x: 300, y: 100, w: 400, h: 300, rotation: 0 };
        expect(boxesInCrop(group, crop)).toEqual([{ index: 1, x: 120, y: 100, w: 60, h: 80 }]);
        const [{ x, y, w, h }] = boxesInCrop(group, quarterTurned(crop));
        expect([x, y, w, h]).toEqual(near([120, 120, 80, 60]));
    });
});

describe('manual crop', () => {
    test('no tool leaves an empty corner', () => {
        holds(crops, whole(-44, 44), (crop, tilt) => {
            const edits = [
                quarterTurned(crop),
                tilted(crop, PHOTO, tilt),
                withRatio(crop, PHOTO, 16 / 9),
            ];
            expect(edits.map(isInside)).toEqual([true, true, true]);
            expect(tiltOf(edits[1])).toBeCloseTo(tilt);
            expect(edits[2].w / edits[2].h).toBeCloseTo(16 / 9);
        });
    });

    test('a dragged corner stays in the photo, and its opposite stays put', () => {
        const drags = fc.record({
            corner: fc.tuple(whole(0, 1), whole(0, 1)),
            by: fc.tuple(whole(-999, 999), whole(-999, 999)),
            locked: fc.boolean(),
        });
        holds(crops, drags, (crop, drag) => {
            const moved = withCornerMoved(crop, PHOTO, drag);
            const [right, bottom] = drag.corner;
            const opposite = (of) => outOfCrop(of, [(1 - right) * of.w, (1 - bottom) * of.h]);
            expect(isInside(moved)).toBe(true);
            expect(opposite(moved)).toEqual(near(opposite(crop)));
            expect(Math.min(moved.w, moved.h)).toBeGreaterThanOrEqual(Math.min(24, crop.w, crop.h));
            if (drag.locked) expect(moved.w / moved.h).toBeCloseTo(crop.w / crop.h);
        });
    });

    test('a corner slides along the edge of the photo', () => {
        const moved = withCornerMoved(LAYER.crop, PHOTO, {
            corner: [1, 1],
            by: [50, -200],
            locked: false,
        });
        expect([moved.x, moved.y, moved.w, moved.h]).toEqual(near([0, 0, 900, 400]));
    });

    test('a lasso is kept only while some of it shows', () => {
        const layer = {
            ...LAYER,
            lassoPath: [
                [10, 10],
                [90, 10],
                [50, 90],
            ],
        };
        const at = (x) => cropChanges(layer, { x, y: 0, w: 100, h: 100, rotation: 0 }).lassoPath;
        expect([at(60), at(400)]).toEqual([layer.lassoPath, null]);
    });
});

describe('lasso', () => {
    test('a long shaky stroke becomes at most 200 points along it, in source pixels', () => {
        const crop = { x: 100, y: 50, w: 500, h: 500, rotation: 30 };
        const stroke = range(3000).map((step) => {
            const [x, y] = turned([200 + 3 * Math.sin(step * 1.7), 0], step * 0.12);
            return [250 + x, 250 + y];
        });
        const path = lassoFrom(stroke, crop);
        expect(path.length).toBeLessThanOrEqual(200);
        expect(path.filter(([x, y]) => Math.abs(Math.hypot(x - 350, y - 300) - 200) > 4)).toEqual(
            [],
        );
    });

    test.each([
        ['a tap', [[5, 5]]],
        [
            'a line',
            [
                [5, 5],
                [300, 210],
                [600, 400],
            ],
        ],
        [
            'a loop outside the photo',
            [
                [-50, 0],
                [-10, 300],
                [-90, 500],
            ],
        ],
    ])('%s is no lasso', (name, stroke) => {
        expect(lassoFrom(stroke, LAYER.crop)).toBeNull();
    });
});

describe('mask region', () => {
    test('lies in the photo, and serves its own crop', () => {
        holds(crops, (crop) => {
            const region = maskRegionFor(crop, PHOTO);
            expect(isInside({ ...region, rotation: 0 })).toBe(true);
            expect(regionServes(region, crop, PHOTO)).toBe(true);
        });
    });

    test('exists even for an imported crop that misses the photo', () => {
        const astray = { x: 5000, y: 0, w: 50, h: 50, rotation: 0 };
        expect(regionServes(maskRegionFor(astray, PHOTO), astray, PHOTO)).toBe(true);
    });

    test('serves a nearby crop, but not one that leaves it or is far smaller', () => {
        const crop = { x: 400, y: 250, w: 100, h: 100, rotation: 0 };
        const region = maskRegionFor(crop, PHOTO);
        expect(regionServes(region, { ...crop, x: 450 }, PHOTO)).toBe(true);
        expect(regionServes(region, { ...crop, x: 480 }, PHOTO)).toBe(false);
        expect(regionServes(photoBox(PHOTO), crop, PHOTO)).toBe(false);
    });
});
