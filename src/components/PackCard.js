import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Label from './Label';
import Tappable from './Tappable';
import TrayIcon from './TrayIcon';
import WhatsAppBadge from './WhatsAppBadge';
import { selectWhatsAppBadge } from '../store/actions/whatsapp';
import common from '../styles/common';
import { countOf } from '../utilities/text';

export default function PackCard({ pack, onPress }) {
    const badge = useSelector((state) => selectWhatsAppBadge(state, pack.id));
    return (
        <Tappable onPress={onPress} style={look.card}>
            <View style={look.words}>
                <Label kind="heading" numberOfLines={2}>
                    {pack.name}
                </Label>
                <Label kind="note">{countOf(pack.stickerIds.length, 'sticker')}</Label>
                <WhatsAppBadge badge={badge} />
            </View>
            <TrayIcon packId={pack.id} />
        </Tappable>
    );
}

const look = StyleSheet.create({
    card: {
        ...common.card,
        ...common.row,
        padding: 12,
        paddingLeft: 20,
        boxShadow: '0 1px 3px rgba(52, 46, 55, 0.12)',
    },
    words: { flex: 1, gap: 2 },
});
