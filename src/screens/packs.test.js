import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { find, idle, press, renderApp, renderPack, seedPack, type } from '../../testing/renderApp';
import { stopStores } from '../../testing/store';
import whatsAppPublisher from '../api/whatsAppPublisher';
import { duplicateSticker } from '../store/actions/stickers';
import { selectPack, selectPacks, selectPackStickers } from '../store/selectors';

jest.mock('../api/files');
jest.mock('../api/renderer');
jest.mock('../api/whatsAppPublisher');

const THREE = ['one', 'two', 'three'];
const THIRTY = times(30, (index) => `phrase ${index}`);

const textsIn = (store, packId) =>
    selectPackStickers(store.getState(), packId).map(({ text }) => text);

const contents = (store) =>
    Object.fromEntries(
        selectPacks(store.getState()).map(({ id, name }) => [name, textsIn(store, id)]),
    );

beforeEach(() => jest.clearAllMocks());
afterEach(stopStores);

test('Acceptance check 1: Empty start', async () => {
    await renderApp();
    expect(screen.getByText('Create your first pack')).toBeOnTheScreen();
    expect(await find('button', 'New pack')).toBeEnabled();
    expect(await find('button', 'Import')).toBeEnabled();
});

test('Acceptance check 3: Publish minimum', async () => {
    await renderPack('Cats', ['one', 'two']);
    expect(await find('button', 'Add to WhatsApp')).toBeDisabled();
    expect(screen.getByText(/^Add 1 more sticker\./)).toBeOnTheScreen();

    await press('Add sticker');
    await type('Sticker text', 'three');
    await press('Save');
    await press('Add to WhatsApp');

    expect(whatsAppPublisher.add).toHaveBeenCalledTimes(1);
    expect(whatsAppPublisher.add.mock.calls[0][0].stickers).toHaveLength(3);
    expect(await screen.findAllByText(/^(In|Sent to) WhatsApp$/)).not.toHaveLength(0);
});

test('Acceptance check 4: Mixed pack', async () => {
    await renderPack('Cats', THREE, { still: ['three'] });
    await press('Add to WhatsApp');
    expect(screen.getByText('This pack mixes animated and still stickers.')).toBeOnTheScreen();
    expect(whatsAppPublisher.add).not.toHaveBeenCalled();
});

test('Acceptance check 12: Pack limit', async () => {
    const { store } = await renderPack('Cats', THIRTY);
    await press('Add sticker');
    expect(screen.getByText('This pack is full')).toBeOnTheScreen();

    await press('Create a new pack');
    await type('Sticker text', 'one more');
    await press('Save');
    expect(contents(store)).toEqual({ Cats: THIRTY, 'Cats (2)': ['one more'] });
});

describe('the pack sheet', () => {
    test('suggests a name, refuses a bad one, and opens the pack', async () => {
        const store = await renderApp();
        await press('New pack');
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('My stickers');

        for (const bad of ['   ', 'x'.repeat(129)]) {
            await type('Name', bad);
            await press('Save');
            expect(await find('alert')).toBeOnTheScreen();
        }
        expect(contents(store)).toEqual({});

        await type('Name', ' Cats ');
        await press('Save');
        expect(await find('heading', 'Cats')).toBeOnTheScreen();
    });

    test('renames, and asks before dropping what was typed', async () => {
        const { store, packId } = await renderPack('Cats', []);
        await press('Rename');
        await type('Author', 'Me');
        await press('Close');
        await press('Keep editing');
        await press('Save');
        expect(selectPack(store.getState(), packId).author).toBe('Me');
    });
});

describe('a mixed pack', () => {
    test('marks the odd sticker and can make it match', async () => {
        const { store, packId } = await renderPack('Cats', THREE, { still: ['two'] });
        expect(await find('button', 'Sticker 2 two (Still, unlike the rest)')).toBeOnTheScreen();
        await press('Add to WhatsApp');
        await press('Make it animated');
        expect(selectPackStickers(store.getState(), packId)[1].animation.effectId).toBe('bounce');
    });

    test('can move the odd stickers to a new pack', async () => {
        const { store } = await renderPack('Cats', [...THREE, 'a', 'b'], { still: ['a', 'b'] });
        await press('Add to WhatsApp');
        await press('Move them to a new pack');
        expect(contents(store)).toEqual({ Cats: THREE, 'Cats (2)': ['a', 'b'] });
    });
});

test.each([
    ['notInstalled', null, 'WhatsApp not found'],
    ['rejected', 'tray image too large', 'tray image too large'],
    ['cancelled', null, 'Add to WhatsApp'],
])('when WhatsApp answers %s, the pack is unchanged', async (result, reason, shown) => {
    const { store, packId } = await renderPack('Cats', THREE);
    const before = selectPack(store.getState(), packId);
    whatsAppPublisher.add.mockResolvedValueOnce({ result, reason });
    await press('Add to WhatsApp');
    expect(screen.getByText(shown)).toBeOnTheScreen();
    expect(selectPack(store.getState(), packId)).toEqual(before);
});

describe('the preview sheet', () => {
    test('reorders without dragging, and edits the tags', async () => {
        const { store, packId } = await renderPack('Cats', THREE);
        await press('Sticker 1 one');
        expect(await find('button', 'Move earlier')).toBeDisabled();
        await press('Move later');
        await type('Emoji tags', '🐱 and 👍🏽');
        await type('Emoji tags', 'none');
        expect(await find('alert')).toHaveTextContent(/1 to 3 emoji/);
        expect(selectPackStickers(store.getState(), packId)[1]).toMatchObject({
            text: 'one',
            emojis: ['🐱', '👍🏽'],
        });
    });

    test('deletes, and Undo puts the sticker back in its place', async () => {
        const { store, packId } = await renderPack('Cats', THREE);
        await press('Sticker 2 two');
        await press('Delete');
        expect(textsIn(store, packId)).toEqual(['one', 'three']);
        await press('Undo');
        expect(textsIn(store, packId)).toEqual(THREE);
    });

    test('Undo offers a new pack if the pack has filled up again', async () => {
        const { store } = await renderPack('Cats', THIRTY);
        await press('Sticker 30 phrase 29');
        await press('Delete');
        const [{ id: packId, stickerIds }] = selectPacks(store.getState());
        await act(() =>
            store.dispatch(duplicateSticker({ stickerId: stickerIds[0], to: { packId } })),
        );
        await press('Undo');
        await press('Create a new pack');
        expect(contents(store)['Cats (2)']).toEqual(['phrase 29']);
    });

    test('blank tags go back to following the text', async () => {
        const { store, packId } = await renderPack('Cats', ['Hi 🎉']);
        await press('Sticker 1 Hi 🎉');
        await type('Emoji tags', '🐱');
        await type('Emoji tags', '');
        expect(selectPackStickers(store.getState(), packId)[0].emojis).toEqual(['🎉']);
    });

    test('carries a 31st copy over to a new pack', async () => {
        const { store } = await renderPack('Cats', THIRTY);
        await press('Sticker 1 phrase 0');
        await press('Duplicate');
        await press('Create a new pack');
        expect(contents(store)).toEqual({ Cats: THIRTY, 'Cats (2)': ['phrase 0'] });
    });

    test('carries a move into a full pack over to a new one', async () => {
        const { store } = await renderPack('Cats', THREE);
        await act(() => seedPack(store, 'Dogs', THIRTY));
        await press('Sticker 1 one');
        await press('Move to pack');
        await press(/^Dogs/);
        await press('Create a new pack');
        expect(contents(store)).toEqual({
            Cats: ['two', 'three'],
            Dogs: THIRTY,
            'Dogs (2)': ['one'],
        });
    });
});

test('any sticker can be the tray icon', async () => {
    const { store, packId } = await renderPack('Cats', THREE);
    await press('Tray icon');
    await press('Sticker 3 three');
    const pack = selectPack(store.getState(), packId);
    expect(pack.trayStickerId).toBe(pack.stickerIds[2]);
});

test('deleting a pack asks first, then returns to Packs', async () => {
    const { store } = await renderPack('Cats', THREE);
    await press('Delete pack');
    await press('Cancel');
    expect(contents(store)).toEqual({ Cats: THREE });

    await press('Delete pack');
    await press('Delete');
    await idle();
    expect(screen.getByText('Create your first pack')).toBeOnTheScreen();
});

test('About credits the fonts and models', async () => {
    await renderApp();
    await press('About');
    for (const name of ['DM Sans', 'Lilita One', 'Twemoji', 'U²-Net-p']) {
        expect(screen.getByText(name)).toBeOnTheScreen();
    }
});
