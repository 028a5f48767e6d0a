import clamp from 'lodash/clamp';
import { filterMatrix } from './filters';
import { polygonPath } from './geometry';
import { cornerSlivers } from './polygon';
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
} from './skia';

const FADE_CELLS = 12;
const SMALLEST_PHOTO = 8;

/** The result's `size`, and the cut's `box` in it. Only an outline and its fade need room. */
export function layOut({ outlineWidth, featherRadius }, cut, side) {
    const wanted = outlineWidth > 0 ? outlineWidth + featherRadius : 0;
    const margin = clamp(Math.floor((side - SMALLEST_PHOTO) / 2), 0, wanted);
    const shrink = wanted > 0 ? margin / wanted : 1;
    const inner = sizeWithin(sizeOf(cut), side - 2 * margin);
    return {
        size: { width: inner.width + 2 * margin, height: inner.height + 2 * margin },
        box: { x: margin, y: margin, ...inner },
        outline: outlineWidth * shrink,
        feather: featherRadius * shrink,
    };
}

function placed(silhouette, cut, box) {
    const [scaleX, scaleY] = [box.width / cut.width(), box.height / cut.height()];
    const place = ([x, y]) => [box.x + x * scaleX, box.y + y * scaleY];
    return silhouette.map((points) => points.map(place));
}

/** Covers all that lies within `reach` of the path's line. */
function drawBand(canvas, path, reach, paint) {
    paint.setStyle(STROKE);
    paint.setStrokeJoin(ROUND_JOIN);
    paint.setStrokeWidth(2 * reach);
    canvas.drawPath(path, paint);
}

/**
 * Draws through `paint` an alpha that is full up to the outline's width from the path, and gone
 * a feather further. A blur would reach past both ends and dim thin parts, so it is made of bands
 * one cell apart, on a grid so coarse that they merge into a slope when it is enlarged.
 */
function drawFade(Skia, own, canvas, { path, slivers }, { size, outline, feather }, paint) {
    const cells = clamp(Math.ceil(feather), 2, FADE_CELLS);
    const cell = Math.max(1, feather / cells);
    const grid = { width: Math.ceil(size.width / cell), height: Math.ceil(size.height / cell) };
    const fade = drawnImage(Skia, grid, (coarse) => {
        const band = own(Skia.Paint());
        band.setBlendMode(BLEND.src);
        coarse.scale(1 / cell, 1 / cell);
        for (let step = cells - 1; step >= 1; step--) {
            const alpha = (1 + Math.cos((Math.PI * (step - 1)) / (cells - 1))) / 2;
            band.setAlphaf(alpha);
            drawBand(coarse, path, outline + (feather * step) / cells, band);
        }
        if (slivers) coarse.drawPath(slivers, own(Skia.Paint()));
    });
    drawStretched(
        canvas,
        own(fade),
        { width: grid.width * cell, height: grid.height * cell },
        paint,
    );
}

function drawOutline(Skia, own, canvas, path, layout, color) {
    if (layout.feather > 0) {
        const tint = own(Skia.Paint());
        tint.setColorFilter(own(Skia.ColorFilter.MakeBlend(color, BLEND.srcIn)));
        drawFade(Skia, own, canvas, { path }, layout, tint);
    }
    const paint = own(Skia.Paint());
    paint.setColor(color);
    canvas.drawPath(path, paint);
    drawBand(canvas, path, layout.outline, paint);
}

/** The pipeline's second half: draws a cut with its filter, outline and feather, on a clear canvas. */
export function drawFinished(Skia, own, canvas, { layer, cut, silhouette, layout }) {
    const pathOf = (data) => data && own(Skia.Path.MakeFromSVGString(data));
    const polygons = placed(silhouette, cut, layout.box);
    const edge = polygons.map(polygonPath).join('');
    const path = pathOf(edge);
    const outlined = path && layout.outline > 0;
    const matrix = filterMatrix(layer);

    if (outlined) drawOutline(Skia, own, canvas, path, layout, Skia.Color(layer.outlineColor));
    canvas.save();
    if (path) canvas.clipPath(path, INTERSECT, true);
    drawStretched(canvas, cut, layout.box, matrix && matrixPaint(Skia, own, matrix));
    canvas.restore();
    if (path && !outlined) {
        const eraser = own(Skia.Paint());
        eraser.setBlendMode(BLEND.dstOut);
        // Fading straight into a sharp corner would crease it, like a picture frame.
        const slivers = polygons.map((points) => cornerSlivers(points, layout.feather)).join('');
        const rounded = { path: pathOf(edge + slivers), slivers: pathOf(slivers) };
        drawFade(Skia, own, canvas, rounded, layout, eraser);
    }
}
