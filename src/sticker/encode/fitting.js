import clamp from 'lodash/clamp';
import memoize from 'lodash/memoize';
import { STICKER_SIDE } from '../record';
import { writeAnimation } from './container';
import { FILE_LIMITS, FRAME_RATES } from './limits';
import { familyFor, LOSSY, stillLadder } from './recipes';
import { createReel } from './reel';
import { timelineOf } from './timeline';

const LIMIT = FILE_LIMITS.animatedBytes;
const { best: BEST_FPS, lowest: LOWEST_FPS } = FRAME_RATES;
// Two frames rule out a recipe that is far too large. Six, those among them, choose a frame rate.
const SCOUTS = 2;
const SAMPLES = 6;
// How far over the limit a prediction may be and yet prove to fit.
const DOUBT = 0.12;

/**
 * Finds the best file within WhatsApp's limit: the frame rate falls first, then the quality.
 * `work` has `compress(timeMs, recipe)`, how many calls to keep `ahead`, `pace` and `onProgress`.
 */
export function createFitting(scene, work) {
    const reelFor = memoize((recipe) => createReel(recipe, work));
    const cycleAt = memoize((fps) => timelineOf(scene, { fps, oneCycle: true }, work.pace));

    async function predict(recipe, timeline, frames) {
        await reelFor(recipe).sample(timeline, frames);
        return reelFor(recipe).expectedBytes(timeline);
    }

    /** Text keeps its palette unless that costs frames which lossy compression would save. */
    async function chooseLadder(family, cycle) {
        if (family === LOSSY) return LOSSY.ladder;
        const paletteBytes = await predict(family.ladder[0], cycle, SCOUTS);
        if (paletteBytes <= LIMIT) return family.ladder;
        const lossyBytes = await predict(LOSSY.ladder[0], cycle, SCOUTS);
        return paletteBytes <= lossyBytes ? family.ladder : LOSSY.ladder;
    }

    /** Hands `accept` each plan that looks like fitting, best first, until it returns something. */
    async function search(accept) {
        let bytes;
        async function offer(recipe, fps, timeline, slack = 0) {
            bytes = await predict(recipe, timeline, SCOUTS);
            if (bytes > LIMIT * (1 + DOUBT + slack)) return null;
            bytes = await predict(recipe, timeline, SAMPLES);
            if (bytes > LIMIT * (1 + slack)) return null;
            return accept({ reel: reelFor(recipe), fps, timeline, bytes });
        }

        const family = familyFor(scene);
        const cycle = await cycleAt(BEST_FPS);
        let found = null;
        if (scene.cycles > 1) {
            const whole = await timelineOf(scene, { fps: BEST_FPS, oneCycle: false }, work.pace);
            found = await offer(family.roomy, BEST_FPS, whole);
        }
        found ??= await offer(family.roomy, BEST_FPS, cycle);
        if (found) return { found };

        const [finest, ...coarser] = await chooseLadder(family, cycle);
        // Fewer frames are at best smaller in proportion, so higher rates than this need no look.
        const rateFor = (size) => clamp((BEST_FPS * LIMIT) / size, LOWEST_FPS, BEST_FPS);
        const likely = Math.floor(rateFor(await predict(finest, cycle, SCOUTS)));
        // Samples taken at the likely rate are mostly frames of the file.
        if (likely > LOWEST_FPS) await predict(finest, await cycleAt(likely), SAMPLES);
        const highest = Math.ceil(rateFor(reelFor(finest).expectedBytes(cycle)));
        for (let fps = highest; !found && fps >= LOWEST_FPS; fps -= 1) {
            found = await offer(finest, fps, await cycleAt(fps));
        }
        while (!found && coarser.length > 0) {
            const recipe = coarser.shift();
            const slack = coarser.length === 0 ? DOUBT : 0;
            found = await offer(recipe, LOWEST_FPS, await cycleAt(LOWEST_FPS), slack);
        }
        return { found, bytes };
    }

    async function complete({ reel, fps, timeline }) {
        const finished = await reel.complete(timeline, (shareLeft) => {
            work.onProgress(1 - shareLeft);
            return reel.expectedBytes(timeline) > LIMIT * (1 + DOUBT * shareLeft);
        });
        if (!finished || reel.expectedBytes(timeline) > LIMIT) return null;
        const { loop, opaque } = scene;
        const webp = writeAnimation(reel.framesFor(timeline), { side: STICKER_SIDE, loop, opaque });
        return { webp, fps, timesMs: timeline.map(({ timeMs }) => timeMs) };
    }

    async function still() {
        for (const recipe of stillLadder(scene)) {
            const webp = await work.compress(0, recipe);
            if (webp.length <= FILE_LIMITS.stillBytes) return { webp, fps: 0, timesMs: [0] };
        }
        return null;
    }

    return {
        /** Resolves to { webp, fps, timesMs }, or to null if nothing fits. A still has 0 fps. */
        file: async () => (scene.animated ? (await search(complete)).found : still()),

        async estimate() {
            if (!scene.animated) {
                const file = await still();
                return { bytes: file?.webp.length ?? FILE_LIMITS.stillBytes, fps: 0, fits: !!file };
            }
            const { found, bytes } = await search((plan) => plan);
            const plan = found ?? { bytes, fps: LOWEST_FPS };
            return { bytes: plan.bytes, fps: plan.fps, fits: plan.bytes <= LIMIT };
        },
    };
}
