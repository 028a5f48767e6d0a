import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { find, idle, press, renderApp, renderPack, seedPack } from '../../testing/renderApp';
import { freshStore, stopStores } from '../../testing/store';
import packPicker from '../api/packPicker';
import sharing from '../api/sharing';
import { zipFiles } from '../pack/file/archive';
import { designOf } from '../sticker/record';
import { selectPacks, selectPackStickers } from '../store/selectors';

jest.mock('../api/files');
jest.mock('../api/packPicker');
jest.mock('../api/renderer');
jest.mock('../api/sharing');

const PATIENCE = { timeout: 60000 };

async function sharedFile() {
    await waitFor(() => expect(sharing.share).toHaveBeenCalledTimes(1), PATIENCE);
    await idle();
    return sharing.share.mock.lastCall[0];
}

afterEach(async () => {
    sharing.share.mockClear();
    await stopStores();
});

test('Acceptance check 8: GIF share', async () => {
    await renderPack('Cats', ['Hi']);
    await press(/^Sticker 1/);
    await press('Share as GIF');

    const { bytes, ...file } = await sharedFile();
    expect(file).toEqual({ fileName: 'Hi.gif', mimeType: 'image/gif' });
    const { format, width, height, pages } = await sharp(Buffer.from(bytes)).metadata();
    expect([format, width, height, pages > 1]).toEqual(['gif', 512, 512, true]);
});

test('Acceptance check 9: Export and import round trip', async () => {
    const { store, packId } = await renderPack('Cats', ['Hi 😀', 'Meow', 'Purr', 'Bye']);
    await press('Export');
    const { bytes, fileName } = await sharedFile();
    expect(fileName).toBe('Cats.zip');

    await press('Back');
    packPicker.choose(bytes);
    await press('Import');
    await find('button', 'Cancel');
    expect(screen.getAllByText('4 stickers').at(-1)).toBeVisible();
    await press('Import');
    await screen.findAllByText('Cats (2)', {}, PATIENCE);

    const copy = selectPacks(store.getState()).find(({ name }) => name === 'Cats (2)');
    const designsOf = (id) => selectPackStickers(store.getState(), id).map(designOf);
    expect(designsOf(copy.id)).toHaveLength(4);
    expect(designsOf(copy.id)).toEqual(designsOf(packId));
});

test('Acceptance check 10: Bad file', async () => {
    const store = await freshStore();
    await seedPack(store, 'Cats', ['Hi']);
    await renderApp(store);
    packPicker.choose(await zipFiles({ 'notes.txt': 'Milk' }));
    await press('Import');

    expect(await screen.findByText('Not a valid pack file', {}, PATIENCE)).toBeVisible();
    expect(screen.getByText('The zip has no manifest.json.')).toBeVisible();
    expect(selectPacks(store.getState())).toHaveLength(1);
});
