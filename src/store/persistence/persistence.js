import { createAction } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import storageTabs from '../../api/storageTabs';
import { createRowStorage, STATE_VERSION } from './rowStorage';

const staged = createAction('staged');

const stagedReducer = (state = { library: null }, action) =>
    staged.match(action) ? { library: action.payload } : state;

/**
 * redux-persist saves a slice of its own, into which a change is staged before the screens see it.
 * They are shown only what is known to be stored, so a failed save has nothing to take back.
 */
export function createPersistence() {
    const storage = createRowStorage();
    const config = {
        key: 'library',
        version: STATE_VERSION,
        storage,
        // The engine serialises row by row, and only what changed.
        serialize: false,
        deserialize: false,
        // After a timeout redux-persist would carry on with an empty library.
        timeout: 0,
    };
    let persistor = null;
    let lastTurn = Promise.resolve();

    async function stage(dispatch, library) {
        dispatch(staged(library));
        await persistor.flush();
    }

    return {
        reducer: persistReducer(config, stagedReducer),

        attach(store) {
            lastTurn = new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
        },

        /** Runs `work` after all earlier work, here and in other tabs. */
        inTurn(work) {
            const turn = lastTurn.then(() => storageTabs.exclusively(work));
            lastTurn = turn.catch(() => {});
            return turn;
        },

        /** The stored library. Reads only the rows that are new since the last read or write. */
        async load(dispatch) {
            await persistor.flush();
            const library = await storage.read();
            await stage(dispatch, library);
            return library;
        },

        /** Resolves once `library` is stored. If it rejects, storage still holds `previous`. */
        async save(dispatch, library, previous) {
            try {
                await stage(dispatch, library);
                storage.confirm(library);
            } catch (error) {
                await stage(dispatch, previous);
                throw error;
            }
            storageTabs.announceChange();
        },

        clearStrayRows: storage.clearStrayRows,
    };
}
