import { STICKER_SIDE } from '../record';

// Phones run this without a JIT, so it reads one pixel in every STRIDE: about two thousand.
const STRIDE = 127;
// Antialiasing is narrower than this.
const WIDTH = 3;
const LEAST_SHARE = 0.01;

const isPartial = (alpha) => alpha > 0 && alpha < 255;

/** Whether a frame has a feather, glow or fade, which would show bands in few levels of alpha. */
export function hasSoftEdge(pixels) {
    const right = 4 * WIDTH;
    const below = right * STICKER_SIDE;
    let soft = 0;
    for (let at = 3; at + below < pixels.length; at += 4 * STRIDE) {
        const alpha = pixels[at];
        if (alpha === 0 || alpha === 255) continue;
        if (isPartial(pixels[at + right]) && isPartial(pixels[at + below])) soft += 1;
    }
    return soft * STRIDE > LEAST_SHARE * STICKER_SIDE ** 2;
}
