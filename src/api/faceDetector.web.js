import runtimeAsset from '@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-simd.wasm';
import landmarksAsset from '@vladmandic/face-api/model/face_landmark_68_model.bin';
import boxesAsset from '@vladmandic/face-api/model/ssd_mobilenetv1_model.bin';
import { Asset } from 'expo-asset';
import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { detectionFailure } from '../photo/faces/arrange';
import { searchForFaces } from '../photo/faces/search';
import files from './files';
import { askWorker } from './workerCalls';

const spawn = () => new Worker(new URL('./faceDetector.worker', window.location.href));

/** Has each worker do `task` on the next view whenever it is free. */
async function shareOut(workers, task, views) {
    const answers = [];
    const waiting = views.entries();
    await Promise.all(
        workers.map(async (worker) => {
            for (const [index, view] of waiting) {
                answers[index] = await askWorker(worker, { task, view });
            }
        }),
    );
    return answers;
}

const faceDetector = {
    detect: async (name) => {
        let workers = [];
        try {
            const opening = {
                task: 'open',
                photo: new Blob([await files.read(name)]),
                runtimeUrl: Asset.fromModule(runtimeAsset).uri,
                boxesUrl: Asset.fromModule(boxesAsset).uri,
                landmarksUrl: Asset.fromModule(landmarksAsset).uri,
            };
            workers = times(clamp(navigator.hardwareConcurrency, 1, 4), spawn);
            const [size] = await Promise.all(workers.map((worker) => askWorker(worker, opening)));
            return await searchForFaces(size, {
                boxesIn: (views) => shareOut(workers, 'boxes', views),
                landmarksIn: (views) => shareOut(workers, 'landmarks', views),
            });
        } catch {
            throw detectionFailure();
        } finally {
            // WebAssembly gives its memory back in no other way.
            workers.forEach((worker) => worker.terminate());
        }
    },
};

export default faceDetector;
