import range from 'lodash/range';
import { band, disc } from './clips';
import { PINK, GOLD } from './colors';
import {
    arc,
    during,
    easeInOut,
    easeOut,
    hump,
    inTurn,
    jitter,
    mix,
    overshoot,
    squashed,
} from './curves';
import { turned } from '../../photo/geometry';
import { DIRECTIONS } from './params';

const COMPLETE = {};

/** How much is shown: it starts complete and holds, is taken back quickly, then arrives. */
const shownAt = (phase) => 1 - during(phase, 0.3, 0.4) + during(phase, 0.42, 0.96);

// A reveal says only how things arrive, for `t` between 0 and 1. These two do the rest.

const revealWhole = (arrive) => (phase, context) => {
    const t = shownAt(phase);
    if (t >= 1) return COMPLETE;
    return t > 0 ? arrive(t, context) : [];
};

/** `turnFor(count)` is the share of the reveal that each part takes. */
const revealEach = (turnFor, arrive) => (phase, part, context, rank) => {
    const t = inTurn(shownAt(phase), rank, part.count, turnFor(part.count));
    if (t >= 1) return COMPLETE;
    return t > 0 ? arrive(t, part, context) : null;
};

const oneByOne = (count) => 1 / count;
const overlapping = (count) => Math.max(0.4, 1.2 / (count + 1));

export const REVEALS = [
    {
        id: 'typewriter',
        name: 'Typewriter',
        directions: DIRECTIONS.reading,
        tiles: [4, 4],
        each: revealEach(oneByOne, (t, { size }, { amount, sign }) =>
            t < 0.5 ? { caret: true } : { y: -0.08 * amount * size, turn: -4 * amount * sign },
        ),
    },
    {
        id: 'pop',
        name: 'Pop in',
        overlaps: true,
        directions: DIRECTIONS.reading,
        tiles: [3, 3],
        each: revealEach(overlapping, (t, { index }, { amount, sign }) => ({
            scale: overshoot(t, 1.4 * amount),
            turn: 30 * sign * jitter(index, 7) * (1 - t) ** 2,
        })),
    },
    {
        id: 'drop',
        name: 'Drop in',
        overlaps: true,
        directions: DIRECTIONS.reading,
        tiles: [4, 1],
        each: revealEach(overlapping, (t, { size }, { amount, sign }) => {
            const fall = during(t, 0, 0.45);
            const height = 1 - fall ** 2 + 0.22 * arc(during(t, 0.6, 1));
            return {
                ...squashed(0.15 * hump(fall) - 0.3 * hump(during(t, 0.42, 0.64))),
                y: -0.7 * amount * size * height,
                turn: -8 * sign * (1 - fall),
                scale: easeOut(during(t, 0, 0.2)),
            };
        }),
    },
    {
        id: 'wipe',
        name: 'Wipe',
        directions: DIRECTIONS.rightFirst,
        whole: revealWhole((t, context) => {
            const width = 0.16 * context.amount;
            const front = mix(-1.2, 1.2 + 2 * width, mix(t, easeInOut(t), 0.5));
            const slice = (start, end) => [band(start, end, context, 0.2)];
            return [
                { solid: PINK, clip: slice(front - 3 * width, front) },
                { solid: GOLD, clip: slice(front - 3 * width, front - width) },
                { clip: slice(-3, front - 2 * width) },
            ];
        }),
    },
    {
        id: 'words',
        name: 'Word by word',
        unit: 'word',
        directions: DIRECTIONS.reading,
        tiles: [1, 3],
        each: revealEach(oneByOne, (t, { size }, { amount, sign }) => {
            const landed = during(t, 0, 0.7);
            return {
                scale: mix(1 + 0.16 * amount, 1, easeOut(landed)),
                scaleY: overshoot(during(t, 0, 0.45), amount),
                y: 0.2 * sign * size * (1 - easeOut(landed)),
            };
        }),
    },
    {
        id: 'iris',
        name: 'Iris',
        whole: revealWhole((t, context) => {
            const rim = 22 * context.amount;
            const radius = easeInOut(t) * (Math.hypot(context.w, context.h) / 2 + rim);
            const circle = (less) => disc(0, 0, Math.max(0, radius - less), context);
            // The second circle runs the other way, which cuts it out of the first.
            return [
                { solid: GOLD, clip: [circle(0), circle(rim + 4).reverse()] },
                { clip: [circle(rim)] },
            ];
        }),
    },
    {
        id: 'blinds',
        name: 'Blinds',
        directions: DIRECTIONS.downFirst,
        whole: revealWhole((t, context) => {
            const pitch = 0.3 / context.amount ** 0.7;
            const count = Math.ceil(2 / pitch);
            const slat = (at) => {
                const start = at * pitch - 1;
                return band(start, start + pitch * inTurn(t, at, count, 0.6), context);
            };
            return { clip: range(count).map(slat) };
        }),
    },
    {
        id: 'vortex',
        name: 'Vortex',
        overlaps: true,
        directions: DIRECTIONS.turning,
        tiles: [4, 4],
        each: revealEach(
            () => 0.75,
            (t, { x, y }, { amount, sign }) => {
                const out = easeOut(t);
                const turn = -sign * 300 * amount * (1 - t) ** 2;
                const [toX, toY] = turned([x * out, y * out], turn);
                return { x: toX - x, y: toY - y, turn, scale: easeInOut(t) };
            },
        ),
    },
    {
        id: 'sprout',
        name: 'Sprout',
        tiles: [6, 1],
        each: revealEach(
            () => 1,
            (whole, { u, size, box }, { amount }) => {
                const t = during(whole, 0.45 * Math.abs(u), 0.55 + 0.45 * Math.abs(u));
                if (t === 0) return null;
                const lithe = Math.min(1, size / box.h);
                return {
                    scaleY: overshoot(t, 1.8 * amount * lithe),
                    scaleX: easeOut(t),
                    skew: 0.4 * u * hump(t) * lithe,
                    pivotY: 1,
                };
            },
        ),
    },
];
