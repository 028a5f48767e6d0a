import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { newId } from '../utilities/newId';
import { readFailure } from './storageFailure';
import { writeWhole } from './storageSpace';

// Found afresh on each run: iOS moves the document folder when the app is updated.
const folder = () => new Directory(Paths.document, 'stickers');
const fileNamed = (name) => new File(Paths.document, 'stickers', name);

const files = {
    /** Resolves to a fresh name, so that no write replaces anything and no image cache is stale. */
    async write(extension, bytes) {
        const name = `${newId()}.${extension}`;
        writeWhole(folder(), name, bytes);
        return name;
    },

    async read(name) {
        try {
            return await fileNamed(name).bytes();
        } catch (error) {
            throw readFailure(error);
        }
    },

    exists: async (name) => fileNamed(name).exists,

    async remove(name) {
        const file = fileNamed(name);
        if (file.exists) file.delete();
    },

    // Directory.list() would hold up JavaScript while it made an object for each of thousands.
    list: async () => (folder().exists ? readDirectoryAsync(folder().uri) : []),

    uri: async (name) => fileNamed(name).uri,
};

export default files;
