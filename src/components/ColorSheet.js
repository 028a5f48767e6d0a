import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import common, { TOUCH } from '../styles/common';
import palette from '../styles/palette';
import PillButton from './PillButton';
import Popup from './Popup';
import TextField from './TextField';

function readHex(typed) {
    const digits = /^#?([0-9a-f]{6})$/i.exec(typed.trim())?.[1];
    return digits ? `#${digits.toUpperCase()}` : null;
}

export default function ColorSheet({ title, start, onChoose, onDismiss }) {
    const picker = useRef(null);
    const [typed, setTyped] = useState(start);
    const hex = readHex(typed);

    function type(text) {
        setTyped(text);
        if (readHex(text)) picker.current.setColor(readHex(text));
    }

    return (
        <Popup sheet title={title} onDismiss={onDismiss}>
            <ColorPicker
                ref={picker}
                value={start}
                boundedThumb
                sliderThickness={TOUCH}
                thumbSize={32}
                onChangeJS={(color) => setTyped(color.hex.slice(0, 7).toUpperCase())}
                style={look.picker}
            >
                <Panel1 style={look.shades} />
                <HueSlider style={look.hues} />
            </ColorPicker>
            <View style={look.code}>
                <View style={[look.sample, { backgroundColor: hex ?? start }]} />
                <View style={common.fill}>
                    <TextField
                        label="Colour code"
                        showLabel={false}
                        value={typed}
                        onChangeText={type}
                        autoCapitalize="characters"
                        autoCorrect={false}
                        problem={hex ? null : 'Use six digits or letters, like #FF8A00.'}
                    />
                </View>
            </View>
            <PillButton label="Use colour" disabled={!hex} onPress={() => onChoose(hex)} />
        </Popup>
    );
}

const look = StyleSheet.create({
    picker: { gap: 12 },
    shades: { height: 170, borderRadius: 10 },
    hues: { borderRadius: 10 },
    code: { ...common.row, alignItems: 'flex-start' },
    sample: { width: 72, height: 48, borderRadius: 10, borderWidth: 1, borderColor: palette.grey },
});
