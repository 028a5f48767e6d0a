import range from 'lodash/range';
import { polygonPath } from '../../photo/geometry';
import { WHITE } from './colors';
import { cosine, sine } from './curves';

const INK = '#342E37';

const at = (turn, radius) => [radius * sine(turn), -radius * cosine(turn)];
const circle = (x, y, r) =>
    `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
const star = (points, outer, inner) =>
    polygonPath(range(2 * points).map((i) => at(i / (2 * points), i % 2 ? inner : outer)));
const around = (count, draw) =>
    range(count)
        .map((i) => draw(i / count))
        .join('');

const HEART = 'M0 42C-26 22-43 6-43-13C-43-38-10-44 0-20C10-44 43-38 43-13C43 6 26 22 0 42Z';
const NOTE = `M-16-28L30-38V16H22V-19L-8-12V27H-16Z${circle(-21, 26, 13)}${circle(17, 15, 13)}`;
const SNORE = 'M-27-30H27V-16L-5 16H27V30H-27V16L5-16H-27Z';
const FLAME =
    'M4-49C10-28 32-12 32 14C32 34 16 46 0 46C-18 46-32 34-32 14C-32 2-26-8-19-16C-17-8-14-4-10-3C-13-22-7-38 4-49Z';

/** With an edge, so that it shows on any chat and over the text. */
const edged = (path, color = INK, stroke = 4) => [{ path, color, stroke }, { path }];

/**
 * Particles, each within 50 of the origin. A shape is a list of { path, color, stroke }, drawn in
 * order. What has no colour takes the particle's.
 */
export const SHAPES = {
    heart: edged(HEART, WHITE),
    star: edged(star(5, 44, 21)),
    sparkle: edged('M0-46Q6-6 46 0Q6 6 0 46Q-6 6-46 0Q-6-6 0-46Z', '#B26A00', 2),
    note: [...edged(NOTE, WHITE), { path: circle(-21, 26, 13) + circle(17, 15, 13) }],
    snore: edged(SNORE, INK, 7),
    paper: [{ path: 'M-40-24H40V24H-40Z' }],
    dot: [{ path: circle(0, 0, 48) }],
    streak: [{ path: 'M0-49C5-49 11-44 11-36L0 49L-11-36C-11-44-5-49 0-49Z' }],
    drop: edged('M0-45C10-22 26-4 26 17A26 26 0 0 1-26 17C-26-4-10-22 0-45Z', WHITE),
    flame: [
        { path: FLAME },
        { path: 'M2-6C6 6 16 12 16 25A16 16 0 0 1-16 25C-16 12-4 8 2-6Z', color: '#FFD21F' },
    ],
    snowflake: edged(
        around(6, (turn) =>
            polygonPath([
                at(turn - 0.25, 6),
                at(turn - 0.045, 36),
                at(turn, 44),
                at(turn + 0.045, 36),
                at(turn + 0.25, 6),
            ]),
        ),
        '#4FA8F5',
        5,
    ),
    bubble: [
        { path: circle(0, 0, 44), stroke: 4 },
        { path: 'M-30-6A31 31 0 0 1-6-30L-4-20A21 21 0 0 0-20-4Z' },
    ],
    rays: [
        { path: around(10, (turn) => polygonPath([[0, 0], at(turn, 49), at(turn + 0.05, 49)])) },
    ],
    bolt: edged('M12-43L-24 6H-3L-12 43L24-8H3Z'),
    // For a sticker that has no emoji of its own.
    emoji: [
        { path: circle(0, 0, 36), color: '#FFCC4D' },
        {
            path: `${circle(-12, -9, 5)}${circle(12, -9, 5)}M-20 6H20A20 19 0 0 1-20 6Z`,
            color: '#664500',
        },
    ],
};
