import fc from 'fast-check';
import set from 'lodash/set';
import { changedPack, FIRST_RELEASE_PACK, unzip } from '../../../testing/packFiles';
import { freshStore, stopStores } from '../../../testing/store';
import files from '../../api/files';
import packPicker from '../../api/packPicker';
import renderer from '../../api/renderer';
import sharing from '../../api/sharing';
import { designOf } from '../../sticker/record';
import { AppError } from '../../utilities/errors';
import { selectPack, selectPacks, selectPackStickers } from '../selectors';
import { renamePack, reorderStickers, setTraySticker } from './packs';
import { exportPack, importPack, pickPackFile } from './sharing';

jest.mock('../../api/files');
jest.mock('../../api/packPicker');
jest.mock('../../api/renderer');
jest.mock('../../api/sharing');

let store;
const packOf = (id) => selectPack(store.getState(), id);
const stickersOf = (id) => selectPackStickers(store.getState(), id);
const holdings = () => [selectPacks(store.getState()), [...files.contents.keys()]];

async function importBytes(bytes, progress) {
    packPicker.choose(bytes);
    return store.dispatch(importPack(await store.dispatch(pickPackFile()), progress));
}

async function copyOf(packId) {
    await store.dispatch(exportPack(packId));
    return importBytes(sharing.share.mock.lastCall[0].bytes);
}

beforeEach(async () => {
    store = await freshStore();
});

afterEach(stopStores);

test('picking gives a preview and stores nothing', async () => {
    expect(await store.dispatch(pickPackFile())).toBeNull();
    packPicker.choose(FIRST_RELEASE_PACK);
    expect(await store.dispatch(pickPackFile())).toMatchObject({ name: 'Cats', count: 4 });
    expect(holdings()).toEqual([[], []]);
});

test('a copy keeps order, tags and tray, under new ids and names of our own', async () => {
    const first = await importBytes(FIRST_RELEASE_PACK);
    expect(packOf(await copyOf(first))).toMatchObject({
        name: 'Cats (2)',
        author: 'Zoë',
        trayImageUri: expect.any(String),
    });

    const stickerIds = [...packOf(first).stickerIds].reverse();
    await store.dispatch(reorderStickers({ packId: first, stickerIds }));
    await store.dispatch(setTraySticker({ packId: first, stickerId: stickerIds[2] }));
    const copy = packOf(await copyOf(first));
    expect(copy).toMatchObject({ name: 'Cats (3)', trayStickerId: copy.stickerIds[2] });
    expect(copy.whatsappIdentifier).not.toBe(packOf(first).whatsappIdentifier);
    expect(copy.stickerIds.filter((id) => stickerIds.includes(id))).toEqual([]);

    const look = (sticker) => [
        designOf({ ...sticker, photo: sticker.photo && { ...sticker.photo, sourceUri: null } }),
        sticker.emojis,
    ];
    expect(stickersOf(copy.id).map(look)).toEqual(stickersOf(first).map(look));
    expect([...files.contents.keys()].join()).not.toMatch(/photo-|tray\./);
});

test('an empty pack travels too, under a safe file name', async () => {
    const packId = await importBytes(await changedPack((pack) => set(pack, 'stickers', [])));
    await store.dispatch(renamePack({ packId, name: 'A/B: "C"', author: '' }));
    expect(packOf(await copyOf(packId))).toMatchObject({ name: 'A/B: "C" (2)', stickerIds: [] });
    expect(sharing.share.mock.lastCall[0].fileName).toBe('A B C.zip');
});

describe('an import leaves nothing behind', () => {
    afterEach(() => expect(holdings()).toEqual([[], []]));

    test('when a sticker cannot be rendered', async () => {
        renderer.render.mockResolvedValueOnce({ status: 'renderFailed' });
        await expect(importBytes(FIRST_RELEASE_PACK)).rejects.toThrow('Too heavy');
    });

    test('when a picture passes its checksums and still cannot be decoded', async () => {
        renderer.render.mockRejectedValueOnce(new AppError('photoUnreadable', 'No photo'));
        await expect(importBytes(FIRST_RELEASE_PACK)).rejects.toMatchObject({
            message: 'Not a valid pack file',
            detail: expect.stringContaining('Sticker 1'),
        });
    });

    test('when it is cancelled', async () => {
        const cancel = new AbortController();
        const progress = { signal: cancel.signal, onProgress: () => cancel.abort() };
        await expect(importBytes(FIRST_RELEASE_PACK, progress)).rejects.toThrow('Cancelled');
    });

    test.each([0, 1, 7, 13])('when the disk fills after %i files', async (room) => {
        const { write } = files;
        const spy = jest.spyOn(files, 'write').mockImplementation(async (...file) => {
            if (spy.mock.calls.length > room) throw new AppError('noSpace', 'Not enough storage');
            return write(...file);
        });
        await expect(importBytes(FIRST_RELEASE_PACK)).rejects.toThrow('Not enough storage');
        spy.mockRestore();
    });
});

const pathsIn = (value, path = []) =>
    Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, inner]) => [
        [...path, key],
        ...pathsIn(inner, [...path, key]),
    ]);

test('a damaged manifest imports whole or not at all', async () => {
    const paths = pathsIn(JSON.parse((await unzip(FIRST_RELEASE_PACK))['manifest.json']));
    const value = fc.oneof(
        fc.constantFrom(undefined, null, 0, 1, -1, 1e308, '', '__proto__', true, [], {}),
        fc.jsonValue({ maxDepth: 1 }),
    );
    const outcomes = new Set();
    const wholeOrNothing = fc.asyncProperty(fc.constantFrom(...paths), value, async (path, bad) => {
        store = await freshStore();
        let count;
        const bytes = await changedPack((pack) => (count = set(pack, path, bad).stickers?.length));
        const result = await importBytes(bytes).catch((error) => error);
        outcomes.add(result instanceof Error);
        if (result instanceof Error) {
            expect([result.message, holdings()]).toEqual(['Not a valid pack file', [[], []]]);
        } else {
            expect(stickersOf(result).filter((one) => one.renderedUri)).toHaveLength(count);
        }
    });
    await fc.assert(wholeOrNothing, { seed: 1, numRuns: 150 });
    expect(outcomes.size).toBe(2);
});
