import { ROUND_JOIN, scoped, STROKE } from '../../photo/skia';
import { recentCache } from '../../utilities/recentCache';
import { SHAPES } from '../effects/shapes';
import { EM } from '../text/shaper';
import { grown, scaledTo } from './matrix';

// A Paragraph's paint is fixed when it is shaped. So each glyph is recorded once in each `coat`:
//   { color, stroke, blur, rough, emoji }, with lengths in units of EM. A `rough` one may have holes.
// `emoji` says what a colour glyph does: draws its `own` colours, draws them `tinted`, takes a
// `wash` over what is there, is a `solid` shape, or is `skipped`.
// A frame holds its own references to these pictures, so the caches may drop them at any time.

export const WASH_ALPHA = 0.42;

// Past each of these widths, in ems, an outline takes one more stroke.
const STROKE_REPEATS = [0.085, 0.24, 0.38];
const NORMAL_BLUR = 0;
const SHAPE_BOX = { x: -50, y: -50, w: 100, h: 100 };

export function coat(color, { stroke = 0, blur = 0, rough = false, emoji }) {
    const [width, sigma] = [Math.round(stroke * 4) / 4, Math.round(blur)];
    return {
        color,
        stroke: width,
        blur: sigma,
        rough,
        emoji,
        key: `${color} ${width} ${sigma} ${rough} ${emoji} `,
    };
}

export function drawUnder(canvas, matrix, picture) {
    canvas.save();
    canvas.concat(matrix);
    canvas.drawPicture(picture);
    canvas.restore();
}

/** Records and keeps the small pictures that frames are put together from. */
export function createStamps(Skia, shaper) {
    const dispose = (picture) => picture.dispose();
    const [glyphs, blocks, shapes] = [1500, 160, 96].map((size) => recentCache(size, dispose));
    const idleRecorders = [];
    const blurs = new Map();

    /** A new picture of what `draw(canvas, own)` draws within `box`. */
    function record({ x, y, w, h }, draw) {
        const recorder = idleRecorders.pop() ?? Skia.PictureRecorder();
        scoped((own) => draw(recorder.beginRecording({ x, y, width: w, height: h }), own));
        const picture = recorder.finishRecordingAsPicture();
        idleRecorders.push(recorder);
        return picture;
    }

    function paintOf(own, { color, stroke = 0, blur = 0 }) {
        const paint = own(Skia.Paint());
        paint.setColor(Skia.Color(color));
        if (stroke > 0) {
            paint.setStyle(STROKE);
            paint.setStrokeJoin(ROUND_JOIN);
            paint.setStrokeWidth(2 * stroke);
        }
        if (blur > 0) {
            // Kept for good: a phone's mask filter cannot be disposed of.
            if (!blurs.has(blur))
                blurs.set(blur, Skia.MaskFilter.MakeBlur(NORMAL_BLUR, blur, true));
            paint.setMaskFilter(blurs.get(blur));
        }
        return paint;
    }

    /** A stroke wider than a dot or a counter leaves a hole in it, which narrower ones fill. */
    function drawLetter(canvas, own, glyph, style) {
        const count = style.rough
            ? 1
            : 1 + STROKE_REPEATS.filter((ems) => style.stroke > ems * EM).length;
        for (let share = count; share > 0; share--) {
            shaper.draw(
                canvas,
                glyph,
                paintOf(own, { ...style, stroke: (style.stroke * share) / count }),
            );
        }
    }

    function drawEmoji(canvas, own, glyph, { emoji, ...style }) {
        if (emoji === 'own' || emoji === 'tinted') {
            shaper.draw(canvas, glyph, paintOf(own, { color: '#000000' }));
        }
        if (emoji === 'own' || emoji === 'skipped') return;
        const path = own(Skia.Path.MakeFromSVGString(glyph.silhouette));
        const paint = paintOf(own, style);
        if (emoji !== 'solid') paint.setAlphaf(WASH_ALPHA);
        canvas.drawPath(path, paint);
    }

    const reachOf = ({ stroke, blur }) => stroke + 3 * blur + EM / 4;

    const glyph = (shown, inCoat) =>
        glyphs(inCoat.key + shown.key, () =>
            record(grown(shown.box, reachOf(inCoat)), (canvas, own) => {
                if (shown.silhouette) drawEmoji(canvas, own, shown, inCoat);
                else drawLetter(canvas, own, shown, inCoat);
            }),
        );

    /** A whole block of text in one coat, in its layer's pixels. */
    function block({ id, w, h, size, letters }, inCoat) {
        const scale = size / EM;
        return blocks(inCoat.key + id, () =>
            record(grown({ x: -w / 2, y: -h / 2, w, h }, reachOf(inCoat) * scale), (canvas) => {
                for (const letter of letters) {
                    const matrix = scaledTo(scale, letter.x, letter.y);
                    drawUnder(canvas, matrix, glyph(letter.glyph, inCoat));
                }
            }),
        );
    }

    /** A particle, 100 across, about the origin. */
    const shape = (id, color) =>
        shapes(id + color, () =>
            record(SHAPE_BOX, (canvas, own) => {
                for (const { path, ...style } of SHAPES[id]) {
                    const paint = paintOf(own, { color, ...style });
                    canvas.drawPath(own(Skia.Path.MakeFromSVGString(path)), paint);
                }
            }),
        );

    return { record, paintOf, glyph, block, shape };
}
