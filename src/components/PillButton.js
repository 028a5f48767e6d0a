import { StyleSheet } from 'react-native';
import common from '../styles/common';
import palette from '../styles/palette';
import Label from './Label';
import Tappable from './Tappable';

const TONES = {
    solid: { fill: palette.crimson, text: palette.white },
    soft: { fill: palette.blush, text: palette.crimsonText },
    plain: { fill: palette.offWhite, text: palette.ink },
    mint: { fill: palette.mint, text: palette.ink },
};

export default function PillButton({ label, icon: Icon, tone = 'solid', style, ...rest }) {
    const { fill, text } = TONES[tone];
    return (
        <Tappable style={[look.button, { backgroundColor: fill }, style]} {...rest}>
            {Icon && <Icon size={20} color={text} aria-hidden />}
            <Label kind="strong" color={text} style={[common.shrink, common.centeredText]}>
                {label}
            </Label>
        </Tappable>
    );
}

const look = StyleSheet.create({
    button: {
        ...common.centered,
        flexDirection: 'row',
        gap: 6,
        minHeight: 48,
        paddingHorizontal: 12,
        paddingVertical: 6,
        borderRadius: 10,
    },
});
