import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import Label from '../../components/Label';
import PillButton from '../../components/PillButton';
import Popup from '../../components/Popup';
import StoredImage from '../../components/StoredImage';
import { stickerName } from './stickerName';

export default function TraySheet({ pack, stickers, onSticker, onPhoto, onDismiss }) {
    const chosenId = pack.trayImageUri ? null : (pack.trayStickerId ?? pack.stickerIds[0]);
    return (
        <Popup sheet title="Tray icon" onDismiss={onDismiss}>
            <Label kind="note">The small picture that stands for this pack in WhatsApp.</Label>
            <PillButton label="Use a photo" icon={ImageIcon} tone="soft" onPress={onPhoto} />
            <View style={look.choices}>
                {stickers.map((sticker, index) => (
                    <Chip
                        key={sticker.id}
                        aria-label={stickerName(sticker, index)}
                        selected={sticker.id === chosenId}
                        onPress={() => onSticker(sticker.id)}
                        style={look.choice}
                    >
                        <StoredImage name={sticker.previewUri} size={64} />
                    </Chip>
                ))}
            </View>
        </Popup>
    );
}

const look = StyleSheet.create({
    choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    choice: { paddingHorizontal: 4, paddingVertical: 4 },
});
