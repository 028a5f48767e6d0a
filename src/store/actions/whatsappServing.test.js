import { expectTidy, makePack, moving } from '../../../testing/library';
import { freshStore, restartStore, settle, stopStores } from '../../../testing/store';
import { installApp, phone, servedSnapshot, waitAWhile } from '../../../testing/whatsAppSide';
import files from '../../api/files';
import whatsAppModule from '../../api/whatsAppModule';
import { snapshotProblem } from '../../pack/whatsApp/validator';
import { deletePack, renamePack } from './packs';
import { addStickers, deleteSticker, matchStickers, settleDelete } from './stickers';
import { addToWhatsApp, refreshWhatsApp, selectWhatsAppBadge } from './whatsapp';

jest.mock('../../api/files');
jest.mock('../../api/renderer');
jest.mock('../../api/whatsAppPublisher');

let store;
let pack;
const badge = (which = pack) => selectWhatsAppBadge(store.getState(), which.id);
const refresh = () => store.dispatch(refreshWhatsApp());
const removeInWhatsApp = () => installApp('com.whatsapp');

async function deleteForGood(stickerId) {
    await store.dispatch(settleDelete(await store.dispatch(deleteSticker(stickerId))));
}

async function expectServed(texts) {
    const snapshot = await servedSnapshot(pack);
    expect(snapshot.stickers.map((sticker) => sticker.accessibilityText).join('')).toBe(texts);
    expect(await snapshotProblem(snapshot, files.read)).toBeNull();
    return snapshot;
}

beforeEach(async () => {
    whatsAppModule.reset();
    store = await freshStore();
    pack = await makePack(store, 'Cats', [...'abcd']);
    await store.dispatch(addToWhatsApp(pack.id));
});
afterEach(() => jest.spyOn(Date, 'now').mockRestore());
afterAll(stopStores);

test('an edit is served at once under a higher version, with no second dialog', async () => {
    await store.dispatch(addStickers({ to: { packId: pack.id }, designs: [moving('e')] }));
    expect((await expectServed('abcde')).version).toBeGreaterThan(pack.publishedVersion);
    expect(phone.requests).toHaveLength(1);
    expect(badge()).toBe('added');
});

test('a replaced file can be read until the user returns to the app', async () => {
    const { id, renderedUri } = pack.stickers[pack.stickerIds[1]];
    await deleteForGood(id);
    await expectServed('acd');
    expect(await files.exists(renderedUri)).toBe(true);

    await refresh();
    expect(await files.exists(renderedUri)).toBe(false);
    await expectTidy(store);
});

test('under three stickers, the last valid pack is served until there are three again', async () => {
    for (const id of pack.stickerIds.slice(0, 2)) await deleteForGood(id);
    store = await restartStore();
    await refresh();
    await expectServed('bcd');
    expect(badge()).toBe('outdated');

    await store.dispatch(addStickers({ to: { packId: pack.id }, designs: [moving('e')] }));
    await expectServed('cde');
    expect(badge()).toBe('added');
});

test('while mixed, the last valid pack is served', async () => {
    const [first, ...others] = pack.stickerIds;
    await store.dispatch(matchStickers({ stickerIds: [first], animated: false }));
    await refresh();
    expect((await expectServed('abcd')).animated).toBe(true);
    expect(badge()).toBe('outdated');

    await store.dispatch(matchStickers({ stickerIds: others, animated: false }));
    expect((await expectServed('abcd')).animated).toBe(false);
});

test('a deleted pack is served until WhatsApp no longer lists it', async () => {
    await store.dispatch(deletePack(pack.id));
    store = await restartStore();
    waitAWhile();
    await refresh();
    await expectServed('abcd');

    removeInWhatsApp();
    await refresh();
    expect(phone.entries.size).toBe(0);
    expect(await files.list()).toEqual([]);
});

test('an entry that could not be written is written at the next refresh', async () => {
    jest.spyOn(whatsAppModule, 'writeEntry').mockRejectedValueOnce(new Error('ENOSPC'));
    await store.dispatch(renamePack({ packId: pack.id, name: 'Dogs' }));
    expect((await expectServed('abcd')).name).toBe('Cats');
    await refresh();
    expect((await expectServed('abcd')).name).toBe('Dogs');
});

test('no file is removed while the index cannot be read', async () => {
    const unreadable = jest.spyOn(whatsAppModule, 'readEntries');
    unreadable.mockRejectedValue(new Error('EIO'));
    await store.dispatch(deletePack(pack.id));
    await refresh();
    unreadable.mockRestore();
    await expectServed('abcd');
});

describe('on returning to the app', () => {
    test.each([
        ['the pack was removed in WhatsApp', removeInWhatsApp, null],
        ['WhatsApp was uninstalled', () => (phone.apps = {}), null],
        ['WhatsApp does not answer', () => installApp('com.whatsapp', { answers: false }), 'added'],
        ['WhatsApp is disabled', () => installApp('com.whatsapp', { enabled: false }), 'added'],
        ['Business is installed too', () => installApp('com.whatsapp.w4b'), 'added'],
    ])('when %s', async (name, change, expected) => {
        change();
        waitAWhile();
        await refresh();
        expect(badge()).toBe(expected);
        expect(phone.entries.size).toBe(expected ? 1 : 0);
    });

    test('a WhatsApp that is slow to list a pack does not lose it', async () => {
        removeInWhatsApp();
        await refresh();
        await expectServed('abcd');

        installApp('com.whatsapp', { packs: [pack.whatsappIdentifier] });
        await refresh();
        expect(badge()).toBe('added');
    });

    test("a pack stays served while WhatsApp's dialog is open", async () => {
        pack = await makePack(store, 'Dogs', [...'xyz']);
        let confirm;
        phone.dialog = new Promise((resolve) => (confirm = resolve));
        const adding = store.dispatch(addToWhatsApp(pack.id));
        await settle();
        await refresh();
        await expectServed('xyz');

        confirm('add');
        expect((await adding).result).toBe('added');
    });

    test('a pack added while the app was killed gets its badge', async () => {
        pack = await makePack(store, 'Dogs', [...'xyz']);
        phone.dialog = new Promise(() => {});
        store.dispatch(addToWhatsApp(pack.id));
        store = await restartStore();
        installApp('com.whatsapp', { packs: [pack.whatsappIdentifier] });
        await refresh();
        expect(badge()).toBe('added');
    });
});
