import fs from 'node:fs/promises';
import { createStudio } from '../src/sticker/studio';
import { loadNodeSkia } from './nodeSkia';

export const readNodeFont = (font) => fs.readFile(require.resolve(font.fileAsset));

/** The app's studio in plain Node, with a browser's fonts. */
export async function createNodeStudio({ readFile = fs.readFile, readFont = readNodeFont } = {}) {
    return createStudio({ Skia: await loadNodeSkia(), readFont, readFile });
}
