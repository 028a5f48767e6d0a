import times from 'lodash/times';
import { AppState } from 'react-native';
import { injectFault, storedRows } from '../../../testing/faults';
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
import { selectDraft, selectPack, selectSticker } from '../selectors';
import {
    discardDraft,
    editDraft,
    flushDraft,
    openDraft,
    saveDraft,
    setDraftPhrases,
} from './draft';
import { deletePack } from './packs';
import { deleteSticker, moveStickers, setStickerEmojis, settleDelete } from './stickers';

jest.mock('../../api/files');
jest.mock('../../api/renderer');

let store;
let cats;
let first;

const draft = () => selectDraft(store.getState());

async function type(changes, stickerId, packId = cats.id) {
    await store.dispatch(openDraft({ packId, stickerId }));
    store.dispatch(editDraft(changes));
}

async function save(...args) {
    await type(...args);
    return store.dispatch(saveDraft());
}

beforeEach(async () => {
    jest.useRealTimers();
    store = await freshStore();
    cats = await makePack(store, 'Cats', ['a', 'b']);
    first = cats.stickers[cats.stickerIds[0]];
});
afterAll(stopStores);

test('the first sticker starts with an effect, and later ones in the style saved last', async () => {
    const empty = await makePack(store, 'Empty', []);
    await type({}, null, empty.id);
    expect(draft().design).toMatchObject({ text: '', animation: { effectId: 'bounce' } });

    const style = { fontColor: '#112233', animation: null };
    await save({ ...style, photo: await storedPhoto() }, first.id);
    await type({});
    expect(draft().design).toMatchObject({ ...style, text: '', photo: null });
});

test('an edit replaces the sticker in place and removes its old files', async () => {
    expect(await save({ text: 'new' }, first.id)).toBe(cats.id);
    expect(textsIn(store, cats.id)).toEqual(['new', 'b']);
    expect(selectSticker(store.getState(), first.id).createdAt).toBe(first.createdAt);
    expect(await files.exists(first.renderedUri)).toBe(false);
    expect(draft()).toBeNull();
    await expectTidy(store);
});

test('tags follow the text until the user edits them', async () => {
    const tags = () => selectSticker(store.getState(), first.id).emojis;
    await save({ text: 'Hi 😎' }, first.id);
    expect(tags()).toEqual(['😎']);
    await store.dispatch(setStickerEmojis({ stickerId: first.id, emojis: ['🐈'] }));
    await save({ text: 'Bye 👋' }, first.id);
    expect(tags()).toEqual(['🐈']);
});

describe('a failed save', () => {
    test('of an edit that is too heavy leaves the last good sticker', async () => {
        renderer.render.mockResolvedValueOnce({ status: 'renderFailed' });
        await expect(save({ text: 'heavy' }, first.id)).rejects.toThrow(
            'Too heavy — shorten or simplify',
        );
        expect(selectPack(store.getState(), cats.id)).toBe(cats);
        expect(draft()).toMatchObject({ status: 'renderFailed', design: { text: 'heavy' } });
        store.dispatch(editDraft({ text: 'light' }));
        expect(draft().status).toBe('draft');
    });

    test.each([1, 2, 3, 4, 5])('on a disk that fills at write %d keeps the draft', async (at) => {
        await type({ text: 'mine', photo: await storedPhoto() });
        await store.dispatch(flushDraft());
        const fault = injectFault('full disk', at);
        await expect(store.dispatch(saveDraft())).rejects.toThrow('Not enough storage');
        fault.remove();
        expect(draft().design.text).toBe('mine');
        await expectTidy(store);
    });

    test('to a full pack can be carried over to a new one', async () => {
        const full = await makePack(store, 'Full', times(30, String));
        await expect(save({ text: 'x' }, null, full.id)).rejects.toMatchObject({
            code: 'packFull',
        });
        const packId = await store.dispatch(saveDraft({ to: { newPack: full } }));
        expect(textsIn(store, packId)).toEqual(['x']);
        expect(await save({ text: 'edit' }, full.stickerIds[0], full.id)).toBe(full.id);
    });
});

describe('after a kill', () => {
    test('a flushed draft is back with its photo, and reopening it keeps it', async () => {
        await type({ text: 'half', photo: await storedPhoto() });
        store.dispatch(setDraftPhrases('one\ntwo'));
        await store.dispatch(flushDraft());
        const before = draft();

        store = await restartStore();
        await store.dispatch(openDraft({ packId: cats.id }));
        expect(draft()).toEqual(before);
        await expectTidy(store);
    });

    test('typing is back without a flush, having cost few writes', async () => {
        jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
        await type({});
        const versions = new Set();
        for (let length = 1; length <= 100; length++) {
            store.dispatch(editDraft({ text: 'x'.repeat(length) }));
            await jest.advanceTimersByTimeAsync(20);
            versions.add((await storedRows()).library);
        }
        await jest.advanceTimersByTimeAsync(500);
        expect(versions.size).toBeLessThan(10);
        expect(selectDraft((await restartStore()).getState()).design.text).toHaveLength(100);
    });

    test('the last keystroke before leaving the app is back', async () => {
        await type({ text: 'one' });
        await settle();
        store.dispatch(editDraft({ text: 'two' }));
        const [, onChange] = AppState.addEventListener.mock.lastCall;
        onChange('background');
        expect(selectDraft((await restartStore()).getState()).design.text).toBe('two');
    });

    test('a saved or discarded draft is not back', async () => {
        await save({ text: 'c' });
        store = await restartStore();
        expect(draft()).toBeNull();
        await type({ text: 'd' });
        await store.dispatch(discardDraft());
        expect(selectDraft((await restartStore()).getState())).toBeNull();
    });
});

describe('a draft outlives', () => {
    async function editFaceWhile(action) {
        const faces = await makePack(store, 'Faces', [moving('x', { photo: await storedPhoto() })]);
        await type({ text: 'kept' }, faces.stickerIds[0], faces.id);
        await store.dispatch(action(faces));
        store = await restartStore();
        const packId = await store.dispatch(saveDraft({ to: { packId: faces.id } }));
        await expectTidy(store);
        return { name: selectPack(store.getState(), packId).name, texts: textsIn(store, packId) };
    }

    test('its sticker, and is saved as a new one', async () => {
        const remove = (faces) => async (dispatch) =>
            dispatch(settleDelete(await dispatch(deleteSticker(faces.stickerIds[0]))));
        expect(await editFaceWhile(remove)).toEqual({ name: 'Faces', texts: ['kept'] });
    });

    test('its pack, and is saved in a new one', async () => {
        const saved = await editFaceWhile((faces) => deletePack(faces.id));
        expect(saved).toEqual({ name: 'My stickers', texts: ['kept'] });
    });

    test('a move, and follows its sticker', async () => {
        const move = ({ stickerIds }) => moveStickers({ stickerIds, to: { packId: cats.id } });
        expect(await editFaceWhile(move)).toEqual({ name: 'Cats', texts: ['a', 'b', 'kept'] });
    });
});

test.each([
    ['saved', saveDraft],
    ['discarded', discardDraft],
])('photos tried while editing stay for Undo until the draft is %s', async (_, close) => {
    const tried = await storedPhoto();
    await type({ photo: tried });
    await store.dispatch(flushDraft());
    store.dispatch(editDraft({ photo: await storedPhoto() }));
    await store.dispatch(flushDraft());
    expect(await files.exists(tried.sourceUri)).toBe(true);

    await store.dispatch(close());
    await expectTidy(store);
});

describe('while a save is under way', () => {
    async function saveWhile(action) {
        await type({ text: 'c', photo: await storedPhoto() });
        const release = holdNextRender();
        const saving = store.dispatch(saveDraft());
        const other = store.dispatch(action);
        await settle();
        release();
        await Promise.all([saving, other]);
    }

    test('a second tap on Save adds no second sticker', async () => {
        await saveWhile(saveDraft());
        expect(textsIn(store, cats.id)).toEqual(['a', 'b', 'c']);
    });

    test('further typing becomes an edit of the saved sticker', async () => {
        await saveWhile(editDraft({ text: 'cd' }));
        await store.dispatch(saveDraft());
        expect(textsIn(store, cats.id)).toEqual(['a', 'b', 'cd']);
    });

    test('closing the draft does not take away its photo', async () => {
        await saveWhile(discardDraft());
        expect(textsIn(store, cats.id)).toEqual(['a', 'b', 'c']);
        await expectTidy(store);
    });

    test('another draft that is opened stays open', async () => {
        await saveWhile(openDraft({ packId: cats.id, stickerId: first.id }));
        expect(selectDraft((await restartStore()).getState()).stickerId).toBe(first.id);
    });
});
