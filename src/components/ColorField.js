import Palette from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { rememberColor } from '../store/actions/preferences';
import { selectPreferences } from '../store/selectors';
import common from '../styles/common';
import palette from '../styles/palette';
import ColorSheet from './ColorSheet';
import useFeedback from './feedback/useFeedback';
import Label from './Label';
import Swatch from './Swatch';

const NAMES = {
    '#FFFFFF': 'White',
    '#000000': 'Black',
    '#342E37': 'Charcoal',
    '#FF0000': 'Red',
    '#FF8A00': 'Orange',
    '#FFD60A': 'Yellow',
    '#2BC84F': 'Green',
    '#94FEEC': 'Mint',
    '#1E88FF': 'Blue',
    '#8E44FF': 'Purple',
    '#FF7AB8': 'Pink',
    '#E41366': 'Crimson',
};

/** The full picker, then recent colours, then the standard ones. */
export default function ColorField({ label, value, onChange }) {
    const dispatch = useDispatch();
    const { attempt } = useFeedback();
    const { recentColors } = useSelector(selectPreferences);
    const [mixing, setMixing] = useState(false);

    const current = value?.toUpperCase();
    const mixed = [...new Set([...recentColors, current])].filter((hex) => hex && !NAMES[hex]);

    function take(hex) {
        setMixing(false);
        onChange(hex);
        attempt(() => dispatch(rememberColor(hex)));
    }

    return (
        <View role="group" aria-label={label} style={common.field}>
            <Label kind="caption">{label}</Label>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                style={common.offTheEdge}
            >
                <Swatch
                    label="More colours"
                    color={palette.offWhite}
                    onPress={() => setMixing(true)}
                >
                    <Palette size={20} color={palette.ink} aria-hidden />
                </Swatch>
                {[...mixed, ...Object.keys(NAMES)].map((hex) => (
                    <Swatch
                        key={hex}
                        label={NAMES[hex] ?? hex}
                        color={hex}
                        selected={hex === current}
                        onPress={() => onChange(hex)}
                    />
                ))}
            </ScrollView>
            {mixing && (
                <ColorSheet
                    title={label}
                    start={current ?? palette.crimson}
                    onChoose={take}
                    onDismiss={() => setMixing(false)}
                />
            )}
        </View>
    );
}
