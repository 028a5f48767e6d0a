import { answerJob } from '../sticker/encode/wasm/workerPool';

let loadingLibwebp;

async function loadLibwebp(wasmUrl) {
    // Emscripten reads `import.meta`, which Expo turns into a global that only the page defines.
    globalThis.__ExpoImportMetaRegistry ??= { url: wasmUrl };
    const createLibwebp = require('@jsquash/webp/codec/enc/webp_enc_simd').default;
    return createLibwebp({ locateFile: () => wasmUrl });
}

self.onmessage = ({ data }) => {
    if (data.wasmUrl) loadingLibwebp = loadLibwebp(data.wasmUrl);
    else answerJob(loadingLibwebp, data, (...reply) => self.postMessage(...reply));
};
