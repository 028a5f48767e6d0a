import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { discardDraft } from '../store/actions/draft';
import { selectDraft } from '../store/selectors';
import AboutScreen from './About/AboutScreen';
import afterSkia from './afterSkia';
import PackDetailScreen from './PackDetail/PackDetailScreen';
import PacksScreen from './Packs/PacksScreen';

const Stack = createNativeStackNavigator();
const EditorScreen = afterSkia(() => require('./Editor/EditorScreen'));
const PhotoEditorScreen = afterSkia(() => require('./PhotoEditor/PhotoEditorScreen'));

/** A draft that outlived the app opens where it was left. */
const stateResuming = ({ packId, phrases }) => ({
    index: 2,
    routes: [
        { name: 'Packs' },
        { name: 'PackDetail', params: { packId } },
        { name: 'Editor', params: { many: phrases !== '', restored: true } },
    ],
});

export default function Navigator() {
    const store = useStore();
    const [survivor] = useState(() => selectDraft(store.getState()));
    const wasEditing = useRef(Boolean(survivor));

    // Tied to leaving the Editor rather than to its unmounting, which a crash also causes.
    function closeLeftDraft({ routes }) {
        const editing = routes.some(({ name }) => name === 'Editor');
        const left = wasEditing.current && !editing;
        wasEditing.current = editing;
        if (left && selectDraft(store.getState())) store.dispatch(discardDraft());
    }

    return (
        <NavigationContainer
            initialState={survivor ? stateResuming(survivor) : undefined}
            onStateChange={closeLeftDraft}
            documentTitle={{ enabled: false }}
        >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Packs" component={PacksScreen} />
                <Stack.Screen name="PackDetail" component={PackDetailScreen} />
                <Stack.Screen name="About" component={AboutScreen} />
                {/* A swipe back would fight the sliders and the canvas. */}
                <Stack.Group screenOptions={{ gestureEnabled: false }}>
                    <Stack.Screen name="Editor" component={EditorScreen} />
                    <Stack.Screen name="PhotoEditor" component={PhotoEditorScreen} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}
