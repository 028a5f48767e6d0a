import simplify from 'simplify-js';

/** Fewer points, straying no more than `tolerance` from the line through `points`. */
export const simplified = (points, tolerance) =>
    simplify(
        points.map(([x, y]) => ({ x, y })),
        tolerance,
        true,
    ).map(({ x, y }) => [x, y]);

// Tracing blunts a corner by under a pixel, which this looks past.
const CORNER_TOLERANCE = 1;
const SHARP_TURN = Math.PI / 6;

/**
 * SVG path data for the slivers that rounding with `radius` takes off the sharp outward corners of
 * a clockwise polygon. A narrow tip loses no more than `radius` of its sides.
 */
export function cornerSlivers(points, radius) {
    const corners = simplified([...points, points[0]], CORNER_TOLERANCE).slice(1);
    const slivers = corners.map(([x, y], index) => {
        const [back, on] = [index - 1, (index + 1) % corners.length].map((at) => {
            const [dx, dy] = [corners.at(at)[0] - x, corners.at(at)[1] - y];
            return { dx, dy, length: Math.hypot(dx, dy) };
        });
        const turn = Math.atan2(
            back.dy * on.dx - back.dx * on.dy,
            -back.dx * on.dx - back.dy * on.dy,
        );
        if (turn < SHARP_TURN || back.length * on.length === 0) return '';
        const reach = Math.min(radius, radius * Math.tan(turn / 2), back.length / 2, on.length / 2);
        const along = ({ dx, dy, length }) =>
            `${x + (dx * reach) / length} ${y + (dy * reach) / length}`;
        return `M${along(back)}Q${x} ${y} ${along(on)}L${x} ${y}Z`;
    });
    return slivers.join('');
}
