import X from 'lucide-react-native/icons/x';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import common, { GUTTER } from '../styles/common';
import palette from '../styles/palette';
import IconAction from './IconAction';
import Label from './Label';
import { coveredProps, useCoveredPopup } from './popupStack';
import useBackButton from './useBackButton';

/** A banded dialog, or with `sheet` one that rests on the bottom edge. Open while mounted. */
export default function Popup({ title, sheet, onDismiss, children }) {
    const covered = useCoveredPopup();
    const { bottom } = useSafeAreaInsets();
    useBackButton(true, onDismiss);

    return (
        <Portal>
            <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
                <View style={common.fill} {...coveredProps(covered)}>
                    <Modal
                        visible
                        dismissable={Boolean(onDismiss)}
                        onDismiss={onDismiss}
                        overlayAccessibilityLabel="Dismiss"
                        style={sheet ? look.sheetPlace : look.dialogPlace}
                        contentContainerStyle={look.surface}
                    >
                        <View
                            role="dialog"
                            aria-modal
                            aria-label={title}
                            style={[look.panel, { width: sheet ? 520 : 400 }]}
                        >
                            <View style={look.crimsonBand} />
                            <View style={look.mintBand} />
                            <View style={look.head}>
                                <Label kind="heading" role="heading" style={common.fill}>
                                    {title}
                                </Label>
                                {sheet && <IconAction label="Close" icon={X} onPress={onDismiss} />}
                            </View>
                            <ScrollView
                                keyboardShouldPersistTaps="handled"
                                style={look.scroll}
                                contentContainerStyle={look.content}
                            >
                                {children}
                            </ScrollView>
                            <View style={look.mintBand} />
                            <View style={[look.crimsonBand, sheet && { height: 14 + bottom }]} />
                        </View>
                    </Modal>
                </View>
            </KeyboardAvoidingView>
        </Portal>
    );
}

const look = StyleSheet.create({
    dialogPlace: { alignItems: 'center', padding: 20 },
    sheetPlace: {
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingTop: 24,
        marginBottom: 0,
    },
    // On iOS Paper gives a width to one view and its limits to another within, so the panel has it.
    surface: { maxWidth: '100%', maxHeight: '100%' },
    panel: { flexShrink: 1, maxWidth: '100%', backgroundColor: palette.white },
    crimsonBand: { height: 14, backgroundColor: palette.crimson },
    mintBand: { height: 6, backgroundColor: palette.mint },
    head: { ...common.row, minHeight: 52, paddingTop: 8, paddingLeft: GUTTER, paddingRight: 8 },
    scroll: { flexGrow: 0 },
    content: { ...common.panel, paddingTop: 4 },
});
