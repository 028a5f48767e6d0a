import { configureFonts, MD3LightTheme } from 'react-native-paper';
import palette from './palette';
import { REGULAR } from './typefaces';

const paperTheme = {
    ...MD3LightTheme,
    fonts: configureFonts({ config: { fontFamily: REGULAR, fontWeight: 'normal' } }),
    colors: {
        ...MD3LightTheme.colors,
        primary: palette.crimson,
        onPrimary: palette.white,
        secondary: palette.mint,
        background: palette.offWhite,
        surface: palette.white,
        onSurface: palette.ink,
        surfaceVariant: palette.grey,
        inverseSurface: palette.ink,
        inverseOnSurface: palette.white,
        inversePrimary: palette.mint,
        backdrop: palette.dim,
    },
};

export default paperTheme;
