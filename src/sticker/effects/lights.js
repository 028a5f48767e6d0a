import range from 'lodash/range';
import { band, below, disc, stripes } from './clips';
import {
    BLUE,
    colorAt,
    CYAN,
    GOLD,
    GREEN,
    ORANGE,
    PARTY,
    PINK,
    RED,
    SPECTRUM,
    VIOLET,
    WHITE,
} from './colors';
import {
    cosine,
    during,
    easeInOut,
    hump,
    inTurn,
    jitter,
    mix,
    noise,
    sine,
    stepOf,
    wrapped,
} from './curves';
import { DIRECTIONS } from './params';

const PLAIN = {};
const DOWNWARD = { dx: 0, dy: 1 };
// How bright the tube is in each step of a cycle: it hums, and stutters twice.
const NEON_LEVELS = [1, 1, 0.8, 0.8, 1, 1, 0.8, 0, 1, 1, 1, 0, 0, 0.6, 0.8, 1];
const GLITCHES = [0, 0, 0, 1, 2, 0, 0, 0, 3, 4, 5, 0];

function glitched(seed, { amount, w }) {
    const split = 0.02 * amount * w;
    const cuts = [-1.2, ...range(4).map((at) => -0.75 + 0.5 * at + 0.2 * jitter(seed, at)), 1.2];
    const slices = range(5).map((at) => ({
        x: 0.05 * amount * w * jitter(seed, at, 1),
        clip: [band(cuts[at], cuts[at + 1], DOWNWARD)],
    }));
    return [
        ...slices.map((slice) => ({ ...slice, x: slice.x - split, solid: CYAN })),
        ...slices.map((slice) => ({ ...slice, x: slice.x + split, solid: PINK })),
        ...slices,
    ];
}

/** Colours are flat bands rather than gradients, which keeps edges crisp and files small. */
export const LIGHTS = [
    {
        id: 'rainbow',
        name: 'Rainbow',
        directions: DIRECTIONS.rightFirst,
        whole: (phase, context) => [
            PLAIN,
            ...stripes(SPECTRUM, 0.3 / context.amount ** 0.7, phase, context, 0.3),
        ],
    },
    {
        id: 'neon',
        name: 'Neon',
        cycleMs: 1600,
        whole(phase, { amount }) {
            const level = NEON_LEVELS[stepOf(phase, NEON_LEVELS.length)];
            if (level === 0) return { outline: '#4A2347', fill: '#C9A9C6' };
            const glow = 7 * amount * level;
            return [
                { solid: PINK, grow: glow, blur: 2 + glow },
                { outline: '#F0148C', fill: WHITE, tints: 'letters' },
            ];
        },
    },
    {
        id: 'shine',
        name: 'Shine',
        cycleMs: 1500,
        directions: DIRECTIONS.rightFirst,
        whole(phase, context) {
            const sweep = during(phase, 0.2, 0.95);
            if (sweep === 0 || sweep === 1) return PLAIN;
            const width = 0.36 * context.amount;
            const front = mix(-1.5, 1.5 + 1.6 * width, sweep);
            const streak = (start, end) =>
                band(front - start * width, front - end * width, context, 0.45);
            const overlay = context.standOut(WHITE, GOLD);
            return [PLAIN, { overlay, tints: 'all', clip: [streak(1, 0), streak(1.55, 1.25)] }];
        },
    },
    {
        id: 'glitch',
        name: 'Glitch',
        whole(phase, context) {
            const seed = GLITCHES[stepOf(phase, GLITCHES.length)];
            if (seed) return glitched(seed, context);
            const split = 0.008 * context.amount * context.w;
            return [{ x: -split, solid: CYAN }, { x: split, solid: PINK }, PLAIN];
        },
    },
    {
        id: 'karaoke',
        name: 'Karaoke',
        cycleMs: 2000,
        speed: 1,
        directions: DIRECTIONS.reading,
        tiles: [8, 1],
        each(phase, { count, size }, { amount, sign, standOut }, rank) {
            const sung = inTurn(
                during(phase, 0.08, 0.75),
                rank,
                count,
                Math.min(1, 2 / (count + 1)),
            );
            if (sung === 0 || phase > 0.92) return PLAIN;
            const lift = hump(sung) * amount;
            return { fill: standOut(GOLD, PINK), y: -0.12 * size * lift, skew: 0.05 * sign * lift };
        },
    },
    {
        id: 'flame',
        name: 'Flame',
        cycleMs: 1000,
        headroom: 70,
        whole(phase, { amount }) {
            const lick = (level, shift) => (u) =>
                level -
                0.16 *
                    amount *
                    (Math.abs(sine(1.1 * u + phase + shift)) + 0.6 * sine(3.1 * u - 2 * phase));
            return [
                { fill: '#FFF27A', tints: 'letters' },
                { overlay: '#FFB01F', tints: 'letters', clip: [below(lick(0, 0))] },
                { overlay: '#FF5A1F', clip: [below(lick(0.62, 0.3))] },
            ];
        },
        particles: (phase, { amount, w, h }) =>
            range(16).map((at) => {
                const life = wrapped(phase + at * 0.382);
                return {
                    shape: 'flame',
                    color: at % 2 ? RED : ORANGE,
                    behind: true,
                    u: (at / 7.5 - 1) * (w / 500) + 0.04 * sine(life + noise(at)),
                    v: -h / 600 - 0.55 * life,
                    size: (80 + 70 * amount) * hump(life ** 0.6),
                    turn: 10 * sine(2 * life + noise(at, 1)),
                };
            }),
    },
    {
        id: 'disco',
        name: 'Disco',
        tiles: [4, 4],
        each(phase, { index }, { amount }) {
            const beat = stepOf(phase + 1 / 6, 3);
            const thump = stepOf(3 * phase + 0.5, 3) === 0 && (index + beat) % 2 === 0;
            return {
                fill: colorAt(PARTY, index + 2 * beat + Math.floor(index / 4)),
                scale: thump ? 1 + 0.12 * amount : 1,
            };
        },
    },
    {
        id: 'flood',
        name: 'Flood',
        cycleMs: 1800,
        whole(phase, { amount, standOut }) {
            const level = 0.55 - 1.35 * hump(phase) ** 2;
            const surface = (shift, way) => (u) =>
                level + 0.1 * amount * sine(0.8 * u + 2 * way * phase + shift);
            return [
                PLAIN,
                { overlay: standOut(CYAN, GREEN), clip: [below(surface(0, 1))] },
                {
                    overlay: standOut(BLUE, VIOLET),
                    tints: 'all',
                    clip: [below((u) => 0.14 + surface(0.4, -1)(u))],
                },
            ];
        },
    },
    {
        id: 'depth',
        name: '3D',
        cycleMs: 1400,
        directions: DIRECTIONS.turning,
        whole(phase, { amount, sign, span }) {
            const angle = 0.125 + sign * phase;
            const at = (depth) => ({
                x: 0.045 * amount * span * depth * cosine(angle),
                y: 0.045 * amount * span * depth * sine(angle),
            });
            const sides = [1, 0.67, 0.33, 0, -0.33].map((depth) => ({
                ...at(depth),
                solid: VIOLET,
            }));
            return [...sides, at(-0.6)];
        },
    },
    {
        id: 'echo',
        name: 'Echo',
        cycleMs: 1000,
        whole(phase, { amount }) {
            const step = stepOf(phase, 8);
            // Each ring is a colour that is handed outward, so only the colours change.
            const rings = [4, 3, 2, 1].map((ring) => ({
                solid: colorAt([PINK, GOLD, CYAN, VIOLET], ring - Math.floor(step / 2)),
                grow: (4 + 6 * amount) * Math.min(4, ring + (step % 2) / 2 - 0.5),
            }));
            return [...rings, PLAIN];
        },
    },
    {
        id: 'trail',
        name: 'Trail',
        directions: DIRECTIONS.turning,
        whole(phase, { amount, sign, span }) {
            const at = (lag) => ({
                x: 0.09 * amount * span * sign * sine(phase - lag),
                y: -0.09 * amount * span * cosine(phase - lag),
            });
            const ghosts = [CYAN, GOLD, PINK].map((solid, age) => ({
                ...at(0.07 * (3 - age)),
                solid,
            }));
            return [...ghosts, at(0)];
        },
    },
    {
        id: 'spotlight',
        name: 'Spotlight',
        cycleMs: 2000,
        speed: 1,
        directions: DIRECTIONS.sideways,
        whole(phase, context) {
            const { amount, sign, w, h } = context;
            const dark =
                easeInOut(during(phase, 0.12, 0.28)) - easeInOut(during(phase, 0.84, 0.98));
            if (dark === 0) return PLAIN;
            const search = during(phase, 0.2, 0.92);
            const radius = mix(Math.hypot(w, h) / 2, (0.12 + 0.1 * amount) * Math.max(w, h), dark);
            const [u, v] = [-0.65 * sign * sine(search), -0.45 * sine(2 * search)];
            return [
                { fill: '#565A8C', tints: 'all' },
                { clip: [disc(u * dark, v * dark, radius, context)] },
            ];
        },
    },
];
