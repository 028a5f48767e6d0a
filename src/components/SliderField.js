import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import common, { TOUCH } from '../styles/common';
import palette from '../styles/palette';
import Label from './Label';

const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

/** `onChange(value, gesture)`: every call of one drag passes the same `gesture`, for undo. */
export default function SliderField({ label, value, min, max, step = 1, format, onChange }) {
    const gesture = useRef(null);
    const shown = format ? format(value) : String(value);

    // Phones report steps as 32-bit floats.
    const change = (next) => onChange(clamp(round(next, 3), min, max), gesture.current);

    return (
        <View style={common.row}>
            <Label kind="caption" style={look.name}>
                {label}
            </Label>
            <Slider
                // Only React Native's own components translate `aria-label` on a phone.
                accessibilityLabel={label}
                aria-valuemin={min}
                aria-valuemax={max}
                aria-valuenow={value}
                aria-valuetext={shown}
                tabIndex={0}
                onKeyDown={({ key }) => KEY_STEPS[key] && change(value + KEY_STEPS[key] * step)}
                // Counted from the left end, because the slider takes a value of 0 for none at all.
                value={value - min}
                minimumValue={0}
                maximumValue={max - min}
                step={step}
                tapToSeek
                onSlidingStart={() => (gesture.current = {})}
                onSlidingComplete={() => (gesture.current = null)}
                onValueChange={(offset) => change(min + offset)}
                minimumTrackTintColor={palette.crimson}
                maximumTrackTintColor={palette.grey}
                thumbTintColor={palette.crimson}
                style={look.slider}
            />
            <Label kind="note" style={look.value}>
                {shown}
            </Label>
        </View>
    );
}

const look = StyleSheet.create({
    name: { minWidth: 72, maxWidth: '35%' },
    slider: { flex: 1, height: TOUCH },
    value: { minWidth: 44, textAlign: 'right' },
});
