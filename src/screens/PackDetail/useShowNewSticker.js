import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

// The grid measures a new tile before it makes room for it.
const GRID_SETTLE_MS = 300;

/** Scrolls to stickers that were added while another screen was in front. */
export default function useShowNewSticker(scrollRef, count) {
    const focused = useIsFocused();
    const seen = useRef({ count, focused });

    useEffect(() => {
        const arrived = focused && !seen.current.focused && count > seen.current.count;
        seen.current = { focused, count: focused ? count : seen.current.count };
        if (!arrived) return undefined;
        const timer = setTimeout(() => scrollRef.current?.scrollToEnd(), GRID_SETTLE_MS);
        return () => clearTimeout(timer);
    }, [focused, count, scrollRef]);
}
