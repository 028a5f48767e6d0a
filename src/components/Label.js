import { StyleSheet, Text } from 'react-native';
import palette from '../styles/palette';
import { BOLD, REGULAR } from '../styles/typefaces';

/** All of the app's text. `kind` is body, strong, title, heading, caption or note. */
export default function Label({ kind = 'body', color, style, ...rest }) {
    return (
        <Text
            maxFontSizeMultiplier={2}
            style={[look.body, look[kind], color && { color }, style]}
            {...rest}
        />
    );
}

const look = StyleSheet.create({
    body: { fontFamily: REGULAR, fontSize: 16, color: palette.ink },
    strong: { fontFamily: BOLD },
    title: { fontFamily: BOLD, fontSize: 25 },
    heading: { fontFamily: BOLD, fontSize: 20 },
    caption: { fontFamily: BOLD, fontSize: 13 },
    note: { fontSize: 14, color: palette.softInk },
});
