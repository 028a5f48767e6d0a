import { getDocumentAsync } from 'expo-document-picker';

const packPicker = {
    pick: async () => {
        const { canceled, assets } = await getDocumentAsync({ base64: false });
        if (canceled || assets.length === 0) return null;
        const [{ file, uri }] = assets;
        URL.revokeObjectURL(uri);
        return { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
    },
};

export default packPicker;
