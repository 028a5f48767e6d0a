import { AlphaType, ClipOp, ColorType, Skia } from '@shopify/react-native-skia';
import once from 'lodash/once';
import { makeSurface } from '../../photo/skia';
import { STICKER_SIDE } from '../../sticker/record';

// Skia's own web canvas shows sRGB colours as Display P3, and a page can keep only 16 of them.
const sharedSurface = once(() => makeSurface(Skia, { width: STICKER_SIDE, height: STICKER_SIDE }));
const sharedCanvas = once(() => sharedSurface().getCanvas());

/** Draws a sticker-sized picture into a canvas element that is `size` CSS pixels wide. */
export default function paintPicture(element, picture, size) {
    const side = Math.min(STICKER_SIDE, Math.ceil(size * window.devicePixelRatio));
    if (side <= 0) return;

    const canvas = sharedCanvas();
    canvas.save();
    canvas.scale(side / STICKER_SIDE, side / STICKER_SIDE);
    canvas.clipRect(Skia.XYWHRect(0, 0, STICKER_SIDE, STICKER_SIDE), ClipOp.Intersect, false);
    canvas.clear(Skia.Color('transparent'));
    canvas.drawPicture(picture);
    canvas.restore();

    const pixels = canvas.readPixels(0, 0, {
        width: side,
        height: side,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul,
    });
    if (element.width !== side || element.height !== side) element.width = element.height = side;
    const image = new ImageData(new Uint8ClampedArray(pixels.buffer), side, side);
    element.getContext('2d').putImageData(image, 0, 0);
}
