// A recipe says how to compress a frame. A family has a `roomy` recipe, for when the file has bytes
// to spare at the full frame rate, and a `ladder` from the best of the rest to the floor.

const NO_PALETTE = { smoothTolerance: 0, edgeTolerance: 0, edgeContrast: 0, palette: [] };

// In a lossless recipe, quality and method are effort alone: the pixels are the same.
const QUICK = { lossless: 1, quality: 20, method: 1, alphaQuality: 100, alphaFilter: 0 };
const THOROUGH = { ...QUICK, quality: 75 };

/** libwebp's alpha quality that keeps `levels` levels of alpha. */
const keeping = (levels) => (levels <= 16 ? (levels - 2) * 5 : 70 + (levels - 16) / 8);

/** A hard edge needs few levels of alpha. A frame with a wide fade takes the `soft` variant. */
function lossy([quality, hardLevels, softLevels], method) {
    const recipe = { ...NO_PALETTE, lossless: 0, quality, method };
    return {
        ...recipe,
        alphaQuality: keeping(hardLevels),
        alphaFilter: 0,
        soft: {
            ...recipe,
            alphaQuality: keeping(softLevels),
            alphaFilter: softLevels > 16 ? 1 : 0,
        },
    };
}

export const LOSSY = {
    roomy: lossy([84, 32, 64], 2),
    ladder: [
        [76, 16, 32],
        [66, 16, 32],
        [55, 12, 24],
        [45, 10, 16],
        [35, 8, 16],
        [25, 6, 12],
        [15, 4, 8],
    ].map((rung) => lossy(rung, 3)),
};

const STILL_LADDER = [
    [92, 256, 256],
    [85, 256, 256],
    [75, 256, 256],
    [60, 64, 64],
    [40, 32, 32],
    [20, 16, 16],
    [0, 8, 8],
].map((rung) => lossy(rung, 4));

export const stillLadder = ({ flatColors }) =>
    flatColors ? [{ ...NO_PALETTE, ...THOROUGH }, ...STILL_LADDER] : STILL_LADDER;

const channelsOf = (color) =>
    color ? [...[1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16)), 255] : [0, 0, 0, 0];

/** Each colour, and the even blends between neighbours that their edges show, premultiplied. */
function rampsThrough(colors, steps) {
    const stops = colors.map(channelsOf);
    const palette = [...stops[0]];
    stops.slice(1).forEach((to, index) => {
        const from = stops[index];
        const reach = Math.max(...to.map((value, channel) => Math.abs(value - from[channel])));
        const count = Math.ceil((steps * reach) / 255);
        for (let step = 1; step <= count; step += 1) {
            const share = step / count;
            palette.push(...from.map((value, at) => Math.round(value + (to[at] - value) * share)));
        }
    });
    return palette;
}

/** Stores flat colours losslessly, with ever fewer steps across an edge. */
function paletteFamily({ flatColors, opaque }) {
    // Background, outline and fill meet at most edges. Other colours join a frame that has them.
    const colors = (opaque ? flatColors.colors : [null, ...flatColors.colors]).slice(0, 3);
    const withSteps = (effort, steps) => ({
        ...effort,
        smoothTolerance: Math.min(12, Math.round(40 / steps)),
        edgeTolerance: Math.round(140 / steps),
        edgeContrast: 16,
        palette: rampsThrough(colors, steps),
    });
    return {
        roomy: withSteps(QUICK, 16),
        ladder: [16, 10, 6, 4, 3, 2].map((steps) => withSteps(THOROUGH, steps)),
    };
}

export const familyFor = (scene) => (scene.flatColors ? paletteFamily(scene) : LOSSY);

/** A recipe as modules/webp-encoder/c/frame_encoder.c reads it. */
export const recipeBytes = (recipe) =>
    Uint8Array.from([
        recipe.lossless,
        recipe.quality,
        recipe.method,
        recipe.alphaQuality,
        recipe.alphaFilter,
        recipe.smoothTolerance,
        recipe.edgeTolerance,
        recipe.edgeContrast,
        ...recipe.palette,
    ]);
