import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import once from 'lodash/once';

/** The browser's Skia, in plain Node. */
export const loadNodeSkia = once(async () => {
    global.CanvasKit = await initCanvasKit();
    return JsiSkApi(global.CanvasKit);
});
