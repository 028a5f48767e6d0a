import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { CENTRE, STAGE } from './canvas';
import { boundsAround, intoRoom, mapBox, mapPoint, multiply, poseMatrix } from './matrix';
import { boundsOfLayer, reachOfInk } from './motion';

const SAMPLES = { whole: 48, each: 20 };
const PARTS_PER_SIDE = 3;
// Coarse steps spare most changes of a setting from processing the photo again.
const SCALE_STEPS = 50;

/** The parts nearest to each side of their layer, which are the ones that reach furthest. */
function outermost(parts) {
    const sides = [({ box }) => box.x, ({ box }) => -box.x - box.w, 'v', ({ v }) => -v];
    return [...new Set(sides.flatMap((side) => sortBy(parts, side).slice(0, PARTS_PER_SIDE)))];
}

function reachOfParts(motion, layer) {
    const parts = outermost(layer.partsFor(motion.effect));
    return range(SAMPLES.each).flatMap((sample) =>
        parts.flatMap((part) => {
            const pose = motion.poseOfPart(sample / SAMPLES.each, part);
            if (!pose) return [];
            return [
                mapBox(multiply(layer.matrix, poseMatrix(pose, part.box)), part.box, layer.pad),
            ];
        }),
    );
}

function reachOfPasses(motion, layer) {
    return range(SAMPLES.whole).flatMap((sample) =>
        motion
            .passes(sample / SAMPLES.whole)
            .filter((pass) => !pass.overlay)
            .map((pass) => boundsOfLayer(layer, pass.matrix, reachOfInk(pass))),
    );
}

/**
 * Shrinks and shifts the automatic layout until all of its motion is on the stage. `layers` are
 * unmoved, and bound to `motion`. Returns a transform for each.
 */
export function makeRoom(motion, layers) {
    const { effect, movers } = motion;
    const moving = effect.leavesCanvas ? [] : movers;
    const { box } = motion;
    const reach = boundsAround([
        { ...box, y: box.y - (effect.headroom ?? 0) },
        ...layers.map((layer) => boundsOfLayer(layer)),
        ...(effect.each ? moving.flatMap((layer) => reachOfParts(motion, layer)) : []),
        ...(effect.whole ? moving.flatMap((layer) => reachOfPasses(motion, layer)) : []),
    ]);
    const exact = Math.min(effect.largest ?? 1, STAGE.w / reach.w, STAGE.h / reach.h);
    const scale = Math.floor(exact * SCALE_STEPS + 1e-6) / SCALE_STEPS;
    // Shrunk about the canvas's centre, so that the rest pose is off it only if it has to be.
    const shrink = poseMatrix({ scale }, { x: CENTRE, y: CENTRE, w: 0, h: 0 });
    const fit = multiply(intoRoom(mapBox(shrink, reach), STAGE), shrink);

    return layers.map(({ cx, cy }) => {
        const [x, y] = mapPoint(fit, [cx, cy]);
        return { x: Math.round(x - cx), y: Math.round(y - cy), scale, rotation: 0 };
    });
}
