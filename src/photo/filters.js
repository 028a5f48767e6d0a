import times from 'lodash/times';

// A grade is three rows, for red, green and blue: [from red, from green, from blue, added].
const LUMA = [0.2126, 0.7152, 0.0722];
const CHANNELS = [0, 1, 2];

const levels = (gains, lifts = [0, 0, 0]) =>
    CHANNELS.map((row) => [...CHANNELS.map((from) => (from === row ? gains[row] : 0)), lifts[row]]);

const contrast = (gain) => levels(Array(3).fill(gain), Array(3).fill((1 - gain) / 2));

const saturation = (amount) =>
    CHANNELS.map((row) => [
        ...LUMA.map((weight, from) => weight * (1 - amount) + (from === row ? amount : 0)),
        0,
    ]);

/** Shadows take the colour `dark` and highlights `light`. */
const duotone = (dark, light) =>
    CHANNELS.map((row) => [...LUMA.map((weight) => weight * (light[row] - dark[row])), dark[row]]);

const chain = (...grades) =>
    grades.reduce((before, after) =>
        after.map((row) =>
            times(4, (column) =>
                CHANNELS.reduce(
                    (sum, from) => sum + row[from] * before[from][column],
                    column === 3 ? row[3] : 0,
                ),
            ),
        ),
    );

const filter = (id, name, ...grades) => ({ id, name, grade: chain(...grades) });

/** Saved stickers refer to the ids. */
export const FILTERS = [
    filter('vivid', 'Vivid', saturation(1.55), contrast(1.1)),
    filter('bright', 'Bright', levels([1.18, 1.18, 1.18], [0.05, 0.05, 0.05])),
    filter('warm', 'Warm', levels([1.12, 1.02, 0.82], [0.03, 0.01, 0])),
    filter('cool', 'Cool', levels([0.86, 1, 1.14], [0, 0.01, 0.05])),
    filter('mono', 'Mono', saturation(0)),
    filter('noir', 'Noir', saturation(0), contrast(1.7)),
    filter('sepia', 'Sepia', duotone([0.13, 0.06, 0], [1.1, 0.96, 0.74])),
    filter('faded', 'Faded', saturation(0.65), levels([0.76, 0.76, 0.74], [0.2, 0.19, 0.2])),
    filter('pop', 'Pop', saturation(2.4), contrast(1.45)),
    filter('candy', 'Candy', duotone([0.42, 0, 0.3], [1.3, 0.92, 0.95])),
    filter('ocean', 'Ocean', duotone([0, 0.08, 0.33], [0.62, 1.15, 1.05])),
    filter('zombie', 'Zombie', saturation(0.35), levels([0.78, 1.12, 0.6]), contrast(1.2)),
    filter('negative', 'Negative', contrast(-1)),
];

/** The colour matrix of a layer's filter at its intensity, or null when it changes nothing. */
export function filterMatrix({ filterId, filterIntensity }) {
    if (!filterId || filterIntensity === 0) return null;
    const { grade } = FILTERS.find(({ id }) => id === filterId);
    const rows = contrast(1).map((row, channel) =>
        row.map((plain, column) => plain + (grade[channel][column] - plain) * filterIntensity),
    );
    return [...rows.flatMap(([r, g, b, added]) => [r, g, b, 0, added]), 0, 0, 0, 1, 0];
}
