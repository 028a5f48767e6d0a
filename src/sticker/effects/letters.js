import clamp from 'lodash/clamp';
import { GOLD, PINK } from './colors';
import {
    arc,
    cosine,
    during,
    easeInOut,
    easeOut,
    hump,
    inTurn,
    jitter,
    release,
    sine,
    spring,
    squashed,
    stepOf,
    TAU,
    wrapped,
} from './curves';
import { DIRECTIONS } from './params';

const AT_REST = {};

/** Longer text passes a motion along faster, but each letter keeps enough frames to show it. */
const turnLength = (count) => Math.max(0.3, 1.3 / (count + 1));

/** Puts a part on the curve `heightAt(u)`. A photo's strips also follow its slope, so they meet. */
function onCurve({ u, count, box, letters }, heightAt) {
    if (letters) return { y: heightAt(u) };
    const [left, right] = [heightAt(u - 1 / count), heightAt(u + 1 / count)];
    return { y: (left + right) / 2, slope: (right - left) / box.w };
}

/** Letters or words move on their own. A photo moves as one, or in `tiles`: [columns, rows]. */
export const LETTERS = [
    {
        id: 'wave',
        name: 'Wave',
        directions: DIRECTIONS.sideways,
        tiles: [20, 1],
        each: (phase, part, { amount, sign }) =>
            onCurve(
                part,
                (u) => 0.16 * amount * part.size * sine(phase - sign * (0.55 * u + 0.125)),
            ),
    },
    {
        id: 'jump',
        name: 'Jump',
        overlaps: true,
        cycleMs: 1400,
        directions: DIRECTIONS.reading,
        tiles: [3, 1],
        each(phase, { count, size }, { amount }, rank) {
            const t = inTurn(phase, rank, count, turnLength(count));
            if (t === 0 || t === 1) return AT_REST;
            const air = during(t, 0, 0.7);
            const squash = 0.14 * hump(air) - 0.24 * hump(during(t, 0.7, 1));
            return { y: -0.34 * amount * size * arc(air), ...squashed(amount * squash) };
        },
    },
    {
        id: 'dance',
        name: 'Dance',
        cycleMs: 900,
        each(phase, { index, size }, { amount }) {
            const beat = sine(phase);
            const hop = Math.max(0, index % 2 ? -beat : beat);
            return {
                skew: 0.26 * amount * beat,
                y: -0.15 * amount * size * hop,
                ...squashed(0.1 * amount * (hop - 0.6 * cosine(phase) ** 2)),
            };
        },
    },
    {
        id: 'scatter',
        name: 'Scatter',
        overlaps: true,
        cycleMs: 1600,
        tiles: [4, 4],
        each(phase, { index, size, u, v }, { amount }) {
            const apart = easeOut(during(phase, 0.2, 0.55)) * release(during(phase, 0.62, 1), 0.75);
            if (!apart) return AT_REST;
            const reach = 0.3 * amount * size * apart;
            return {
                x: reach * (0.7 * u + jitter(index, 1)),
                y: reach * (0.7 * v + 1.4 * jitter(index, 2)),
                turn: 45 * amount * apart * jitter(index, 3),
                scale: 1 - 0.3 * apart,
            };
        },
    },
    {
        id: 'domino',
        name: 'Domino',
        overlaps: true,
        cycleMs: 1800,
        directions: DIRECTIONS.reading,
        tiles: [5, 1],
        each(phase, { count, size, box }, { amount, sign }, rank) {
            const fallen = inTurn(during(phase, 0.1, 0.62), rank, count, 0.35) ** 2;
            const lean = fallen * release(during(phase, 0.7, 1), 1.25);
            if (!lean) return AT_REST;
            return {
                turn: sign * 34 * amount * lean * Math.min(1, size / box.h),
                scale: 1 - 0.15 * lean,
                pivotY: 1,
            };
        },
    },
    {
        id: 'shiver',
        name: 'Shiver',
        cycleMs: 500,
        speed: 4,
        each(phase, { index, size, box }, { amount }) {
            const step = stepOf(phase, 5);
            return {
                x: 0.04 * amount * size * jitter(index, step, 1),
                y: 0.05 * amount * size * jitter(index, step, 2),
                turn: 6 * amount * Math.min(1, size / box.w) * jitter(index, step, 3),
            };
        },
    },
    {
        id: 'accordion',
        name: 'Accordion',
        tiles: [6, 1],
        each(phase, { x, index, size, box }, { amount }) {
            const shut = 0.3 * amount * hump(phase) ** 2;
            return {
                x: -x * shut,
                scaleX: 1 - shut,
                scaleY: 1 + 0.4 * shut,
                turn: (index % 2 ? 24 : -24) * shut * Math.min(1, size / box.h) ** 2,
            };
        },
    },
    {
        id: 'magnify',
        name: 'Magnify',
        overlaps: true,
        cycleMs: 1500,
        directions: DIRECTIONS.sideways,
        each(phase, { u, y, size, box }, { amount, sign, w }) {
            // From -1 to 1 across the lens.
            const inLens = (at) => clamp((at - sign * (3.4 * phase - 1.7)) / 0.7, -1, 1);
            // How far the swollen letters between the lens's centre and `at` push it.
            const push = (at) => 0.35 * w * (inLens(at) / 2 + sine(inLens(at) / 2) / TAU);
            const under = hump((inLens(u) + 1) / 2) ** 2;
            const swell = 0.42 * amount * Math.min(1, (1.5 * size) / box.w);
            return {
                scale: 1 + swell * under,
                x: swell * (push(u) - (push(-1) + push(1)) / 2),
                y: 0.6 * swell * under * y,
            };
        },
    },
    {
        id: 'cartwheel',
        name: 'Cartwheel',
        overlaps: true,
        cycleMs: 1800,
        directions: DIRECTIONS.reading,
        tiles: [2, 2],
        each(phase, { count, size }, { amount, sign }, rank) {
            const t = inTurn(during(phase, 0.1, 1), rank, count, 0.5);
            if (t === 0 || t === 1) return AT_REST;
            return {
                turn: sign * 360 * easeInOut(t),
                y: -0.2 * amount * size * hump(t),
                scale: 1 - 0.2 * hump(t),
            };
        },
    },
    {
        id: 'flutter',
        name: 'Flutter',
        cycleMs: 1600,
        directions: DIRECTIONS.reading,
        tiles: [5, 1],
        each(phase, { count }, { amount, standOut }, rank) {
            const t = inTurn(during(phase, 0.1, 1), rank, count, 0.5);
            if (t === 0 || t === 1) return AT_REST;
            const face = cosine(easeInOut(t));
            return {
                scaleX: Math.max(0.06, Math.abs(face)),
                scaleY: 1 + 0.16 * amount * hump(t),
                fill: face < 0 ? standOut(PINK, GOLD) : undefined,
            };
        },
    },
    {
        id: 'equalizer',
        name: 'Equalizer',
        overlaps: true,
        tiles: [7, 1],
        each(phase, { index }, { amount }) {
            const beat = stepOf(phase, 3);
            const level =
                hump(wrapped(3 * phase)) * (wrapped(0.618 * index + 0.4 * beat + 0.9) - 0.5);
            return level ? { scaleY: 1 + 0.8 * amount * level, pivotY: 1 } : AT_REST;
        },
    },
    {
        id: 'arch',
        name: 'Arch',
        cycleMs: 1400,
        tiles: [20, 1],
        each(phase, part, { amount, w }) {
            const bend = amount * sine(phase);
            const pose = onCurve(part, (u) => 0.13 * w * bend * (u * u - 0.45));
            return part.letters ? { ...pose, turn: 24 * bend * part.u } : pose;
        },
    },
    {
        id: 'chant',
        name: 'Chant',
        overlaps: true,
        cycleMs: 1500,
        unit: 'word',
        directions: DIRECTIONS.reading,
        each(phase, { count }, { amount, sign }, rank) {
            const t = inTurn(phase, rank, count, Math.max(0.25, 1 / count));
            if (t === 0 || t === 1) return AT_REST;
            const shout = easeOut(during(t, 0, 0.25)) * (1 - easeInOut(during(t, 0.7, 1)));
            return {
                scale: 1 + amount * (0.2 * shout + 0.05 * spring(during(t, 0.2, 1), 2)),
                turn: sign * (rank % 2 ? 7 : -7) * amount * shout,
            };
        },
    },
];
