import sharp from 'sharp';
import { awkwardSnapshot } from '../../../testing/whatsAppContract';
import { pictureOf, writeAnimation } from '../../sticker/encode/container';
import { snapshotProblem } from './validator';

const plain = (width, height) =>
    sharp({ create: { width, height, channels: 4, background: '#E41366' } });
const png = (width = 96, height = 96) => plain(width, height).png().toBuffer();
const still = (width = 512, height = 512) => plain(width, height).webp().toBuffer();

async function animation(durations) {
    const picture = pictureOf(await still());
    const frames = durations.map((durationMs) => ({ picture, durationMs }));
    return Buffer.from(writeAnimation(frames, { side: 512, loop: true, opaque: true }));
}

/** The same picture in a file of exactly `size` bytes, filled out by a chunk that readers skip. */
function grownTo(size, webp) {
    const file = Buffer.concat([webp, Buffer.from('FILL')], size);
    file.writeUInt32LE(size - webp.length - 8, webp.length + 4);
    file.writeUInt32LE(size - 8, 4);
    return file;
}

const noisyPng = () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 60 };
    return sharp({ create: { width: 96, height: 96, channels: 4, noise } })
        .toColourspace('rgb16')
        .png({ compressionLevel: 0 })
        .toBuffer();
};

/** Judges a valid pack once `changes` are made to its snapshot and `replaced` to its files. */
async function problemWith({ changes = {}, replaced = {}, passed } = {}) {
    const snapshot = awkwardSnapshot(changes);
    const webp = snapshot.animated ? animation([500, 500]) : still();
    const disk = { 'tray.png': png(), 'one.webp': webp, 'two.webp': webp, ...replaced };
    const read = async (name) => disk[name] ?? Promise.reject(new Error('missing'));
    return snapshotProblem(snapshot, read, passed);
}

const [first] = awkwardSnapshot().stickers;
const stickers = (count, changes) => Array(count).fill({ ...first, ...changes });

describe('the pack', () => {
    test.each([
        {},
        { animated: false },
        { stickers: stickers(30) },
        { name: 'n'.repeat(128), publisher: 'p'.repeat(128), identifier: 'A z_-.9' },
        { stickers: stickers(3, { emojis: ['😀', '😀', '😀'] }) },
        { stickers: stickers(3, { accessibilityText: 'a'.repeat(255) }) },
        { stickers: stickers(3, { accessibilityText: 'a'.repeat(125) }), animated: false },
    ])('is accepted at the limits, case %#', async (changes) => {
        expect(await problemWith({ changes })).toBeNull();
    });

    test.each([
        ['identifier', { identifier: '' }],
        ['identifier', { identifier: 'a..b' }],
        ['identifier', { identifier: 'a/b' }],
        ['identifier', { identifier: 'a'.repeat(128) }],
        ['name must', { name: '' }],
        ['name must', { name: '😀'.repeat(65) }],
        ['author must', { publisher: '' }],
        ['author must', { publisher: 'p'.repeat(129) }],
        ['no version', { version: undefined }],
        ['3 to 30', { stickers: stickers(2) }],
        ['3 to 30', { stickers: stickers(31) }],
        ['no tray icon', { trayFile: null }],
        ['no WebP file', { stickers: stickers(3, { file: 'one.png' }) }],
        ['no WebP file', { stickers: stickers(3, { file: '../one.webp' }) }],
        ['emoji tags', { stickers: stickers(3, { emojis: [] }) }],
        ['emoji tags', { stickers: stickers(3, { emojis: ['😀', '😀', '😀', '😀'] }) }],
        ['emoji tags', { stickers: stickers(3, { emojis: ['😀,😀'] }) }],
        ['description', { stickers: stickers(3, { accessibilityText: 'a'.repeat(256) }) }],
        [
            'description',
            { stickers: stickers(3, { accessibilityText: 'a'.repeat(126) }), animated: false },
        ],
    ])('is refused with "%s", case %#', async (words, changes) => {
        expect(await problemWith({ changes })).toContain(words);
    });
});

describe('the files', () => {
    const clip = () => animation([500, 500]);

    test.each([
        [true, 'frames of 8 ms', () => animation([8, 8])],
        [true, 'exactly 10 s', () => animation([5000, 5000])],
        [true, 'exactly 500 KB', async () => grownTo(512000, await clip())],
        [false, 'exactly 100 KB', async () => grownTo(102400, await still())],
    ])('animated: %s, %s, is accepted', async (animated, name, make) => {
        const replaced = { 'two.webp': make() };
        expect(await problemWith({ changes: { animated }, replaced })).toBeNull();
    });

    test.each([
        [true, 'cannot be read', () => undefined],
        [true, 'is damaged', async () => Buffer.alloc(0)],
        [true, 'is damaged', png],
        [true, 'is damaged', async () => (await clip()).subarray(0, -2)],
        [true, 'is damaged', async () => Buffer.concat([await clip(), Buffer.alloc(2)])],
        [false, 'is not 512×512', () => still(512, 511)],
        [true, 'is still, in an animated pack', still],
        [true, 'is still, in an animated pack', () => animation([500])],
        [false, 'is animated, in a still pack', clip],
        [true, 'is over 500 KB', async () => grownTo(512002, await clip())],
        [false, 'is over 100 KB', async () => grownTo(102402, await still())],
        [true, 'has a frame under 8 ms', () => animation([500, 7])],
        [true, 'lasts over 10 s', () => animation([5000, 5001])],
    ])('animated: %s, a sticker that %s is refused, case %#', async (animated, words, make) => {
        expect(await problemWith({ changes: { animated }, replaced: { 'two.webp': make() } })).toBe(
            `Sticker 2 ${words}. Edit it and save it again.`,
        );
    });

    test.each([
        ['cannot be read', () => undefined],
        ['is damaged', () => still(96, 96)],
        ['is not 96×96', () => png(96, 95)],
        ['is over 50 KB', noisyPng],
    ])('a tray icon that %s is refused', async (words, make) => {
        expect(await problemWith({ replaced: { 'tray.png': make() } })).toBe(
            `The tray icon ${words}. Choose another.`,
        );
    });

    test('those that passed before are not read again, unless the kind of pack changed', async () => {
        const replaced = { 'two.webp': undefined };
        expect(await problemWith({ replaced, passed: awkwardSnapshot() })).toBeNull();
        const passed = awkwardSnapshot({ animated: false });
        expect(await problemWith({ replaced, passed })).toContain('cannot be read');
    });
});
