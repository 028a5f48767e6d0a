import { newId } from '../../utilities/newId';
import { readFailure } from '../storageFailure';

const contents = new Map();

const files = {
    /** Name to bytes, for tests to look at and fill. */
    contents,

    async write(extension, bytes) {
        const name = `${newId()}.${extension}`;
        contents.set(name, new Uint8Array(bytes));
        return name;
    },

    async read(name) {
        if (!contents.has(name)) throw readFailure(new Error(`${name} is missing`));
        return contents.get(name).slice();
    },

    exists: async (name) => contents.has(name),

    async remove(name) {
        contents.delete(name);
    },

    list: async () => [...contents.keys()],

    uri: async (name) => `file:///documents/stickers/${name}`,
};

export default files;
