// Runs in workers, which have a JIT. Its twin for phones is modules/webp-encoder/c/snap_to_palette.c.

const MOST_COLORS = 256;
// With each this many colours the tolerances loosen, so that shaded emoji leave room for the rest.
const CROWD = 64;
const MEMO_BITS = 12;
// How far to either side a pixel looks to tell an edge from a smooth area.
const REACH = 2;

/** Six times the mean squared difference of two colours, seen on black and on white. */
function distance(one, other) {
    const red = (one & 255) - (other & 255);
    const green = ((one >>> 8) & 255) - ((other >>> 8) & 255);
    const blue = ((one >>> 16) & 255) - ((other >>> 16) & 255);
    const alpha = (one >>> 24) - (other >>> 24);
    const onBlack = red * red + green * green + blue * blue;
    return 2 * onBlack + alpha * (3 * alpha - 2 * (red + green + blue));
}

function contrastAt(pixels, side, at) {
    const x = at % side;
    const left = x >= REACH ? at - REACH : at;
    const right = x + REACH < side ? at + REACH : at;
    const above = at >= REACH * side ? at - REACH * side : at;
    const below = at + REACH * side < pixels.length ? at + REACH * side : at;
    return Math.max(distance(pixels[left], pixels[right]), distance(pixels[above], pixels[below]));
}

/**
 * Writes to `snapped` the palette's nearest colour for each premultiplied pixel. A colour with none
 * near enough joins the palette: near enough is strict in smooth areas and loose on edges.
 * Once the palette is full, a colour far from all of it stays as it is, which costs only bytes.
 */
export function snapToPalette(pixels, snapped, side, recipe) {
    const smoothLimit = 6 * recipe.smoothTolerance ** 2;
    const edgeLimit = 6 * recipe.edgeTolerance ** 2;
    const contrastLimit = 6 * recipe.edgeContrast ** 2;
    const palette = new Int32Array(MOST_COLORS);
    new Uint8Array(palette.buffer).set(recipe.palette);
    let count = recipe.palette.length / 4;
    // Per slot: a colour, its nearest entry, their distance, and how many entries were searched.
    const memo = new Int32Array(4 << MEMO_BITS);

    let last = palette[0];
    for (let at = 0; at < pixels.length; at += 1) {
        const color = pixels[at];
        if (color === last) {
            snapped[at] = color;
            continue;
        }
        const slot = (Math.imul(color, 0x9e3779b1) >>> (32 - MEMO_BITS)) * 4;
        if (memo[slot] !== color || memo[slot + 3] === 0) {
            memo[slot] = color;
            memo[slot + 2] = 0x7fffffff;
            memo[slot + 3] = 0;
        }
        for (let entry = memo[slot + 3]; entry < count; entry += 1) {
            const gap = distance(color, palette[entry]);
            if (gap < memo[slot + 2]) {
                memo[slot + 1] = palette[entry];
                memo[slot + 2] = gap;
            }
        }
        memo[slot + 3] = count;
        const hasRoom = count < MOST_COLORS;
        const gap = memo[slot + 2] >> (hasRoom ? count / CROWD : 0);
        const kept =
            gap > edgeLimit ||
            (gap > smoothLimit && hasRoom && contrastAt(pixels, side, at) <= contrastLimit);
        if (kept && hasRoom) palette[count++] = color;
        last = kept ? color : memo[slot + 1];
        snapped[at] = last;
    }
}
