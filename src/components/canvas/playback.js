const REST_BETWEEN_PLAYS_MS = 1000;

/** How a scene is shown: its frames, and how many pass before it starts again. */
export function playbackOf(scene, fps, playing) {
    if (!playing || !scene.animated) return { count: 1, period: 1, frameMs: 1000 };

    const cycleMs = scene.durationMs / scene.cycles;
    const count = Math.max(2, Math.round((cycleMs * fps) / 1000));
    const frameMs = cycleMs / count;
    const rest = scene.loop ? 0 : Math.round(REST_BETWEEN_PLAYS_MS / frameMs);
    return { count, period: count + rest, frameMs };
}

/** Goes by the wall clock, so that both threads agree and an edit does not restart the clip. */
export function frameAt(nowMs, { count, period, frameMs }) {
    'worklet';
    const frame = Math.floor(nowMs / frameMs) % period;
    return frame < count ? frame : 0;
}
