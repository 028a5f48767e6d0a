import fc from 'fast-check';
import JSZip from 'jszip';
import mapKeys from 'lodash/mapKeys';
import set from 'lodash/set';
import times from 'lodash/times';
import sharp from 'sharp';
import { asFile, changedPack, FIRST_RELEASE_PACK, unzip } from '../../../testing/packFiles';
import { EFFECTS, newAnimation, withParam } from '../../sticker/effects/catalogue';
import { zipFiles } from './archive';
import { PACK_FILE_LIMITS } from './format';
import { readPackFile } from './readPackFile';

const read = (bytes, progress) => readPackFile(asFile(bytes), progress);
const original = () => unzip(FIRST_RELEASE_PACK);
const renamed = (files, rename) => mapKeys(files, (_, name) => rename(name));

/** Zipped as desktop tools do it: deflated, with folder entries, and sizes after the data. */
function deflated(files) {
    const zip = new JSZip();
    for (const [name, content] of Object.entries(files)) zip.file(name, content);
    return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', streamFiles: true });
}

async function causeOf(reading) {
    const error = await reading.catch((thrown) => thrown);
    expect(error.message).toBe('Not a valid pack file');
    return error.detail;
}

test('the first release’s pack opens', async () => {
    const { stickers, tray, ...names } = await read(FIRST_RELEASE_PACK);
    expect(names).toEqual({ name: 'Cats', author: 'Zoë' });
    expect(await sharp(tray.png).metadata()).toMatchObject({ width: 96, height: 96 });
    expect(stickers).toMatchObject([
        { text: 'Hi 😀', emojis: ['😀'], animation: { effectId: 'bounce', loop: true } },
        { text: 'Olá,\nfeed me', fontId: 'bangers', textTransform: { rotation: -8 } },
        { text: 'Meow', photo: { layer: { outlineWidth: 10, filterId: 'vivid' } } },
        { text: 'Zzz', backgroundColor: '#E41366', animation: null },
    ]);
});

test.each([
    [
        'on macOS',
        (files) => ({
            ...renamed(files, (name) => `Cats/${name}`),
            ...renamed(files, (name) => `__MACOSX/Cats/._${name}`),
            'Cats/.DS_Store': 'Bud1',
        }),
    ],
    [
        'on Windows',
        (files) => renamed({ ...files, 'Thumbs.db': '' }, (name) => `Gatos ñ\\Cats\\${name}`),
    ],
    ['with names that climb out', (files) => renamed(files, (name) => `../../${name}`)],
    [
        'after Notepad saved its manifest',
        (files) => ({
            ...files,
            'manifest.json': `\uFEFF${files['manifest.json']}\n`.replaceAll('\n', '\r\n'),
        }),
    ],
])('a pack zipped again %s reads like the original', async (_, change) => {
    const zipped = await deflated(change(await original()));
    expect(await read(zipped)).toEqual(await read(FIRST_RELEASE_PACK));
});

test('dates are not used, so another way of writing them does no harm', async () => {
    const pack = await changedPack((json) => set(json, 'stickers[0].createdAt', '2027-01-06 9:00'));
    expect((await read(pack)).stickers).toHaveLength(4);
});

test('every effect is accepted at both ends of each setting', async () => {
    const endsOf = ({ type, min, max, options }) =>
        ({ number: [min, max], boolean: [false, true] })[type] ?? [
            options[0].value,
            options.at(-1).value,
        ];
    for (const { id, paramDefs } of EFFECTS) {
        const animations = [0, 1].map((end) =>
            paramDefs.reduce(
                (animation, def) => withParam(animation, def.key, endsOf(def)[end]),
                newAnimation(id),
            ),
        );
        const pack = await changedPack(({ stickers }) => {
            [stickers[0].animation, stickers[1].animation] = animations;
        });
        expect((await read(pack)).stickers.slice(0, 2).map((one) => one.animation)).toEqual(
            animations,
        );
    }
});

test.each([
    ['formatVersion', 2, /version 2\. Update the app/],
    ['formatVersion', '1', /^formatVersion/],
    ['name', '  ', /^name: Give the pack a name/],
    ['author', 'x'.repeat(129), /^author: Use 128/],
    ['extra', 1, /"extra"/],
    ['tray', { index: 4 }, /tray icon/],
    ['tray', { asset: '../tray.png' }, /is missing/],
    ['stickers', times(31, () => ({})), /^stickers.*30/],
    ['stickers[0].text', ' ', /^Sticker 1: Type some text/],
    ['stickers[0].text', 'x'.repeat(101), /^Sticker 1: Use 100/],
    ['stickers[1].fontId', 'comic', /^Sticker 2, fontId: this app has no font "comic"/],
    ['stickers[0].fontColor', 'red', /^Sticker 1, fontColor/],
    ['stickers[0].outlineWidth', 21, /^Sticker 1, outlineWidth.*20/],
    ['stickers[0].textTransform.scale', 0, /textTransform\.scale/],
    ['stickers[0].emojis', [], /emojis/],
    ['stickers[0].emojis', ['cat'], /not one emoji/],
    ['stickers[0].renderedUri', 'a.webp', /"renderedUri"/],
    ['stickers[0].animation.effectId', 'warp', /this app has no effect "warp"/],
    ['stickers[0].animation.durationMs', 8001, /durationMs.*8000/],
    ['stickers[0].animation.params.speed', 1.5, /params\.speed/],
    ['stickers[0].animation.params.intensity', 1.1, /params\.intensity/],
    ['stickers[0].animation.params.direction', 'left', /"direction"/],
    ['stickers[2].animation.params.direction', 'left', /params\.direction/],
    ['stickers[2].photo.sourceAsset', 'gone.png', /^gone\.png is missing/],
    ['stickers[2].photo.sourceAsset', 'manifest.json', /not a whole PNG/],
    ['stickers[2].photo.sourceUri', '../other.png', /"sourceUri"/],
    ['stickers[2].photo.featherRadius', 41, /featherRadius/],
    ['stickers[2].photo.backgroundRemoved', true, /backgroundRemoved/],
    ['stickers[2].photo.crop.w', 4000, /^Sticker 3, photo\.crop/],
])('a bad %s is refused with its cause (%#)', async (path, value, cause) => {
    const pack = await changedPack((manifest) => set(manifest, path, value));
    expect(await causeOf(read(pack))).toMatch(cause);
});

const withFile = async (name, change) => {
    const files = await original();
    return deflated({ ...files, [name]: await change(files[name]) });
};
const blankPng = (width) =>
    sharp({ create: { width, height: 1, channels: 3, background: 'red' } })
        .png()
        .toBuffer();

test.each([
    ['an empty file', () => new Uint8Array(), /not a zip/],
    ['a picture', () => blankPng(9), /not a zip/],
    ['half a download', () => FIRST_RELEASE_PACK.slice(0, 9000), /end is missing/],
    ['another zip', () => zipFiles({ 'notes.txt': 'Milk' }), /no manifest\.json/],
    ['two packs', () => zipFiles({ 'a/manifest.json': '', 'b/manifest.json': '' }), /several/],
    ['an empty manifest', () => withFile('manifest.json', () => ''), /not JSON/],
    [
        'a manifest in Latin-1',
        () => withFile('manifest.json', (text) => Buffer.from(`${text}`, 'latin1')),
        /UTF-8/,
    ],
    [
        'one letter changed on the way',
        () => FIRST_RELEASE_PACK.with(Buffer.from(FIRST_RELEASE_PACK).indexOf('Meow'), 0x4e),
        /manifest\.json is damaged/,
    ],
    ['a cut-off photo', () => withFile('photo-3.png', (png) => png.subarray(0, -99)), /whole PNG/],
    ['a huge picture', () => withFile('photo-3.png', () => blankPng(1025)), /1024 pixels/],
    ['a zip bomb', () => withFile('tray.png', () => new Uint8Array(6e6)), /larger than 5 MB/],
    ['a huge manifest', () => withFile('manifest.json', () => ' '.repeat(3e6)), /than 2 MB/],
    ['too many files', () => zipFiles({ ...times(501, String) }), /more than 500 files/],
])('%s is refused with its cause', async (_, make, cause) => {
    expect(await causeOf(read(await make()))).toMatch(cause);
});

test('a file past the size limit is refused unread', async () => {
    const file = { size: PACK_FILE_LIMITS.archiveBytes + 1, read: jest.fn() };
    expect(await causeOf(readPackFile(file))).toMatch(/larger than 100 MB/);
    expect(file.read).not.toHaveBeenCalled();
});

test('entries are counted together against the unpacked limit', async () => {
    const limit = jest.replaceProperty(PACK_FILE_LIMITS, 'unpackedBytes', 22000);
    expect(await causeOf(read(FIRST_RELEASE_PACK))).toMatch(/unpacks to more/);
    limit.restore();
});

test('a damaged archive is refused, or reads exactly like the original', async () => {
    const expected = await read(FIRST_RELEASE_PACK);
    const archives = [FIRST_RELEASE_PACK, await deflated(await original())];
    // Most of a zip's structure is at its two ends.
    const place = fc.oneof(fc.nat(99), fc.integer({ min: -300, max: -1 }), fc.nat(9999));
    const hits = fc.array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 3 });
    const gap = fc.oneof(fc.constant([0, 0]), fc.constant([0, 0]), fc.tuple(place, fc.nat(99)));
    const survives = fc.asyncProperty(fc.nat(1), hits, gap, async (which, changes, [at, lost]) => {
        const hit = changes.reduce((bytes, change) => bytes.with(...change), archives[which]);
        const bytes = Buffer.concat([hit.subarray(0, at), hit.subarray(at).subarray(lost)]);
        const result = await read(new Uint8Array(bytes)).catch((error) => error);
        if (result instanceof Error) expect(result.message).toBe('Not a valid pack file');
        else expect(result).toEqual(expected);
    });
    await fc.assert(survives, { seed: 1, numRuns: 300 });
});

test('Cancel stops the reading', async () => {
    const reading = read(FIRST_RELEASE_PACK, { signal: AbortSignal.abort() });
    await expect(reading).rejects.toMatchObject({ code: 'cancelled' });
});
