import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { find, press, renderApp, renderPack, type } from '../../testing/renderApp';
import { restartStore, stopStores } from '../../testing/store';
import files from '../api/files';
import permissions from '../api/permissions';
import photoPicker from '../api/photoPicker';
import renderer from '../api/renderer';
import { flushDraft } from '../store/actions/draft';
import { selectDraft, selectPackStickers } from '../store/selectors';
import { AppError } from '../utilities/errors';

jest.mock('../api/backgroundRemover');
jest.mock('../api/faceDetector');
jest.mock('../api/files');
jest.mock('../api/permissions');
jest.mock('../api/photoPicker');
jest.mock('../api/photoStore');
jest.mock('../api/renderer');

async function openEditor(texts = [], action = 'Add sticker') {
    const { store, packId } = await renderPack('Cats', texts);
    await press(action);
    return { store, packId, stickers: () => selectPackStickers(store.getState(), packId) };
}

afterEach(async () => {
    jest.restoreAllMocks();
    await stopStores();
});

test('Acceptance check 11: Permission denied', async () => {
    permissions.isLibraryRefused.mockResolvedValueOnce(true);
    const { stickers } = await openEditor();
    await press('Photo', 'tab');
    expect(await find('alert')).toHaveTextContent(/allow access to your photos in Settings/);
    await press('Open Settings');
    expect(permissions.openSettings).toHaveBeenCalled();

    await press('Text', 'tab');
    await type('Sticker text', 'Still works');
    await press('Save');
    expect(stickers()).toMatchObject([{ text: 'Still works', status: 'rendered' }]);
});

test('refusing the camera when first asked is explained, and nothing opens', async () => {
    permissions.request.mockResolvedValueOnce('denied');
    await openEditor();
    await press('Photo', 'tab');
    await press('Camera');
    expect(screen.getByText(/allow access to the camera in Settings/)).toBeOnTheScreen();
    expect(await find('button', 'Open Settings')).toBeOnTheScreen();
    expect(photoPicker.pick).not.toHaveBeenCalled();
});

test.each([
    [' \n ', 'Type some text or add a photo.'],
    ['é'.repeat(101), 'Use 100 characters or fewer.'],
])('text that cannot be saved says why beside its field', async (text, problem) => {
    const { stickers } = await openEditor();
    await type('Sticker text', text);
    await press('Background', 'tab');
    await press('Save');
    expect(await find('alert')).toHaveTextContent(problem);
    expect(stickers()).toEqual([]);
});

test('leaving asks only when there are changes', async () => {
    const { store } = await openEditor();
    await press('Back');
    await press('Add sticker');
    await type('Sticker text', 'Hi');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Sticker text')).toHaveDisplayValue('Hi');

    await press('Back');
    await press('Discard');
    expect(await find('button', 'Add sticker')).toBeOnTheScreen();
    expect(selectDraft(store.getState())).toBeNull();
});

test('undo takes back typing as one step, and redo restores it', async () => {
    const { store } = await openEditor();
    const design = () => selectDraft(store.getState()).design;
    await type('Sticker text', 'H');
    await type('Sticker text', 'Hi');
    await press('Bangers');
    await press('Undo');
    expect(design()).toMatchObject({ text: 'Hi', fontId: 'lilita' });
    await press('Undo');
    expect(design().text).toBe('');
    await press('Redo');
    expect(design().text).toBe('Hi');
});

test('the next sticker starts in the last style, and an edit replaces its sticker', async () => {
    const { stickers } = await openEditor();
    await type('Sticker text', 'one');
    await press('Bangers');
    await press('Animation', 'tab');
    await press('No effect');
    await press('Save');

    await press('Add sticker');
    await type('Sticker text', 'two');
    await press('Save');
    await press('Sticker 1 one');
    await press('Edit');
    await type('Sticker text', 'first');
    await press('Save');
    expect(stickers()).toMatchObject([
        { text: 'first', fontId: 'bangers', animation: null },
        { text: 'two', fontId: 'bangers', animation: null },
    ]);
});

test.each([
    [
        'Too heavy — shorten or simplify',
        () => renderer.render.mockResolvedValueOnce({ status: 'renderFailed' }),
    ],
    [
        'Not enough storage',
        () =>
            jest
                .spyOn(files, 'write')
                .mockRejectedValueOnce(new AppError('noSpace', 'Not enough storage')),
    ],
])('after "%s" the draft stays and can be saved again', async (message, arrange) => {
    const { stickers } = await openEditor();
    await type('Sticker text', 'Hi');
    arrange();
    await press('Save');
    expect(await find('heading', message)).toBeOnTheScreen();
    await press('OK');
    await press('Save');
    expect(stickers()).toMatchObject([{ text: 'Hi' }]);
});

test('the expected size is shown once typing pauses', async () => {
    await openEditor();
    await type('Sticker text', 'Hi');
    expect(
        await screen.findByText('about 310 KB · 24 fps', {}, { timeout: 20000 }),
    ).toBeOnTheScreen();
});

test('a draft reopens after the app is killed, with the photo that was being picked', async () => {
    const { store } = await openEditor();
    await type('Sticker text', 'Half done');
    await act(() => store.dispatch(flushDraft()));
    screen.unmount();

    photoPicker.recoverPending.mockResolvedValueOnce({ uri: 'file:///cache/camera.jpg' });
    await renderApp(await restartStore());
    await press('Done');
    expect(await screen.findByLabelText('Sticker text')).toHaveDisplayValue('Half done');
    await press('Photo', 'tab');
    expect(await find('button', 'Edit photo')).toBeOnTheScreen();
});

test('a photo that was just taken is not dropped without asking', async () => {
    await openEditor();
    await press('Photo', 'tab');
    await press('Camera');
    await find('button', 'Done');
    await press('Back');
    expect(await find('button', 'Keep editing')).toBeOnTheScreen();
});

test('adding a photo is a step of its own', async () => {
    const { store } = await openEditor();
    await type('Sticker text', 'Caption');
    await press('Photo', 'tab');
    await press('Library');
    await press('Done');
    await find('button', 'Edit photo');
    await press('Undo');
    expect(selectDraft(store.getState()).design).toMatchObject({ text: 'Caption', photo: null });
    await press('Redo');
    expect(await find('button', 'Edit photo')).toBeOnTheScreen();
});

describe('Many at once', () => {
    test('makes a sticker of each line that is not blank, varied if asked', async () => {
        const { stickers } = await openEditor([], 'Many at once');
        await type('Phrases', 'Yes\r\n\r\n  \nNo\nMaybe\n');
        await press('Vary them');
        await press('Save');
        expect(stickers().map(({ text }) => text)).toEqual(['Yes', 'No', 'Maybe']);
        expect(new Set(stickers().map(({ animation }) => animation.effectId)).size).toBe(3);
    });

    test('names a line that is too long and keeps what was typed', async () => {
        const typed = `Yes\n${'a'.repeat(101)}`;
        const { stickers } = await openEditor([], 'Many at once');
        await type('Phrases', typed);
        await press('Save');
        expect(await find('alert')).toHaveTextContent(/^Line 2 is too long/);
        expect(screen.getByLabelText('Phrases')).toHaveDisplayValue(typed);
        expect(stickers()).toEqual([]);
    });

    test('names the line that the pack has no room for, and offers a new pack', async () => {
        const { stickers } = await openEditor(times(29, String), 'Many at once');
        await type('Phrases', 'Yes\nNo');
        expect(screen.getByText(/Line 2 does not fit/)).toBeOnTheScreen();
        await press('Save');
        await press('Create a new pack');
        expect(await find('heading', 'Cats (2)')).toBeOnTheScreen();
        expect(await find('button', 'Sticker 2 No')).toBeOnTheScreen();
        expect(stickers()).toHaveLength(29);
    });

    test('Cancel adds nothing and keeps the list', async () => {
        const { stickers } = await openEditor([], 'Many at once');
        await type('Phrases', 'Yes\nNo');
        const render = renderer.render.getMockImplementation();
        renderer.render.mockImplementationOnce(async (design, options) => {
            await new Promise((resolve) => options.signal.addEventListener('abort', resolve));
            return render(design, options);
        });
        await press('Save');
        await press('Cancel');
        expect(await screen.findByLabelText('Phrases')).toHaveDisplayValue('Yes\nNo');
        expect(stickers()).toEqual([]);
    });
});
