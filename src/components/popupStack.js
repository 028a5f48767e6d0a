import { useEffect, useId, useSyncExternalStore } from 'react';

let openIds = [];
const listeners = new Set();

function setOpenIds(ids) {
    openIds = ids;
    listeners.forEach((listener) => listener());
}

function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

const useOpenIds = () => useSyncExternalStore(subscribe, () => openIds);

export const useAnyPopupOpen = () => useOpenIds().length > 0;

/** Counts the caller as an open pop-up, and tells whether a later one covers it. */
export function useCoveredPopup() {
    const id = useId();
    useEffect(() => {
        setOpenIds([...openIds, id]);
        return () => setOpenIds(openIds.filter((open) => open !== id));
    }, [id]);
    const ids = useOpenIds();
    return ids.includes(id) && ids.at(-1) !== id;
}

/** Props that keep screen readers and the Tab key out of what a pop-up covers. */
export const coveredProps = (covered) => ({
    'aria-hidden': covered,
    inert: covered,
    // A phone would make this view only while it is hidden, and detach all of its children each time.
    collapsable: false,
});
