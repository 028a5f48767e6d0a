import FileUp from 'lucide-react-native/icons/file-up';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import Label from '../../components/Label';
import Screen from '../../components/Screen';
import useMeasuredSize from '../../components/useMeasuredSize';
import { packReadiness } from '../../pack/rules';
import { selectWhatsAppBadge } from '../../store/actions/whatsapp';
import { selectPackStickers } from '../../store/selectors';
import common from '../../styles/common';
import palette from '../../styles/palette';
import ActionRow from './ActionRow';
import PackBar from './PackBar';
import PackSheets from './PackSheets';
import PackSummary from './PackSummary';
import StickerGrid from './StickerGrid';
import usePackActions from './usePackActions';
import usePublish from './usePublish';
import useShowNewSticker from './useShowNewSticker';

export default function PackView({ pack }) {
    const stickers = useSelector((state) => selectPackStickers(state, pack.id));
    const badge = useSelector((state) => selectWhatsAppBadge(state, pack.id));
    const readiness = packReadiness(stickers);
    const actions = usePackActions(pack);
    const publish = usePublish(pack.id, readiness);
    const [sheet, setSheet] = useState(null);
    const [{ width }, measure] = useMeasuredSize();
    const scrollRef = useAnimatedRef();
    useShowNewSticker(scrollRef, stickers.length);

    const packButtons = [
        { label: 'Many at once', icon: ListPlus, onPress: () => actions.add({ many: true }) },
        { label: 'Rename', icon: Pencil, onPress: () => setSheet({ kind: 'names' }) },
        { label: 'Export', icon: FileUp, onPress: actions.export },
        { label: 'Delete pack', icon: Trash, onPress: actions.remove },
    ];

    return (
        <Screen title={pack.name}>
            <Animated.ScrollView
                ref={scrollRef}
                onLayout={measure}
                style={look.scroll}
                contentContainerStyle={look.page}
            >
                <PackSummary
                    pack={pack}
                    badge={badge}
                    onChangeTray={() => setSheet({ kind: 'tray' })}
                />
                <ActionRow actions={packButtons} />
                {stickers.length === 0 && (
                    <Label color={palette.softInk} style={look.hint}>
                        No stickers yet. Add one, or paste a list of phrases with Many at once.
                    </Label>
                )}
                {stickers.length > 0 && (
                    <StickerGrid
                        stickers={stickers}
                        oddIds={readiness.oddIds}
                        width={width}
                        scrollRef={scrollRef}
                        onOpen={(stickerId) => setSheet({ kind: 'sticker', stickerId })}
                        onReorder={actions.reorder}
                    />
                )}
                {stickers.length > 1 && (
                    <Label kind="note" style={common.centeredText}>
                        Hold and drag a sticker to reorder.
                    </Label>
                )}
            </Animated.ScrollView>
            <PackBar
                readiness={readiness}
                resend={badge === 'sent' || badge === 'outdated'}
                onAddSticker={() => actions.add({ many: false })}
                onPublish={publish}
            />
            <PackSheets {...{ sheet, setSheet, pack, stickers }} packActions={actions} />
        </Screen>
    );
}

const look = StyleSheet.create({
    scroll: { backgroundColor: palette.offWhite },
    page: { gap: 12, padding: 12 },
    hint: { ...common.centeredText, paddingHorizontal: 24, paddingVertical: 56 },
});
