const TURN_MS = 16;
const SPARE_MS = 6;
let turn = { endsAt: 0, spentMs: 0 };

/** Runs `work` unless this screen refresh has no time left for it. */
export default function inSpareTime(work) {
    const start = performance.now();
    if (start >= turn.endsAt) turn = { endsAt: start + TURN_MS, spentMs: 0 };
    if (turn.spentMs >= SPARE_MS) return null;
    const result = work();
    const end = performance.now();
    turn.spentMs += end - start;
    // Work that overran is followed by a rest, or the next would start within the same refresh.
    turn.endsAt = Math.max(turn.endsAt, end + SPARE_MS);
    return result;
}
