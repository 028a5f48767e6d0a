import { captureDevice, injectFault, restoreDevice } from '../../testing/faults';
import { expectTidy, makePack, moving, neededFiles, storedPhoto } from '../../testing/library';
import { freshStore, restartStore, settle, stopStores } from '../../testing/store';
import files from '../api/files';
import packPicker from '../api/packPicker';
import sharing from '../api/sharing';
import whatsAppModule from '../api/whatsAppModule';
import whatsAppPublisher from '../api/whatsAppPublisher';
import { snapshotProblem } from '../pack/whatsApp/validator';
import { AppError } from '../utilities/errors';
import { discardDraft, editDraft, flushDraft, openDraft, saveDraft } from './actions/draft';
import * as packs from './actions/packs';
import { rememberColor, setBackdrop } from './actions/preferences';
import { exportPack, importPack, pickPackFile } from './actions/sharing';
import * as stickers from './actions/stickers';
import { addToWhatsApp, refreshWhatsApp } from './actions/whatsapp';
import { selectDraft, selectLibrary, selectPacks, selectPackStickers } from './selectors';

jest.mock('../api/files');
jest.mock('../api/packPicker');
jest.mock('../api/renderer');
jest.mock('../api/sharing');

const NEW_PACK = { newPack: { name: 'Birds', author: '' } };

async function typed(dispatch, packId, stickerId, changes) {
    await dispatch(openDraft({ packId, stickerId }));
    dispatch(editDraft(changes));
    await dispatch(flushDraft());
}

// Each prepares what it needs and gives the action. Cats is in WhatsApp; Dogs is not.
const ACTIONS = {
    createPack: () => packs.createPack(NEW_PACK.newPack),
    renamePack: ({ cats }) => packs.renamePack({ packId: cats.id, name: 'Kittens', author: 'Bo' }),
    deletePack: ({ dogs }) => packs.deletePack(dogs.id),
    'deletePack, in WhatsApp': ({ cats }) => packs.deletePack(cats.id),
    reorderStickers: ({ cats }) =>
        packs.reorderStickers({ packId: cats.id, stickerIds: [...cats.stickerIds].reverse() }),
    setTraySticker: ({ cats }) =>
        packs.setTraySticker({ packId: cats.id, stickerId: cats.stickerIds[1] }),
    setTrayPhoto: async ({ cats }) =>
        packs.setTrayPhoto({ packId: cats.id, sourceUri: (await storedPhoto()).sourceUri }),
    addStickers: ({ cats }) =>
        stickers.addStickers({ to: { packId: cats.id }, designs: [moving('x'), moving('y')] }),
    'addStickers, to a new pack': () =>
        stickers.addStickers({
            to: NEW_PACK,
            designs: [moving('x')],
            tray: { png: Uint8Array.of(1) },
        }),
    duplicateSticker: ({ cats, dogs }) =>
        stickers.duplicateSticker({ stickerId: dogs.stickerIds[0], to: { packId: cats.id } }),
    moveStickers: ({ cats, dogs }) =>
        stickers.moveStickers({ stickerIds: [cats.stickerIds[0]], to: { packId: dogs.id } }),
    'moveStickers, to a new pack': ({ cats }) =>
        stickers.moveStickers({ stickerIds: cats.stickerIds.slice(1), to: NEW_PACK }),
    'deleteSticker and settleDelete':
        ({ dogs }) =>
        async (dispatch) => {
            const ticket = await dispatch(stickers.deleteSticker(dogs.stickerIds[0]));
            await dispatch(stickers.settleDelete(ticket));
        },
    undoDelete: async ({ cats }, dispatch) =>
        stickers.undoDelete(await dispatch(stickers.deleteSticker(cats.stickerIds[0]))),
    setStickerEmojis: ({ cats }) =>
        stickers.setStickerEmojis({ stickerId: cats.stickerIds[0], emojis: ['🐈'] }),
    matchStickers: ({ dogs }) =>
        stickers.matchStickers({ stickerIds: dogs.stickerIds, animated: false }),
    importPack: async ({ dogs }, dispatch) => {
        await dispatch(exportPack(dogs.id));
        packPicker.choose(sharing.share.mock.lastCall[0].bytes);
        return importPack(await dispatch(pickPackFile()));
    },
    'saveDraft, a new sticker': async ({ cats }, dispatch) => {
        await typed(dispatch, cats.id, null, { text: 'new', photo: await storedPhoto() });
        return saveDraft();
    },
    'saveDraft, an edit': async ({ cats }, dispatch) => {
        await typed(dispatch, cats.id, cats.stickerIds[0], { text: 'edited', photo: null });
        return saveDraft();
    },
    'saveDraft, to a new pack': async ({ cats }, dispatch) => {
        await typed(dispatch, cats.id, null, { text: 'new' });
        return saveDraft({ to: NEW_PACK });
    },
};

// These never reject for a failed write, so a fault may leave the old state without a word.
const QUIET_ACTIONS = {
    editDraft: async ({ cats }, dispatch) => {
        await typed(dispatch, cats.id, null, { text: 'one' });
        const photo = await storedPhoto();
        return () => typed(dispatch, cats.id, null, { text: 'two', photo });
    },
    discardDraft: async ({ cats }, dispatch) => {
        await typed(dispatch, cats.id, null, { photo: await storedPhoto() });
        return discardDraft();
    },
    rememberColor: () => rememberColor('#123456'),
    setBackdrop: () => setBackdrop('dark'),
    addToWhatsApp: ({ dogs }) => addToWhatsApp(dogs.id),
    'refreshWhatsApp, after removal there': async ({ cats }, dispatch) => {
        await dispatch(packs.deletePack(cats.id));
        whatsAppModule.phone.apps['com.whatsapp'].packs.clear();
        jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 3600_000);
        return refreshWhatsApp();
    },
};

/** The library without ids and dates, and with each file's bytes in place of its name. */
function contentOf(store) {
    const state = store.getState();
    const { drafts, preferences } = selectLibrary(state);
    const packList = selectPacks(state).map((pack) => ({
        ...pack,
        tray: pack.stickerIds.indexOf(pack.trayStickerId),
        stickers: selectPackStickers(state, pack.id),
    }));
    return JSON.stringify([packList, Object.values(drafts), preferences], (key, value) => {
        if (key.endsWith('Uri') && value) return files.contents.get(value)?.join() ?? 'MISSING';
        const isIncidental = /^(id|packId|.*[sS]tickerIds?|lastSavedId|.*Identifier|.*At)$/;
        return isIncidental.test(key) ? undefined : value;
    });
}

async function expectNothingMissing(store) {
    expect(await files.list()).toEqual(expect.arrayContaining(await neededFiles(store)));
    if (!whatsAppPublisher.keepsReading) return;
    for (const { snapshot } of await whatsAppPublisher.served()) {
        expect(await snapshotProblem(snapshot, files.read)).toBeNull();
    }
}

let device;
const library = {};

beforeAll(async () => {
    const store = await freshStore();
    const face = async () => moving('face', { photo: await storedPhoto() });
    library.cats = await makePack(store, 'Cats', [await face(), 'b', 'c', 'd']);
    library.dogs = await makePack(store, 'Dogs', [await face(), 'f', 'g']);
    await store.dispatch(addToWhatsApp(library.cats.id));
    device = await captureDevice();
});

afterEach(stopStores);

async function run(prepare, kind, at) {
    await stopStores();
    Date.now.mockRestore?.();
    await restoreDevice(device);
    whatsAppModule.phone.apps['com.whatsapp'].packs = new Set([library.cats.whatsappIdentifier]);
    const store = await restartStore();
    const action = await prepare(library, store.dispatch);
    await settle();
    const before = contentOf(store);
    const draft = selectDraft(store.getState());

    const fault = injectFault(kind, at);
    const finished = store.dispatch(action).then(
        () => ({ error: null }),
        (error) => ({ error }),
    );
    const outcome = await Promise.race([finished, fault.killed]);
    await stopStores();
    fault.remove();
    return { store, before, draft, outcome, hit: fault.hit };
}

describe.each(['failure', 'full disk', 'kill'])('a %s at every write', (kind) => {
    test.each(Object.entries({ ...ACTIONS, ...QUIET_ACTIONS }))('of %s', async (name, prepare) => {
        const after = contentOf((await run(prepare, kind, Infinity)).store);
        let at = 1;
        for (; ; at++) {
            const { store, before, draft, outcome, hit } = await run(prepare, kind, at);
            if (!hit) break;
            // WhatsApp reads its files while the app is dead, so this holds before any restart.
            await expectNothingMissing(store);
            const shown = contentOf(store);

            const restarted = await restartStore();
            const kept = contentOf(restarted);
            expect([before, after]).toContain(kept);
            expect(kept).not.toContain('MISSING');
            await expectNothingMissing(restarted);
            await expectTidy(restarted);

            if (kind === 'kill') continue;
            expect(shown).toBe(kept);
            if (outcome.error) {
                expect(outcome.error).toBeInstanceOf(AppError);
                expect(kept).toBe(before);
                expect(selectDraft(store.getState())).toBe(draft);
            }
            if (name in ACTIONS && !outcome.error) expect(kept).toBe(after);
            if (name in ACTIONS && outcome.error && kind === 'full disk') {
                expect(outcome.error.message).toBe('Not enough storage');
            }
        }
        expect(at).toBeGreaterThan(name.startsWith('refresh') ? 0 : 1);
    });

    test('of the very first save', async () => {
        for (let at = 1, hit = true; hit; at++) {
            const store = await freshStore();
            whatsAppModule.phone.entries.clear();
            const fault = injectFault(kind, at);
            await Promise.race([makePack(store, 'Cats', ['a']).catch(() => {}), fault.killed]);
            await stopStores();
            fault.remove();
            hit = fault.hit;

            const restarted = await restartStore();
            expect(restarted.getState().library.status).toBe('ready');
            await expectTidy(restarted);
            await makePack(restarted, 'Dogs', ['b']);
        }
    });
});

// A tray photo is used up, and picked again.
const REPEATABLE = Object.entries(ACTIONS).filter(([name]) => name !== 'setTrayPhoto');

test.each(REPEATABLE)('%s works when tried again after a failure', async (_, prepare) => {
    const after = contentOf((await run(prepare, 'failure', Infinity)).store);
    await restoreDevice(device);
    const store = await restartStore();
    const action = await prepare(library, store.dispatch);
    const fault = injectFault('full disk');
    await expect(store.dispatch(action)).rejects.toMatchObject({ code: 'noSpace' });
    fault.remove();

    await store.dispatch(action);
    expect(contentOf(await restartStore())).toBe(after);
});
