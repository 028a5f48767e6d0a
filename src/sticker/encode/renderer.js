import isEqual from 'lodash/isEqual';
import { scoped } from '../../photo/skia';
import { breathe } from '../../utilities/breathe';
import { AppError, throwIfCancelled } from '../../utilities/errors';
import { createPacer } from '../../utilities/pacer';
import { createFitting } from './fitting';
import { hasSoftEdge } from './softEdge';

// Saving may hold the thread for a slice; an estimate runs beside the preview and yields at once.
const SAVING_SLICE_MS = 16;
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

/** Records one frame for `read`, and disposes of it afterwards. */
export const withFrame = (scene, timeMs, read) => scoped((own) => read(own(scene.record(timeMs))));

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

    async function compress(scene, timeMs, recipe, pace) {
        const pixels = await inTurn(async () => {
            await pace();
            return withFrame(scene, timeMs, rasterizer.premultipliedPixels);
        });
        const variant = recipe.soft && hasSoftEdge(pixels) ? recipe.soft : recipe;
        return encoder.encode(pixels, variant).catch((error) => {
            throw new AppError('encoderFailed', "Couldn't make the sticker", error.message);
        });
    }

    /** `stills` holds the frames already compressed for this design, and takes the new ones. */
    const compressor = (scene, pace, stills) => async (timeMs, recipe) => {
        const key = `${timeMs} ${JSON.stringify(recipe)}`;
        if (!stills.has(key)) {
            stills.set(key, await inFlight(() => compress(scene, timeMs, recipe, pace)));
        }
        return stills.get(key);
    };

    async function withScene(design, signal, task) {
        throwIfCancelled(signal);
        const scene = await prepare(design);
        try {
            return await task(scene);
        } finally {
            scene.dispose();
        }
    }

    return {
        render: (design, { onProgress, signal } = {}) =>
            withScene(design, signal, async (scene) => {
                const pace = createPacer(signal, SAVING_SLICE_MS);
                const stills = new Map(isEqual(design, estimated?.design) ? estimated.stills : []);
                let progress = 0;
                const work = {
                    ahead: lanes + 2,
                    pace,
                    compress: compressor(scene, pace, stills),
                    onProgress(share) {
                        progress = Math.max(progress, share);
                        onProgress?.(progress);
                    },
                };
                const file = await createFitting(scene, work).file();
                if (!file) return { status: 'renderFailed' };
                await pace();
                const preview = withFrame(scene, 0, rasterizer.png);
                work.onProgress(1);
                return { status: 'rendered', ...file, preview };
            }),

        estimate: (design, { signal } = {}) =>
            withScene(design, signal, async (scene) => {
                if (!isEqual(design, estimated?.design)) estimated = { design, stills: new Map() };
                const { stills } = estimated;
                await breathe();
                const pace = createPacer(signal, ESTIMATING_SLICE_MS);
                const work = { ahead: 1, pace, compress: compressor(scene, pace, stills) };
                return createFitting(scene, work).estimate();
            }),
    };
}
