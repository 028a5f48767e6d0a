import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { STICKER_SIDE } from '../record';
import { writeAnimation } from './container';
import { FILE_LIMITS, FRAME_RATES } from './limits';
import { LOSSY_LADDER, paletteLadder, stillLadder } from './recipes';
import { createReel } from './reel';
import { timelineOf } from './timeline';

const LIMIT = FILE_LIMITS.animatedBytes;
const SAMPLES = 4;
// How far over the limit a prediction from the samples alone may be and yet prove to fit.
const DOUBT = 0.1;
const GOLDEN_RATIO = 0.618034;

const distinctPoses = (timeline) => sortBy(uniqBy(timeline, 'pose'), 'phase');

/** The middle frame of each of `count` equal stretches. */
function samplesOf(timeline, count) {
    const poses = distinctPoses(timeline);
    const middles = Array.from({ length: count }, (_, index) => (index + 0.5) / count);
    return uniqBy(
        middles.map((middle) => poses[Math.floor(middle * poses.length)]),
        'pose',
    );
}

/** Every pose, in an order whose every start is spread over the clip and so predicts the rest. */
function scattered(timeline) {
    const poses = distinctPoses(timeline).map((frame, index) => ({ frame, index }));
    return sortBy(poses, ({ index }) => (index * GOLDEN_RATIO) % 1).map(({ frame }) => frame);
}

/**
 * Finds the best file within WhatsApp's limit. `work` has `compress(timeMs, recipe)`, the number of
 * `lanes` to call it in, `pace` and `onProgress`. `reels` keeps frames from one fitting to the next.
 */
export function createFitting(scene, work, reels = new Map()) {
    async function fill(reel, frames, shouldStop = () => false) {
        const waiting = frames.filter((frame) => !reel.has(frame));
        async function lane() {
            while (waiting.length > 0) {
                const frame = waiting.shift();
                reel.add(frame, await work.compress(frame.timeMs, reel.recipe));
                if (shouldStop(waiting.length / frames.length)) waiting.length = 0;
            }
        }
        // The caller disposes of the scene, so even a failure waits for every lane to end.
        const faults = [];
        const stop = (fault) => {
            faults.push(fault);
            waiting.length = 0;
        };
        await Promise.all(Array.from({ length: work.lanes }, () => lane().catch(stop)));
        if (faults.length > 0) throw faults[0];
    }

    async function sample(recipe, timeline, count = SAMPLES) {
        const key = JSON.stringify(recipe);
        if (!reels.has(key)) reels.set(key, createReel(recipe));
        await fill(reels.get(key), samplesOf(timeline, count));
        return reels.get(key);
    }

    const timelineAt = (fps) => timelineOf(scene, { fps, oneCycle: true }, work.pace);

    /** Text keeps its palette unless that costs frames which lossy compression would save. */
    async function chooseLadder(cycle) {
        if (!scene.flatColors) return LOSSY_LADDER;
        const ladder = paletteLadder(scene);
        const paletteBytes = (await sample(ladder[0], cycle)).expectedBytes(cycle);
        if (paletteBytes <= LIMIT) return ladder;
        const lossyBytes = (await sample(LOSSY_LADDER[0], cycle, 2)).expectedBytes(cycle);
        return paletteBytes <= lossyBytes ? ladder : LOSSY_LADDER;
    }

    /** Offers `accept` each plan in the order of preference, until it returns something. */
    async function search(accept) {
        const { best, lowest } = FRAME_RATES;
        const whole = await timelineOf(scene, { fps: best, oneCycle: false }, work.pace);
        const cycle = scene.cycles > 1 ? await timelineAt(best) : whole;
        const [finest, ...coarser] = await chooseLadder(cycle);
        let reel = await sample(finest, cycle);
        const offer = (fps, timeline, slack = 0) =>
            reel.expectedBytes(timeline) <= LIMIT * (1 + slack) && accept({ fps, timeline, reel });

        let found = await offer(best, whole);
        if (!found && cycle !== whole) found = await offer(best, cycle);
        // Fewer frames are at best proportionally smaller, so the rates between need no look.
        const hopeful = Math.ceil((best * LIMIT) / reel.expectedBytes(cycle));
        for (let fps = Math.min(hopeful, best - 1); !found && fps > lowest; fps -= 1) {
            found = await offer(fps, await timelineAt(fps));
        }
        if (found) return { found };

        const slowest = await timelineAt(lowest);
        found = await offer(lowest, slowest);
        while (!found && coarser.length > 0) {
            reel = await sample(coarser.shift(), slowest);
            found = await offer(lowest, slowest, coarser.length === 0 ? DOUBT : 0);
        }
        return { found, leastBytes: reel.expectedBytes(slowest) };
    }

    async function complete({ fps, timeline, reel }) {
        await fill(reel, scattered(timeline), (shareLeft) => {
            work.onProgress(1 - shareLeft);
            return reel.expectedBytes(timeline) > LIMIT * (1 + DOUBT * shareLeft);
        });
        if (!timeline.every(reel.has) || reel.expectedBytes(timeline) > LIMIT) return null;
        const frames = timeline.map((frame) => ({ ...frame, picture: reel.pictureFor(frame) }));
        const webp = writeAnimation(frames, { ...scene, side: STICKER_SIDE });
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
        file: async () => (scene.animated ? (await search(complete)).found || null : still()),

        async estimate() {
            if (!scene.animated) {
                const file = await still();
                return { bytes: file?.webp.length ?? FILE_LIMITS.stillBytes, fps: 0, fits: !!file };
            }
            const { found, leastBytes } = await search((plan) => plan);
            const bytes = found ? found.reel.expectedBytes(found.timeline) : leastBytes;
            return { bytes, fps: found ? found.fps : FRAME_RATES.lowest, fits: bytes <= LIMIT };
        },
    };
}
