// Skia's own numbering. Domain code cannot import it from the package.
export const BLEND = { src: 1, srcIn: 5, dstIn: 6, dstOut: 8 };
export const TILE = { clamp: 0, decal: 3 };
export const LINEAR = 1;
export const MIPMAP = { none: 0, nearest: 1 };
export const INTERSECT = 1;
export const STROKE = 1;
export const ROUND_JOIN = 1;
const PREMULTIPLIED_RGBA = { colorType: 4, alphaType: 2 };

/** Runs `work(own)`, then disposes of every Skia object that it passed through `own`. */
export function scoped(work) {
    const owned = [];
    const own = (object) => {
        owned.push(object);
        return object;
    };
    try {
        return work(own);
    } finally {
        owned.forEach((object) => object.dispose());
    }
}

/** A premultiplied surface on the CPU. The caller disposes of it. */
export function makeSurface(Skia, { width, height }) {
    const { CanvasKit } = Skia.Surface;
    if (!CanvasKit) return Skia.Surface.Make(width, height);
    // A browser's own is not premultiplied: drawing on it is several times slower, and its
    // snapshots scale with a dark fringe.
    return scoped((own) => {
        const stock = own(Skia.Surface.Make(1, 1));
        const surface = stock.ref.makeSurface({
            width,
            height,
            colorType: CanvasKit.ColorType.RGBA_8888,
            alphaType: CanvasKit.AlphaType.Premul,
            colorSpace: CanvasKit.ColorSpace.SRGB,
        });
        return new stock.constructor(CanvasKit, surface);
    });
}

/** A new image, drawn on the CPU by `draw(canvas, own)`. The caller disposes of it. */
export function drawnImage(Skia, size, draw) {
    return scoped((own) => {
        const surface = own(makeSurface(Skia, size));
        draw(surface.getCanvas(), own);
        return surface.makeImageSnapshot();
    });
}

/** The premultiplied RGBA bytes of what `draw(canvas, own)` draws. */
export function drawnPixels(Skia, size, draw) {
    return scoped((own) => {
        const image = own(drawnImage(Skia, size, draw));
        return image.readPixels(0, 0, { ...sizeOf(image), ...PREMULTIPLIED_RGBA });
    });
}

/** A new picture of what `draw(canvas, own)` draws. The caller disposes of it. */
export function recorded(Skia, { width, height }, draw) {
    return scoped((own) => {
        const recorder = own(Skia.PictureRecorder());
        draw(recorder.beginRecording({ x: 0, y: 0, width, height }), own);
        return recorder.finishRecordingAsPicture();
    });
}

export const sizeOf = (image) => ({ width: image.width(), height: image.height() });

/** Whole pixels in the proportions of `size`, with `side` on the longer side. */
export function sizeWithin({ width, height }, side) {
    const scale = side / Math.max(width, height);
    return {
        width: Math.max(1, Math.round(width * scale)),
        height: Math.max(1, Math.round(height * scale)),
    };
}

/** Draws `image` smoothly over `box`, with crisp sides. */
export function drawStretched(canvas, image, { x = 0, y = 0, width, height }, paint = null) {
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(width / image.width(), height / image.height());
    canvas.drawImageOptions(image, 0, 0, LINEAR, MIPMAP.nearest, paint);
    canvas.restore();
}

export function matrixPaint(Skia, own, matrix) {
    const paint = own(Skia.Paint());
    paint.setColorFilter(own(Skia.ColorFilter.MakeMatrix(matrix)));
    return paint;
}

/** A colour matrix that paints white, and stretches alpha from `low`–`high` to 0–1. */
export function alphaStretch(low, high) {
    const white = [0, 0, 0, 0, 1];
    return [...white, ...white, ...white, 0, 0, 0, 1 / (high - low), -low / (high - low)];
}
