import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER } from '../../../styles/common';

const GAP = 8;

/** A row of tiles `tileWidth` wide, from edge to edge, that opens on the one at `startAt`. */
export default function Strip({ label, tileWidth, startAt, children }) {
    const scroller = useRef(null);
    const placed = useRef(false);

    function place() {
        if (placed.current) return;
        placed.current = true;
        const x = Math.max(0, startAt - 2) * (tileWidth + GAP);
        scroller.current.scrollTo({ x, animated: false });
    }

    return (
        <View role="group" aria-label={label} style={look.strip}>
            <ScrollView
                ref={scroller}
                horizontal
                onContentSizeChange={place}
                contentContainerStyle={look.tiles}
            >
                {children}
            </ScrollView>
        </View>
    );
}

const look = StyleSheet.create({
    strip: { marginHorizontal: -GUTTER },
    tiles: { gap: GAP, paddingHorizontal: GUTTER },
});
