import { readFile } from 'node:fs/promises';

/** The real fonts, straight from their packages. Jest's resolver would give an asset stub. */
const fontFiles = {
    read: async (font) => new Uint8Array(await readFile(`node_modules/${font.fileAsset}`)),
};

export default fontFiles;
