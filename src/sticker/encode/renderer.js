import isEqual from 'lodash/isEqual';
import { breathe } from '../../utilities/breathe';
import { AppError, throwIfCancelled } from '../../utilities/errors';
import { createPacer } from '../../utilities/pacer';
import { createFitting } from './fitting';

// Saving may hold the thread for a slice; an estimate runs beside the preview and yields at once.
const SAVING_SLICE_MS = 12;
const ESTIMATING_SLICE_MS = 2;

/** Runs at most `count` tasks at once, in the order given. */
function createGate(count) {
    const waiting = [];
    let free = count;
    return async (task) => {
        if (free > 0) free -= 1;
        else await new Promise((resolve) => waiting.push(resolve));
        try {
            return await task();
        } finally {
            if (waiting.length > 0) waiting.shift()();
            else free += 1;
        }
    };
}

/** Records one frame for `use`, and disposes of it afterwards. */
export function withFrame(scene, timeMs, use) {
    const picture = scene.record(timeMs);
    try {
        return use(picture);
    } finally {
        picture.dispose();
    }
}

/**
 * `prepare(design)` makes a scene. `encoder.encode(premultipliedPixels, recipe)` makes a still WebP
 * on one of its `threads`, and may take the pixels for its own.
 */
export function createRenderer({ prepare, rasterizer, encoder }) {
    // One frame more than there are threads, so that the next is drawn while they are all busy.
    // However many stickers render at once, no more frames than that are in memory.
    const lanes = encoder.threads + 1;
    const inFlight = createGate(lanes);
    const inTurn = createGate(1);
    let estimated = null;

    const compressor = (scene, pace) => (timeMs, recipe) =>
        inFlight(async () => {
            const pixels = await inTurn(async () => {
                await pace();
                return withFrame(scene, timeMs, rasterizer.premultipliedPixels);
            });
            return encoder.encode(pixels, recipe).catch((error) => {
                throw new AppError('encoderFailed', "Couldn't make the sticker", error.message);
            });
        });

    async function withScene(design, signal, use) {
        throwIfCancelled(signal);
        const scene = await prepare(design);
        try {
            return await use(scene);
        } finally {
            scene.dispose();
        }
    }

    return {
        render: (design, { onProgress, signal } = {}) =>
            withScene(design, signal, async (scene) => {
                const pace = createPacer(signal, SAVING_SLICE_MS);
                let progress = 0;
                const work = {
                    lanes,
                    pace,
                    compress: compressor(scene, pace),
                    onProgress(share) {
                        progress = Math.max(progress, share);
                        onProgress?.(progress);
                    },
                };
                const reels = isEqual(design, estimated?.design) ? estimated.reels : undefined;
                const file = await createFitting(scene, work, reels).file();
                if (!file) return { status: 'renderFailed' };
                await pace();
                const preview = withFrame(scene, 0, rasterizer.png);
                work.onProgress(1);
                return { status: 'rendered', ...file, preview };
            }),

        estimate: (design, { signal } = {}) =>
            withScene(design, signal, async (scene) => {
                if (!isEqual(design, estimated?.design)) estimated = { design, reels: new Map() };
                const { reels } = estimated;
                await breathe();
                const pace = createPacer(signal, ESTIMATING_SLICE_MS);
                const work = { lanes: 1, pace, compress: compressor(scene, pace) };
                return createFitting(scene, work, reels).estimate();
            }),
    };
}
