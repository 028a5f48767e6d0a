import { effectOf } from './catalogue';
import { settingOf } from './params';

// A shorter cycle would fall between the frames of a file at 10 fps.
const SHORTEST_CYCLE_MS = 250;
const PHASE_STEPS = 1e6;
const STILL = { durationMs: 0, loop: false, identicalCycles: 1, phaseAt: () => 0 };

/** A clip holds a whole number of cycles, so it loops without a seam and ends as it starts. */
export function clockOf(animation) {
    if (!animation) return STILL;
    const setting = (key) => settingOf(effectOf(animation.effectId), animation, key);
    const [durationMs, loop] = [setting('durationMs'), setting('loop')];
    const cycles = Math.min(
        Math.round(setting('speed')),
        Math.floor(durationMs / SHORTEST_CYCLE_MS),
    );
    return {
        durationMs,
        loop,
        identicalCycles: loop ? cycles : 1,
        phaseAt(timeMs) {
            if (timeMs <= 0 || (!loop && timeMs >= durationMs)) return 0;
            const steps = Math.round((timeMs * cycles * PHASE_STEPS) / durationMs);
            return (steps % PHASE_STEPS) / PHASE_STEPS;
        },
    };
}
