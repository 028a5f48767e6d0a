import range from 'lodash/range';
import { drawnImage, recorded, scoped, sizeOf, TILE } from '../skia';
import { damagedPhoto, JPEG_QUALITY } from './limits';

const NEAREST = 0;
const FORMATS = { jpg: 3, png: 4 };
// Skia blurs a picture shader of more than 2048 by 2048 pixels.
const TILE_SIDE = 2048;

/**
 * On phones a Skia surface has no colour space, so drawing on it ignores an image's profile and a
 * Display P3 photo turns dull. A picture shader always renders through sRGB.
 */
function drawTile(Skia, canvas, image, tile) {
    scoped((own) => {
        const picture = own(
            recorded(Skia, tile, (tiled) => tiled.drawImage(image, -tile.x, -tile.y)),
        );
        const paint = own(Skia.Paint());
        paint.setShader(own(picture.makeShader(TILE.clamp, TILE.clamp, NEAREST)));
        canvas.save();
        canvas.translate(tile.x, tile.y);
        canvas.drawRect(Skia.XYWHRect(0, 0, tile.width, tile.height), paint);
        canvas.restore();
    });
}

/** The image file `bytes` written afresh as 'jpg' or 'png': sRGB pixels and nothing else. */
export function rewriteInSrgb(Skia, bytes, extension) {
    return scoped((own) => {
        const encoded = Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(bytes)));
        if (!encoded) throw damagedPhoto();
        // Decoded once here, or every tile would decode it again.
        const image = own(own(encoded).makeNonTextureImage());
        const size = sizeOf(image);
        const converted = drawnImage(Skia, size, (canvas) => {
            for (const y of range(0, size.height, TILE_SIDE)) {
                for (const x of range(0, size.width, TILE_SIDE)) {
                    const width = Math.min(TILE_SIDE, size.width - x);
                    const height = Math.min(TILE_SIDE, size.height - y);
                    drawTile(Skia, canvas, image, { x, y, width, height });
                }
            }
        });
        return { bytes: own(converted).encodeToBytes(FORMATS[extension], JPEG_QUALITY), ...size };
    });
}
