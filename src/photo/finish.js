import clamp from 'lodash/clamp';
import { filterMatrix } from './filters';
import { polygonPath } from './geometry';
import { cornerSlivers, simplified } from './polygon';
import {
    BLEND,
    drawnImage,
    drawStretched,
    INTERSECT,
    LINEAR,
    matrixPaint,
    MIPMAP,
    ROUND_JOIN,
    sizeOf,
    sizeWithin,
    STROKE,
} from './skia';

const FADE_CELLS = 12;
// The share of a cell by which a fade may stray from the edge. Fewer points stroke faster.
const ROUGHNESS = 0.25;
const SMALLEST_PHOTO = 8;

const dataOf = (polygons) => polygons.map(polygonPath).join('');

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
function drawFade(Skia, own, canvas, polygons, { size, outline, feather }, paint) {
    const cells = clamp(Math.ceil(feather), 2, FADE_CELLS);
    const cell = Math.max(1, feather / cells);
    const grid = { width: Math.ceil(size.width / cell), height: Math.ceil(size.height / cell) };
    const rough = polygons.map((points) => simplified(points, cell * ROUGHNESS));
    // Fading inward from a sharp corner would crease it, like a picture frame.
    const slivers =
        outline > 0 ? '' : polygons.map((points) => cornerSlivers(points, feather)).join('');
    const path = own(Skia.Path.MakeFromSVGString(dataOf(rough) + slivers));
    const fade = drawnImage(Skia, grid, (coarse) => {
        const band = own(Skia.Paint());
        band.setBlendMode(BLEND.src);
        coarse.scale(1 / cell, 1 / cell);
        for (let step = cells - 1; step >= 1; step--) {
            const alpha = (1 + Math.cos((Math.PI * (step - 1)) / (cells - 1))) / 2;
            band.setAlphaf(alpha);
            drawBand(coarse, path, outline + (feather * step) / cells, band);
        }
        if (slivers) coarse.drawPath(own(Skia.Path.MakeFromSVGString(slivers)), own(Skia.Paint()));
    });
    drawStretched(
        canvas,
        own(fade),
        { width: grid.width * cell, height: grid.height * cell },
        paint,
    );
}

function drawOutline(Skia, own, canvas, polygons, layout, color) {
    if (layout.feather > 0) {
        const tint = own(Skia.Paint());
        tint.setColorFilter(own(Skia.ColorFilter.MakeBlend(color, BLEND.srcIn)));
        drawFade(Skia, own, canvas, polygons, layout, tint);
    }
    const path = own(Skia.Path.MakeFromSVGString(dataOf(polygons)));
    const paint = own(Skia.Paint());
    paint.setColor(color);
    canvas.drawPath(path, paint);
    drawBand(canvas, path, layout.outline, paint);
}

/**
 * The pipeline's second half: draws a cut with its filter, outline and feather, on a clear canvas.
 * `keep(name, key, make)` holds the last image of each name, so that a slider redraws only its own part.
 */
export function drawFinished(Skia, own, canvas, { layer, cut, silhouette, layout, keep }) {
    const { size, box, outline, feather } = layout;
    const polygons = placed(silhouette, cut, box);
    const edged = polygons.length > 0;
    const part = (name, key, draw) => keep(name, [box, ...key], () => drawnImage(Skia, size, draw));

    if (edged && outline > 0) {
        const color = Skia.Color(layer.outlineColor);
        const ring = part('outline', [outline, feather, layer.outlineColor], (blank) =>
            drawOutline(Skia, own, blank, polygons, layout, color),
        );
        canvas.drawImageOptions(ring, 0, 0, LINEAR, MIPMAP.none, null);
    }

    const photo = part('photo', [edged], (blank) => {
        if (edged)
            blank.clipPath(own(Skia.Path.MakeFromSVGString(dataOf(polygons))), INTERSECT, true);
        drawStretched(blank, cut, box);
    });
    // Erased here, pixel for pixel: on a scaled canvas the two would miss by a hairline.
    const faded = () =>
        part('faded', [feather], (blank) => {
            const eraser = own(Skia.Paint());
            eraser.setBlendMode(BLEND.dstOut);
            blank.drawImage(photo, 0, 0);
            drawFade(Skia, own, blank, polygons, layout, eraser);
        });
    const matrix = filterMatrix(layer);
    const grade = matrix && matrixPaint(Skia, own, matrix);
    const shown = edged && outline === 0 ? faded() : photo;
    canvas.drawImageOptions(shown, 0, 0, LINEAR, MIPMAP.none, grade);
}
