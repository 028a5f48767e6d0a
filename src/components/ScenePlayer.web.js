import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import paintPicture from './canvas/paintPicture.web';
import { playbackOf } from './canvas/playback';
import useFrameClock from './canvas/useFrameClock';

const LISTENER_ID = 1;

// A browser has one thread for all of this, so each frame is recorded as it falls due.
export default function ScenePlayer({ scene, size, playing, live, fps = 24, leadMs = 0 }) {
    const playback = useMemo(() => playbackOf(scene, fps, playing), [scene, fps, playing]);
    const frame = useFrameClock(playback, leadMs);
    const element = useRef(null);

    const paint = useEffectEvent(() => {
        const picture = scene.record((frame.get() % playback.count) * playback.frameMs, live);
        paintPicture(element.current, picture, size);
        picture.dispose();
    });

    useEffect(() => {
        paint();
        frame.addListener(LISTENER_ID, () => element.current && paint());
        return () => frame.removeListener(LISTENER_ID);
    }, [frame, scene, live, size, playback]);

    return <canvas ref={element} style={{ width: size, height: size }} />;
}
