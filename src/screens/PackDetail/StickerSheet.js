import ArrowLeft from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right-to-line';
import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Checkerboard from '../../components/Checkerboard';
import IconAction from '../../components/IconAction';
import PillButton from '../../components/PillButton';
import Popup from '../../components/Popup';
import StoredImage from '../../components/StoredImage';
import common from '../../styles/common';
import EmojiTags from './EmojiTags';

const ACTIONS = [
    { id: 'edit', label: 'Edit', icon: Pencil, tone: 'solid' },
    { id: 'duplicate', label: 'Duplicate', icon: Copy },
    { id: 'share', label: 'Share as GIF', icon: Share },
    { id: 'move', label: 'Move to pack', icon: FolderInput },
    { id: 'remove', label: 'Delete', icon: Trash, tone: 'plain' },
];

/** The arrows reorder without dragging, for screen readers and keyboards. */
export default function StickerSheet({ sticker, index, count, onAction, onShift, onDismiss }) {
    const size = Math.min(220, useWindowDimensions().height * 0.26);
    return (
        <Popup sheet title={`Sticker ${index + 1} of ${count}`} onDismiss={onDismiss}>
            <View style={look.stage}>
                <IconAction
                    label="Move earlier"
                    icon={ArrowLeft}
                    disabled={index === 0}
                    onPress={() => onShift(-1)}
                />
                <View style={common.tile}>
                    <Checkerboard />
                    <StoredImage name={sticker.renderedUri} size={size} />
                </View>
                <IconAction
                    label="Move later"
                    icon={ArrowRight}
                    disabled={index === count - 1}
                    onPress={() => onShift(1)}
                />
            </View>
            <EmojiTags sticker={sticker} />
            <View style={look.actions}>
                {ACTIONS.map(({ id, tone = 'soft', ...button }) => (
                    <PillButton
                        key={id}
                        {...button}
                        tone={tone}
                        onPress={() => onAction(id)}
                        style={look.action}
                    />
                ))}
            </View>
        </Popup>
    );
}

const look = StyleSheet.create({
    stage: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    action: { flexGrow: 1, minWidth: '45%' },
});
