import fc from 'fast-check';
import sum from 'lodash/sum';
import { stillOfSize } from '../../../testing/sizedWebp';
import { inspectWebp } from './container';
import { createFitting } from './fitting';
import { FILE_LIMITS } from './limits';
import { LOSSY } from './recipes';

const KB = 1024;

function fittingFor(sizeOf, choices = {}) {
    const scene = { animated: true, durationMs: 2000, cycles: 1, loop: true, ...choices };
    scene.poseKey ??= (timeMs) => Math.round(timeMs) % (scene.durationMs / scene.cycles);
    const compress = jest.fn(async (timeMs, recipe) => stillOfSize(sizeOf(recipe, timeMs)));
    const work = { ahead: 3, compress, pace: async () => {}, onProgress: () => {} };
    return { ...createFitting(scene, work), compress };
}

const durationsOf = ({ webp }) => inspectWebp(webp).frameDurations;

test('what fits keeps 24 fps, and each frame is compressed once', async () => {
    const { file, compress } = fittingFor(() => 10 * KB);
    const result = await file();
    expect(result.fps).toBe(24);
    expect(durationsOf(result)).toHaveLength(48);
    expect(compress).toHaveBeenCalledTimes(48);
});

test('the frame rate falls before the quality, and no further than needed', async () => {
    const { file, compress } = fittingFor(() => 16 * KB);
    expect((await file()).fps).toBe(15);
    expect(compress.mock.calls.at(-1)[1]).toBe(LOSSY.ladder[0]);
});

test('at 10 fps the quality falls, and no further than needed', async () => {
    const { file } = fittingFor((recipe) => (40 - 10 * LOSSY.ladder.indexOf(recipe)) * KB);
    const { fps, webp } = await file();
    expect([fps, Math.floor(webp.length / KB)]).toEqual([10, 400]);
});

test('what never fits is refused from a few samples', async () => {
    const { file, estimate, compress } = fittingFor(() => 40 * KB, { durationMs: 8000 });
    expect(await file()).toBeNull();
    expect(compress.mock.calls.length).toBeLessThan(40);
    expect(await estimate()).toMatchObject({ fits: false, fps: 10 });
});

test('identical cycles are stored once only when that saves the frame rate', async () => {
    const light = fittingFor(() => 5 * KB, { cycles: 2 });
    expect(sum(durationsOf(await light.file()))).toBe(2000);
    expect(light.compress).toHaveBeenCalledTimes(24);
    const heavy = await fittingFor(() => 16 * KB, { cycles: 2 }).file();
    expect([heavy.fps, sum(durationsOf(heavy))]).toEqual([24, 1000]);
});

test('a pose that never changes is still stored as two frames', async () => {
    const result = await fittingFor(() => KB, { poseKey: () => 'rest' }).file();
    expect(durationsOf(result)).toEqual([1000, 1000]);
});

test('a still takes the best quality within 100 KB', async () => {
    const { file } = fittingFor(({ quality }) => quality * 1.3 * KB, { animated: false });
    expect(Math.round((await file()).webp.length / KB)).toBe(98);
});

test("however misleading the samples, a file is within WhatsApp's limits", async () => {
    const clips = fc.record({
        durationMs: fc.integer({ min: 500, max: 8000 }),
        loop: fc.boolean(),
        sizes: fc.array(fc.integer({ min: 100, max: 14 * KB }), { minLength: 1, maxLength: 40 }),
    });
    const fits = fc.asyncProperty(clips, async ({ sizes, ...scene }) => {
        const sizeOf = ({ quality }, timeMs) =>
            20 + (sizes[Math.round(timeMs) % sizes.length] * quality) / 70;
        const result = await fittingFor(sizeOf, { ...scene, poseKey: (timeMs) => timeMs }).file();
        const durations = durationsOf(result);
        expect(result.webp.length).toBeLessThanOrEqual(FILE_LIMITS.animatedBytes);
        expect(sum(durations)).toBe(scene.durationMs);
        expect(Math.min(...durations)).toBeGreaterThanOrEqual(20);
    });
    await fc.assert(fits, { seed: 1, numRuns: 60 });
});
