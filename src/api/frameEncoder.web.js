import libwebpAsset from '@jsquash/webp/codec/enc/webp_enc_simd.wasm';
import { Asset } from 'expo-asset';
import clamp from 'lodash/clamp';
import { createWorkerPool } from '../sticker/encode/wasm/workerPool';

function spawn({ onMessage, onFault }) {
    // Metro bundles a worker only where it finds this very expression.
    const worker = new Worker(new URL('./frameEncoder.worker', window.location.href));
    worker.onmessage = ({ data }) => onMessage(data);
    worker.onerror = () => onFault(new Error('The encoder could not be loaded.'));
    const wasmUrl = new URL(Asset.fromModule(libwebpAsset).uri, window.location.href).href;
    worker.postMessage({ wasmUrl });
    return worker;
}

const frameEncoder = createWorkerPool(clamp(navigator.hardwareConcurrency, 2, 4), spawn);

export default frameEncoder;
