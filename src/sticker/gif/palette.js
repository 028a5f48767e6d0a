import { quantize } from 'gifenc';

// Pixels are words here, 0xAABBGGRR. With alpha's top bit clear, a pixel is left out of the GIF.
const isVisible = (pixel) => pixel < 0;
const cellOf = (pixel) => ((pixel & 0xf8) << 7) | ((pixel >> 6) & 0x3e0) | ((pixel >> 19) & 0x1f);
const CELLS = 1 << 15;

export const CLEAR_INDEX = 0;
// What a messenger that drops transparency may show in its place.
const CLEAR_COLOR = [255, 255, 255];
const PALETTE_SIZE = 256;
const SAMPLES = 32768;
// The quantiser cannot be interrupted, and its time grows with the square of the cells it is given.
const MAX_QUANTISED_CELLS = 600;
// Odd and near the golden section of a frame, so that any run of samples is spread evenly over it.
const SAMPLE_STEP = 162013;

/** One frame's share of the samples. Each frame continues where the one before it stopped. */
export function sampleFrame(pixels, frameIndex, frameCount) {
    const count = Math.ceil(SAMPLES / frameCount);
    return new Int32Array(count).map(
        (_, at) => pixels[((frameIndex * count + at) * SAMPLE_STEP) % pixels.length],
    );
}

function visibleSamples(sampledFrames) {
    const kept = [];
    const cells = new Set();
    for (let at = 0; at < sampledFrames[0].length && cells.size < MAX_QUANTISED_CELLS; at++) {
        for (const samples of sampledFrames) {
            if (!isVisible(samples[at])) continue;
            kept.push(samples[at]);
            cells.add(cellOf(samples[at]));
        }
    }
    return new Uint8Array(Int32Array.from(kept).buffer);
}

// gifenc's own search makes a call for each entry, which without a JIT is four times slower.
function nearestIndex(colors, pixel) {
    const red = pixel & 0xff;
    const green = (pixel >> 8) & 0xff;
    const blue = (pixel >> 16) & 0xff;
    let nearest = 0;
    let least = Infinity;
    for (let index = CLEAR_INDEX + 1; index < colors.length; index++) {
        const color = colors[index];
        const offGreen = color[1] - green;
        if (offGreen * offGreen >= least) continue;
        const offRed = color[0] - red;
        const offBlue = color[2] - blue;
        const distance = offRed * offRed + offGreen * offGreen + offBlue * offBlue;
        if (distance < least) {
            least = distance;
            nearest = index;
        }
    }
    return nearest;
}

/**
 * One palette for the whole clip: a clear entry, the `exact` colours ([r, g, b], at least one),
 * and the rest fitted to the samples. `fill` writes the palette indices of a run of pixels.
 */
export function createPalette(sampledFrames, exact) {
    const samples = visibleSamples(sampledFrames);
    const fitted = samples.length > 0 ? quantize(samples, PALETTE_SIZE - 1 - exact.length) : [];
    const colors = [CLEAR_COLOR, ...exact, ...fitted];

    const indexOfCell = new Uint8Array(CELLS);
    exact.forEach(([red, green, blue], at) => {
        indexOfCell[cellOf(red | (green << 8) | (blue << 16))] ||= 1 + at;
    });

    function fill(indices, pixels) {
        let previous = 0;
        let index = CLEAR_INDEX;
        for (let at = 0, end = pixels.length; at < end; at++) {
            const pixel = pixels[at];
            if (pixel !== previous) {
                previous = pixel;
                index = isVisible(pixel)
                    ? (indexOfCell[cellOf(pixel)] ||= nearestIndex(colors, pixel))
                    : CLEAR_INDEX;
            }
            indices[at] = index;
        }
    }

    return { colors, fill };
}
