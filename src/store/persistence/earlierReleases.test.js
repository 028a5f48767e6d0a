import fs from 'node:fs';
import path from 'node:path';
import mean from 'lodash/mean';
import sharp from 'sharp';
import { readNodeFont } from '../../../scripts/nodeStudio';
import { decodeWebp } from '../../../testing/decodeWebp';
import { restoreDevice } from '../../../testing/faults';
import { expectTidy, textsIn } from '../../../testing/library';
import { restartStore, stopStores } from '../../../testing/store';
import files from '../../api/files';
import graphics from '../../api/graphics';
import { createRasterizer } from '../../sticker/encode/rasterizer';
import { withFrame } from '../../sticker/encode/renderer';
import { designOf } from '../../sticker/record';
import { createStudio } from '../../sticker/studio';
import { saveDraft } from '../actions/draft';
import { addToWhatsApp } from '../actions/whatsapp';
import { selectPacks, selectPackStickers, selectPreferences } from '../selectors';

jest.mock('../../api/files');
jest.mock('../../api/renderer');
jest.mock('../../api/whatsAppPublisher');

// What the first release left on an Android phone. Users have the same: it is never regenerated.
const FOLDER = path.join(__dirname, '../../../testing/fixtures/library-v1');
const read = (...names) => fs.readFileSync(path.join(FOLDER, ...names));
const fileNames = fs.readdirSync(path.join(FOLDER, 'stickers'));
const DEVICE = {
    rows: JSON.parse(read('rows.json')),
    served: Object.entries(JSON.parse(read('served.json'))),
    files: new Map(fileNames.map((name) => [name, new Uint8Array(read('stickers', name))])),
};

let store;
let packs;

beforeEach(async () => {
    await stopStores();
    await restoreDevice(DEVICE);
    store = await restartStore();
    const [empty, faces, hello] = selectPacks(store.getState());
    packs = { empty, faces, hello };
});
afterAll(stopStores);

test('opens with every pack, preference and file', async () => {
    const { empty, faces, hello } = packs;
    expect([empty.name, faces.name, hello.name]).toEqual(['Empty', 'Faces', 'Hello 👋']);
    expect(textsIn(store, hello.id)).toEqual(['Hi 😀', 'Hi 😀', 'No', 'On my\nway']);
    expect(hello.stickers[hello.trayStickerId].emojis).toEqual(['🙅', '❌']);
    expect(selectPreferences(store.getState()).backdrop).toBe('dark');
    // Among them those of a deleted pack that WhatsApp still reads.
    expect(await files.list()).toEqual(fileNames);
    await expectTidy(store);
});

test('its draft can be saved, and its packs added to WhatsApp', async () => {
    await store.dispatch(saveDraft());
    expect(textsIn(await restartStore(), packs.faces.id)).toEqual(['Love', 'Unsaved', '']);
    store = await restartStore();
    for (const { id } of [packs.faces, packs.hello]) {
        expect(await store.dispatch(addToWhatsApp(id))).toMatchObject({ result: 'added' });
    }
});

test('each record still draws the sticker that was stored for it', async () => {
    const Skia = await graphics.load();
    const studio = createStudio({ Skia, readFont: readNodeFont, readFile: files.read });
    const rasterizer = createRasterizer(Skia);
    // Small, so that a release may draw edges differently but not move or recolour anything.
    const glance = (png) => sharp(png).flatten({ background: '#888' }).resize(32).raw().toBuffer();

    const stickers = [packs.faces, packs.hello].flatMap(({ id }) =>
        selectPackStickers(store.getState(), id),
    );
    expect(stickers).toHaveLength(7);
    for (const sticker of stickers) {
        const { frames, width } = await decodeWebp(await files.read(sticker.renderedUri));
        expect([width, frames.length > 1]).toEqual([512, sticker.animation !== null]);

        const scene = await studio.prepare(designOf(sticker));
        const drawn = await glance(withFrame(scene, 0, rasterizer.png));
        const stored = await glance(await files.read(sticker.previewUri));
        scene.dispose();
        const gaps = [...drawn].map((value, at) => Math.abs(value - stored[at]));
        expect(mean(gaps)).toBeLessThan(8);
    }
});
