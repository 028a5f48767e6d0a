// A recipe says how to compress a frame. A ladder lists recipes from the best to the smallest.

const LOSSY = {
    lossless: 0,
    method: 2,
    alphaQuality: 100,
    alphaFilter: 0,
    smoothTolerance: 0,
    edgeTolerance: 0,
    edgeContrast: 0,
    palette: [],
};
const EXACT = { ...LOSSY, lossless: 1, quality: 40, method: 1 };

const lossy = ([quality, alphaQuality]) => ({ ...LOSSY, quality, alphaQuality });

/** [quality, alpha quality]. libwebp keeps 2 + q/5 alpha levels up to 70, then 8 more a point. */
export const LOSSY_LADDER = [
    [76, 70],
    [65, 60],
    [50, 50],
    [35, 30],
    [15, 20],
].map(lossy);

const LOSSY_STILL_LADDER = [92, 85, 75, 60, 40, 20, 0].map((quality) =>
    lossy([quality, quality >= 60 ? 100 : 70]),
);

export const stillLadder = (scene) =>
    scene.flatColors ? [EXACT, ...LOSSY_STILL_LADDER] : LOSSY_STILL_LADDER;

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

/** Recipes that store flat colours losslessly, with ever fewer steps across an edge. */
export const paletteLadder = ({ flatColors, opaque }) =>
    [7, 5, 3, 2].map((steps) => ({
        ...EXACT,
        quality: 20,
        smoothTolerance: Math.round(28 / steps),
        edgeTolerance: Math.round(140 / steps),
        edgeContrast: 16,
        palette: rampsThrough(opaque ? flatColors.colors : [null, ...flatColors.colors], steps),
    }));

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
