import { GOLD, PINK } from './colors';
import {
    arc,
    cosine,
    during,
    easeIn,
    easeInOut,
    easeOut,
    hump,
    release,
    sine,
    spring,
    squashed,
    wrapped,
} from './curves';
import { DIRECTIONS } from './params';
import { TRAVELS } from './travels';

/** Crouches, springs up stretched, and lands with a wobble. `air` is the share of the flight done. */
function leap(phase, amount, height) {
    const air = during(phase, 0.16, 0.68);
    const crouch = hump(during(phase, 0, 0.18));
    const stretch = hump(during(air, 0, 0.45)) + 0.6 * hump(during(air, 0.6, 1));
    const landing = spring(during(phase, 0.68, 1), 1.5);
    const squash = amount * (0.12 * stretch - 0.17 * crouch - 0.24 * landing);
    return { air, pose: { y: -height * arc(air), ...squashed(squash) } };
}

/** The whole sticker moves as one. */
export const MOVES = [
    {
        id: 'bounce',
        name: 'Bounce',
        whole: (phase, { amount, span }) => leap(phase, amount, 0.24 * amount * span).pose,
    },
    {
        id: 'wiggle',
        name: 'Wiggle',
        cycleMs: 500,
        speed: 4,
        whole: (phase, { amount }) => ({ turn: 7 * amount * sine(phase) }),
    },
    {
        id: 'pulse',
        name: 'Pulse',
        whole: (phase, { amount }) => ({ scale: 1 - 0.11 * amount * (1 - cosine(phase)) }),
    },
    {
        id: 'spin',
        name: 'Spin',
        cycleMs: 1500,
        directions: DIRECTIONS.turning,
        whole(phase, { amount, sign }) {
            const windUp = hump(during(phase, 0.08, 0.36));
            const spun = easeInOut(during(phase, 0.24, 0.8));
            const overrun = hump(during(phase, 0.7, 1));
            return {
                turn: sign * (360 * spun + amount * (12 * overrun - 18 * windUp)),
                scale: 1 - 0.2 * amount * hump(during(phase, 0.08, 1)),
            };
        },
    },
    {
        id: 'jelly',
        name: 'Jelly',
        cycleMs: 1200,
        whole(phase, { amount }) {
            const pressed = easeInOut(during(phase, 0, 0.2));
            const wobble = during(phase, 0.2, 1);
            const squash = -0.26 * amount * pressed * release(wobble, 3);
            return { ...squashed(squash), skew: 0.14 * amount * spring(wobble, 2) };
        },
    },
    {
        id: 'heartbeat',
        name: 'Heartbeat',
        whole(phase, { amount }) {
            const beats = hump(during(phase, 0, 0.2)) + 0.7 * hump(during(phase, 0.22, 0.55));
            return { scale: 1 + 0.2 * amount * beats };
        },
    },
    {
        id: 'swing',
        name: 'Swing',
        cycleMs: 1400,
        whole: (phase, { amount, h, span }) => ({
            turn: 11 * amount * sine(phase),
            pivotY: -1 - (0.7 * span) / h,
        }),
    },
    {
        id: 'flip',
        name: 'Flip',
        cycleMs: 1600,
        directions: DIRECTIONS.axis,
        whole(phase, { amount, dx, w, h }) {
            const turned = easeInOut(during(phase, 0.25, 1));
            const [face, side] = [cosine(turned), sine(turned)];
            const thickness = 0.035 * amount * (dx ? w : h) * side * Math.sign(face);
            const at = (depth) => ({
                [dx ? 'scaleX' : 'scaleY']: Math.abs(face) < 0.04 ? 0.04 : face,
                [dx ? 'x' : 'y']: depth * thickness,
                scale: 1 - 0.1 * amount * hump(turned),
            });
            const edge = Math.abs(side) < 0.01 ? [] : [1, 0.33, -0.33];
            return [...edge.map((depth) => ({ ...at(depth), solid: GOLD })), at(-1)];
        },
    },
    {
        id: 'shake',
        name: 'Shake',
        directions: DIRECTIONS.axis,
        whole(phase, { amount, dx, dy, span }) {
            const burst = during(phase, 0, 0.7);
            const shift = 0.07 * amount * span * hump(burst) ** 0.5 * sine(3 * burst);
            return { x: dx * shift, y: dy * shift };
        },
    },
    {
        id: 'float',
        name: 'Float',
        cycleMs: 1800,
        whole: (phase, { amount, span }) => ({
            x: 0.06 * amount * span * sine(phase),
            y: -0.05 * amount * span * sine(2 * phase),
            turn: 3 * amount * sine(phase + 0.1),
        }),
    },
    {
        id: 'tada',
        name: 'Ta-da',
        cycleMs: 1400,
        whole(phase, { amount }) {
            const duck = hump(during(phase, 0, 0.3));
            const show = during(phase, 0.22, 0.85);
            const held = Math.min(1, 2 * hump(show));
            return {
                scale: 1 + amount * (0.14 * held - 0.2 * duck),
                turn: amount * (6 * held * sine(3 * show) - 6 * duck),
            };
        },
    },
    {
        id: 'stamp',
        name: 'Stamp',
        cycleMs: 1500,
        whole(phase, { amount, span }) {
            const lift = easeOut(during(phase, 0.2, 0.55)) - easeIn(during(phase, 0.58, 0.68));
            const impact = during(phase, 0.68, 1);
            const pose = {
                scale: 1 + amount * (0.24 * lift - 0.1 * spring(impact, 2)),
                turn: -9 * amount * lift,
                y: -0.05 * amount * span * lift,
            };
            const splash = Math.ceil(3 * hump(during(impact, 0, 0.7))) / 3;
            return splash ? [{ solid: PINK, grow: 22 * amount * splash }, pose] : pose;
        },
    },
    {
        id: 'slingshot',
        name: 'Slingshot',
        cycleMs: 1400,
        directions: DIRECTIONS.rightFirst,
        whole(phase, { amount, dx, dy }) {
            const pull = easeOut(during(phase, 0, 0.4)) * release(during(phase, 0.45, 1), 2.5);
            const [long, thin] = [1 + 0.32 * amount * pull, 1 - 0.25 * amount * pull];
            return { scaleX: dx ? long : thin, scaleY: dx ? thin : long, pivotX: -dx, pivotY: -dy };
        },
    },
    {
        id: 'backflip',
        name: 'Backflip',
        cycleMs: 1400,
        directions: DIRECTIONS.turning,
        whole(phase, { amount, sign, span, h }) {
            const { air, pose } = leap(phase, amount, 0.26 * amount * span);
            return {
                ...pose,
                // It turns about its middle, so its feet are put back on the ground by hand.
                pivotY: 0,
                y: pose.y + (h * (1 - pose.scaleY)) / 2,
                turn: sign * 360 * easeInOut(air),
                scale: 1 - 0.4 * hump(air),
            };
        },
    },
    {
        id: 'waddle',
        name: 'Waddle',
        cycleMs: 1600,
        whole(phase, { amount, span }) {
            const rock = sine(3 * phase);
            const thud = Math.abs(cosine(3 * phase)) ** 8;
            return {
                x: 0.1 * amount * span * sine(phase),
                ...squashed(-0.07 * amount * thud),
                turn: 7 * amount * rock,
                pivotX: 0.8 * Math.sign(rock) * (1 - thud),
            };
        },
    },
    {
        id: 'sway',
        name: 'Sway',
        cycleMs: 1400,
        whole: (phase, { amount }) => ({
            skew: 0.24 * amount * sine(phase),
            scaleY: 1 - 0.1 * amount * sine(phase) ** 2,
            pivotY: 1,
        }),
    },
    {
        id: 'pinball',
        name: 'Pinball',
        cycleMs: 1400,
        directions: DIRECTIONS.turning,
        whole(phase, { amount, sign, span }) {
            const zigzag = (t) => 4 * Math.abs(wrapped(t) - 0.5) - 1;
            const [u, v] = [sign * zigzag(phase - 0.125), -zigzag(phase + 0.125)];
            const dent = (at) => 0.14 * amount * during(Math.abs(at), 0.7, 1);
            return {
                x: 0.17 * amount * span * u,
                y: 0.17 * amount * span * v,
                scaleX: 1 - dent(u) + dent(v) / 2,
                scaleY: 1 - dent(v) + dent(u) / 2,
            };
        },
    },
    {
        id: 'hinge',
        name: 'Hinge',
        cycleMs: 1800,
        directions: DIRECTIONS.sideways,
        whole(phase, { amount, sign }) {
            const dropped = 1 - release(during(phase, 0.15, 0.8), 2.5);
            const mended = easeInOut(during(phase, 0.82, 1));
            return {
                turn: sign * 15 * amount * dropped * (1 - mended),
                pivotX: -sign * 0.9,
                pivotY: -0.9,
            };
        },
    },
    ...TRAVELS,
];
