import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { createWorkerPool } from '../../src/sticker/encode/wasm/workerPool';

/** The browser's encoder, on Node's worker threads. `close` lets the process end. */
export function createWasmEncoder() {
    const workers = [];
    const pool = createWorkerPool(Math.min(4, availableParallelism()), ({ onMessage, onFault }) => {
        const worker = new Worker(path.join(__dirname, 'wasmEncoder.worker.js'), {
            execArgv: ['-r', path.join(__dirname, '../register.js')],
        });
        workers.push(worker);
        return worker.on('message', onMessage).on('error', onFault);
    });
    return { ...pool, close: () => Promise.all(workers.map((worker) => worker.terminate())) };
}
