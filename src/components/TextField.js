import { TextInput, View } from 'react-native';
import common from '../styles/common';
import palette from '../styles/palette';
import Label from './Label';

export default function TextField({ label, showLabel = true, problem, style, ...rest }) {
    return (
        <View style={common.field}>
            {showLabel && <Label kind="caption">{label}</Label>}
            <TextInput
                aria-label={label}
                placeholderTextColor={palette.softInk}
                maxFontSizeMultiplier={2}
                style={[common.input, problem && { borderColor: palette.crimsonText }, style]}
                {...rest}
            />
            {problem ? (
                <Label kind="note" role="alert" color={palette.crimsonText}>
                    {problem}
                </Label>
            ) : null}
        </View>
    );
}
