import { StyleSheet } from 'react-native';
import palette from './palette';
import { REGULAR } from './typefaces';

export const TOUCH = 44;
export const GUTTER = 16;

const common = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    centered: { alignItems: 'center', justifyContent: 'center' },
    centeredText: { textAlign: 'center' },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    panel: { padding: GUTTER, gap: 14 },
    // A row that scrolls runs off a panel's edge, to show that it goes on.
    offTheEdge: { marginRight: -GUTTER },
    field: { gap: 6 },
    card: { backgroundColor: palette.white, borderRadius: 10 },
    tile: { borderRadius: 20, overflow: 'hidden' },
    input: {
        minHeight: 48,
        paddingHorizontal: 12,
        paddingVertical: 10,
        borderRadius: 10,
        borderWidth: 1,
        borderColor: palette.softInk,
        backgroundColor: palette.white,
        color: palette.ink,
        fontFamily: REGULAR,
        fontSize: 16,
    },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.4 },
    untouchable: { pointerEvents: 'none' },
});

export default common;
