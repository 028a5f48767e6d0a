import fc from 'fast-check';
import sum from 'lodash/sum';
import { decodeWebp, psnrOf } from '../../../testing/decodeWebp';
import { regionOf, testStudio, TEXTURED_PHOTO } from '../../../testing/stickerFrames';
import { newAnimation } from '../effects/catalogue';
import { createRasterizer } from '../encode/rasterizer';
import { withFrame } from '../encode/renderer';
import { newDesign } from '../record';
import { encodeGif } from './encodeGif';
import { renderGif } from './renderGif';

const effect = (id, changes) => {
    const animation = newAnimation(id);
    return { ...animation, durationMs: 800, params: { ...animation.params, speed: 1 }, ...changes };
};
const gifOf = async (choices, progress) =>
    renderGif(await testStudio(), newDesign({ text: 'Hi', ...choices }), progress);
// sharp reads a GIF just as it reads a WebP.
const decoded = async (choices) => decodeWebp(await gifOf(choices));

/** The frames as drawn when each of the GIF's begins, with alpha cut to one bit. */
async function drawnFrames(choices, { delays }) {
    const { Skia, prepare } = await testStudio();
    const scene = await prepare(newDesign({ text: 'Hi', ...choices }));
    const rasterizer = createRasterizer(Skia);
    return delays.map((_, at) =>
        withFrame(scene, sum(delays.slice(0, at)), rasterizer.pixels).map((value, index) =>
            index % 4 === 3 ? 255 * (value >> 7) : value,
        ),
    );
}

const alphaOf = (frame) => Buffer.from(frame.filter((_, at) => at % 4 === 3));

test('each frame is clear exactly where the sticker is, so nothing leaves a trail', async () => {
    const choices = { animation: effect('bounce') };
    const gif = await decoded(choices);
    expect(gif).toMatchObject({ width: 512, height: 512, loop: 0 });
    expect(gif.frames.length).toBeGreaterThan(5);
    (await drawnFrames(choices, gif)).forEach((frame, at) => {
        expect(alphaOf(gif.frames[at]).equals(alphaOf(frame))).toBe(true);
    });
});

test('black text stays black and solid, even small on a photo', async () => {
    const black = { fontColor: '#000000', outlineWidth: 0 };
    const isBlack = (r, g, b, a) => r + g + b === 0 && a === 255;
    const [alone] = (await decoded(black)).frames;
    expect(regionOf(alone, isBlack).count).toBeGreaterThan(20000);
    expect(regionOf(alone, isBlack)).toEqual(regionOf(alone));

    const textTransform = { x: 0, y: -99, scale: 0.2, rotation: 0 };
    const small = { ...black, photo: TEXTURED_PHOTO, textTransform };
    const [drawn] = await drawnFrames(small, { delays: [0] });
    const { count } = regionOf(drawn, isBlack);
    expect(count).toBeGreaterThan(20);
    expect(regionOf((await decoded(small)).frames[0], isBlack).count).toBeGreaterThanOrEqual(count);
});

test.each(['#FFFFFF', '#000000'])('a sticker on %s has no holes', async (backgroundColor) => {
    const { frames } = await decoded({ backgroundColor, animation: effect('bounce') });
    for (const frame of frames) {
        expect(alphaOf(frame).includes(0)).toBe(false);
        expect(`#${frame.toString('hex', 0, 3).toUpperCase()}`).toBe(backgroundColor);
    }
});

test.each([
    ['colours that change over time', { animation: effect('rainbow') }, 34],
    ['a photo', { photo: TEXTURED_PHOTO, animation: effect('bounce') }, 29],
])('one palette serves %s', async (_, choices, leastDb) => {
    const gif = await decoded(choices);
    expect(psnrOf(gif.frames, await drawnFrames(choices, gif))).toBeGreaterThan(leastDb);
});

test('a still sticker is one frame', async () => {
    expect((await decoded({})).frames).toHaveLength(1);
});

test('without Loop it plays once and ends complete', async () => {
    const { loop, frames } = await decoded({ animation: effect('typewriter', { loop: false }) });
    expect(loop).toBe(1);
    expect(frames.at(-1).equals(frames[0])).toBe(true);
    expect(frames.some((frame) => !frame.equals(frames[0]))).toBe(true);
});

test('any clip, even a blank one, lasts as long as its sticker', async () => {
    const blank = new Uint8Array(512 * 512 * 4);
    const clip = fc.record({ durationMs: fc.integer({ min: 500, max: 8000 }), loop: fc.boolean() });
    const lasts = fc.asyncProperty(clip, async (timing) => {
        const poseKey = (timeMs) => Math.floor((timeMs / timing.durationMs) ** 2 * 5);
        const scene = { ...timing, animated: true, cycles: 1, poseKey };
        const bytes = await encodeGif({ scene, draw: () => blank, exactColors: [[0, 0, 0]] });
        const { delays } = await decodeWebp(bytes);
        expect(Math.abs(sum(delays) - timing.durationMs)).toBeLessThanOrEqual(5);
        expect(Math.min(...delays)).toBeGreaterThanOrEqual(20);
    });
    await fc.assert(lasts, { seed: 1, numRuns: 8 });
});

test('progress rises to the end, and Cancel stops it', async () => {
    const animation = effect('bounce');
    const shares = [];
    await gifOf({ animation }, { onProgress: (share) => shares.push(share) });
    expect(shares).toEqual(shares.toSorted((one, other) => one - other));
    expect(shares.at(-1)).toBe(1);

    const cancel = new AbortController();
    const onProgress = jest.fn(() => cancel.abort());
    await expect(gifOf({ animation }, { onProgress, signal: cancel.signal })).rejects.toMatchObject(
        {
            code: 'cancelled',
        },
    );
    expect(onProgress).toHaveBeenCalledTimes(1);
});
