import { breathe } from './breathe';
import { throwIfCancelled } from './errors';

const SLICE_MS = 40;

/**
 * For work in many small steps, where breathing after each would cost a phone a frame apiece.
 * Await the returned function between steps: it breathes when due, and throws once cancelled.
 */
export function createPacer(signal, sliceMs = SLICE_MS) {
    let lastBreath = performance.now();
    return async () => {
        if (performance.now() - lastBreath >= sliceMs) {
            await breathe();
            lastBreath = performance.now();
        }
        throwIfCancelled(signal);
    };
}
