import clamp from 'lodash/clamp';
import { overlapOf } from '../../photo/geometry';
import { STAGE } from './canvas';
import {
    boundsAround,
    intoRoom,
    isInside,
    mapBox,
    mapPoint,
    multiply,
    poseMatrix,
    rounded,
} from './matrix';
import { boundsOfLayer, reachOfInk } from './motion';

// A plan is one frame as plain data: { behind, steps, inFront }. Particles go behind and in front.
// A step draws a `layer` in an `ink`, within a `clip`, by one `matrix` or as separate `parts`.

const SMALLEST_PARTICLE = 2;
const PLAIN = {};

const inkOf = ({ fill, outline, solid, overlay, tints, grow, blur }) => ({
    tints,
    fill,
    outline,
    solid,
    overlay,
    grow: grow && Math.round(grow),
    blur: blur && Math.round(blur),
});

/** `matrix`, corrected if what it draws, which has these `bounds`, would cross the fence. */
function fenced(motion, matrix, bounds) {
    if (motion.effect.leavesCanvas || isInside(bounds, motion.room)) return matrix;
    return multiply(intoRoom(bounds, motion.room), matrix);
}

function clipOf({ clip, matrix }, box) {
    const onCanvas = ([u, v]) =>
        mapPoint(matrix, [box.x + (box.w * (1 + u)) / 2, box.y + (box.h * (1 + v)) / 2]);
    // Whole pixels, so that neighbouring slices meet without a seam.
    return clip?.map((polygon) => polygon.map((point) => onCanvas(point).map(Math.round)));
}

function partsAt(motion, layer, matrix, phase) {
    const parts = [];
    const lifted = motion.effect.overlaps;
    let atRest = true;
    for (const part of layer.partsFor(motion.effect)) {
        const pose = motion.poseOfPart(phase, part);
        if (pose && !Object.keys(pose).length) {
            parts.push({ part, matrix: rounded(matrix) });
            continue;
        }
        atRest = false;
        if (!pose) continue;
        const posed = multiply(matrix, poseMatrix(pose, part.box));
        const kept = fenced(motion, posed, mapBox(posed, part.box, layer.pad));
        parts.push({ part, matrix: rounded(kept), fill: pose.fill, caret: pose.caret, lifted });
    }
    return atRest ? undefined : parts;
}

function stepsAt(motion, layers, phase) {
    const passes = motion.passes(phase).map((pass) => {
        const extra = reachOfInk(pass);
        const bounds = motion.movers.map((layer) => boundsOfLayer(layer, pass.matrix, extra));
        const kept = { ...pass, matrix: fenced(motion, pass.matrix, boundsAround(bounds)) };
        return { matrix: kept.matrix, ink: inkOf(pass), clip: clipOf(kept, motion.box) };
    });
    return layers.flatMap((layer) => {
        if (!motion.movers.includes(layer)) return [restingStep(layer)];
        return passes.map((pass) => {
            const matrix = multiply(pass.matrix, layer.matrix);
            const parts = motion.effect.each && partsAt(motion, layer, matrix, phase);
            return { ...pass, layer, matrix: rounded(matrix), parts };
        });
    });
}

/** Particles count from -1 to 1 across their field, which they can therefore never leave. */
function particlesAt(motion, phase) {
    const field = overlapOf(motion.field, STAGE) ?? STAGE;
    return motion
        .particles(phase)
        .flatMap(({ shape, color, variant, behind, u, v, turn, ...pose }) => {
            const size = Math.min(pose.size, field.w, field.h);
            if (size < SMALLEST_PARTICLE) return [];
            const x = field.x + (field.w + clamp(u, -1, 1) * (field.w - size)) / 2;
            const y = field.y + (field.h + clamp(v, -1, 1) * (field.h - size)) / 2;
            const place = { x, y, turn, scale: size / 100, scaleY: pose.scaleY };
            const matrix = rounded(poseMatrix(place, { x: 0, y: 0, w: 0, h: 0 }));
            return [{ shape, color, variant, behind, matrix }];
        });
}

const restingStep = (layer) => ({ layer, ink: PLAIN, matrix: rounded(layer.matrix) });

/** The frame at `phase` of a cycle. Without a `motion`, the layers at rest. */
export function planFrame(layers, motion, phase) {
    if (!motion) return { behind: [], steps: layers.map(restingStep), inFront: [] };
    const particles = particlesAt(motion, phase);
    return {
        behind: particles.filter(({ behind }) => behind),
        steps: stepsAt(motion, layers, phase),
        inFront: particles.filter(({ behind }) => !behind),
    };
}

// Whole numbers turn into text several times faster than fractions.
const matrixKey = (m) =>
    `${m[0] * 4096},${m[1] * 4096},${m[2] * 16},${m[3] * 4096},${m[4] * 4096},${m[5] * 16}`;

const partKey = ({ part, matrix, fill, caret, lifted }) =>
    `${part.index}:${matrixKey(matrix)}${fill ?? ''}${caret ? '_' : ''}${lifted ? '^' : ''}`;

const stepKey = ({ layer, ink, clip, matrix, parts }) =>
    layer.kind + JSON.stringify([ink, clip]) + (parts ? parts.map(partKey) : matrixKey(matrix));

const particleKey = ({ shape, color, variant, matrix }) =>
    `${shape}${color}${variant}:${matrixKey(matrix)}`;

/** Equal for two plans of one scene only if they draw the same. */
export const keyOfPlan = ({ behind, steps, inFront }) =>
    [behind.map(particleKey), steps.map(stepKey), inFront.map(particleKey)].join('|');
