import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

const graphics = {
    load: async () => {
        await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
        // The package reads CanvasKit as it is evaluated, so it cannot be imported above.
        return require('@shopify/react-native-skia').Skia;
    },
};

export default graphics;
