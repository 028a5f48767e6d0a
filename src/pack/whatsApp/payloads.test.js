import fc from 'fast-check';
import JSZip from 'jszip';
import {
    awkwardSnapshot,
    PACK_COLUMNS,
    pasteboardJson,
    STICKER_COLUMNS,
} from '../../../testing/whatsAppContract';
import { readEntry, writeEntry } from './androidIndex';
import { iosPayload } from './iosPayload';
import { snapshotOf } from './snapshot';
import { writeWastickers } from './wastickers';

const bytesOf = (name) => Buffer.from(`bytes of ${name}`);
const base64Of = (name) => bytesOf(name).toString('base64');

function pasteboardOf(snapshot) {
    const { texts, files } = iosPayload(snapshot);
    expect(texts).toHaveLength(files.length + 1);
    return pasteboardJson(texts, files.map(bytesOf));
}

function snapshotWith({ name = 'Cats', author = 'Me', ...sticker }) {
    const pack = { whatsappIdentifier: 'id', publishedVersion: 2, trayIconUri: 'tray.png' };
    const record = { status: 'rendered', renderedUri: 'a.webp', text: 'Hi', emojis: ['😀'] };
    return snapshotOf({ ...pack, name, author }, [
        { ...record, animation: null, ...sticker },
        { ...record, status: 'draft' },
        { ...record, status: 'renderFailed' },
    ]);
}

describe('a snapshot', () => {
    test('holds only rendered stickers', () => {
        expect(snapshotWith({}).stickers).toEqual([
            { file: 'a.webp', emojis: ['😀'], accessibilityText: 'Hi' },
        ]);
    });

    test("gives an empty author the app's name, and an untagged sticker a tag", () => {
        const snapshot = snapshotWith({ author: ' ', emojis: [], text: 'Go 🚀' });
        expect(snapshot.publisher).toBe('Animated Sticker Maker');
        expect(snapshot.stickers[0].emojis).toEqual(['🚀']);
        expect(snapshotWith({ emojis: [], text: '' }).stickers[0]).toMatchObject({
            emojis: [expect.stringMatching(/\p{Emoji}/u)],
            accessibilityText: null,
        });
    });

    test('cuts the description between graphemes, to the limit of its kind', () => {
        const text = '👨‍👩‍👧'.repeat(100);
        const described = (animation) => snapshotWith({ text, animation }).stickers[0];
        expect(described(null).accessibilityText).toBe('👨‍👩‍👧'.repeat(15));
        expect(described({}).accessibilityText).toBe('👨‍👩‍👧'.repeat(31));
    });

    test('carries any text to both phones unchanged, even from half a surrogate pair', () => {
        const awkward = ['\ud83d', '\t', '\n', '\0', '%', '=', '"', '\\', '"image_data":"'];
        const unit = fc.oneof(fc.constantFrom(...awkward), fc.string({ unit: 'grapheme' }));
        const text = fc.string({ unit });
        fc.assert(
            fc.property(fc.record({ name: text, author: text, text }), (texts) => {
                const entry = { snapshot: snapshotWith(texts), retired: ['old.webp'] };
                expect(readEntry(writeEntry(entry))).toEqual(entry);
                const { name, publisher } = entry.snapshot;
                expect(pasteboardOf(entry.snapshot)).toMatchObject({ name, publisher });
                expect([name, publisher]).not.toContain('');
            }),
            { seed: 1 },
        );
    });
});

describe('the Android index', () => {
    const entry = { snapshot: awkwardSnapshot(), retired: [] };
    const [pack, ...stickers] = writeEntry(entry)
        .split('\n')
        .map((line) =>
            Object.fromEntries(new URLSearchParams(line.split('\t').slice(1).join('&'))),
        );

    test("has WhatsApp's columns", () => {
        expect(Object.keys(pack)).toEqual(PACK_COLUMNS);
        expect(Object.keys(stickers[0])).toEqual(STICKER_COLUMNS);
        expect(pack).toMatchObject({
            sticker_pack_name: entry.snapshot.name,
            sticker_pack_icon: 'tray.png',
            image_data_version: '7',
            whatsapp_will_not_cache_stickers: '0',
            animated_sticker_pack: '1',
        });
        expect(stickers[0].sticker_emoji).toBe('❤️,👨‍👩‍👧');
    });

    test('gives a duplicate a name of its own, and reads back as written', () => {
        const names = stickers.map((row) => row.sticker_file_name);
        expect(names).toEqual(['one.webp', 'two.webp', '3-one.webp']);
        expect(readEntry(writeEntry(entry))).toEqual(entry);
    });
});

describe('the iOS pasteboard', () => {
    test("has WhatsApp's keys, with each image in its place", () => {
        const snapshot = awkwardSnapshot();
        expect(pasteboardOf(snapshot)).toStrictEqual({
            identifier: 'k3x9cats',
            name: snapshot.name,
            publisher: snapshot.publisher,
            tray_image: base64Of('tray.png'),
            animated_sticker_pack: true,
            stickers: [
                {
                    image_data: base64Of('one.webp'),
                    emojis: ['\u2764', '👨‍👩‍👧'],
                    accessibility_text: 'مرحبا, a+b',
                },
                { image_data: base64Of('two.webp'), emojis: ['😀'] },
                { image_data: base64Of('one.webp'), emojis: ['🇧🇷'], accessibility_text: 'again' },
            ],
        });
    });

    test('does not call a still pack animated', () => {
        const json = pasteboardOf(awkwardSnapshot({ animated: false }));
        expect(json).not.toHaveProperty('animated_sticker_pack');
    });
});

test('a .wastickers file is a flat zip of the names, the tray icon and the stickers', async () => {
    const snapshot = awkwardSnapshot();
    const zip = await JSZip.loadAsync(await writeWastickers(snapshot, async (n) => bytesOf(n)));
    const contents = await Promise.all(
        Object.values(zip.files).map(async (file) => [file.name, await file.async('string')]),
    );
    expect(contents).toEqual([
        ['title.txt', snapshot.name],
        ['author.txt', snapshot.publisher],
        ['tray.png', 'bytes of tray.png'],
        ['01.webp', 'bytes of one.webp'],
        ['02.webp', 'bytes of two.webp'],
        ['03.webp', 'bytes of one.webp'],
    ]);
});
