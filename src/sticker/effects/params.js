import clamp from 'lodash/clamp';

export const DURATION_MS = { min: 500, max: 8000 };

// At no intensity an effect still moves, or WhatsApp would take it for a still sticker.
const AMOUNT = { least: 0.3, most: 1.7 };
const ON_THE_SPEC = ['durationMs', 'loop'];
// Two colours this far apart in RGB are easy to tell apart.
const CLEARLY_DIFFERENT = 130;

const way = (value, label, dx, dy, sign) => ({ value, label, dx, dy, sign });
const [RIGHT, LEFT] = [way('right', 'Right', 1, 0, 1), way('left', 'Left', -1, 0, -1)];
const [DOWN, UP] = [way('down', 'Down', 0, 1, 1), way('up', 'Up', 0, -1, -1)];

/** The choices that an effect's Direction may offer. The first is the default. */
export const DIRECTIONS = {
    sideways: [RIGHT, LEFT],
    leftFirst: [LEFT, RIGHT, UP, DOWN],
    rightFirst: [RIGHT, LEFT, UP, DOWN],
    downFirst: [DOWN, UP, LEFT, RIGHT],
    falling: [DOWN, UP],
    rising: [UP, DOWN],
    turning: [
        way('clockwise', 'Clockwise', 1, 0, 1),
        way('anticlockwise', 'Anticlockwise', -1, 0, -1),
    ],
    axis: [way('horizontal', 'Horizontal', 1, 0, 1), way('vertical', 'Vertical', 0, 1, 1)],
    reading: [way('forward', 'Forward', 1, 0, 1), way('backward', 'Backward', -1, 0, -1)],
};

const TARGETS = [
    { value: 'both', label: 'Both' },
    { value: 'text', label: 'Text' },
    { value: 'photo', label: 'Photo' },
];

const number = (key, label, range) => ({ key, label, type: 'number', ...range });
const choice = (key, label, options, first = options[0].value) => ({
    key,
    label,
    type: 'choice',
    options: options.map(({ value, label: name }) => ({ value, label: name })),
    default: first,
});

export const paramDefsOf = ({ cycleMs, speed, directions, target }) => [
    number('speed', 'Speed', { min: 1, max: 6, step: 1, default: speed }),
    number('durationMs', 'Duration', { ...DURATION_MS, step: 100, default: cycleMs * speed }),
    number('intensity', 'Intensity', { min: 0, max: 1, step: 0.05, default: 0.5 }),
    ...(directions ? [choice('direction', 'Direction', directions)] : []),
    { key: 'loop', label: 'Loop', type: 'boolean', default: true },
    { ...choice('target', 'What moves', TARGETS, target), needsBoth: true },
];

export const withParam = (animation, key, value) =>
    ON_THE_SPEC.includes(key)
        ? { ...animation, [key]: value }
        : { ...animation, params: { ...animation.params, [key]: value } };

/** A setting's value within its range, or its default if the animation has none. */
export function settingOf(effect, animation, key) {
    const definition = effect.paramDefs.find((def) => def.key === key);
    const value = ON_THE_SPEC.includes(key) ? animation[key] : animation.params?.[key];
    if (value === undefined || !definition) return definition?.default;
    return definition.type === 'number' ? clamp(value, definition.min, definition.max) : value;
}

const channelsOf = (color) => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

/** The settings as an effect reads them. */
export function controlsOf(effect, animation, fontColor) {
    const setting = (key) => settingOf(effect, animation, key);
    const direction = effect.directions?.find(({ value }) => value === setting('direction'));
    const { dx, dy, sign } = direction ?? effect.directions?.[0] ?? RIGHT;
    const fill = channelsOf(fontColor);
    const differs = (color) =>
        Math.hypot(...channelsOf(color).map((value, at) => value - fill[at])) > CLEARLY_DIFFERENT;
    return {
        amount: AMOUNT.least + (AMOUNT.most - AMOUNT.least) * setting('intensity'),
        dx,
        dy,
        sign,
        target: setting('target'),
        /** The first of these colours that shows on the text. */
        standOut: (...colors) => colors.find(differs) ?? colors[0],
    };
}
