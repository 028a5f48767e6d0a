import { readFileSync } from 'node:fs';

const CODEC = '@jsquash/webp/codec/enc/webp_enc_simd';

/** The browser's libwebp, in plain Node. */
export function loadNodeLibwebp() {
    // Its loader is an ES module, which Jest cannot import, so it is evaluated as a function body.
    const loader = readFileSync(require.resolve(`${CODEC}.js`), 'utf8')
        .replaceAll('import.meta', '({})')
        .replace('export default', 'return');
    const createLibwebp = new Function(loader)();
    const wasmBinary = readFileSync(require.resolve(`${CODEC}.wasm`));
    return createLibwebp({ wasmBinary, locateFile: (name) => name });
}
