import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import common from '../styles/common';
import palette from '../styles/palette';
import Label from './Label';

/** A warning that stays on the screen, with any buttons that resolve it. */
export default function Notice({ text, children }) {
    return (
        <View style={look.notice}>
            <View style={common.row}>
                <Info size={20} color={palette.crimsonText} aria-hidden />
                <Label role="alert" style={common.fill}>
                    {text}
                </Label>
            </View>
            {children}
        </View>
    );
}

const look = StyleSheet.create({
    notice: { ...common.card, gap: 10, padding: 12, backgroundColor: palette.blush },
});
