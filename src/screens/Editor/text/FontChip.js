import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import drawing from '../../../api/drawing';
import Chip from '../../../components/Chip';
import Label from '../../../components/Label';

export const FONT_CHIP_WIDTH = 112;

export default function FontChip({ id, name, sample, selected, onChoose }) {
    const [fontFamily, setFontFamily] = useState(null);

    useEffect(() => {
        // Without its face the chip still names the font, and choosing it reports the failure.
        drawing.loadFace(id).then(setFontFamily, () => {});
    }, [id]);

    return (
        <Chip aria-label={name} selected={selected} onPress={() => onChoose(id)} style={look.chip}>
            <Label
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={[look.sample, fontFamily && { fontFamily }]}
            >
                {sample}
            </Label>
            <Label kind="note" numberOfLines={1} maxFontSizeMultiplier={1.2} style={look.name}>
                {name}
            </Label>
        </Chip>
    );
}

const look = StyleSheet.create({
    chip: { width: FONT_CHIP_WIDTH - 6, height: 62, marginRight: 6, paddingHorizontal: 4 },
    sample: { fontSize: 20, lineHeight: 34, maxWidth: '100%', paddingHorizontal: 2 },
    name: { fontSize: 12, maxWidth: '100%' },
});
