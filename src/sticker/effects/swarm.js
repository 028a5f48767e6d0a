import range from 'lodash/range';
import { hump, mix, noise, wrapped } from './curves';

// Steps of these two spread any number of particles evenly in time and space, with no pattern.
const [AGE_STEP, PLACE_STEP] = [0.754878, 0.56984];

/** Grows in and shrinks away, so that a particle never jumps back to its start. */
export const presence = (life) => Math.min(1, 3.5 * hump(life));

/**
 * About `count` particles of about `size`, more and larger with intensity. Each lives once a cycle.
 * `describe(life, lane, at)` gives the rest; `lane` spreads them from -1 to 1.
 */
export const swarm = (count, size, describe) => (phase, context) => {
    const total = Math.round(count * (0.4 + 0.6 * context.amount));
    return range(total).map((at) => {
        const life = wrapped(phase + at * AGE_STEP);
        const particle = describe(life, (2 * (at + 0.5)) / total - 1, at, context);
        const own = size * (0.8 + 0.2 * context.amount) * mix(0.65, 1.1, noise(at, 11));
        return { ...particle, size: own * (particle.scale ?? presence(life)) };
    });
};

/** A particle that crosses only a stretch of the field, and so can go slowly in a short loop. */
export const drifting = (life, at, sign, stretch) =>
    sign * (mix(-1, 1 - stretch, wrapped(at * PLACE_STEP)) + stretch * life);
