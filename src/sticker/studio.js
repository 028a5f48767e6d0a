import { AppError } from '../utilities/errors';
import { recentCache } from '../utilities/recentCache';
import { FONTS } from './fonts/files';
import { cleanText, designProblem, isTooLong } from './record';
import { arrange, textLayer } from './scene/layers';
import { createPhotos } from './scene/photos';
import { createScene } from './scene/scene';
import { createStamps } from './scene/stamps';
import { createShaper } from './text/shaper';
import { createTypesetter } from './text/typesetter';

/**
 * Turns designs into scenes, and keeps what the next edit is likely to need again.
 * `readFont(font)` resolves to its bytes, or to null where the system's fonts stand in.
 */
export function createStudio({ Skia, readFont, readFile }) {
    const shaper = createShaper(Skia, readFont);
    const typesetter = createTypesetter(Skia, shaper);
    const photos = createPhotos(Skia, readFile);
    const tools = { Skia, stamps: createStamps(Skia, shaper) };
    const layouts = recentCache(8);

    async function textOf(design) {
        const { fontId, textAlign, outlineWidth, photo } = design;
        const text = cleanText(design.text);
        if (!text) return null;
        if (isTooLong(text)) throw new AppError('tooLong', designProblem(design));
        if (!FONTS.some(({ id }) => id === fontId)) {
            throw new AppError('unknownFont', `There is no font “${fontId}”`);
        }
        const pieces = await typesetter.measure(text, fontId);
        const key = JSON.stringify([text, fontId, textAlign, outlineWidth, Boolean(photo)]);
        return layouts(key, () => textLayer(typesetter, pieces, design));
    }

    /** Resolves to a scene, which the caller disposes of. docs/drawing.md describes it. */
    async function prepare(design) {
        const text = await textOf(design);
        if (!design.photo) return createScene(tools, design, arrange(text, null));
        return photos.withPhoto(design.photo, ({ size, imageAt }) =>
            createScene(tools, design, arrange(text, size), imageAt),
        );
    }

    return { Skia, prepare };
}
