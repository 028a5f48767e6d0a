import { StyleSheet } from 'react-native';
import common, { TOUCH } from '../styles/common';
import palette from '../styles/palette';
import Tappable from './Tappable';

export default function Chip({ selected, style, ...rest }) {
    return (
        <Tappable
            aria-pressed={selected}
            accessibilityState={{ selected }}
            style={[look.chip, selected && look.selected, style]}
            {...rest}
        />
    );
}

const look = StyleSheet.create({
    chip: {
        ...common.centered,
        minWidth: TOUCH,
        minHeight: TOUCH,
        paddingHorizontal: 12,
        borderRadius: 10,
        borderWidth: 2,
        borderColor: 'transparent',
        backgroundColor: palette.offWhite,
    },
    selected: { borderColor: palette.crimson, backgroundColor: palette.blush },
});
