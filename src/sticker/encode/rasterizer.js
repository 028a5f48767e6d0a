import { scoped } from '../../photo/skia';
import { STICKER_SIDE } from '../record';

// Skia's ColorType and AlphaType, which domain code cannot import.
const FRAME = { width: STICKER_SIDE, height: STICKER_SIDE, colorType: 4 };
const PREMULTIPLIED = 2;
const STRAIGHT = 3;

/** On the CPU, so that every device gives the same frames, also while the app is in the background. */
function premultipliedSurface(Skia) {
    const surface = Skia.Surface.Make(STICKER_SIDE, STICKER_SIDE);
    const { CanvasKit } = surface;
    if (!CanvasKit) return surface;
    // In a browser that one is not premultiplied, and Skia draws on it several times slower.
    const info = { ...surface.ref.imageInfo(), alphaType: CanvasKit.AlphaType.Premul };
    const faster = surface.ref.makeSurface({ ...info, colorSpace: CanvasKit.ColorSpace.SRGB });
    surface.dispose();
    return new surface.constructor(CanvasKit, faster);
}

/** Turns a frame's picture into pixels, on one surface that is reused. */
export function createRasterizer(Skia) {
    const surface = premultipliedSurface(Skia);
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
