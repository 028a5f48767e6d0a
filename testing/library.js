import files from '../src/api/files';
import renderer from '../src/api/renderer';
import whatsAppPublisher from '../src/api/whatsAppPublisher';
import { newPhotoLayer } from '../src/photo/layer';
import { newAnimation } from '../src/sticker/effects/catalogue';
import { newDesign } from '../src/sticker/record';
import { addStickers } from '../src/store/actions/stickers';
import { selectLibrary, selectPack, selectPackStickers } from '../src/store/selectors';
import { storedRows } from './faults';
import { settle } from './store';

export const moving = (text, choices) =>
    newDesign({ text, animation: newAnimation('bounce'), ...choices });

export async function storedPhoto() {
    const sourceUri = await files.write('png', await renderer.trayIcon());
    return newPhotoLayer({ sourceUri, width: 96, height: 96 });
}

/** Makes a pack of these texts or designs, and resolves to its record. */
export async function makePack(store, name, contents) {
    const designs = contents.map((each) => (typeof each === 'string' ? moving(each) : each));
    const to = { newPack: { name, author: 'Ana' } };
    const packId = await store.dispatch(addStickers({ to, designs }));
    return selectPack(store.getState(), packId);
}

export const textsIn = (store, packId) =>
    selectPackStickers(store.getState(), packId).map((sticker) => sticker.text);

/** Holds up the next render until the returned function is called. */
export function holdNextRender() {
    const render = renderer.render.getMockImplementation();
    let release;
    const released = new Promise((resolve) => (release = resolve));
    renderer.render.mockImplementationOnce((...args) => released.then(() => render(...args)));
    return release;
}

/** Found in the JSON, so as not to rely on the store's own idea of what refers to a file. */
const fileNamesIn = (value) => [
    ...new Set(JSON.stringify(value).match(/\b[0-9a-z]{16}\.[a-z]{3,4}\b/g)),
];

export const neededFiles = async (store) =>
    fileNamesIn([
        selectLibrary(store.getState()),
        whatsAppPublisher.keepsReading && (await whatsAppPublisher.served()),
    ]).sort();

/** No record names a missing file, and there is no file or row that nothing names. */
export async function expectTidy(store) {
    await settle();
    expect((await files.list()).sort()).toEqual(await neededFiles(store));
    const { library = '{"rows":[]}', ...rows } = await storedRows();
    expect(Object.keys(rows).sort()).toEqual(JSON.parse(library).rows.sort());
}
