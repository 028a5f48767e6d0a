import { createStore, del, get, keys, set } from 'idb-keyval';
import { newId } from '../utilities/newId';
import { readFailure, writeFailure } from './storageFailure';

const table = createStore('sticker-files', 'files');
const objectUrls = new Map();

async function blobNamed(name) {
    const blob = await get(name, table);
    if (!blob) throw new Error(`${name} is missing`);
    return blob;
}

const files = {
    async write(extension, bytes) {
        const name = `${newId()}.${extension}`;
        const type = `image/${extension.replace('jpg', 'jpeg')}`;
        try {
            await set(name, new Blob([bytes], { type }), table);
            return name;
        } catch (error) {
            throw writeFailure(error);
        }
    },

    async read(name) {
        try {
            return new Uint8Array(await (await blobNamed(name)).arrayBuffer());
        } catch (error) {
            throw readFailure(error);
        }
    },

    exists: async (name) => (await get(name, table)) !== undefined,

    async remove(name) {
        await del(name, table);
        if (objectUrls.has(name)) URL.revokeObjectURL(objectUrls.get(name));
        objectUrls.delete(name);
    },

    list: () => keys(table),

    async uri(name) {
        if (objectUrls.has(name)) return objectUrls.get(name);
        const blob = await blobNamed(name).catch((error) => Promise.reject(readFailure(error)));
        // Another caller may have asked for the same file meanwhile.
        if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
        return objectUrls.get(name);
    },
};

export default files;
