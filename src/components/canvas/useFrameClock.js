import { useEffect } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { frameAt } from './playback';

/** A shared value with the number of the frame that is due. */
export default function useFrameClock(playback, leadMs) {
    const frame = useSharedValue(0);
    const clock = useFrameCallback(() => {
        'worklet';
        frame.set(frameAt(Date.now() + leadMs, playback));
    }, false);

    const running = playback.count > 1;
    useEffect(() => {
        clock.setActive(running);
        if (!running) frame.set(0);
    }, [clock, frame, running]);

    return frame;
}
