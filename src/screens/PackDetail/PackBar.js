import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import Label from '../../components/Label';
import PillButton from '../../components/PillButton';
import { PACK_LIMITS } from '../../pack/rules';
import common from '../../styles/common';
import palette from '../../styles/palette';
import { countOf } from '../../utilities/text';

function needOf({ missing, mixed, oddIds, animated }) {
    if (missing > 0) {
        return `Add ${countOf(missing, 'more sticker')}. WhatsApp needs at least ${PACK_LIMITS.minStickers}.`;
    }
    if (!mixed) return null;
    return `${countOf(oddIds.length, animated ? 'still sticker' : 'animated sticker')} to move or match first.`;
}

export default function PackBar({ readiness, resend, onAddSticker, onPublish }) {
    const need = needOf(readiness);
    const tooFew = readiness.missing > 0;
    return (
        <View style={look.bar}>
            {need && (
                <Label
                    kind="note"
                    aria-live="polite"
                    maxFontSizeMultiplier={1.3}
                    style={common.centeredText}
                >
                    {need}
                </Label>
            )}
            <View style={look.buttons}>
                <PillButton
                    label="Add sticker"
                    icon={Plus}
                    onPress={onAddSticker}
                    style={look.button}
                />
                <PillButton
                    label={resend ? 'Resend to WhatsApp' : 'Add to WhatsApp'}
                    tone="mint"
                    disabled={tooFew}
                    onPress={onPublish}
                    style={look.button}
                />
            </View>
        </View>
    );
}

const look = StyleSheet.create({
    bar: {
        gap: 8,
        padding: 12,
        borderTopWidth: 1,
        borderColor: palette.grey,
        backgroundColor: palette.white,
    },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    button: { flexGrow: 1, flexShrink: 1 },
});
