import { Asset } from 'expo-asset';
import sharedFontFiles from './fontFilesShared';

const FILES = {
    ...sharedFontFiles,
    emoji: require('twemoji-colr-font/twemoji.woff2'),
    symbols: require('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
};

const fontFiles = {
    async read(font) {
        const response = await fetch(Asset.fromModule(FILES[font.id]).uri);
        if (!response.ok) throw new Error(`The server answered ${response.status}.`);
        return new Uint8Array(await response.arrayBuffer());
    },
};

export default fontFiles;
