import { ScrollView, StyleSheet, View } from 'react-native';
import common from '../styles/common';
import palette from '../styles/palette';
import Label from './Label';
import Tappable from './Tappable';

/**
 * `tabs` is [{ id, label, name?, icon? }], `name` being a fuller label for screen readers.
 * They share the width, and scroll when they need more.
 */
export default function Tabs({ tabs, value, onChange }) {
    return (
        <View style={look.bar}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={look.strip}
            >
                <View role="tablist" style={[look.strip, look.list]}>
                    {tabs.map(({ id, label, name, icon: Icon }) => {
                        const selected = id === value;
                        const color = selected ? palette.crimsonText : palette.softInk;
                        return (
                            <Tappable
                                key={id}
                                role="tab"
                                aria-label={name}
                                aria-selected={selected}
                                onPress={() => onChange(id)}
                                style={[look.tab, Icon && look.tall, selected && look.selected]}
                            >
                                {Icon && <Icon size={20} color={color} aria-hidden />}
                                <Label kind="caption" color={color} maxFontSizeMultiplier={1.3}>
                                    {label}
                                </Label>
                            </Tappable>
                        );
                    })}
                </View>
            </ScrollView>
        </View>
    );
}

const look = StyleSheet.create({
    bar: { backgroundColor: palette.white, borderBottomWidth: 1, borderColor: palette.grey },
    strip: { flexGrow: 1 },
    list: { flexDirection: 'row' },
    tab: {
        ...common.centered,
        flexGrow: 1,
        minWidth: 48,
        minHeight: 44,
        paddingHorizontal: 4,
        paddingTop: 3,
        borderBottomWidth: 3,
        borderColor: 'transparent',
    },
    tall: { minHeight: 52 },
    selected: { borderColor: palette.crimson },
});
