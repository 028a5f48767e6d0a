import { createPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import PictureCanvas from './canvas/PictureCanvas';
import { frameAt, playbackOf } from './canvas/playback';
import useFrameClock from './canvas/useFrameClock';

const FRAMES_PER_TURN = 4;

/**
 * Plays a scene. Its frames are recorded a few at a time and the UI thread picks among them, so
 * playback goes on while JavaScript is busy. `live` moves layers without preparing a new scene,
 * and a `minor` player, one of many, records in shorter turns.
 */
export default function ScenePlayer({ scene, size, playing, live, minor, fps = 24, leadMs = 0 }) {
    const playback = useMemo(() => playbackOf(scene, fps, playing), [scene, fps, playing]);
    const frame = useFrameClock(playback, leadMs);
    const [blank] = useState(() => createPicture(() => {}));
    const pictures = useSharedValue([]);
    const shown = useSharedValue(blank);

    useEffect(() => {
        const { count, frameMs } = playback;
        const first = frameAt(Date.now() + leadMs, playback);
        // The UI thread may still be drawing one, so these are left to the garbage collector.
        const recorded = Array(count).fill(null);
        let timer;

        function recordFrom(start) {
            const end = Math.min(count, start + (minor ? 1 : FRAMES_PER_TURN));
            for (let step = start; step < end; step++) {
                const index = (first + step) % count;
                recorded[index] = scene.record(index * frameMs, live);
            }
            pictures.set([...recorded]);
            if (end < count) timer = setTimeout(() => recordFrom(end), 0);
        }

        recordFrom(0);
        return () => clearTimeout(timer);
    }, [scene, live, minor, playback, leadMs, pictures]);

    useAnimatedReaction(
        () => pictures.get()[frame.get()],
        (picture) => {
            if (picture) shown.set(picture);
        },
    );

    return <PictureCanvas picture={shown} size={size} />;
}
