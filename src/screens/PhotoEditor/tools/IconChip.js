import { StyleSheet } from 'react-native';
import Chip from '../../../components/Chip';
import Label from '../../../components/Label';
import common from '../../../styles/common';
import palette from '../../../styles/palette';

/** A compact button. With `selected`, it is a switch. */
export default function IconChip({ label, icon: Icon, style, ...rest }) {
    return (
        <Chip style={[look.chip, style]} {...rest}>
            {Icon && <Icon size={18} color={palette.ink} aria-hidden />}
            <Label kind="caption" maxFontSizeMultiplier={1.3} style={common.shrink}>
                {label}
            </Label>
        </Chip>
    );
}

const look = StyleSheet.create({ chip: { flexDirection: 'row', gap: 5, paddingHorizontal: 7 } });
