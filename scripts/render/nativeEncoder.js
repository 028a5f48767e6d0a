import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import koffi from 'koffi';
import { recipeBytes } from '../../src/sticker/encode/recipes';

const ROOT = path.join(__dirname, '../..');
const ABI = { x64: 'x86_64', arm64: 'arm64-v8a' }[process.arch];

/** Builds Android's CMake project for this computer, on the libwebp that ships. Returns the library. */
export function buildNativeEncoder(name = 'webp-encoder', cmakeOptions = []) {
    if (process.platform !== 'linux' || !ABI) {
        throw new Error("The C encoder links Skia's Android archive, so it needs 64-bit Linux.");
    }
    const folder = path.join(ROOT, 'node_modules/.cache', name);
    const source = path.join(ROOT, 'modules/webp-encoder/android');
    const cmake = (...options) => execFileSync('cmake', options, { stdio: [0, 'ignore', 2] });
    cmake('-S', source, '-B', folder, `-DANDROID_ABI=${ABI}`, ...cmakeOptions);
    cmake('--build', folder);
    return path.join(folder, 'libwebpencoder.so');
}

/** The phones' C encoder, on Node's four background threads. */
export function createNativeEncoder() {
    const library = koffi.load(buildNativeEncoder());
    const encodeFrame = library.func(
        'void *frame_encode(const uint8_t *, size_t, const uint8_t *, size_t, _Out_ size_t *)',
    );
    const free = library.func('void frame_free(void *)');
    const encodeInBackground = promisify(encodeFrame.async);

    return {
        threads: Math.min(4, availableParallelism()),
        async encode(pixels, recipe) {
            const bytes = recipeBytes(recipe);
            const size = [0];
            const file = await encodeInBackground(pixels, pixels.length, bytes, bytes.length, size);
            if (!file) throw new Error('libwebp could not compress a frame.');
            const still = koffi.decode(file, koffi.array('uint8_t', Number(size[0]), 'Typed'));
            free(file);
            return still;
        },
    };
}
