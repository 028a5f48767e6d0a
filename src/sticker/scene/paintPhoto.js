import { BLEND, INTERSECT, LINEAR, MIPMAP, TILE } from '../../photo/skia';
import { multiply, scaledTo } from './matrix';
import { WASH_ALPHA } from './stamps';

const SRC_ATOP = 9;
const UNSCALED = 0.002;

/** A photo takes an effect's colours as a wash, or as its whole shape where they are `solid`. */
function paintFor(Skia, own, { solid, overlay, fill, blur }) {
    const paint = own(Skia.Paint());
    const tint = solid ?? overlay ?? fill;
    if (tint) {
        const color = Skia.Color(tint);
        if (!solid) color[3] = WASH_ALPHA;
        const mode = solid || overlay ? BLEND.srcIn : SRC_ATOP;
        paint.setColorFilter(own(Skia.ColorFilter.MakeBlend(color, mode)));
    }
    if (blur) paint.setImageFilter(own(Skia.ImageFilter.MakeBlur(blur, blur, TILE.decal, null)));
    return paint;
}

/** On whole pixels at its own size, an image is copied rather than blurred, and far faster. */
function snapped(m) {
    const isShift = [m[0] - 1, m[1], m[3], m[4] - 1].every((part) => Math.abs(part) < UNSCALED);
    return isShift ? scaledTo(1, Math.round(m[2]), Math.round(m[5])) : m;
}

export function paintPhoto(Skia, canvas, own, { layer, ink, matrix, parts }) {
    const { image, w, h } = layer;
    const grow = (ink.grow ?? 0) / layer.transform.scale;
    const [scaleX, scaleY] = [(w + 2 * grow) / image.width(), (h + 2 * grow) / image.height()];
    const fromImage = [scaleX, 0, -w / 2 - grow, 0, scaleY, -h / 2 - grow, 0, 0, 1];
    const plain = paintFor(Skia, own, ink);

    for (const { part, fill, caret, matrix: posed } of parts ?? [{ matrix }]) {
        if (caret) continue;
        canvas.save();
        canvas.concat(snapped(multiply(posed, fromImage)));
        if (part?.count > 1) {
            // Tiles overlap by a pixel, which hides the seams between those that stay together.
            const { box } = part;
            const [x, y] = [(box.x + w / 2) / scaleX - 0.5, (box.y + h / 2) / scaleY - 0.5];
            const tile = { x, y, width: box.w / scaleX + 1, height: box.h / scaleY + 1 };
            canvas.clipRect(tile, INTERSECT, false);
        }
        const paint = fill ? paintFor(Skia, own, { fill }) : plain;
        canvas.drawImageOptions(image, 0, 0, LINEAR, MIPMAP.none, paint);
        canvas.restore();
    }
}
