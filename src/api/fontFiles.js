import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import sharedFontFiles from './fontFilesShared';

const fontFiles = {
    /** The font's bytes, or null for one that the system's own fonts stand in for. */
    async read(font) {
        if (font.browserOnly) return null;
        const asset = await Asset.fromModule(sharedFontFiles[font.id]).downloadAsync();
        return new File(asset.localUri).bytes();
    },
};

export default fontFiles;
