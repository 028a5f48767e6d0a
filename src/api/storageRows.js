import AsyncStorage from '@react-native-async-storage/async-storage';
import sumBy from 'lodash/sumBy';
import { phoneWriteFailure } from './storageSpace';

// iOS keeps a value of up to 1,024 characters in its manifest and a longer one in a file, and a
// kill while it moves from file to manifest loses it. Padded, a row never moves.
const SHORTEST_ROW = 1025;

/** Rows of JSON text. Writing one row is atomic; writing several is not. */
const storageRows = {
    keys: () => AsyncStorage.getAllKeys(),

    /** The texts in the order of `keys`, null where there is none. */
    async read(keys) {
        const found = new Map(await AsyncStorage.multiGet(keys));
        return keys.map((key) => found.get(key) ?? null);
    },

    async write(entries) {
        try {
            await AsyncStorage.multiSet(
                entries.map(([key, text]) => [key, text.padEnd(SHORTEST_ROW)]),
            );
        } catch (errors) {
            const size = sumBy(entries, ([, text]) => text.length);
            throw phoneWriteFailure([errors].flat()[0], size);
        }
    },

    remove: (keys) => AsyncStorage.multiRemove(keys),
};

export default storageRows;
