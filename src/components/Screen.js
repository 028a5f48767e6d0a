import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import common from '../styles/common';
import palette from '../styles/palette';
import AppBar from './AppBar';
import useBackButton from './useBackButton';

/** The app bar over a body that stays clear of the keyboard and the home bar. */
export default function Screen({ title, actions, isHome, ground = palette.white, children }) {
    const navigation = useNavigation();
    const { bottom } = useSafeAreaInsets();
    const goBack = () => navigation.goBack();
    useBackButton(!isHome, goBack);

    return (
        <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the home bar, whose room the body already leaves.
            keyboardVerticalOffset={-bottom}
            style={[common.fill, { backgroundColor: ground }]}
        >
            <AppBar title={title} actions={actions} onBack={isHome ? undefined : goBack} />
            <View role="main" style={[look.body, { marginBottom: bottom }]}>
                {children}
            </View>
        </KeyboardAvoidingView>
    );
}

const look = StyleSheet.create({ body: { flex: 1, overflow: 'hidden' } });
