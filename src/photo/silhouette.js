import { simplified } from './polygon';
import { alphaStretch, drawnPixels, drawStretched, matrixPaint, sizeOf, sizeWithin } from './skia';

const SOLID = 0xffffffff;
const HALF = 127.5;
const TOLERANCE = 0.2;
// Specks and pinholes with a shorter edge would each grow a blot of outline or feather.
const SHORTEST_EDGE = 12;
// Beyond this an edge is noise, such as dithered transparency, and is traced more coarsely.
const LONGEST_EDGE = 16000;

/** The image's pixels at `size`, inside a clear border of one pixel. */
function sample(Skia, image, size, matrix) {
    const bordered = { width: size.width + 2, height: size.height + 2 };
    return drawnPixels(Skia, bordered, (canvas, own) => {
        const paint = matrix && matrixPaint(Skia, own, matrix);
        drawStretched(canvas, image, { x: 1, y: 1, ...size }, paint);
    });
}

/** Walks clockwise round one edge, from a solid pixel with a clear one on its left. */
function walkEdge({ solid, rgba, stride }, start, seen) {
    const points = [];
    let [at, dx, dy] = [start, -1, 0];
    do {
        if (dx === -1) seen.add(at);
        const out = dx + dy * stride;
        const [inner, outer] = [rgba[at * 4 + 3], rgba[(at + out) * 4 + 3]];
        const share = Math.min(1, Math.max(0, (inner - HALF) / Math.max(1, inner - outer)));
        points.push([(at % stride) - 0.5 + dx * share, Math.floor(at / stride) - 0.5 + dy * share]);
        const ahead = at - dy + dx * stride;
        if (!solid[ahead]) [dx, dy] = [-dy, dx];
        else if (!solid[ahead + out]) at = ahead;
        else [at, dx, dy] = [ahead + out, dy, -dx];
    } while (at !== start || dx !== -1);
    return points;
}

/**
 * The polygons along which `image` is half opaque, in its own pixels, traced at `side` pixels.
 * Skia thresholds and `indexOf` scans, so JavaScript visits only the pixels on an edge.
 */
export function traceSilhouette(Skia, image, side) {
    const size = sizeWithin(sizeOf(image), side);
    const steps = sample(Skia, image, size, alphaStretch(127.4 / 255, 127.6 / 255));
    const grid = {
        solid: new Uint32Array(steps.buffer, steps.byteOffset, steps.length / 4),
        rgba: sample(Skia, image, size, null),
        stride: size.width + 2,
    };
    const edges = [];
    const seen = new Set();
    let walked = 0;
    let at = grid.solid.indexOf(SOLID);
    while (at !== -1) {
        if (!seen.has(at) && !grid.solid[at - 1]) {
            const edge = walkEdge(grid, at, seen);
            walked += edge.length;
            if (walked > LONGEST_EDGE) return traceSilhouette(Skia, image, side / 2);
            if (edge.length >= SHORTEST_EDGE) edges.push(edge);
        }
        at = grid.solid.indexOf(SOLID, grid.solid.indexOf(0, at));
    }
    const [scaleX, scaleY] = [image.width() / size.width, image.height() / size.height];
    return edges.map((edge) =>
        simplified(edge, TOLERANCE).map(([x, y]) => [x * scaleX, y * scaleY]),
    );
}
