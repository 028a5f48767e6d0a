import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import common, { TOUCH } from '../styles/common';
import palette from '../styles/palette';
import BarButton from './BarButton';
import Label from './Label';
import useMeasuredSize from './useMeasuredSize';

export default function AppBar({ title, onBack, actions }) {
    const { top } = useSafeAreaInsets();
    const [actionsSize, measureActions] = useMeasuredSize();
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
            <View style={[look.side, look.end, { minWidth: Math.max(TOUCH, actionsSize.width) }]}>
                <View onLayout={measureActions} style={look.actions}>
                    {actions}
                </View>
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
    // Equal sides centre the title; a long one may take all that their buttons leave.
    side: { flex: 1, minWidth: TOUCH, minHeight: TOUCH, flexDirection: 'row' },
    end: { justifyContent: 'flex-end' },
    actions: { flexDirection: 'row', alignItems: 'center' },
});
