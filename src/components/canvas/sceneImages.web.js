import { imageOf } from './painting.web';

const KEPT_BYTES = 32 * 1024 * 1024;

/** `drawn(frame)` is a frame's image if it was kept, and `draw(frame)` makes it. */
export default function sceneImages(scene, { frameMs }, size, live) {
    const kept = new Map();
    return {
        drawn: (frame) => kept.get(frame),
        draw(frame) {
            const picture = scene.record(frame * frameMs, live);
            const image = imageOf(picture, size);
            picture.dispose();
            if (kept.size * image.data.length < KEPT_BYTES) kept.set(frame, image);
            return image;
        },
    };
}
