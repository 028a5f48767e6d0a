import { Skia } from '@shopify/react-native-skia';

const graphics = {
    /** Resolves to Skia. Await it before loading any module that imports the Skia package. */
    load: async () => Skia,
};

export default graphics;
