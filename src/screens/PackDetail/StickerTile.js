import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Label from '../../components/Label';
import StoredImage from '../../components/StoredImage';
import Tappable from '../../components/Tappable';
import common from '../../styles/common';
import palette from '../../styles/palette';
import { stickerName } from './stickerName';

export const DRAG_DELAY_MS = 300;

export default function StickerTile({ sticker, index, odd, onPress }) {
    const still = useReducedMotion();
    const kind = sticker.animation ? 'Animated' : 'Still';
    return (
        <Tappable
            aria-label={stickerName(sticker, index) + (odd ? ` (${kind}, unlike the rest)` : '')}
            onPress={onPress}
            // A press that became a drag must not also open the sticker.
            onLongPress={() => {}}
            delayLongPress={DRAG_DELAY_MS}
            style={[look.tile, odd && look.odd]}
        >
            <StoredImage
                name={still ? sticker.previewUri : sticker.renderedUri}
                size="94%"
                style={common.untouchable}
            />
            {odd && (
                <Label kind="caption" color={palette.white} style={look.tag}>
                    {kind}
                </Label>
            )}
        </Tappable>
    );
}

const look = StyleSheet.create({
    tile: { ...common.tile, ...common.centered, aspectRatio: 1, backgroundColor: palette.white },
    odd: { borderWidth: 3, borderColor: palette.crimson },
    tag: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        textAlign: 'center',
        backgroundColor: palette.crimson,
    },
});
