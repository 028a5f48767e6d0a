import { StyleSheet, View } from 'react-native';
import common from '../styles/common';
import palette from '../styles/palette';
import Chip from './Chip';
import Label from './Label';

/** One choice of a few. `options` is [{ value, label, icon? }]; an icon stands in for its label. */
export default function Chips({ label, options, value, onChange }) {
    return (
        <View role="group" aria-label={label} style={look.field}>
            <Label kind="caption" style={look.name}>
                {label}
            </Label>
            <View style={look.chips}>
                {options.map(({ icon: Icon, ...option }) => (
                    <Chip
                        key={option.label}
                        aria-label={option.label}
                        selected={option.value === value}
                        onPress={() => onChange(option.value)}
                    >
                        {Icon ? (
                            <Icon size={22} color={palette.ink} aria-hidden />
                        ) : (
                            <Label>{option.label}</Label>
                        )}
                    </Chip>
                ))}
            </View>
        </View>
    );
}

const look = StyleSheet.create({
    field: { ...common.row, flexWrap: 'wrap', rowGap: 6 },
    name: { minWidth: 72 },
    chips: { ...common.row, flexWrap: 'wrap', flexShrink: 1, gap: 6 },
});
