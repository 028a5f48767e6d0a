import { Image } from 'expo-image';
import { ScrollView, StyleSheet, View } from 'react-native';
import mascot from '../../assets/mascot.png';
import common from '../styles/common';
import Label from './Label';

/** Fills a screen that has nothing else to show: what is going on, and what to do next. */
export default function Message({ title, text, children }) {
    return (
        <ScrollView contentContainerStyle={look.page}>
            <Image source={mascot} accessibilityLabel="" style={look.mascot} />
            <Label kind="title" role="heading" aria-level={2} style={common.centeredText}>
                {title}
            </Label>
            <Label style={[common.centeredText, look.column]}>{text}</Label>
            <View style={look.column}>{children}</View>
        </ScrollView>
    );
}

const look = StyleSheet.create({
    page: { ...common.centered, flexGrow: 1, gap: 14, padding: 24 },
    mascot: { width: 132, height: 132 },
    column: { width: '100%', maxWidth: 300, gap: 10 },
});
