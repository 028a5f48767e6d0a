import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import Label from '../../components/Label';
import Tappable from '../../components/Tappable';
import TrayIcon from '../../components/TrayIcon';
import WhatsAppBadge from '../../components/WhatsAppBadge';
import { PACK_LIMITS } from '../../pack/rules';
import common from '../../styles/common';
import palette from '../../styles/palette';

export default function PackSummary({ pack, badge, onChangeTray }) {
    return (
        <View style={[common.row, look.summary]}>
            <Tappable aria-label="Tray icon" onPress={onChangeTray}>
                <TrayIcon packId={pack.id} />
                <View style={look.pencil}>
                    <Pencil size={12} color={palette.white} aria-hidden />
                </View>
            </Tappable>
            <View style={look.words}>
                <Label kind="strong">
                    {pack.stickerIds.length} of {PACK_LIMITS.maxStickers} stickers
                </Label>
                {pack.author ? (
                    <Label kind="note" numberOfLines={1}>
                        by {pack.author}
                    </Label>
                ) : null}
                <WhatsAppBadge badge={badge} />
            </View>
        </View>
    );
}

const look = StyleSheet.create({
    summary: { gap: 14 },
    words: { flex: 1, gap: 2 },
    pencil: {
        ...common.centered,
        position: 'absolute',
        right: -4,
        bottom: -4,
        width: 24,
        height: 24,
        borderRadius: 12,
        backgroundColor: palette.ink,
    },
});
