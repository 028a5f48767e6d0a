import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { ANIMATION_OVERHEAD, pictureOf, storedSize } from './container';

const GOLDEN_RATIO = 0.618034;

const distinctPoses = (timeline) => sortBy(uniqBy(timeline, 'pose'), 'phase');

/** The middle pose of each of `count` equal stretches. */
function samplesOf(timeline, count) {
    const poses = distinctPoses(timeline);
    const middle = (_, index) => poses[Math.floor(((index + 0.5) / count) * poses.length)];
    return [...new Set(Array.from({ length: count }, middle))];
}

/** Every pose, in an order whose every start is spread over the clip and so predicts the rest. */
function scattered(timeline) {
    const poses = distinctPoses(timeline).map((frame, index) => ({ frame, index }));
    return sortBy(poses, ({ index }) => (index * GOLDEN_RATIO) % 1).map(({ frame }) => frame);
}

/** The poses of one sticker compressed so far with one recipe, and what they say of the rest. */
export function createReel(recipe, { compress, ahead }) {
    const pictures = new Map();
    const known = [];

    /** Takes results in order, so that no decision depends on which thread was quicker. */
    async function add(frames, shouldStop) {
        const missing = frames.filter(({ pose }) => !pictures.has(pose));
        const start = ({ timeMs }) =>
            compress(timeMs, recipe).then(
                (still) => ({ still }),
                (fault) => ({ fault }),
            );
        const started = missing.slice(0, ahead).map(start);
        try {
            for (const [index, { pose, phase }] of missing.entries()) {
                const { still, fault } = await started[index];
                if (fault) throw fault;
                pictures.set(pose, pictureOf(still));
                known.push({ phase, size: storedSize(pictures.get(pose)) });
                const left = missing.length - index - 1;
                if (shouldStop?.(left / frames.length)) return false;
                if (left >= ahead) started.push(start(missing[index + ahead]));
            }
            return true;
        } finally {
            // The scene may be disposed of as soon as this returns.
            await Promise.all(started);
        }
    }

    function expectedSize({ pose, phase }) {
        if (pictures.has(pose)) return storedSize(pictures.get(pose));
        return minBy(known, (sample) => Math.abs(sample.phase - phase)).size;
    }

    return {
        /** Compresses `count` frames spread over `timeline`, unless it has that many already. */
        sample: async (timeline, count) => known.length >= count || add(samplesOf(timeline, count)),

        /** Resolves to false if `shouldStop(shareLeft)`, asked after each frame, ends it early. */
        complete: (timeline, shouldStop) => add(scattered(timeline), shouldStop),

        /** Exact once it has every pose. Until then, a pose counts as the nearest in phase. */
        expectedBytes: (timeline) =>
            timeline.reduce((sum, frame) => sum + expectedSize(frame), ANIMATION_OVERHEAD),

        framesFor: (timeline) =>
            timeline.map(({ pose, durationMs }) => ({ picture: pictures.get(pose), durationMs })),
    };
}
