import { configureStore } from '@reduxjs/toolkit';
import throttle from 'lodash/throttle';
import { AppState } from 'react-native';
import storageTabs from '../api/storageTabs';
import { flushDraft } from './actions/draft';
import { catchUp } from './actions/library';
import { createFileKeeper } from './persistence/fileKeeper';
import { createPersistence } from './persistence/persistence';
import draft from './slices/draft';
import library from './slices/library';

const DRAFT_SAVE_MS = 400;

export function createStore() {
    const persistence = createPersistence();
    const saveDraftSoon = throttle(() => store.dispatch(flushDraft()), DRAFT_SAVE_MS);
    const store = configureStore({
        reducer: { library, draft, staged: persistence.reducer },
        middleware: (defaults) =>
            defaults({
                thunk: {
                    extraArgument: { persistence, keeper: createFileKeeper(), saveDraftSoon },
                },
                // Each would walk the whole library at every keystroke.
                immutableCheck: false,
                serializableCheck: false,
            }),
    });
    persistence.attach(store);
    storageTabs.onChange(() => store.dispatch(catchUp()));
    // Timers stop in the background, where the system may end the app.
    AppState.addEventListener('change', saveDraftSoon.flush);
    return store;
}
