import { ScrollView, StyleSheet, View } from 'react-native';
import { MODEL_CREDITS } from '../../api/modelCredits';
import Label from '../../components/Label';
import Screen from '../../components/Screen';
import { FALLBACK_FONTS, FONTS } from '../../sticker/fonts/catalogue';
import common from '../../styles/common';
import palette from '../../styles/palette';

const INTERFACE_FONT = {
    name: 'DM Sans',
    holder: 'The DM Sans Project Authors',
    licence: 'OFL-1.1',
};

const SECTIONS = [
    { title: 'Fonts and emoji', credits: [INTERFACE_FONT, ...FONTS, ...FALLBACK_FONTS] },
    { title: 'Models', credits: MODEL_CREDITS },
];

export default function AboutScreen() {
    return (
        <Screen title="About" ground={palette.offWhite}>
            <ScrollView tabIndex={0} contentContainerStyle={common.panel}>
                <View style={look.card}>
                    <Label kind="heading" role="heading" aria-level={2}>
                        Animated Sticker Maker
                    </Label>
                    <Label>
                        Free and offline, with no account or ads. Your photos, words and stickers
                        leave this device only when you share them.
                    </Label>
                </View>
                {SECTIONS.map(({ title, credits }) => (
                    <View key={title} style={look.card}>
                        <Label kind="heading" role="heading" aria-level={2}>
                            {title}
                        </Label>
                        {credits.map(({ name, use, licence, holder }) => (
                            <View key={name}>
                                <Label kind="strong">{name}</Label>
                                <Label kind="note">
                                    {[use, holder, licence].filter(Boolean).join(' · ')}
                                </Label>
                            </View>
                        ))}
                    </View>
                ))}
            </ScrollView>
        </Screen>
    );
}

const look = StyleSheet.create({ card: { ...common.card, ...common.panel, gap: 10 } });
