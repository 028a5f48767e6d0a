import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import common from '../styles/common';
import palette from '../styles/palette';
import BarButton from './BarButton';
import Label from './Label';

export default function AppBar({ title, onBack, actions }) {
    const { top } = useSafeAreaInsets();
    return (
        <View role="banner" style={[look.bar, { paddingTop: top + 6 }]}>
            <View style={look.side}>
                {onBack && <BarButton label="Back" icon={ArrowLeft} onPress={onBack} />}
            </View>
            <Label
                kind="title"
                role="heading"
                color={palette.white}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={common.shrink}
            >
                {title}
            </Label>
            <View style={[look.side, look.end]}>
                <View style={look.actions}>{actions}</View>
            </View>
        </View>
    );
}

const look = StyleSheet.create({
    bar: {
        ...common.row,
        gap: 4,
        paddingHorizontal: 8,
        paddingBottom: 6,
        backgroundColor: palette.crimson,
        borderBottomWidth: 10,
        borderColor: palette.mint,
    },
    side: { flexGrow: 1, flexBasis: 88, flexShrink: 0, minHeight: 44, flexDirection: 'row' },
    end: { justifyContent: 'flex-end' },
    actions: { flexDirection: 'row', alignItems: 'center' },
});
