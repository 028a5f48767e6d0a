import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureDevice, restoreDevice, storedRows } from '../../../testing/faults';
import { expectTidy, makePack, storedPhoto, textsIn } from '../../../testing/library';
import { freshStore, restartStore, settle, stopStores } from '../../../testing/store';
import files from '../../api/files';
import { editDraft, flushDraft, openDraft } from '../actions/draft';
import { openLibrary } from '../actions/library';
import { createPack } from '../actions/packs';
import { createStore } from '../createStore';
import { selectLibraryProblem, selectLibraryStatus } from '../selectors';

jest.mock('../../api/files');
jest.mock('../../api/renderer');

const multiGet = AsyncStorage.multiGet.getMockImplementation();
let cats;
let healthy;

beforeEach(async () => {
    jest.useRealTimers();
    AsyncStorage.multiGet.mockImplementation(multiGet);
    const store = await freshStore();
    cats = await makePack(store, 'Cats', ['a', 'b']);
    await makePack(store, 'Dogs', ['c']);
    await stopStores();
    healthy = await captureDevice();
});
afterAll(stopStores);

async function changeIndex(changes) {
    const index = JSON.parse(healthy.rows.library);
    await AsyncStorage.setItem('library', JSON.stringify({ ...index, ...changes }));
}

const catsRow = () => Object.keys(healthy.rows).find((key) => key.includes(cats.id));

/** Does what would write if anything could. */
async function tryToWrite(store) {
    await expect(store.dispatch(createPack({ name: 'New', author: '' }))).rejects.toThrow();
    await store.dispatch(openDraft({ packId: cats.id }));
    store.dispatch(editDraft({ text: 'x' }));
    await store.dispatch(flushDraft());
    await settle();
}

const UNREADABLE = "Couldn't open your packs";

test.each([
    ['a newer version', () => changeIndex({ version: 2, rows: 'other' }), 'newer version'],
    ['an unknown version', () => changeIndex({ version: undefined }), UNREADABLE],
    ['an index without preferences', () => changeIndex({ preferences: null }), UNREADABLE],
    ['a torn index', () => AsyncStorage.setItem('library', '{"version":1,"ro'), UNREADABLE],
    ['a missing index', () => AsyncStorage.removeItem('library'), UNREADABLE],
    ['a torn pack', () => AsyncStorage.setItem(catsRow(), '{"id":'), UNREADABLE],
    ['a hollow pack', () => AsyncStorage.setItem(catsRow(), '{"stickerIds":["a"]}'), UNREADABLE],
    ['a missing pack', () => AsyncStorage.removeItem(catsRow()), UNREADABLE],
])('%s is left untouched, with a message', async (_, damage, message) => {
    await damage();
    const damaged = await captureDevice();

    const store = await restartStore();
    expect(selectLibraryStatus(store.getState())).toBe('failed');
    expect(selectLibraryProblem(store.getState()).message).toContain(message);
    await tryToWrite(store);
    expect(await captureDevice()).toEqual(damaged);

    await restoreDevice(healthy);
    await store.dispatch(openLibrary());
    expect(textsIn(store, cats.id)).toEqual(['a', 'b']);
});

test('a read error loses nothing, and trying again opens the packs', async () => {
    AsyncStorage.multiGet.mockRejectedValue(new Error('Input/output error'));
    const store = await restartStore();
    expect(selectLibraryProblem(store.getState()).message).toBe(UNREADABLE);
    await tryToWrite(store);
    AsyncStorage.multiGet.mockImplementation(multiGet);
    expect(await captureDevice()).toEqual(healthy);

    await store.dispatch(openLibrary());
    await makePack(store, 'Birds', ['d']);
    expect(textsIn(await restartStore(), cats.id)).toEqual(['a', 'b']);
});

test('a read that takes a minute is waited for', async () => {
    jest.useFakeTimers();
    AsyncStorage.multiGet.mockImplementationOnce(async (keys) => {
        await new Promise((resolve) => setTimeout(resolve, 60_000));
        return multiGet(keys);
    });
    const store = createStore();
    const opening = store.dispatch(openLibrary());
    await jest.advanceTimersByTimeAsync(59_000);
    expect(selectLibraryStatus(store.getState())).toBe('loading');

    await jest.advanceTimersByTimeAsync(2000);
    await opening;
    expect(textsIn(store, cats.id)).toEqual(['a', 'b']);
    expect(await captureDevice()).toEqual(healthy);
});

test('opening writes nothing, so a full disk cannot stop it', async () => {
    AsyncStorage.multiSet.mockClear();
    await restartStore();
    await settle();
    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test("opening clears leftovers, but not others' rows or a photo picked meanwhile", async () => {
    await files.write('webp', Uint8Array.of(1));
    await AsyncStorage.multiSet([
        ['packs/stray/row', '{}'],
        ['another-library', 'kept'],
    ]);
    const store = createStore();
    const [, photo] = await Promise.all([store.dispatch(openLibrary()), storedPhoto()]);

    expect(await storedRows()).toEqual({ ...healthy.rows, 'another-library': 'kept' });
    await AsyncStorage.removeItem('another-library');
    expect(await files.list()).toEqual([...healthy.files.keys(), photo.sourceUri]);
    await expectTidy(await restartStore());
});
