import { filterMatrix } from './filters';
import { polygonPath } from './geometry';
import {
    BLEND,
    drawnImage,
    drawStretched,
    INTERSECT,
    matrixPaint,
    ROUND_JOIN,
    sizeOf,
    sizeWithin,
    STROKE,
    TILE,
} from './skia';

// A fade is five equal steps, at these shares of its width, blurred into one slope. Unlike a
// plain blur it then starts and ends where the number says, on thin parts and in corners too.
const FADE_STEPS = [0.18, 0.34, 0.5, 0.66, 0.82];
const FADE_BLUR = 0.075;
const SMALLEST_PHOTO = 8;

/** Where the cut goes in the result. Only an outline, and its fade, need room round it. */
function layOut({ outlineWidth, featherRadius }, cut, side) {
    const wanted = outlineWidth > 0 ? outlineWidth + featherRadius : 0;
    const margin = Math.max(0, Math.min(wanted, Math.floor((side - SMALLEST_PHOTO) / 2)));
    const inner = sizeWithin(sizeOf(cut), side - 2 * margin);
    return {
        box: { x: margin, y: margin, ...inner },
        size: { width: inner.width + 2 * margin, height: inner.height + 2 * margin },
        shrink: wanted > 0 ? margin / wanted : 1,
    };
}

function placedPath(Skia, silhouette, cut, box) {
    const [scaleX, scaleY] = [box.width / cut.width(), box.height / cut.height()];
    const place = ([x, y]) => [box.x + x * scaleX, box.y + y * scaleY];
    const polygons = silhouette.map((points) => polygonPath(points.map(place)));
    return Skia.Path.MakeFromSVGString(polygons.join(''));
}

/** A paint that covers all within `reach` of a path's line. */
function bandPaint(Skia, own, color, reach) {
    const paint = own(Skia.Paint());
    paint.setColor(Skia.Color(color));
    paint.setStyle(STROKE);
    paint.setStrokeJoin(ROUND_JOIN);
    paint.setStrokeWidth(2 * reach);
    return paint;
}

/** Draws through `paint` an alpha that is full up to `from` off the path, and gone `width` on. */
function drawFade(Skia, own, canvas, { path, from, width }, paint) {
    const sigma = width * FADE_BLUR;
    paint.setImageFilter(own(Skia.ImageFilter.MakeBlur(sigma, sigma, TILE.decal, null)));
    canvas.saveLayer(paint);
    for (const step of FADE_STEPS) {
        const band = bandPaint(Skia, own, '#FFFFFF', from + step * width);
        band.setAlphaf(1 / FADE_STEPS.length);
        band.setBlendMode(BLEND.plus);
        canvas.drawPath(path, band);
    }
    canvas.restore();
}

/** The pipeline's second half: filter, outline and feather, as a new image `side` pixels long. */
export function finishPhoto(Skia, layer, { cut, silhouette }, side) {
    const { box, size, shrink } = layOut(layer, cut, side);
    const [outline, feather] = [layer.outlineWidth * shrink, layer.featherRadius * shrink];
    return drawnImage(Skia, size, (canvas, own) => {
        const matrix = filterMatrix(layer);
        const drawPhoto = () =>
            drawStretched(canvas, cut, box, matrix && matrixPaint(Skia, own, matrix));
        if (silhouette.length === 0) {
            drawPhoto();
            return;
        }
        const path = own(placedPath(Skia, silhouette, cut, box));
        if (outline > 0) {
            const color = Skia.Color(layer.outlineColor);
            if (feather > 0) {
                drawFade(
                    Skia,
                    own,
                    canvas,
                    { path, from: outline, width: feather },
                    own(Skia.Paint()),
                );
                canvas.drawColor(color, 5);
            }
            canvas.drawPath(path, bandPaint(Skia, own, layer.outlineColor, outline));
            const fill = own(Skia.Paint());
            fill.setColor(color);
            canvas.drawPath(path, fill);
        }
        canvas.clipPath(path, INTERSECT, true);
        drawPhoto();
        if (outline === 0) {
            const eraser = own(Skia.Paint());
            eraser.setBlendMode(BLEND.dstOut);
            drawFade(Skia, own, canvas, { path, from: 0, width: feather }, eraser);
        }
    });
}
