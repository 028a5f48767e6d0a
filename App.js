import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import Root from './src/screens/Root';
import { openLibrary } from './src/store/actions/library';
import { createStore } from './src/store/createStore';
import { TYPEFACE_FILES } from './src/styles/typefaces';

SplashScreen.preventAutoHideAsync();

const store = createStore();
store.dispatch(openLibrary());

export default function App() {
    const [loaded, failure] = useFonts(TYPEFACE_FILES);
    // Without its typeface the app still works, in the system's.
    const ready = loaded || Boolean(failure);

    useEffect(() => {
        if (ready) SplashScreen.hide();
    }, [ready]);

    return ready ? <Root store={store} /> : null;
}
