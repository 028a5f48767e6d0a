import AsyncStorage from '@react-native-async-storage/async-storage';
import files from '../src/api/files';
import { openLibrary } from '../src/store/actions/library';
import { createStore } from '../src/store/createStore';

// For tests that mock src/api/files and src/api/renderer.

const running = new Set();

/** Lets everything finish that waits on no timer, such as the store's housekeeping. */
export const settle = () => new Promise(jest.requireActual('timers').setImmediate);

/** A store beside those already running, as in another tab. */
export async function openStore() {
    const store = createStore();
    running.add(store);
    await store.dispatch(openLibrary());
    return store;
}

/** As if the app were killed: what has not been stored by now never will be. */
export async function stopStores() {
    await settle();
    for (const store of running) {
        store.dispatch((dispatch, getState, { persistence, saveDraftSoon }) => {
            saveDraftSoon.cancel();
            persistence.inTurn = () => new Promise(() => {});
        });
    }
    running.clear();
}

export async function restartStore() {
    await stopStores();
    return openStore();
}

/** The store of a fresh install. */
export async function freshStore() {
    await stopStores();
    await AsyncStorage.clear();
    files.contents.clear();
    return openStore();
}
