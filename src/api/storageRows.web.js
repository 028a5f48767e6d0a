import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import once from 'lodash/once';
import { writeFailure } from './storageFailure';

// In a browser AsyncStorage is localStorage, whose 5 MB a hundred packs would overflow.
const table = createStore('sticker-library', 'rows');

// Otherwise a browser that runs short of space may clear the site's data.
const askToBeKept = once(() => navigator.storage?.persist().catch(() => {}));

const storageRows = {
    keys: () => keys(table),

    read: async (rowKeys) => (await getMany(rowKeys, table)).map((text) => text ?? null),

    async write(entries) {
        askToBeKept();
        try {
            await setMany(entries, table);
        } catch (error) {
            throw writeFailure(error);
        }
    },

    remove: (rowKeys) => delMany(rowKeys, table),
};

export default storageRows;
