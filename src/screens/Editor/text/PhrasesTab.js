import { StyleSheet } from 'react-native';
import Chips from '../../../components/Chips';
import Label from '../../../components/Label';
import PillButton from '../../../components/PillButton';
import TextField from '../../../components/TextField';
import { countOf } from '../../../utilities/text';
import Panel from '../Panel';
import StyleControls from './StyleControls';

const STYLES = [
    { value: false, label: 'One style' },
    { value: true, label: 'Vary them' },
];

/** The Text tab of Many at once. */
export default function PhrasesTab({ design, change, problem, focused, batch }) {
    return (
        <Panel>
            <TextField
                label="Phrases"
                showLabel={false}
                placeholder={'Type or paste phrases,\none on each line'}
                multiline
                autoFocus={focused}
                value={batch.typed}
                onChangeText={batch.type}
                problem={batch.overflow ?? problem}
                style={look.input}
            />
            <Label kind="note">
                {countOf(batch.phrases.length, 'sticker')}, and the pack has room for {batch.room}
            </Label>
            <Chips label="Style" options={STYLES} value={batch.vary} onChange={batch.setVary} />
            {batch.vary ? (
                <>
                    <Label kind="note">Each sticker gets its own font, colours and effect.</Label>
                    <PillButton label="Shuffle" tone="soft" onPress={batch.shuffle} />
                </>
            ) : (
                <StyleControls
                    design={design}
                    sampleText={batch.phrases[0] ?? ''}
                    change={change}
                />
            )}
        </Panel>
    );
}

const look = StyleSheet.create({ input: { height: 124, textAlignVertical: 'top' } });
