import AsyncStorage from '@react-native-async-storage/async-storage';
import sum from 'lodash/sum';
import times from 'lodash/times';
import { expo } from '../../../app.json';
import { storedRows } from '../../../testing/faults';
import { longestLasso } from '../../../testing/lasso';
import { makePack, moving, storedPhoto } from '../../../testing/library';
import { freshStore, restartStore, stopStores } from '../../../testing/store';
import { addStickers, deleteSticker } from '../actions/stickers';
import { selectPacks } from '../selectors';

jest.mock('../../api/files');
jest.mock('../../api/renderer');

const [, databaseCap] = expo.plugins.find(([name]) => name.includes('withStorageCap'));
const MB = 1024 * 1024;
const ANDROID_ROW_BYTES = 2 * MB;
const IOS_INLINE_CHARACTERS = 1024;

let store;
let rows;

beforeAll(async () => {
    store = await freshStore();
    const photo = { ...(await storedPhoto()), lassoPath: longestLasso() };
    const designs = times(30, () => moving('👩🏽‍🚀'.repeat(100), { photo }));
    for (let number = 1; number <= 100; number++) await makePack(store, `Pack ${number}`, designs);
    rows = Object.values(await storedRows());
});
afterAll(stopStores);

test("100 full packs of lassoed photos use under half of Android's row and database", async () => {
    const sizes = rows.map((text) => Buffer.byteLength(text));
    expect(Math.max(...sizes)).toBeLessThan(ANDROID_ROW_BYTES / 2);
    expect(sum(sizes)).toBeLessThan((databaseCap.megabytes * MB) / 2);

    const reopened = await restartStore();
    const asJson = (each) => JSON.stringify(selectPacks(each.getState()));
    expect(asJson(reopened) === asJson(store)).toBe(true);
    store = reopened;
});

test('a save among them writes one pack and the index, and reads nothing', async () => {
    const pack = selectPacks(store.getState())[50];
    await store.dispatch(deleteSticker(pack.stickerIds[0]));
    jest.clearAllMocks();
    await store.dispatch(addStickers({ to: { packId: pack.id }, designs: [moving('x')] }));

    const written = AsyncStorage.multiSet.mock.calls.flat(2).map(([key]) => key);
    expect(written).toEqual([expect.stringContaining(pack.id), 'library']);
    expect(AsyncStorage.multiGet).not.toHaveBeenCalled();
});

test('no row is short enough for iOS to move it into its manifest', async () => {
    await makePack(await freshStore(), 'Cats', []);
    const lengths = Object.values(await storedRows()).map((text) => text.length);
    expect(Math.min(...lengths)).toBeGreaterThan(IOS_INLINE_CHARACTERS);
});
