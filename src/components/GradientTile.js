import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import common from '../styles/common';
import palette from '../styles/palette';
import Label from './Label';
import Tappable from './Tappable';

const GRADIENTS = [
    ['#FFC2DA', '#FFE3C2'],
    ['#94FEEC', '#BFDDFF'],
    ['#D9C8FF', '#FFC9EA'],
    ['#FFE9A3', '#C4F5C4'],
    ['#B5DCFF', '#E2D1FF'],
];

/** A named square choice. `hue` is any whole number, and picks the gradient. */
export default function GradientTile({ label, size, hue = 0, selected, children, ...rest }) {
    return (
        <Tappable
            aria-label={label}
            aria-pressed={selected}
            accessibilityState={{ selected }}
            style={[look.choice, { width: size }]}
            {...rest}
        >
            <LinearGradient
                colors={GRADIENTS[hue % GRADIENTS.length]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={[common.tile, common.centered, { width: size, height: size }]}
            >
                <View style={common.untouchable}>{children}</View>
                {selected && <View style={look.ring} />}
            </LinearGradient>
            <Label
                kind="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                color={selected ? palette.crimsonText : palette.ink}
            >
                {label}
            </Label>
        </Tappable>
    );
}

const look = StyleSheet.create({
    choice: { alignItems: 'center', gap: 2 },
    ring: {
        ...StyleSheet.absoluteFill,
        ...common.tile,
        borderWidth: 3,
        borderColor: palette.crimson,
    },
});
