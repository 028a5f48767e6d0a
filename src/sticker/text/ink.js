import { boundsOf, polygonPath } from '../../photo/geometry';
import { traceSilhouette } from '../../photo/silhouette';
import { BLEND, drawnImage, drawnPixels, ROUND_JOIN, scoped, STROKE } from '../../photo/skia';
import { EM } from './shaper';

// Paragraph gives no outlines and no tight bounds, so a piece is drawn once and looked at.

const OPAQUE_BLACK = 0xff000000;
const LETTER = { pixelsPerEm: 56, before: 0.6, above: 1.6, below: 0.9 };
const EMOJI = { pixelsPerEm: 160, before: 0.1, above: 1.15, below: 0.4 };

/** A surface's `size` with room round a piece, how to `enter` it, and how to `leave` its pixels. */
function frameFor(advance, { pixelsPerEm, before, above, below }) {
    const [originX, originY] = [before, above].map((ems) => Math.round(ems * pixelsPerEm));
    const scale = pixelsPerEm / EM;
    return {
        size: {
            width: Math.ceil(advance * scale) + 2 * originX,
            height: originY + Math.round(below * pixelsPerEm),
        },
        enter(canvas) {
            canvas.translate(originX, originY);
            canvas.scale(scale, scale);
        },
        leave: ([x, y]) => [(x - originX) / scale, (y - originY) / scale],
    };
}

/** Both ends of the ink on each row of a black drawing. Only `indexOf` visits the pixels. */
function endsOfRows(rgba, width) {
    const pixels = new Uint32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
    const ends = [];
    let first = pixels.indexOf(OPAQUE_BLACK);
    while (first !== -1) {
        const y = Math.floor(first / width);
        const last = pixels.lastIndexOf(OPAQUE_BLACK, (y + 1) * width - 1);
        ends.push([first - y * width, y], [last + 1 - y * width, y + 1]);
        first = pixels.indexOf(OPAQUE_BLACK, last + 1);
    }
    return ends;
}

/**
 * A letter's `box` (null if it has no ink), and a `print` of its outer shape. That is the same for
 * all of a system's placeholder boxes, whatever is drawn inside them.
 */
export function measureLetter(Skia, shaper, piece, advance, { mayBeColored = false } = {}) {
    const { size, enter, leave } = frameFor(advance, LETTER);
    const rgba = drawnPixels(Skia, size, (canvas, own) => {
        // The stroke makes even a hairline opaque.
        const paint = own(Skia.Paint());
        paint.setStyle(STROKE);
        paint.setStrokeJoin(ROUND_JOIN);
        paint.setStrokeWidth((2 * EM) / LETTER.pixelsPerEm);
        enter(canvas);
        shaper.draw(canvas, piece, paint);
        if (mayBeColored) canvas.drawColor(Skia.Color('#000000'), BLEND.srcIn);
    });
    const ends = endsOfRows(rgba, size.width);
    return { box: ends.length > 0 ? boundsOf(ends.map(leave)) : null, print: ends.join() };
}

/** An emoji's `box`, and its `silhouette` as SVG path data, since a stroke does not outline it. */
export function measureEmoji(Skia, shaper, piece, advance) {
    const { size, enter, leave } = frameFor(advance, EMOJI);
    const polygons = scoped((own) => {
        const image = drawnImage(Skia, size, (canvas) => {
            enter(canvas);
            shaper.draw(canvas, piece, own(Skia.Paint()));
        });
        return traceSilhouette(Skia, own(image), Math.max(size.width, size.height));
    }).map((points) => points.map(leave));
    if (polygons.length === 0) return { box: null };
    return { box: boundsOf(polygons.flat()), silhouette: polygons.map(polygonPath).join('') };
}
