import { StyleSheet, View } from 'react-native';
import BackdropButtons from '../../../components/BackdropButtons';
import Label from '../../../components/Label';
import common from '../../../styles/common';

/** An edge that looks right on one chat can vanish on the other. */
export default function ChatChoice() {
    return (
        <View role="group" aria-label="Preview on" style={look.row}>
            <Label kind="caption" style={common.fill}>
                Preview on
            </Label>
            <BackdropButtons />
        </View>
    );
}

const look = StyleSheet.create({ row: { ...common.row, gap: 0 } });
