import { readFile as mockReadFile } from 'node:fs/promises';
import { loadAsync } from 'expo-font';
import { newDesign } from '../sticker/record';
import drawing from './drawing';
import fontFiles from './fontFiles';

jest.unmock('./fontFiles');
jest.mock('./files');
jest.mock('expo-font', () => ({ loadAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
    Asset: {
        fromModule: () => ({
            downloadAsync: async () => ({
                localUri:
                    'node_modules/@expo-google-fonts/lilita-one/400Regular/LilitaOne_400Regular.ttf',
            }),
        }),
    },
}));
jest.mock('expo-file-system', () => ({
    File: jest.fn((uri) => ({ bytes: () => mockReadFile(uri) })),
}));

test('prepares a scene with a font read from the app’s own files', async () => {
    const scene = await drawing.prepare(newDesign({ text: 'Hello' }));
    expect(scene.layers.text.w).toBeCloseTo(488);
});

test('leaves emoji and symbols to the system’s fonts', async () => {
    await expect(fontFiles.read({ id: 'emoji', browserOnly: true })).resolves.toBeNull();
});

test('registers a face for the font list under the name that it returns', async () => {
    const family = await drawing.loadFace('bangers');
    expect(loadAsync).toHaveBeenCalledWith(family, expect.anything());
});
