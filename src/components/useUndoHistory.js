import isEqual from 'lodash/isEqual';
import { useState } from 'react';

const MAX_STEPS = 100;

/**
 * Undo and redo for a `value` that the caller holds and replaces through `apply`.
 * Changes in a row that pass the same `gesture` make one step.
 */
export default function useUndoHistory(value, apply) {
    const [{ past, future }, setHistory] = useState({ past: [], future: [], gesture: null });

    function travel(to, history) {
        setHistory({ ...history, gesture: null });
        apply(to);
    }

    /** Makes a step that leads back to `earlier`. */
    function remember(earlier, gesture = null) {
        setHistory((history) =>
            gesture && gesture === history.gesture
                ? history
                : { past: [...history.past, earlier].slice(-MAX_STEPS), future: [], gesture },
        );
    }

    return {
        remember,
        change(changes, gesture = null) {
            const next = { ...value, ...changes };
            if (isEqual(next, value)) return;
            remember(value, gesture);
            apply(next);
        },
        canUndo: past.length > 0,
        canRedo: future.length > 0,
        undo: () => travel(past.at(-1), { past: past.slice(0, -1), future: [value, ...future] }),
        redo: () => travel(future[0], { past: [...past, value], future: future.slice(1) }),
    };
}
