import sharp from 'sharp';
import { newPhotoLayer } from '../src/photo/layer';
import { createProcessor } from '../src/photo/process';
import { scoped } from '../src/photo/skia';

export const decodeImage = (Skia, bytes) =>
    Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(new Uint8Array(bytes)));

/** A Skia image of SVG `shapes`, drawn by sharp. */
export async function svgImage(Skia, shapes, width = 512, height = width) {
    const svg = `<svg width="${width}" height="${height}">${shapes}</svg>`;
    return decodeImage(Skia, await sharp(Buffer.from(svg)).png().toBuffer());
}

export const filled = (color) => `<rect width="100%" height="100%" fill="${color}"/>`;

export const layerOn = (source, choices) => ({
    ...newPhotoLayer({ sourceUri: 'source', width: source.width(), height: source.height() }),
    ...choices,
});

/** An encoded picture as sharp decodes it. `at(x, y)` is a pixel's straight RGBA. */
export async function readPicture(bytes) {
    const { data, info } = await sharp(bytes)
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    const { width, height } = info;
    const start = (x, y) => ((y | 0) * width + (x | 0)) * 4;
    const at = (x, y) => [0, 1, 2, 3].map((channel) => data[start(x, y) + channel]);
    const packed = (x, y) => data.readUInt32BE(start(x, y));
    const alpha = (x, y) => data[start(x, y) + 3];

    /** The first few `[x, y]` for which `wrong(x, y)` holds. */
    function where(wrong) {
        const found = [];
        for (let y = 0; y < height && found.length < 5; y++) {
            for (let x = 0; x < width && found.length < 5; x++) if (wrong(x, y)) found.push([x, y]);
        }
        return found;
    }

    return { width, height, data, at, packed, alpha, where };
}

/** A new image whose longer side is `side`, with the outline and feather inside it. */
export const processPhoto = (Skia, layer, images, side) =>
    scoped((own) => own(createProcessor(Skia)).process(layer, images, side));
