import { scoped } from '../../photo/skia';
import { createRasterizer } from '../encode/rasterizer';
import { STICKER_SIDE } from '../record';
import { encodeGif } from './encodeGif';

/** A design as GIF bytes, from the frames that its WebP is made of. */
export async function renderGif({ Skia, prepare }, design, progress) {
    const { fontColor, outlineColor, backgroundColor, photo } = design;
    const exactColors = [fontColor, outlineColor, backgroundColor, photo?.outlineColor]
        .filter(Boolean)
        .map((hex) => Array.from(Skia.Color(hex).slice(0, 3), (part) => Math.round(part * 255)));

    const scene = await prepare(design);
    const surface = Skia.Surface.Make(STICKER_SIDE, STICKER_SIDE);
    try {
        const rasterizer = createRasterizer(Skia, surface);
        const draw = (timeMs) => scoped((own) => rasterizer.pixels(own(scene.record(timeMs))));
        return await encodeGif({ scene, draw, exactColors }, progress);
    } finally {
        surface.dispose();
        scene.dispose();
    }
}
