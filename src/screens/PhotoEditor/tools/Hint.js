import { StyleSheet, View } from 'react-native';
import Label from '../../../components/Label';
import common, { TOUCH } from '../../../styles/common';

/** Takes the place of a slider that has nothing to act on yet. */
export default function Hint({ text }) {
    return (
        <View style={look.hint}>
            <Label kind="note" role="status" style={common.centeredText}>
                {text}
            </Label>
        </View>
    );
}

const look = StyleSheet.create({ hint: { ...common.centered, minHeight: TOUCH } });
