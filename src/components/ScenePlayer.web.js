import { useEffect, useMemo, useRef } from 'react';
import inSpareTime from './canvas/inSpareTime.web';
import { showImage } from './canvas/painting.web';
import { playbackOf } from './canvas/playback';
import sceneImages from './canvas/sceneImages.web';
import useFrameClock from './canvas/useFrameClock';

const LISTENER_ID = 1;

/**
 * A browser has one thread for all of this, so a frame is drawn when it first falls due, and kept.
 * A `minor` player skips frames rather than hold up the others.
 */
export default function ScenePlayer({ scene, size, playing, live, minor, fps = 24, leadMs = 0 }) {
    const playback = useMemo(() => playbackOf(scene, fps, playing), [scene, fps, playing]);
    const frame = useFrameClock(playback, leadMs);
    const element = useRef(null);

    useEffect(() => {
        const canvas = element.current;
        const images = sceneImages(scene, playback, size, live);
        let retry;

        function paint() {
            cancelAnimationFrame(retry);
            const due = frame.get() % playback.count;
            const draw = () => images.draw(due);
            const image = images.drawn(due) ?? (minor ? inSpareTime(draw) : draw());
            if (image) showImage(canvas, image);
            else retry = requestAnimationFrame(paint);
        }

        paint();
        frame.addListener(LISTENER_ID, paint);
        return () => {
            cancelAnimationFrame(retry);
            frame.removeListener(LISTENER_ID);
        };
    }, [frame, scene, live, minor, size, playback]);

    return <canvas ref={element} style={{ width: size, height: size }} />;
}
