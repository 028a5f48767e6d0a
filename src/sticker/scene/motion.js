import { controlsOf } from '../effects/params';
import { CENTRE, FENCE, STAGE } from './canvas';
import { boundsAround, grown, IDENTITY, mapBox, multiply, poseMatrix } from './matrix';

// How far a blur is seen, in its sigmas.
const BLUR_REACH = 3;
const PARTICLE_SPREAD = 70;

/** The bounds of a placed layer under the further matrix `moved`, with `extra` round it. */
export function boundsOfLayer(layer, moved = IDENTITY, extra = 0) {
    const matrix = multiply(moved, layer.matrix);
    const pad = layer.pad + (layer.hullPad ?? 0) + extra / layer.transform.scale;
    return boundsAround(layer.hull.map((box) => mapBox(matrix, box, pad)));
}

export const reachOfInk = ({ grow = 0, blur = 0 }) => grow + BLUR_REACH * blur;

/**
 * Binds an effect and its settings to placed layers. Returns the layers that it moves (`movers`),
 * their `box`, the `room` that they stay in, the particles' `field`, and the poses at a phase.
 */
export function bindMotion(effect, animation, layers, fontColor) {
    const controls = controlsOf(effect, animation, fontColor);
    const chosen = layers.filter(({ kind }) => kind === controls.target);
    const movers = chosen.length > 0 ? chosen : layers;
    const box = boundsAround(movers.map((layer) => boundsOfLayer(layer)));
    const context = {
        ...controls,
        w: box.w,
        h: box.h,
        span: (box.w + box.h) / 2,
        // How far it is to out of sight.
        exitX: CENTRE + Math.abs(box.x + box.w / 2 - CENTRE) + box.w / 2,
        exitY: CENTRE + Math.abs(box.y + box.h / 2 - CENTRE) + box.h / 2,
    };
    // A layer that the user has hung over the edge may stay there.
    const overhangs = movers.filter((layer) => layer.pinned).map((layer) => boundsOfLayer(layer));

    return {
        effect,
        movers,
        box,
        room: boundsAround([FENCE, ...overhangs]),
        field: movers === layers ? STAGE : grown(box, PARTICLE_SPREAD),

        /** The copies of the movers to draw, from back to front: each a pose and its `matrix`. */
        passes: (phase) =>
            [effect.whole?.(phase, context) ?? {}]
                .flat()
                .map((pose) => ({ ...pose, matrix: poseMatrix(pose, box) })),

        poseOfPart(phase, part) {
            const rank = controls.sign > 0 ? part.index : part.count - 1 - part.index;
            return effect.each(phase, part, context, rank);
        },

        particles: (phase) => effect.particles?.(phase, context) ?? [],
    };
}
