import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import palette from '../styles/palette';
import paperTheme from '../styles/paperTheme';
import Library from './Library';

const WIDEST_TABLET = 1032;

/** The providers around the screens. In a wide window, they sit in a phone-width column. */
export default function Root({ store }) {
    const { width, height } = useWindowDimensions();
    const wide = width > WIDEST_TABLET || (width > height && width > 900);
    return (
        <GestureHandlerRootView style={look.window}>
            <View style={[look.column, wide && look.narrow]}>
                <Provider store={store}>
                    <SafeAreaProvider>
                        <PaperProvider theme={paperTheme}>
                            <ActionSheetProvider>
                                <Library />
                            </ActionSheetProvider>
                        </PaperProvider>
                    </SafeAreaProvider>
                </Provider>
            </View>
            <StatusBar style="light" />
        </GestureHandlerRootView>
    );
}

const look = StyleSheet.create({
    window: { flex: 1, alignItems: 'center', backgroundColor: palette.grey },
    column: { flex: 1, width: '100%', overflow: 'hidden', backgroundColor: palette.offWhite },
    narrow: { maxWidth: 440 },
});
