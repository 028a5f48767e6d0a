const { parentPort } = require('node:worker_threads');
const { answerJob } = require('../../src/sticker/encode/wasm/workerPool');
const { loadNodeLibwebp } = require('./nodeLibwebp');

const loadingLibwebp = loadNodeLibwebp();

parentPort.on('message', (job) =>
    answerJob(loadingLibwebp, job, (...reply) => parentPort.postMessage(...reply)),
);
