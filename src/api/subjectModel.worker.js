// By path, since the package exports only builds that carry WebGL as well.
import * as ort from '../../node_modules/onnxruntime-web/dist/ort.wasm-core.min';
import { U2NETP } from '../photo/subject/u2netp';
import { answerQuestions } from './workerCalls';

function inputTensor(rgba) {
    const { side, mean, deviation } = U2NETP;
    const area = side * side;
    const planes = new Float32Array(3 * area);
    for (let channel = 0; channel < 3; channel++) {
        for (let pixel = 0; pixel < area; pixel++) {
            planes[channel * area + pixel] =
                (rgba[pixel * 4 + channel] / 255 - mean[channel]) / deviation[channel];
        }
    }
    return new ort.Tensor('float32', planes, [1, 3, side, side]);
}

answerQuestions(async ({ rgba, runtimeUrl, weightsUrl }) => {
    ort.env.wasm.numThreads = 1;
    ort.env.wasm.wasmPaths = { 'ort-wasm-simd.wasm': runtimeUrl };
    const session = await ort.InferenceSession.create(weightsUrl);
    const [output] = session.outputNames;
    const results = await session.run({ [session.inputNames[0]]: inputTensor(rgba) }, [output]);
    return Uint8Array.from(results[output].data, (share) => Math.round(share * 255));
});
