const LEEWAY = 0.02;

/** The evenly spaced moments that show `lengthMs` of a scene at `fps`. */
export function momentsOf(scene, fps, lengthMs = scene.durationMs) {
    const count = Math.max(2, Math.round((lengthMs * fps) / 1000));
    // A loop's end is its start again. A clip that plays once has to show its end.
    const stepMs = lengthMs / (scene.loop ? count : count - 1);
    const startOf = (index) => Math.round((index * lengthMs) / count);
    return Array.from({ length: count }, (_, index) => ({
        timeMs: index * stepMs,
        durationMs: startOf(index + 1) - startOf(index),
    }));
}

/**
 * The frames to store: { timeMs, durationMs, pose, phase }. A pose that is held becomes one long
 * frame, and `phase` is how far through its cycle a frame is, from 0 to 1.
 */
export async function timelineOf(scene, { fps, oneCycle }, pace) {
    const cycleMs = scene.durationMs / scene.cycles;
    const frames = [];
    // Where it hardly changes the rate, a cycle gets a whole number of frames, so that poses recur.
    const evenFps = (Math.round((cycleMs * fps) / 1000) * 1000) / cycleMs;
    const rate = Math.abs(evenFps / fps - 1) <= LEEWAY ? evenFps : fps;
    for (const moment of momentsOf(scene, rate, oneCycle ? cycleMs : scene.durationMs)) {
        await pace();
        const pose = scene.poseKey(moment.timeMs);
        const last = frames[frames.length - 1];
        if (last?.pose === pose) last.durationMs += moment.durationMs;
        else frames.push({ ...moment, pose, phase: (moment.timeMs % cycleMs) / cycleMs });
    }
    if (frames.length > 1) return frames;

    // WhatsApp takes a file of one frame for a still.
    const [only] = frames;
    const half = Math.floor(only.durationMs / 2);
    return [half, only.durationMs - half].map((durationMs) => ({ ...only, durationMs }));
}
