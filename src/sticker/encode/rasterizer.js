import { makeSurface, scoped } from '../../photo/skia';
import { STICKER_SIDE } from '../record';

// Skia's ColorType and AlphaType, which domain code cannot import.
const FRAME = { width: STICKER_SIDE, height: STICKER_SIDE, colorType: 4 };
const PREMULTIPLIED = 2;
const STRAIGHT = 3;

/** Turns a frame's picture into pixels, on one surface that is reused. */
export function createRasterizer(Skia) {
    // On the CPU, which gives the same frames every time and works with the app in the background.
    const surface = makeSurface(Skia, FRAME);
    const canvas = surface.getCanvas();
    const nothing = Skia.Color('#00000000');

    function paint(picture) {
        canvas.clear(nothing);
        canvas.drawPicture(picture);
    }

    const reader = (alphaType) => (picture) => {
        paint(picture);
        return canvas.readPixels(0, 0, { ...FRAME, alphaType });
    };

    return {
        pixels: reader(STRAIGHT),
        premultipliedPixels: reader(PREMULTIPLIED),
        png(picture) {
            paint(picture);
            return scoped((own) => own(surface.makeImageSnapshot()).encodeToBytes());
        },
        dispose: () => surface.dispose(),
    };
}
