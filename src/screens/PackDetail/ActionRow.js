import { StyleSheet, View } from 'react-native';
import Label from '../../components/Label';
import Tappable from '../../components/Tappable';
import common from '../../styles/common';
import palette from '../../styles/palette';

/** A row of crimson buttons. `actions` is [{ label, icon, onPress }]. */
export default function ActionRow({ actions }) {
    return (
        <View style={look.row}>
            {actions.map(({ label, icon: Icon, onPress }) => (
                <Tappable key={label} onPress={onPress} style={look.action}>
                    <Icon size={20} color={palette.white} aria-hidden />
                    <Label kind="caption" color={palette.white} style={common.centeredText}>
                        {label}
                    </Label>
                </Tappable>
            ))}
        </View>
    );
}

const look = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    action: {
        ...common.centered,
        flexGrow: 1,
        gap: 2,
        minWidth: 56,
        minHeight: 54,
        padding: 6,
        borderRadius: 10,
        backgroundColor: palette.crimson,
    },
});
