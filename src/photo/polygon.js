import simplify from 'simplify-js';

/** Fewer points, straying no more than `tolerance` from the line through `points`. */
export const simplified = (points, tolerance) =>
    simplify(
        points.map(([x, y]) => ({ x, y })),
        tolerance,
        true,
    ).map(({ x, y }) => [x, y]);
