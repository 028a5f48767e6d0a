import { StyleSheet, View } from 'react-native';
import Label from '../../../components/Label';
import TextField from '../../../components/TextField';
import { STICKER_LIMITS, textLength } from '../../../sticker/record';
import common from '../../../styles/common';
import Panel from '../Panel';
import PlacementControls from '../PlacementControls';
import StyleControls from './StyleControls';

export default function TextTab({ design, scene, change, problem, focused }) {
    const length = textLength(design.text);
    return (
        <Panel>
            <View>
                <TextField
                    label="Sticker text"
                    showLabel={false}
                    placeholder="Type a phrase or emoji"
                    multiline
                    autoFocus={focused}
                    value={design.text}
                    onChangeText={(text) => change({ text }, 'typing')}
                    problem={problem}
                    style={look.input}
                />
                <Label kind="note" maxFontSizeMultiplier={1} style={look.count}>
                    {length}/{STICKER_LIMITS.textLength}
                </Label>
            </View>
            <StyleControls design={design} sampleText={design.text} change={change} />
            {length > 0 && <PlacementControls name="text" {...{ design, scene, change }} />}
        </Panel>
    );
}

const look = StyleSheet.create({
    input: { height: 64, paddingRight: 64, textAlignVertical: 'top' },
    count: { ...common.untouchable, position: 'absolute', top: 40, right: 10, fontSize: 12 },
});
