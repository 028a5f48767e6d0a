import { createRasterizer } from '../encode/rasterizer';
import { withFrame } from '../encode/renderer';
import { encodeGif } from './encodeGif';

/** A design as GIF bytes, from the frames that its WebP is made of. */
export async function renderGif({ Skia, prepare }, design, progress) {
    const { fontColor, outlineColor, backgroundColor, photo } = design;
    const exactColors = [fontColor, outlineColor, backgroundColor, photo?.outlineColor]
        .filter(Boolean)
        .map((hex) => Array.from(Skia.Color(hex).slice(0, 3), (part) => Math.round(part * 255)));

    const scene = await prepare(design);
    const rasterizer = createRasterizer(Skia);
    try {
        const draw = (timeMs) => withFrame(scene, timeMs, rasterizer.pixels);
        return await encodeGif({ scene, draw, exactColors }, progress);
    } finally {
        rasterizer.dispose();
        scene.dispose();
    }
}
