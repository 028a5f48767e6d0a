import sharp from 'sharp';
import { loadNodeSkia } from '../../scripts/nodeSkia';
import {
    processPhoto,
    decodeImage,
    filled,
    layerOn,
    readPicture,
    svgImage,
} from '../../testing/photoPixels';
import { FILTERS } from './filters';
import { wholeCrop } from './geometry';
import { createProcessor } from './process';
import { redactForExport } from './redact';
import { photoLayerSchema } from './schema';
import { SHAPES } from './shapes';

const [RED, GREEN, BLUE, WHITE] = [
    [255, 0, 0, 255],
    [0, 255, 0, 255],
    [0, 0, 255, 255],
    [255, 255, 255, 255],
];
const QUARTERS = [
    filled('#FFFFFF'),
    '<rect width="50%" height="50%" fill="#FF0000"/>',
    '<rect x="50%" width="50%" height="50%" fill="#00FF00"/>',
    '<rect y="50%" width="50%" height="50%" fill="#0000FF"/>',
].join('');
const OVAL = '<ellipse cx="50%" cy="50%" rx="30%" ry="40%"/>';

let Skia;
let source;
let mask;
beforeAll(async () => {
    Skia = await loadNodeSkia();
    source = await svgImage(Skia, QUARTERS, 1200, 800);
    mask = await svgImage(Skia, OVAL, 320);
});

const pictureOf = (image) => readPicture(image.encodeToBytes());
const process = (choices, side) =>
    pictureOf(processPhoto(Skia, layerOn(source, choices), { source, mask }, side));

async function noise(side, channels) {
    let seed = 1;
    const random = () => (seed = (seed * 48271) % 2147483647) % 256;
    const data = Uint8Array.from({ length: side * side * channels }, random);
    const raw = { width: side, height: side, channels };
    return decodeImage(Skia, await sharp(data, { raw }).png().toBuffer());
}

describe('crop', () => {
    test('shows its part of the source, and nothing else', async () => {
        const result = await process({ crop: { x: 610, y: 10, w: 200, h: 100, rotation: 0 } });
        expect([result.width, result.height]).toEqual([512, 256]);
        expect(result.where((x, y) => result.at(x, y).join() !== GREEN.join())).toEqual([]);
    });

    test('turns the photo clockwise', async () => {
        const { width, height, at } = await process({
            crop: wholeCrop({ width: 1200, height: 800 }, 90),
        });
        expect([width, height]).toEqual([341, 512]);
        expect([at(0, 0), at(340, 0), at(340, 511), at(0, 511)]).toEqual([BLUE, RED, GREEN, WHITE]);
    });

    test('shrinks fine detail to its average, without moiré', async () => {
        const fine = await noise(2048, 3);
        const result = await pictureOf(
            processPhoto(Skia, layerOn(fine), { source: fine, mask: null }),
        );
        expect(result.where((x, y) => Math.abs(result.at(x, y)[0] - 127) > 85)).toEqual([]);
    });
});

test('a mask lies over its own region, and the subject fills the result', async () => {
    const result = await process({
        crop: { x: 0, y: 0, w: 600, h: 400, rotation: 0 },
        maskRegion: { x: 0, y: 0, w: 600, h: 400 },
        backgroundRemoved: true,
    });
    expect(result.width / result.height).toBeCloseTo(360 / 320, 1);
    expect([result.at(20, result.height / 2), result.at(256, 20)]).toEqual([RED, RED]);
    expect(result.alpha(20, 20)).toBe(0);
});

test('a lasso stays on its place in the photo through a turn', async () => {
    const lassoPath = [
        [700, 100],
        [1100, 100],
        [900, 300],
    ];
    const result = await process({ lassoPath, crop: wholeCrop({ width: 1200, height: 800 }, 90) });
    expect([result.width, result.height]).toEqual([256, 512]);
    expect([result.at(200, 256), result.alpha(10, 10)]).toEqual([GREEN, 0]);
});

test('every shape is its own, fills its frame, and keeps the middle', async () => {
    expect(SHAPES.length).toBeGreaterThanOrEqual(20);
    expect(SHAPES.map(({ id }) => id)).toEqual(
        expect.arrayContaining(['circle', 'heart', 'star', 'speechBubble']),
    );
    const seen = new Set();
    for (const { id } of SHAPES) {
        const result = await process({ shapeId: id }, 96);
        expect([
            id,
            Math.max(result.width, result.height),
            result.alpha(result.width / 2, 48),
        ]).toEqual([id, 96, 255]);
        seen.add(result.data.toString('base64'));
    }
    expect(seen.size).toBe(SHAPES.length);
});

describe('filters', () => {
    const skin = async (choices) => {
        const flat = await svgImage(Skia, filled('#B07850'), 8);
        const layer = layerOn(flat, { shapeId: 'circle', ...choices });
        return pictureOf(processPhoto(Skia, layer, { source: flat, mask: null }, 64));
    };

    test('each is its own, and leaves transparency alone', async () => {
        expect(FILTERS.length).toBeGreaterThanOrEqual(10);
        const plain = await skin();
        const colors = new Set([plain.at(32, 32).join()]);
        for (const { id } of FILTERS) {
            const result = await skin({ filterId: id });
            expect(result.where((x, y) => result.alpha(x, y) !== plain.alpha(x, y))).toEqual([]);
            colors.add(result.at(32, 32).join());
        }
        expect(colors.size).toBe(FILTERS.length + 1);
    });

    test('intensity runs from the original to the full look', async () => {
        const at = async (filterIntensity) =>
            (await skin({ filterId: 'mono', filterIntensity })).at(32, 32);
        expect(await at(0)).toEqual([176, 120, 80, 255]);
        expect(await at(0.5)).toEqual([153, 125, 105, 255]);
        expect(await at(1)).toEqual([129, 129, 129, 255]);
    });

    test('the outline keeps its own colour', async () => {
        const result = await skin({
            filterId: 'negative',
            outlineWidth: 6,
            outlineColor: '#FF0000',
        });
        expect(result.at(2, 32)).toEqual(RED);
    });
});

test('a processor goes back to the source only for a new cut, and gives what a fresh one would', async () => {
    const processor = createProcessor(Skia);
    const images = { source, mask };
    const layer = layerOn(source, { shapeId: 'heart', outlineWidth: 5 });
    processor.plan(layer, images, { rough: true });
    const first = processor.cut(layer, images).image;
    processor.process({ ...layer, featherRadius: 9, outlineColor: '#000000' }, images, 400);
    const slid = { ...layer, featherRadius: 9, filterId: 'warm' };
    const kept = await pictureOf(processor.process(slid, images, 400));

    expect(processor.cut(slid, images).image).toBe(first);
    expect(kept.data.equals((await process(slid, 400)).data)).toBe(true);
    expect(processor.cut({ ...slid, shapeId: 'star' }, images).image).not.toBe(first);
});

test.each([
    ['dithered transparency', () => noise(512, 4)],
    ['nothing at all', () => svgImage(Skia, '', 300)],
    ['one pixel', () => svgImage(Skia, filled('red'), 1)],
    ['a sliver', () => svgImage(Skia, filled('red'), 4000, 2)],
])('a source of %s can be outlined and feathered', async (name, make) => {
    const odd = await make();
    const layer = layerOn(odd, { outlineWidth: 4, featherRadius: 4 });
    expect(processPhoto(Skia, layer, { source: odd, mask: null }).width()).toBe(512);
});

describe('redaction for export', () => {
    const finish = { outlineWidth: 7, featherRadius: 11, filterId: 'vivid', filterIntensity: 0.6 };
    const lassoPath = [
        [100, 120],
        [800, 300],
        [350, 870],
    ];

    test.each([
        ['a whole photo', {}],
        [
            'a small turned face',
            { crop: { x: 300.4, y: 200.7, w: 131, h: 131, rotation: 17 }, faceIndex: 2, ...finish },
        ],
        ['a shape', { shapeId: 'star', featherRadius: 20 }],
        ['a lasso', { lassoPath, ...finish }],
        ['a cut-out', { backgroundRemoved: true, ...finish }],
    ])('of %s draws the same pixels, however often it is passed on', async (name, choices) => {
        let images = { source: await noise(900, 3), mask };
        let layer = layerOn(images.source, choices);
        const before = await pictureOf(processPhoto(Skia, layer, images, 420));
        for (const round of [1, 2]) {
            const redacted = redactForExport(Skia, layer, images);
            layer = redacted.layer;
            images = { source: decodeImage(Skia, redacted.sourcePng), mask: null };
            const after = await pictureOf(processPhoto(Skia, layer, images, 420));
            expect([round, after.data.equals(before.data)]).toEqual([round, true]);
        }
        const { sourceUri, maskUri, processedUri, ...portable } = layer;
        expect(photoLayerSchema.parse(portable)).toMatchObject({
            faceIndex: null,
            crop: { x: 0, y: 0 },
        });
    });

    test('keeps no colour from outside the cut, not even under clear pixels', async () => {
        const secret = await svgImage(
            Skia,
            `${filled('#00FF00')}<circle cx="256" cy="256" r="204" fill="#FF0000"/>`,
        );
        const layer = layerOn(secret, {
            crop: { x: 56, y: 56, w: 400, h: 400, rotation: 0 },
            shapeId: 'circle',
        });
        const kept = await readPicture(
            redactForExport(Skia, layer, { source: secret, mask: null }).sourcePng,
        );
        expect(kept.at(256, 256)).toEqual(RED);
        expect(kept.where((x, y) => kept.at(x, y)[1] > 0)).toEqual([]);
    });
});

test.each([
    { featherRadius: 41 },
    { outlineWidth: 2.5 },
    { shapeId: 'nonagon' },
    { filterId: 'none' },
    { outlineColor: 'red' },
    { lassoPath: [[0, 0]] },
    { crop: { x: 0, y: 0, w: 0, h: 5, rotation: 0 } },
    { location: 'home' },
])('the schema refuses %j', (choices) => {
    const { sourceUri, maskUri, processedUri, ...portable } = layerOn(source, choices);
    expect(photoLayerSchema.safeParse(portable).success).toBe(false);
});
