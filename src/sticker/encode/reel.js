import minBy from 'lodash/minBy';
import { ANIMATION_OVERHEAD, pictureOf, storedSize } from './container';

/** The frames of one sticker compressed so far with one recipe, and what they say of the rest. */
export function createReel(recipe) {
    const pictures = new Map();
    const samples = [];

    function expectedSize({ pose, phase }) {
        if (pictures.has(pose)) return storedSize(pictures.get(pose));
        return minBy(samples, (sample) => Math.abs(sample.phase - phase)).size;
    }

    return {
        recipe,
        has: ({ pose }) => pictures.has(pose),
        pictureFor: ({ pose }) => pictures.get(pose),
        add({ pose, phase }, still) {
            const picture = pictureOf(still);
            pictures.set(pose, picture);
            samples.push({ phase, size: storedSize(picture) });
        },
        /** Exact once it has every frame. Until then, a frame counts as the nearest in phase. */
        expectedBytes: (timeline) =>
            timeline.reduce((sum, frame) => sum + expectedSize(frame), ANIMATION_OVERHEAD),
    };
}
