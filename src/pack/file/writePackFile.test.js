import { randomBytes } from 'node:crypto';
import times from 'lodash/times';
import sharp from 'sharp';
import { loadNodeSkia } from '../../../scripts/nodeSkia';
import { createNodeStudio } from '../../../scripts/nodeStudio';
import { GROUP_SIZE, groupPhotoPng, ovalMaskPng } from '../../../testing/groupPhoto';
import { asFile, unzip } from '../../../testing/packFiles';
import { pixelsAt, TEXTURED_PHOTO } from '../../../testing/stickerFrames';
import { texturedPhoto } from '../../../testing/texturedPhoto';
import { newPhotoLayer } from '../../photo/layer';
import { newAnimation } from '../../sticker/effects/catalogue';
import { designOf, newDesign } from '../../sticker/record';
import { PACK_LIMITS } from '../rules';
import { PACK_FILE_LIMITS } from './format';
import { readPackFile } from './readPackFile';
import { writePackFile } from './writePackFile';

const stored = new Map();
const readFile = async (name) => stored.get(name);

beforeAll(async () => {
    stored.set('textured.jpg', await texturedPhoto()).set('mask.png', await ovalMaskPng());
});

async function exported(designs, pack) {
    const stickers = designs.map((design, at) => ({
        id: `sticker${at}`,
        emojis: ['😀'],
        ...newDesign(design),
    }));
    const platform = { Skia: await loadNodeSkia(), readFile };
    return writePackFile(platform, { pack: { name: 'Cats', author: '', ...pack }, stickers });
}

async function roundTrip(design) {
    const [sticker] = (await readPackFile(asFile(await exported([design])))).stickers;
    if (!sticker.photo) return designOf(sticker);
    const sourceUri = `imported${stored.size}.png`;
    stored.set(sourceUri, sticker.photo.png);
    return designOf({ ...sticker, photo: { ...sticker.photo.layer, sourceUri } });
}

const photo = (choices) => ({ ...TEXTURED_PHOTO, ...choices });
const TILTED = { x: 120, y: 90, w: 300, h: 380, rotation: 12 };
const PLACED = { x: 20, y: -30, scale: 0.7, rotation: 15 };

test.each([
    ['text', { text: 'Hi 😀\nصباح', textTransform: PLACED, animation: newAnimation('wave') }],
    ['a whole photo', { photo: photo() }],
    [
        'a spinning round photo',
        { photo: photo({ shapeId: 'circle', outlineWidth: 8 }), animation: newAnimation('spin') },
    ],
    [
        'a captioned, filtered and feathered heart',
        {
            text: 'Love',
            photo: photo({ crop: TILTED, shapeId: 'heart', featherRadius: 12, filterId: 'sepia' }),
        },
    ],
    [
        'a placed cut-out',
        {
            photo: photo({
                maskUri: 'mask.png',
                backgroundRemoved: true,
                outlineWidth: 10,
                transform: PLACED,
            }),
        },
    ],
    [
        'a lasso',
        { photo: photo({ lassoPath: times(3, (at) => [99 + 200 * at, 80 + 400 * (at % 2)]) }) },
    ],
])('%s has the same pixels after one round trip, and after two', async (_, choices) => {
    const { Skia, prepare } = await createNodeStudio({ readFile });
    async function framesOf(design) {
        const scene = await prepare(design);
        return Buffer.concat([0, 330].map((timeMs) => pixelsAt(Skia, scene, timeMs)));
    }
    const once = await roundTrip(choices);
    const before = await framesOf(newDesign(choices));
    expect(before.some(Boolean)).toBe(true);
    expect((await framesOf(once)).equals(before)).toBe(true);
    expect((await framesOf(await roundTrip(once))).equals(before)).toBe(true);
});

test('the file shows nothing beyond the sticker, nor where the photo was taken', async () => {
    const exif = { IFD0: { Make: 'SecretCam' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } };
    stored.set(
        'private.png',
        await sharp(await groupPhotoPng())
            .withExif(exif)
            .png()
            .toBuffer(),
    );
    // Round the green face. The red and the blue one are in the crop, outside the lasso.
    const lassoPath = [
        [300, 20],
        [590, 20],
        [300, 300],
        [10, 20],
    ];
    const layer = { ...newPhotoLayer({ sourceUri: 'private.png', ...GROUP_SIZE }), lassoPath };
    const bytes = await exported([{ photo: layer }]);
    expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/SecretCam|private|sticker0|Uri"/);

    const files = await unzip(bytes);
    expect(Object.keys(files)).toEqual(['manifest.json', 'photo-1.png']);
    expect(JSON.parse(files['manifest.json']).stickers[0].photo.lassoPath).toBeNull();
    const image = sharp(files['photo-1.png']);
    expect((await image.metadata()).exif).toBeUndefined();
    const rgba = await image.raw().toBuffer();
    const colors = new Set(
        times(rgba.length / 4, (at) => rgba.toString('hex', 4 * at, 4 * at + 4)),
    );
    expect(colors).toContain('00ff00ff');
    expect([...colors].filter((color) => /^(ff0000|0000ff)|00$/.test(color))).toEqual(['00000000']);
});

test('an empty pack and a chosen tray sticker come back as they were', async () => {
    const empty = await readPackFile(asFile(await exported([])));
    expect(empty).toEqual({ name: 'Cats', author: '', tray: null, stickers: [] });
    const pair = await exported([{ text: 'A' }, { text: 'B' }], { trayStickerId: 'sticker1' });
    expect((await readPackFile(asFile(pair))).tray).toEqual({ index: 1 });
});

test('thirty of the heaviest photos fit the limits of import', async () => {
    const side = 1536;
    const raw = { width: side, height: side, channels: 4 };
    stored.set(
        'noise.png',
        await sharp(randomBytes(4 * side * side), { raw })
            .png()
            .toBuffer(),
    );
    const layer = newPhotoLayer({ sourceUri: 'noise.png', ...raw });
    const [{ photo: heavy }] = (await readPackFile(asFile(await exported([{ photo: layer }]))))
        .stickers;
    const uncompressed = 4 * heavy.layer.crop.w * heavy.layer.crop.h;
    const { archiveBytes, unpackedBytes, manifestBytes, imageBytes } = PACK_FILE_LIMITS;
    expect(1.1 * uncompressed).toBeLessThan(imageBytes);
    expect(1.1 * uncompressed * PACK_LIMITS.maxStickers + manifestBytes).toBeLessThan(
        Math.min(archiveBytes, unpackedBytes),
    );
});
