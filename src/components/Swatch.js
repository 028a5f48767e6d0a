import { StyleSheet, View } from 'react-native';
import common, { TOUCH } from '../styles/common';
import palette from '../styles/palette';
import Tappable from './Tappable';

export default function Swatch({ label, color, selected, children, ...rest }) {
    return (
        <Tappable
            aria-label={label}
            aria-pressed={selected}
            accessibilityState={{ selected }}
            style={[look.target, selected && look.selected]}
            {...rest}
        >
            <View style={[look.dot, { backgroundColor: color }]}>{children}</View>
        </Tappable>
    );
}

const look = StyleSheet.create({
    target: {
        ...common.centered,
        width: TOUCH,
        height: TOUCH,
        borderRadius: TOUCH / 2,
        borderWidth: 3,
        borderColor: 'transparent',
    },
    selected: { borderColor: palette.crimson },
    dot: {
        ...common.centered,
        width: 32,
        height: 32,
        borderRadius: 16,
        borderWidth: 1,
        borderColor: 'rgba(52, 46, 55, 0.3)',
        overflow: 'hidden',
    },
});
