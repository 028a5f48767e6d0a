import partition from 'lodash/partition';
import { polygonPath } from '../../photo/geometry';
import { INTERSECT } from '../../photo/skia';
import { CANVAS } from './canvas';
import { multiply, scaledTo } from './matrix';
import { paintPhoto } from './paintPhoto';
import { paintText } from './paintText';
import { coat, drawUnder } from './stamps';

const EMOJI_COAT = coat('#000000', { emoji: 'own' });

function paintParticles(canvas, stamps, particles, layers) {
    const emoji = layers.find(({ kind }) => kind === 'text')?.block.emoji ?? [];
    particles.forEach(({ shape, color, matrix, variant }) => {
        if (shape !== 'emoji' || emoji.length === 0) {
            drawUnder(canvas, matrix, stamps.shape(shape, color));
            return;
        }
        const glyph = emoji[variant % emoji.length];
        const { x, y, w, h } = glyph.box;
        const scale = 100 / Math.hypot(w, h);
        const centred = scaledTo(scale, -(x + w / 2) * scale, -(y + h / 2) * scale);
        drawUnder(canvas, multiply(matrix, centred), stamps.glyph(glyph, EMOJI_COAT));
    });
}

/** The one function that draws a frame: for the preview, a tile, the WebP, the GIF and the icon. */
export function recordFrame(tools, design, layers, { behind, steps, inFront }) {
    const { Skia, stamps } = tools;
    return stamps.record(CANVAS, (canvas, own) => {
        // A tile shares its canvas with others, which a sliding sticker must stay out of.
        const whole = { x: 0, y: 0, width: CANVAS.w, height: CANVAS.h };
        canvas.clipRect(whole, INTERSECT, false);
        if (design.backgroundColor) {
            canvas.drawRect(whole, stamps.paintOf(own, { color: design.backgroundColor }));
        }
        const paintStep = (step) => {
            canvas.save();
            if (step.clip) {
                const path = own(Skia.Path.MakeFromSVGString(step.clip.map(polygonPath).join('')));
                canvas.clipPath(path, INTERSECT, true);
            }
            if (step.layer.kind === 'text') paintText(canvas, own, stamps, step, design);
            else paintPhoto(canvas, own, tools, step);
            canvas.restore();
        };
        // Particles may pass in front of a photo or an emoji, but never hide a letter.
        const [lettering, pictures] = partition(steps, ({ layer }) => layer.block?.hasLetters);
        paintParticles(canvas, stamps, behind, layers);
        pictures.forEach(paintStep);
        paintParticles(canvas, stamps, inFront, layers);
        lettering.forEach(paintStep);
    });
}
