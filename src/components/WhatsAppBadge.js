import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import common from '../styles/common';
import palette from '../styles/palette';
import Label from './Label';

const BADGES = {
    added: { text: 'In WhatsApp', Icon: Check, backgroundColor: palette.mint },
    sent: { text: 'Sent to WhatsApp', Icon: Check, backgroundColor: palette.mint },
    outdated: {
        text: 'WhatsApp has an older copy',
        Icon: RefreshCw,
        backgroundColor: palette.blush,
    },
};

export default function WhatsAppBadge({ badge }) {
    if (!badge) return null;
    const { text, Icon, backgroundColor } = BADGES[badge];
    return (
        <View style={[look.badge, { backgroundColor }]}>
            <Icon size={14} color={palette.ink} aria-hidden />
            <Label kind="caption" style={common.shrink}>
                {text}
            </Label>
        </View>
    );
}

const look = StyleSheet.create({
    badge: {
        ...common.row,
        alignSelf: 'flex-start',
        gap: 4,
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: 10,
    },
});
