import { GIFEncoder } from 'gifenc';
import { createPacer } from '../../utilities/pacer';
import { timelineOf } from '../encode/timeline';
import { STICKER_SIDE } from '../record';
import { CLEAR_INDEX, createPalette, sampleFrame } from './palette';

const FPS = 12.5;
const TICK_MS = 10;
const REPEAT = { forever: 0, never: -1 };
const PIXELS = STICKER_SIDE * STICKER_SIDE;
const BAND = PIXELS / 32;
const SAMPLING_SHARE = 0.2;

async function framesOf(scene, pace) {
    if (!scene.animated) return [{ timeMs: 0, delay: 0 }];
    // A GIF counts in ticks. Rounding each frame's end, not its length, keeps the total right.
    const onTick = (ms) => Math.round(ms / TICK_MS) * TICK_MS;
    let endMs = 0;
    return (await timelineOf(scene, { fps: FPS }, pace)).map(({ timeMs, durationMs }) => {
        endMs += durationMs;
        return { timeMs, delay: onTick(endMs) - onTick(endMs - durationMs) };
    });
}

/**
 * The scene as a GIF. `draw(timeMs)` gives a frame's straight RGBA, and `exactColors` ([r, g, b])
 * are kept as they are. Each frame is drawn twice, to sample it and to store it, and none is held.
 */
export async function encodeGif({ scene, draw, exactColors }, { onProgress, signal } = {}) {
    const pace = createPacer(signal);
    const frames = await framesOf(scene, pace);
    async function pixelsAt(timeMs) {
        await pace();
        const { buffer, byteOffset } = draw(timeMs);
        return new Int32Array(buffer, byteOffset, PIXELS);
    }

    const sampled = [];
    for (const [at, { timeMs }] of frames.entries()) {
        sampled.push(sampleFrame(await pixelsAt(timeMs), at, frames.length));
        onProgress?.((SAMPLING_SHARE * (at + 1)) / frames.length);
    }
    await pace();
    const palette = createPalette(sampled, exactColors);

    const gif = GIFEncoder();
    const indices = new Uint8Array(PIXELS);
    for (const [at, { timeMs, delay }] of frames.entries()) {
        const pixels = await pixelsAt(timeMs);
        for (let start = 0; start < PIXELS; start += BAND) {
            palette.fill(indices.subarray(start), pixels.subarray(start, start + BAND));
            await pace();
        }
        gif.writeFrame(indices, STICKER_SIDE, STICKER_SIDE, {
            palette: at === 0 ? palette.colors : null,
            // A transparent frame is also cleared before the next, so nothing leaves a trail.
            transparent: !scene.opaque,
            transparentIndex: CLEAR_INDEX,
            repeat: scene.animated && scene.loop ? REPEAT.forever : REPEAT.never,
            delay,
        });
        onProgress?.(1 - (1 - SAMPLING_SHARE) * (1 - (at + 1) / frames.length));
    }
    gif.finish();
    await pace();
    return gif.bytes();
}
