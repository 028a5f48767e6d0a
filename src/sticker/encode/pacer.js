import { breathe } from '../../utilities/breathe';
import { throwIfCancelled } from '../../utilities/errors';

/** Makes a function to await between steps. It gives the thread back after `sliceMs` of work. */
export function createPacer(sliceMs, signal) {
    let since = Date.now();
    return async () => {
        if (Date.now() - since >= sliceMs) {
            await breathe();
            since = Date.now();
        }
        throwIfCancelled(signal);
    };
}
