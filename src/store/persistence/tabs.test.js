import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { captureDevice } from '../../../testing/faults';
import { expectTidy, makePack, moving, storedPhoto, textsIn } from '../../../testing/library';
import { freshStore, openStore, restartStore, stopStores } from '../../../testing/store';
import files from '../../api/files';
import storageTabs from '../../api/storageTabs';
import { AppError } from '../../utilities/errors';
import { discardDraft, editDraft, flushDraft, openDraft, saveDraft } from '../actions/draft';
import { catchUp } from '../actions/library';
import * as packs from '../actions/packs';
import * as stickers from '../actions/stickers';
import { selectDraft, selectLibrary, selectLibraryStatus, selectPacks } from '../selectors';

jest.mock('../../api/files');
jest.mock('../../api/renderer');
jest.mock('../../api/storageTabs');

let left;
let right;
let cats;

async function openTwoTabs() {
    storageTabs.closeAll();
    left = await freshStore();
    cats = await makePack(left, 'Cats', [moving('a', { photo: await storedPhoto() }), 'b']);
    right = await openStore();
}

function reopenOneTab() {
    storageTabs.closeAll();
    return restartStore();
}

async function type(tab, changes) {
    await tab.dispatch(openDraft({ packId: cats.id }));
    tab.dispatch(editDraft(changes));
    await tab.dispatch(flushDraft());
}

beforeEach(openTwoTabs);
afterAll(stopStores);

test('two tabs that save to one pack at once keep both stickers', async () => {
    await type(left, { text: 'left' });
    await type(right, { text: 'right' });
    await Promise.all([left.dispatch(saveDraft()), right.dispatch(saveDraft())]);
    expect(textsIn(await reopenOneTab(), cats.id)).toEqual(['a', 'b', 'left', 'right']);
});

test("each tab's draft is its own, and both come back", async () => {
    await type(left, { text: 'left' });
    expect(selectDraft((await openStore()).getState())).toBeNull();
    await type(right, { text: 'right' });

    const reopened = [await reopenOneTab(), await openStore()];
    const texts = reopened.map((tab) => selectDraft(tab.getState()).design.text);
    expect(texts.sort()).toEqual(['left', 'right']);
});

test('a photo just picked in one tab is not swept up by another', async () => {
    const { sourceUri } = await storedPhoto();
    await type(right, { text: 'x' });
    await right.dispatch(discardDraft());
    await openStore();
    expect(await files.exists(sourceUri)).toBe(true);
    await expectTidy(await reopenOneTab());
});

test('Undo is refused once another tab has removed the files', async () => {
    const stickerId = cats.stickerIds[0];
    const to = { newPack: { name: 'Copy', author: '' } };
    const copyId = await left.dispatch(stickers.duplicateSticker({ stickerId, to }));
    const ticket = await left.dispatch(stickers.deleteSticker(stickerId));
    await right.dispatch(packs.deletePack(copyId));

    const undoing = left.dispatch(stickers.undoDelete(ticket));
    await expect(undoing).rejects.toMatchObject({ code: 'fileGone' });
    await expectTidy(await reopenOneTab());
});

test('a tab stops writing once a newer version has written in another', async () => {
    await AsyncStorage.setItem('library', '{"version":2}');
    const device = await captureDevice();
    await expect(left.dispatch(packs.deletePack(cats.id))).rejects.toThrow('newer version');
    expect(selectLibraryStatus(left.getState())).toBe('failed');
    expect(await captureDevice()).toEqual(device);
});

test('actions fired together from two tabs lose no sticker and leave no file behind', async () => {
    const step = fc.record({
        inLeft: fc.boolean(),
        kind: fc.constantFrom('add', 'duplicate', 'move', 'delete', 'tray', 'reorder', 'match'),
        pick: fc.nat(50),
        waits: fc.boolean(),
    });
    const property = fc.asyncProperty(
        fc.array(step, { minLength: 10, maxLength: 30 }),
        async (steps) => {
            await openTwoTabs();
            let expected = 2;
            const running = [];
            for (const { inLeft, kind, pick, waits } of steps) {
                const { dispatch, getState } = inLeft ? left : right;
                const shown = selectPacks(getState());
                const pack = shown[pick % shown.length];
                const stickerIds = shown.flatMap((each) => each.stickerIds).slice(pick % 3);
                const stickerId = stickerIds[0];
                const to = pick % 5 ? { packId: pack.id } : { newPack: pack };
                const [action, gain] = {
                    add: [stickers.addStickers({ to, designs: [moving('x')] }), 1],
                    duplicate: [stickers.duplicateSticker({ stickerId, to }), 1],
                    move: [stickers.moveStickers({ stickerIds, to }), 0],
                    delete: [stickers.deleteSticker(stickerId), -1],
                    tray: [packs.setTraySticker({ packId: pack.id, stickerId }), 0],
                    reorder: [packs.reorderStickers({ packId: pack.id, stickerIds }), 0],
                    match: [stickers.matchStickers({ stickerIds, animated: pick % 2 === 0 }), 0],
                }[kind];
                const done = dispatch(action).then(
                    () => (expected += gain),
                    (error) => expect(error).toBeInstanceOf(AppError),
                );
                running.push(done);
                if (waits) await done;
            }
            await Promise.all(running);
            await left.dispatch(catchUp());

            const store = await reopenOneTab();
            expect(selectLibrary(store.getState())).toEqual(selectLibrary(left.getState()));
            const ids = selectPacks(store.getState()).flatMap((pack) => pack.stickerIds);
            expect([ids.length, new Set(ids).size]).toEqual([expected, expected]);
            await expectTidy(store);
        },
    );
    await fc.assert(property, { seed: 5, numRuns: 25 });
});
