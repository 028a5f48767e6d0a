import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { AppError } from '../utilities/errors';

let loading = null;

// Skia's LoadSkiaWeb remembers a failure, so that trying again could never work.
async function loadCanvasKit() {
    try {
        window.CanvasKit = await initCanvasKit({
            locateFile: () => Asset.fromModule(canvasKitAsset).uri,
        });
    } catch {
        loading = null;
        throw new AppError('noGraphics', "Couldn't load the drawing tools.");
    }
}

const graphics = {
    load: async () => {
        await (loading ??= loadCanvasKit());
        // The package reads CanvasKit as it is evaluated, so it cannot be imported above.
        return require('@shopify/react-native-skia').Skia;
    },
};

export default graphics;
