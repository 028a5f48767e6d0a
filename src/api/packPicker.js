import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

const packPicker = {
    /** The chosen file as `{ size, read() }`, or null. Chat apps rename files, so any type goes. */
    pick: async () => {
        // Android would copy on its main thread, before we could refuse a film picked by mistake.
        const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: false });
        if (canceled) return null;
        const file = new File(assets[0].uri);
        return { size: file.size, read: () => file.bytes() };
    },
};

export default packPicker;
