import { loadNodeLibwebp } from '../scripts/render/nodeLibwebp';
import { compressFrame } from '../src/sticker/encode/wasm/compressFrame';

/** The browser's encoder on this thread, since Jest cannot load our modules into a worker. */
export async function createInlineEncoder() {
    const libwebp = await loadNodeLibwebp();
    return { threads: 1, encode: async (pixels, recipe) => compressFrame(libwebp, pixels, recipe) };
}
