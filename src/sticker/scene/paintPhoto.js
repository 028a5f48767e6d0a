import { BLEND, INTERSECT, LINEAR, MIPMAP } from '../../photo/skia';
import { multiply, scaledTo } from './matrix';
import { WASH_ALPHA } from './stamps';

const SRC_ATOP = 9;
const UNSCALED = 0.002;

/** A photo takes an effect's colour as a wash: with the picture, or as an `overlay` without it. */
function washPaint(Skia, own, { overlay, fill }) {
    if (!overlay && !fill) return null;
    const color = Skia.Color(overlay ?? fill);
    color[3] = WASH_ALPHA;
    const paint = own(Skia.Paint());
    paint.setColorFilter(own(Skia.ColorFilter.MakeBlend(color, overlay ? BLEND.srcIn : SRC_ATOP)));
    return paint;
}

/** On whole pixels at its own size, an image is copied rather than blurred, and far faster. */
function snapped(m) {
    const isShift = [m[0] - 1, m[1], m[3], m[4] - 1].every((part) => Math.abs(part) < UNSCALED);
    return isShift ? scaledTo(1, Math.round(m[2]), Math.round(m[5])) : m;
}

function paintSolid(canvas, own, stamps, path, { solid: color, grow, blur }) {
    canvas.drawPath(path, stamps.paintOf(own, { color, blur }));
    if (grow) canvas.drawPath(path, stamps.paintOf(own, { color, blur, stroke: grow }));
}

export function paintPhoto(canvas, own, { Skia, stamps }, { layer, ink, matrix, parts }) {
    const { image, w, h } = layer;
    const scale = w / image.width();
    const fromImage = scaledTo(scale, -w / 2, -h / 2);
    const forLetters = ink.tints === 'letters';
    if (forLetters && ink.overlay) return;

    for (const { part, fill, caret, matrix: posed } of parts ?? [{ matrix }]) {
        if (caret) continue;
        canvas.save();
        canvas.concat(snapped(multiply(posed, fromImage)));
        if (part?.count > 1) {
            // Tiles overlap by a pixel, which hides the seams between those that stay together.
            const { box } = part;
            const [x, y] = [(box.x + w / 2) / scale - 0.5, (box.y + h / 2) / scale - 0.5];
            const tile = { x, y, width: box.w / scale + 1, height: box.h / scale + 1 };
            canvas.clipRect(tile, INTERSECT, false);
        }
        if (ink.solid) {
            paintSolid(canvas, own, stamps, layer.outline(), ink);
        } else {
            const paint = forLetters ? null : washPaint(Skia, own, fill ? { fill } : ink);
            canvas.drawImageOptions(image, 0, 0, LINEAR, MIPMAP.none, paint);
        }
        canvas.restore();
    }
}
