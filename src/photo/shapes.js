import times from 'lodash/times';
import { polygonPath, turned } from './geometry';

/** The point `radius` from the middle, `turn` of a full circle clockwise from the top. */
function polar(radius, turn) {
    const [x, y] = turned([0, -radius], turn * 360);
    return [50 + x, 50 + y];
}

const polygon = (sides, start = 0) =>
    polygonPath(times(sides, (index) => polar(50, (index + start) / sides)));

const spiked = (spikes, inner) =>
    polygonPath(times(spikes * 2, (index) => polar(index % 2 ? inner : 50, index / spikes / 2)));

function petalled(petals, inner, bulge) {
    const at = (index) => polar(inner, (index + 0.5) / petals).map((value) => value.toFixed(2));
    const arcs = times(petals, (index) => `A${bulge} ${bulge} 0 0 1 ${at(index + 1).join(' ')}`);
    return `M${at(0).join(' ')}${arcs.join('')}Z`;
}

const shape = (id, name, path) => ({ id, name, path });

/** `path` is SVG path data within a 100 by 100 box. Saved stickers refer to the ids. */
export const SHAPES = [
    shape('circle', 'Circle', 'M0 50A50 50 0 0 1 100 50A50 50 0 0 1 0 50Z'),
    shape(
        'heart',
        'Heart',
        'M50 96C32 82 0 62 0 32C0 15 12 4 27 4C37 4 45 8 50 15C55 8 63 4 73 4C88 4 100 15 100 32C100 62 68 82 50 96Z',
    ),
    shape('star', 'Star', spiked(5, 28)),
    shape(
        'speechBubble',
        'Speech bubble',
        'M24 0H76Q100 0 100 24V58Q100 82 76 82H42L14 100L20 82Q0 79 0 58V24Q0 0 24 0Z',
    ),
    shape(
        'roundedSquare',
        'Rounded',
        'M24 0H76Q100 0 100 24V76Q100 100 76 100H24Q0 100 0 76V24Q0 0 24 0Z',
    ),
    shape('square', 'Square', 'M0 0H100V100H0Z'),
    shape('oval', 'Oval', 'M12 50A38 50 0 0 1 88 50A38 50 0 0 1 12 50Z'),
    shape('flower', 'Flower', petalled(6, 36, 19)),
    shape('burst', 'Burst', spiked(12, 38)),
    shape('badge', 'Badge', petalled(14, 44, 11)),
    shape(
        'cloud',
        'Cloud',
        'M20 80A20 20 0 0 1 11 43A19 19 0 0 1 33 19A21 21 0 0 1 69 21A18 18 0 0 1 89 44A20 20 0 0 1 79 81A22 22 0 0 1 50 85A23 23 0 0 1 20 80Z',
    ),
    shape(
        'thoughtBubble',
        'Thought bubble',
        'M6 40A47 40 0 0 1 100 40A47 40 0 0 1 6 40ZM11 85A8 8 0 0 1 27 85A8 8 0 0 1 11 85ZM0 96A4 4 0 0 1 8 96A4 4 0 0 1 0 96Z',
    ),
    shape(
        'cat',
        'Cat',
        'M6 2L34 17Q50 12 66 17L94 2L92 37Q98 47 98 58C98 84 76 98 50 98C24 98 2 84 2 58Q2 47 8 37Z',
    ),
    shape(
        'bear',
        'Bear',
        'M11 34A17 17 0 1 1 35 16Q50 11 65 16A17 17 0 1 1 89 34Q95 44 95 57C95 82 75 97 50 97C25 97 5 82 5 57Q5 44 11 34Z',
    ),
    shape('ghost', 'Ghost', 'M8 42A42 42 0 0 1 92 42V100L78 89L64 100L50 89L36 100L22 89L8 100Z'),
    shape('crown', 'Crown', 'M0 8L27 28L50 2L73 28L100 8L90 94H10Z'),
    shape('shield', 'Shield', 'M50 0Q70 12 94 12V48Q94 84 50 100Q6 84 6 48V12Q30 12 50 0Z'),
    shape('drop', 'Drop', 'M50 0C66 18 90 36 90 60A40 40 0 0 1 10 60C10 36 34 18 50 0Z'),
    shape('leaf', 'Leaf', 'M100 0V46Q100 100 46 100H0V54Q0 0 54 0Z'),
    shape('arch', 'Arch', 'M8 100V42A42 42 0 0 1 92 42V100Z'),
    shape('gem', 'Gem', 'M22 6H78L100 36L50 96L0 36Z'),
    shape('diamond', 'Diamond', polygon(4)),
    shape('triangle', 'Triangle', 'M50 4L100 96H0Z'),
    shape('pentagon', 'Pentagon', polygon(5)),
    shape('hexagon', 'Hexagon', polygon(6)),
    shape('octagon', 'Octagon', polygon(8, 0.5)),
];
