import { requireNativeModule } from 'expo';
import once from 'lodash/once';
import { recipeBytes } from '../sticker/encode/recipes';

const native = once(() => requireNativeModule('WebpEncoder'));

const frameEncoder = {
    // Phones have about this many fast cores, and each thread costs a few megabytes.
    threads: 4,

    /** Resolves to a still WebP file of a square of premultiplied RGBA pixels. */
    encode: async (pixels, recipe) => native().encode(pixels, recipeBytes(recipe)),
};

export default frameEncoder;
