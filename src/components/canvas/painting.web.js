import { AlphaType, ClipOp, ColorType, Skia } from '@shopify/react-native-skia';
import clamp from 'lodash/clamp';
import once from 'lodash/once';
import { makeSurface } from '../../photo/skia';
import { STICKER_SIDE } from '../../sticker/record';

const DENSEST = 2;

// Skia's own web canvas shows sRGB colours as Display P3, and a page can keep only 16 of them.
const sharedSurface = once(() => makeSurface(Skia, { width: STICKER_SIDE, height: STICKER_SIDE }));

/** The pixels of a sticker-sized picture, for a square that is `size` CSS pixels wide. */
export function imageOf(picture, size) {
    const wanted = Math.ceil(size * Math.min(DENSEST, window.devicePixelRatio));
    const side = clamp(wanted, 1, STICKER_SIDE);

    const canvas = sharedSurface().getCanvas();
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
    return new ImageData(new Uint8ClampedArray(pixels.buffer), side, side);
}

export function showImage(element, image) {
    const side = image.width;
    if (element.width !== side || element.height !== side) element.width = element.height = side;
    element.getContext('2d').putImageData(image, 0, 0);
}
