import { STICKER_SIDE } from '../record';

// Skia's enumerations, which domain code cannot import. They are the same on every platform.
const RGBA_8888 = 4;
const PREMULTIPLIED = 2;
const STRAIGHT = 3;

export function pngOf(surface) {
    const image = surface.makeImageSnapshot();
    try {
        return image.encodeToBytes();
    } finally {
        image.dispose();
    }
}

/** Turns a frame's picture into pixels, on one surface that is reused. */
export function createRasterizer(Skia, surface = Skia.Surface.Make(STICKER_SIDE, STICKER_SIDE)) {
    const canvas = surface.getCanvas();
    const nothing = Skia.Color('#00000000');

    function paint(picture) {
        canvas.clear(nothing);
        canvas.drawPicture(picture);
    }

    const reader = (alphaType) => (picture) => {
        paint(picture);
        const side = STICKER_SIDE;
        return canvas.readPixels(0, 0, {
            width: side,
            height: side,
            colorType: RGBA_8888,
            alphaType,
        });
    };

    return {
        pixels: reader(STRAIGHT),
        premultipliedPixels: reader(PREMULTIPLIED),
        png(picture) {
            paint(picture);
            return pngOf(surface);
        },
    };
}
