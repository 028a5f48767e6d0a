import { NetInput, nets, tf } from '@vladmandic/face-api';
import landmarksManifest from '@vladmandic/face-api/model/face_landmark_68_model-weights_manifest.json';
import boxesManifest from '@vladmandic/face-api/model/ssd_mobilenetv1_model-weights_manifest.json';
import { answerQuestions } from './workerCalls';

const BOXES_SIDE = 512;
const LANDMARKS_SIDE = 112;
const LEAST_SCORE = 0.6;

let photo;

async function loadNet(net, [{ weights }], url) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`${url} is missing.`);
    net.loadFromWeightMap(tf.io.decodeWeights(await response.arrayBuffer(), weights));
}

/** Resolves to what `read` makes of `view` of the photo, drawn `side` pixels square. */
async function readView(view, side, read) {
    const context = new OffscreenCanvas(side, side).getContext('2d', { willReadFrequently: true });
    context.fillStyle = 'gray';
    context.fillRect(0, 0, side, side);
    context.translate(side / 2, side / 2);
    context.scale(side / view.side, side / view.side);
    context.rotate((-view.turn * Math.PI) / 180);
    context.imageSmoothingQuality = 'high';
    context.drawImage(photo, -view.x, -view.y);
    const pixels = tf.browser.fromPixels(context.getImageData(0, 0, side, side));
    try {
        return await read(new NetInput([pixels]));
    } finally {
        pixels.dispose();
    }
}

const TASKS = {
    open: async ({ photo: file, runtimeUrl, boxesUrl, landmarksUrl }) => {
        const startRuntime = async () => {
            // The library wants all three builds named, and this one is right wherever Skia runs.
            tf.setWasmPaths({
                'tfjs-backend-wasm.wasm': runtimeUrl,
                'tfjs-backend-wasm-simd.wasm': runtimeUrl,
                'tfjs-backend-wasm-threaded-simd.wasm': runtimeUrl,
            });
            tf.env().set('WASM_HAS_MULTITHREAD_SUPPORT', false);
            if (!(await tf.setBackend('wasm'))) throw new Error('WebAssembly did not start.');
        };
        [photo] = await Promise.all([createImageBitmap(file), startRuntime()]);
        await Promise.all([
            loadNet(nets.ssdMobilenetv1, boxesManifest, boxesUrl),
            loadNet(nets.faceLandmark68Net, landmarksManifest, landmarksUrl),
        ]);
        return { width: photo.width, height: photo.height };
    },

    boxes: ({ view }) =>
        readView(view, BOXES_SIDE, async (input) => {
            const found = await nets.ssdMobilenetv1.locateFaces(input, {
                minConfidence: LEAST_SCORE,
            });
            return found.map(({ relativeBox: { x, y, width, height }, score }) => ({
                x,
                y,
                w: width,
                h: height,
                score,
            }));
        }),

    landmarks: ({ view }) =>
        readView(view, LANDMARKS_SIDE, async (input) => {
            const { relativePositions } = await nets.faceLandmark68Net.detectLandmarks(input);
            return relativePositions.map(({ x, y }) => ({ x, y }));
        }),
};

answerQuestions((question) => TASKS[question.task](question));
