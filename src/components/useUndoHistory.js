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

    return {
        change(changes, gesture = null) {
            const next = { ...value, ...changes };
            if (isEqual(next, value)) return;
            setHistory((history) =>
                gesture && gesture === history.gesture
                    ? history
                    : { past: [...history.past, value].slice(-MAX_STEPS), future: [], gesture },
            );
            apply(next);
        },
        canUndo: past.length > 0,
        canRedo: future.length > 0,
        undo: () => travel(past.at(-1), { past: past.slice(0, -1), future: [value, ...future] }),
        redo: () => travel(future[0], { past: [...past, value], future: future.slice(1) }),
    };
}
