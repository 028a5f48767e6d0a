import { expectTidy, makePack, storedPhoto, textsIn } from '../../../testing/library';
import { freshStore, restartStore, stopStores } from '../../../testing/store';
import files from '../../api/files';
import {
    selectPack,
    selectPacks,
    selectPreferences,
    selectSuggestedPackName,
    selectTrayUri,
} from '../selectors';
import { editDraft, openDraft, saveDraft } from './draft';
import * as packs from './packs';
import { rememberColor, setBackdrop } from './preferences';
import * as stickers from './stickers';

jest.mock('../../api/files');
jest.mock('../../api/renderer');

let store;
const packNow = (pack) => selectPack(store.getState(), pack.id);

beforeEach(async () => (store = await freshStore()));
afterAll(stopStores);

test('packs come back after a restart, newest first, with the last author remembered', async () => {
    await store.dispatch(packs.createPack({ name: ' My stickers ', author: 'Ana' }));
    await store.dispatch(packs.createPack({ name: '<b>"猫"</b>', author: 'Bo ' }));

    const state = (await restartStore()).getState();
    expect(selectPacks(state)).toEqual(selectPacks(store.getState()));
    expect(selectPacks(state).map((pack) => pack.name)).toEqual(['<b>"猫"</b>', 'My stickers']);
    expect(selectPreferences(state).author).toBe('Bo');
    expect(selectSuggestedPackName(state)).toBe('My stickers (2)');
});

test.each([
    ['a blank name', { name: '  ', author: '' }],
    ['a long name', { name: 'x'.repeat(129), author: '' }],
    ['a long author', { name: 'Dogs', author: 'x'.repeat(129) }],
])('%s is refused', async (_, names) => {
    const cats = await makePack(store, 'Cats', []);
    for (const action of [
        packs.createPack(names),
        packs.renamePack({ packId: cats.id, ...names }),
    ]) {
        await expect(store.dispatch(action)).rejects.toMatchObject({ code: 'badName' });
    }
    expect(selectPacks(store.getState())).toEqual([cats]);
});

test('deleting a pack removes its files, but not those of a copy in another pack', async () => {
    const cats = await makePack(store, 'Cats', ['a', 'b']);
    const to = { newPack: { name: 'Cats', author: '' } };
    await store.dispatch(stickers.duplicateSticker({ stickerId: cats.stickerIds[0], to }));
    await store.dispatch(packs.deletePack(cats.id));

    expect(selectPacks(store.getState()).map((pack) => pack.name)).toEqual(['Cats (2)']);
    expect(await files.list()).toHaveLength(3);
    await expectTidy(store);
});

test('a stale order neither drops a new sticker nor revives a deleted one', async () => {
    const cats = await makePack(store, 'Cats', ['a', 'b', 'c']);
    const [a, b] = cats.stickerIds;
    await store.dispatch(packs.reorderStickers({ packId: cats.id, stickerIds: [b, 'gone', a, b] }));
    expect(textsIn(store, cats.id)).toEqual(['b', 'a', 'c']);
});

test('the tray is the chosen photo, else the chosen sticker, else the first', async () => {
    const cats = await makePack(store, 'Cats', ['a', 'b']);
    const [a, b] = cats.stickerIds.map((id) => cats.stickers[id]);
    expect(cats.trayIconUri).toBe(a.iconUri);

    await store.dispatch(packs.setTraySticker({ packId: cats.id, stickerId: b.id }));
    expect(packNow(cats).trayIconUri).toBe(b.iconUri);
    expect(selectTrayUri(store.getState(), cats.id)).toBe(b.previewUri);

    await store.dispatch(stickers.settleDelete(await store.dispatch(stickers.deleteSticker(b.id))));
    expect(packNow(cats)).toMatchObject({ trayStickerId: null, trayIconUri: a.iconUri });

    const { sourceUri } = await storedPhoto();
    await store.dispatch(packs.setTrayPhoto({ packId: cats.id, sourceUri }));
    expect(packNow(cats).trayIconUri).toBe(packNow(cats).trayImageUri);
    await expectTidy(store);

    await store.dispatch(packs.setTraySticker({ packId: cats.id, stickerId: a.id }));
    expect(packNow(cats)).toMatchObject({ trayImageUri: null, trayIconUri: a.iconUri });
    await expectTidy(store);
});

describe('publishedVersion', () => {
    const edit = (packId, stickerId, changes) => async (dispatch) => {
        await dispatch(openDraft({ packId, stickerId }));
        dispatch(editDraft(changes));
        await dispatch(saveDraft());
    };
    const VISIBLE = {
        name: (packId) => packs.renamePack({ packId, name: 'Kittens', author: 'Ana' }),
        author: (packId) => packs.renamePack({ packId, name: 'Cats', author: '' }),
        order: (packId, [a, b, c]) => packs.reorderStickers({ packId, stickerIds: [a, c, b] }),
        'tray sticker': (packId, [, b]) => packs.setTraySticker({ packId, stickerId: b }),
        'tray photo': async (packId) => packs.setTrayPhoto({ packId, ...(await storedPhoto()) }),
        tags: (packId, [, b]) => stickers.setStickerEmojis({ stickerId: b, emojis: ['🐈'] }),
        'new sticker': (packId) => edit(packId, null, { text: 'd' }),
        'edited sticker': (packId, [, b]) => edit(packId, b, { fontColor: '#000000' }),
        duplicate: (packId, [, b]) => stickers.duplicateSticker({ stickerId: b, to: { packId } }),
        deletion: (packId, [, b]) => stickers.deleteSticker(b),
        matching: (packId, [, b]) => stickers.matchStickers({ stickerIds: [b], animated: false }),
    };
    const INVISIBLE = {
        'the same names': (packId) => packs.renamePack({ packId, name: 'Cats', author: 'Ana' }),
        'the same order': (packId, stickerIds) => packs.reorderStickers({ packId, stickerIds }),
        'the same tray': (packId, [a]) => packs.setTraySticker({ packId, stickerId: a }),
        'an edit that changes nothing': (packId, [a]) => edit(packId, a, { text: 'a' }),
        'a move to the same pack': (packId, stickerIds) =>
            stickers.moveStickers({ stickerIds, to: { packId } }),
    };

    async function riseAfter(change) {
        const cats = await makePack(store, 'Cats', ['a', 'b', 'c']);
        await store.dispatch(await change(cats.id, cats.stickerIds));
        expect(packNow(cats).whatsappIdentifier).toBe(cats.whatsappIdentifier);
        return packNow(cats).publishedVersion - cats.publishedVersion;
    }

    test.each(Object.entries(VISIBLE))('rises for: %s', async (_, change) => {
        expect(await riseAfter(change)).toBe(1);
    });

    test.each(Object.entries(INVISIBLE))('stays for: %s', async (_, change) => {
        expect(await riseAfter(change)).toBe(0);
    });

    test('rises for both packs in a move, and for no other', async () => {
        const made = [];
        for (const name of ['Cats', 'Dogs', 'Birds']) made.push(await makePack(store, name, ['a']));
        const to = { packId: made[1].id };
        await store.dispatch(stickers.moveStickers({ stickerIds: made[0].stickerIds, to }));
        expect(made.map((pack) => packNow(pack).publishedVersion)).toEqual([2, 2, 1]);
    });
});

test('preferences are kept, with the eight latest colours once each', async () => {
    for (const digit of '123456789a5') store.dispatch(rememberColor(`#00000${digit}`));
    await store.dispatch(setBackdrop('dark'));

    expect(selectPreferences((await restartStore()).getState())).toMatchObject({
        backdrop: 'dark',
        recentColors: [...'5A987643'].map((digit) => `#00000${digit}`),
    });
});
