import { StyleSheet, View } from 'react-native';
import Label from '../../components/Label';
import common from '../../styles/common';
import palette from '../../styles/palette';

export default function FaceNumber({ index, style }) {
    return (
        <View style={[look.badge, style]}>
            <Label kind="caption" maxFontSizeMultiplier={1} numberOfLines={1} style={look.digits}>
                {index + 1}
            </Label>
        </View>
    );
}

const look = StyleSheet.create({
    badge: {
        ...common.centered,
        ...common.untouchable,
        position: 'absolute',
        width: 18,
        height: 16,
        borderRadius: 5,
        backgroundColor: palette.mint,
    },
    digits: { fontSize: 12, lineHeight: 16 },
});
