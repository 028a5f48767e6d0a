// The curves that effects are written with. A phase or `t` runs from 0 to 1.

export const TAU = 2 * Math.PI;

export const sine = (phase) => Math.sin(TAU * phase);
export const cosine = (phase) => Math.cos(TAU * phase);
export const wrapped = (phase) => phase - Math.floor(phase);
export const mix = (from, to, t) => from + (to - from) * t;

/** How far `phase` is through the stretch from `start` to `end`: 0 before it, 1 after. */
export const during = (phase, start, end) =>
    Math.min(1, Math.max(0, (phase - start) / (end - start)));

/** Up to 1 and back. Exactly 0 at the ends and beyond them. */
export const hump = (t) => (t > 0 && t < 1 ? Math.sin(Math.PI * t) : 0);
/** The height of a thrown thing. */
export const arc = (t) => 4 * t * (1 - t);
/** A plucked spring: out to about 1, then `swings` there and back, dying away. */
export const spring = (t, swings) => 1.3 * (1 - t) ** 2 * sine(t * swings);
/** A spring let go from 1. */
export const release = (t, swings) => (1 - t) ** 2.5 * cosine(t * swings);

export const easeIn = (t) => t * t * t;
export const easeOut = (t) => 1 - (1 - t) ** 3;
export const easeInOut = (t) => t * t * (3 - 2 * t);
/** Passes 1 and comes back, the further the greater `amount`. */
export const overshoot = (t, amount) =>
    1 + (1 + 2 * amount) * (t - 1) ** 3 + 2 * amount * (t - 1) ** 2;

/** Which of `count` equal steps the phase is in. */
export const stepOf = (phase, count) => Math.floor(phase * count + 1e-4) % count;

/** A turn of `length` for the part at `rank` of `count`, so that the last ends as `t` does. */
export function inTurn(t, rank, count, length) {
    const start = count > 1 ? (rank / (count - 1)) * (1 - length) : 0;
    return during(t, start, count > 1 ? start + length : 1);
}

/** A number from 0 to 1 that looks random and depends only on the whole numbers given. */
export function noise(a, b = 0, c = 0) {
    let bits =
        Math.imul(a + 1, 0x9e3779b1) ^ Math.imul(b + 1, 0x85ebca6b) ^ Math.imul(c + 1, 0xc2b2ae35);
    bits = Math.imul(bits ^ (bits >>> 16), 0x7feb352d);
    bits = Math.imul(bits ^ (bits >>> 15), 0x846ca68b);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

/** Noise from -1 to 1. */
export const jitter = (a, b, c) => 2 * noise(a, b, c) - 1;

/** Taller for a positive `stretch` and flatter for a negative one, standing on the ground. */
export const squashed = (stretch) => ({
    scaleX: 1 - 0.7 * stretch,
    scaleY: 1 + stretch,
    pivotY: 1,
});
