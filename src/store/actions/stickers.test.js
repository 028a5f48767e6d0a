import times from 'lodash/times';
import { captureDevice } from '../../../testing/faults';
import {
    expectTidy,
    holdNextRender,
    makePack,
    moving,
    storedPhoto,
    textsIn,
} from '../../../testing/library';
import { freshStore, restartStore, settle, stopStores } from '../../../testing/store';
import files from '../../api/files';
import renderer from '../../api/renderer';
import { newAnimation } from '../../sticker/effects/catalogue';
import { defaultEmojis, newDesign } from '../../sticker/record';
import { selectPack, selectPackStickers, selectSticker } from '../selectors';
import { deletePack, setTraySticker } from './packs';
import { setBackdrop } from './preferences';
import {
    addStickers,
    deleteSticker,
    duplicateSticker,
    matchStickers,
    moveStickers,
    setStickerEmojis,
    settleDelete,
    undoDelete,
} from './stickers';

jest.mock('../../api/files');
jest.mock('../../api/renderer');

const render = renderer.render.getMockImplementation();
let store;
let cats;
let to;

const remove = async (id) => store.dispatch(settleDelete(await store.dispatch(deleteSticker(id))));
const refusal = (action) =>
    store.dispatch(action).then(
        () => null,
        (error) => error,
    );

beforeEach(async () => {
    renderer.render.mockImplementation(render);
    store = await freshStore();
    cats = await makePack(store, 'Cats', ['a', 'b', 'c']);
    to = { packId: cats.id };
    renderer.render.mockClear();
});
afterAll(stopStores);

describe('adding', () => {
    test('keeps the order given however the renders finish, and reports rising progress', async () => {
        const release = holdNextRender();
        const onProgress = jest.fn();
        const designs = [
            moving('Hi 😀'),
            moving('e', { emojis: ['🐈'] }),
            ...[...'fg'].map((text) => moving(text)),
        ];
        const adding = store.dispatch(
            addStickers({ to, designs, tray: { index: 1 } }, { onProgress }),
        );
        await settle();
        expect(textsIn(store, cats.id)).toHaveLength(3);
        release();
        expect(await adding).toBe(cats.id);

        const added = selectPackStickers(store.getState(), cats.id).slice(3);
        expect(added).toMatchObject(designs);
        expect(added[0]).toMatchObject({ packId: cats.id, status: 'rendered', emojis: ['😀'] });
        expect(added[0].fileBytes).toBe((await files.read(added[0].renderedUri)).length);
        expect(selectPack(store.getState(), cats.id).trayStickerId).toBe(added[1].id);
        const shares = onProgress.mock.calls.flat();
        expect(shares).toEqual([...shares].sort());
        expect(shares.at(-1)).toBe(1);
    });

    test.each([
        ['too heavy', async () => ({ status: 'renderFailed' }), 'Too heavy — shorten or simplify'],
        ['crashing', () => Promise.reject(new Error()), "Couldn't make the sticker"],
    ])('names the design that is %s, stops, and leaves nothing', async (_, failing, message) => {
        const before = await captureDevice();
        renderer.render.mockImplementation((design, options) =>
            (design.text === 'n4' ? failing : render)(design, options),
        );
        const designs = times(20, (at) => moving(`n${at}`));

        expect(await refusal(addStickers({ to, designs }))).toMatchObject({
            message,
            detail: 'Sticker 5: “n4”',
            index: 4,
        });
        expect(renderer.render.mock.calls.length).toBeLessThan(10);
        expect(await captureDevice()).toEqual(before);
    });

    test('refuses an empty design before rendering any', async () => {
        const error = await refusal(addStickers({ to, designs: [moving('x'), moving(' ')] }));
        expect(error).toMatchObject({ code: 'badDesign', detail: 'Sticker 2' });
        expect(renderer.render).not.toHaveBeenCalled();
    });

    test.each([0.1, 0.5, 1])('leaves nothing when cancelled at %d', async (share) => {
        const before = await captureDevice();
        const controller = new AbortController();
        const onProgress = (done) => done >= share && controller.abort();
        const designs = times(8, (at) => moving(`n${at}`));
        const newPack = { name: 'Dogs', author: '' };

        const action = addStickers(
            { to: { newPack }, designs },
            { onProgress, signal: controller.signal },
        );
        expect(await refusal(action)).toMatchObject({ code: 'cancelled' });
        expect(await captureDevice()).toEqual(before);
    });

    test('leaves nothing when its pack is deleted meanwhile', async () => {
        const release = holdNextRender();
        const adding = refusal(addStickers({ to, designs: [moving('x'), moving('y')] }));
        await store.dispatch(deletePack(cats.id));
        release();
        expect(await adding).toMatchObject({ code: 'packGone' });
        expect(await files.list()).toEqual([]);
    });

    test("keeps its photo when the photo's only sticker is deleted meanwhile", async () => {
        const photo = await storedPhoto();
        const faces = await makePack(store, 'Faces', [moving('one', { photo })]);
        const release = holdNextRender();
        const adding = store.dispatch(addStickers({ to, designs: [moving('two', { photo })] }));
        await store.dispatch(deletePack(faces.id));
        release();
        await adding;
        expect(await files.exists(photo.sourceUri)).toBe(true);
        await expectTidy(store);
    });

    test('refuses a design whose photo is not stored', async () => {
        const photo = await storedPhoto();
        await files.remove(photo.sourceUri);
        const error = await refusal(addStickers({ to, designs: [moving('x', { photo })] }));
        expect(error).toMatchObject({ code: 'fileGone' });
        await expectTidy(store);
    });
});

describe('the 31st sticker', () => {
    const fill = (count) => makePack(store, 'Full', times(count, String));

    test('is refused by every route, before any work', async () => {
        const full = await fill(30);
        const ticket = await store.dispatch(deleteSticker(full.stickerIds[0]));
        const stickerId = cats.stickerIds[0];
        const toFull = { packId: full.id };
        await store.dispatch(duplicateSticker({ stickerId, to: toFull }));
        renderer.render.mockClear();
        const before = await captureDevice();

        for (const action of [
            addStickers({ to: toFull, designs: [moving('x')] }),
            addStickers({
                to: { newPack: { name: 'Big' } },
                designs: times(31, () => moving('x')),
            }),
            duplicateSticker({ stickerId, to: toFull }),
            moveStickers({ stickerIds: [stickerId], to: toFull }),
            undoDelete(ticket),
        ]) {
            expect(await refusal(action)).toMatchObject({ code: 'packFull' });
        }
        expect(renderer.render).not.toHaveBeenCalled();
        expect(await captureDevice()).toEqual(before);
    });

    test('is refused when two actions race for the last place', async () => {
        const toFull = { packId: (await fill(29)).id };
        const add = (text) => refusal(addStickers({ to: toFull, designs: [moving(text)] }));
        expect(await Promise.all([add('x'), add('y')])).toMatchObject([null, { code: 'packFull' }]);
        expect(textsIn(store, toFull.packId)).toHaveLength(30);
        await expectTidy(store);
    });
});

describe('deleting', () => {
    test('keeps shared files until the last sticker that uses them has gone', async () => {
        const photo = await storedPhoto();
        const faces = await makePack(store, 'Faces', [
            moving('1', { photo }),
            moving('2', { photo }),
        ]);
        const stickerId = faces.stickerIds[0];
        await store.dispatch(duplicateSticker({ stickerId, to: { packId: faces.id } }));
        expect(textsIn(store, faces.id)).toEqual(['1', '1', '2']);

        const counts = [];
        for (const id of selectPack(store.getState(), faces.id).stickerIds) {
            await remove(id);
            await expectTidy(store);
            counts.push((await files.list()).length);
        }
        expect(counts).toEqual([16, 13, 9]);
    });

    test('can be undone once, back to the same place and tray', async () => {
        const stickerId = cats.stickerIds[1];
        await store.dispatch(setTraySticker({ ...to, stickerId }));
        const ticket = await store.dispatch(deleteSticker(stickerId));
        await remove(cats.stickerIds[2]);

        await Promise.all([store.dispatch(undoDelete(ticket)), store.dispatch(undoDelete(ticket))]);
        await store.dispatch(settleDelete(ticket));
        expect(textsIn(store, cats.id)).toEqual(['a', 'b']);
        expect(selectPack(store.getState(), cats.id).trayStickerId).toBe(stickerId);
        await expectTidy(store);
    });

    test('can be undone after the duplicate has been deleted for good', async () => {
        const stickerId = cats.stickerIds[0];
        await store.dispatch(duplicateSticker({ stickerId, to }));
        const ticket = await store.dispatch(deleteSticker(stickerId));
        await remove(selectPack(store.getState(), cats.id).stickerIds[0]);
        await store.dispatch(undoDelete(ticket));
        expect(textsIn(store, cats.id)).toEqual(['a', 'b', 'c']);
        await expectTidy(store);
    });

    test('is undone even when the offer closes in the same instant', async () => {
        const ticket = await store.dispatch(deleteSticker(cats.stickerIds[0]));
        const actions = [setBackdrop('dark'), undoDelete(ticket), settleDelete(ticket)];
        await Promise.all(actions.map((action) => store.dispatch(action)));
        expect(textsIn(store, cats.id)).toEqual(['a', 'b', 'c']);
        await expectTidy(store);
    });

    test('that was never settled is finished at the next start', async () => {
        await store.dispatch(deleteSticker(cats.stickerIds[0]));
        expect(await files.list()).toHaveLength(9);
        await restartStore();
        expect(await files.list()).toHaveLength(6);
    });
});

test('tags are one to three whole emoji, and clearing them restores the default', async () => {
    const stickerId = cats.stickerIds[0];
    const tag = (emojis) => refusal(setStickerEmojis({ stickerId, emojis }));
    const tags = () => selectSticker(store.getState(), stickerId).emojis;

    await tag(['👩🏽‍🚀', '🇧🇷', '🇧🇷']);
    for (const bad of [['a'], ['😀😀'], [''], ['😀', '🐈', '🐕', '🐟']]) {
        expect(await tag(bad)).toMatchObject({ code: 'badEmojis' });
    }
    expect(tags()).toEqual(['👩🏽‍🚀', '🇧🇷']);
    await tag([]);
    expect(tags()).toEqual(defaultEmojis('a'));
});

test("matching gives still stickers their pack's effect, and skips one deleted meanwhile", async () => {
    const animation = newAnimation('spin');
    const still = ['b', 'c'].map((text) => newDesign({ text }));
    const mixed = await makePack(store, 'Mixed', [moving('a', { animation }), ...still]);
    expect(mixed.animated).toBe(false);

    const release = holdNextRender();
    const matching = store.dispatch(
        matchStickers({ stickerIds: mixed.stickerIds, animated: true }),
    );
    await remove(mixed.stickerIds[2]);
    release();
    await matching;

    expect(selectPackStickers(store.getState(), mixed.id)).toMatchObject([
        { animation },
        { animation },
    ]);
    expect(selectPack(store.getState(), mixed.id).animated).toBe(true);
    await expectTidy(store);
});
