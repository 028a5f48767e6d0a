import { EM } from '../text/shaper';
import { multiply, scaledTo } from './matrix';
import { coat, drawUnder } from './stamps';

const CARET = { width: 0.6, height: 0.14 };
// Thinner than the gap between letters, so it shows only where a lifted one passes over another.
const RIM = 0.03 * EM;

/** The coats of a step: the `edge` and a thin `rim`, if there is an outline, and `faceIn(fill)`. */
function coatsOf({ layer, ink }, { fontColor, outlineColor }) {
    const perPixel = EM / layer.block.size;
    const stroke = (layer.pad + (ink.grow ?? 0) / layer.transform.scale) * perPixel;
    const blur = ((ink.blur ?? 0) / layer.transform.scale) * perPixel;
    // Emoji keep their colours, unless there is no letter to show the effect's.
    const tintsEmoji = ink.tints ? ink.tints === 'all' : !layer.block.hasLetters;

    if (ink.overlay) {
        const face = coat(ink.overlay, { emoji: tintsEmoji ? 'wash' : 'skipped' });
        return { edge: null, faceIn: () => face };
    }
    const edgeColor = ink.solid ?? ink.outline ?? outlineColor;
    // A solid copy lies behind the text, which hides its holes.
    const rough = Boolean(ink.solid);
    const edge = stroke > 0 ? coat(edgeColor, { stroke, blur, rough, emoji: 'solid' }) : null;
    const faceOf = (fill) => coat(fill, { emoji: tintsEmoji ? 'tinted' : 'own' });
    const plain = ink.solid
        ? coat(ink.solid, { blur, emoji: 'solid' })
        : ink.fill
          ? faceOf(ink.fill)
          : coat(fontColor, { emoji: 'own' });
    const rim = edge && coat(edgeColor, { stroke: Math.min(stroke, RIM), emoji: 'solid' });
    return { edge, rim, faceIn: (fill) => (fill ? faceOf(fill) : plain) };
}

function paintCaret(canvas, own, stamps, { part, matrix }, { color, stroke }, size) {
    const { x, y, w, h } = part.box;
    const [width, height] = [Math.min(w, CARET.width * size), Math.min(h, CARET.height * size)];
    const bottom = Math.max(y + height, Math.min(y + h, part.letters[0].y));
    canvas.save();
    canvas.concat(matrix);
    canvas.drawRect(
        { x: x + (w - width) / 2, y: bottom - height, width, height },
        stamps.paintOf(own, { color, stroke: (stroke * size) / EM }),
    );
    canvas.restore();
}

/** Every outline is drawn before any fill, so that letters that touch share one outline. */
export function paintText(canvas, own, stamps, step, design) {
    const { block } = step.layer;
    const { edge, rim, faceIn } = coatsOf(step, design);
    if (!step.parts) {
        if (edge) drawUnder(canvas, step.matrix, stamps.block(block, edge));
        drawUnder(canvas, step.matrix, stamps.block(block, faceIn()));
        return;
    }

    const [settled, lifted] = [[], []];
    for (const posed of step.parts) {
        if (posed.caret) {
            if (edge) paintCaret(canvas, own, stamps, posed, edge, block.size);
            paintCaret(canvas, own, stamps, posed, faceIn(), block.size);
            continue;
        }
        const face = faceIn(posed.fill);
        for (const { glyph, x, y } of posed.part.letters) {
            const matrix = multiply(posed.matrix, scaledTo(block.size / EM, x, y));
            (posed.lifted ? lifted : settled).push({ glyph, matrix, face });
        }
    }
    const draw = ({ glyph, matrix }, inCoat) =>
        drawUnder(canvas, matrix, stamps.glyph(glyph, inCoat));
    if (edge) for (const letter of [...settled, ...lifted]) draw(letter, edge);
    for (const letter of settled) draw(letter, letter.face);
    for (const letter of lifted) {
        if (rim) draw(letter, rim);
        draw(letter, letter.face);
    }
}
