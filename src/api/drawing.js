import { loadAsync } from 'expo-font';
import { createStudio } from '../sticker/studio';
import files from './files';
import fontFiles from './fontFiles';
import sharedFontFiles from './fontFilesShared';
import graphics from './graphics';

let studio = null;

const drawing = {
    /** Resolves to the design's scene. The caller disposes of it. */
    async prepare(design) {
        const Skia = await graphics.load();
        studio ??= createStudio({
            Skia,
            readFont: (font) => fontFiles.read(font),
            readFile: (name) => files.read(name),
        });
        return studio.prepare(design);
    },

    /** Resolves to a `fontFamily` that shows the font in ordinary text. */
    async loadFace(fontId) {
        const family = `sticker-${fontId}`;
        await loadAsync(family, sharedFontFiles[fontId]);
        return family;
    },
};

export default drawing;
