import { AppError } from '../../utilities/errors';
import { LETTERS } from './letters';
import { LIGHTS } from './lights';
import { MOVES } from './moves';
import { paramDefsOf, settingOf, withParam } from './params';
import { PARTICLES } from './particles';
import { REVEALS } from './reveals';

export { withParam };

// Each group gives its effects the defaults that they do not set themselves.
const GROUPS = [
    { id: 'moves', name: 'Moves', effects: MOVES, cycleMs: 1000, speed: 2, target: 'both' },
    { id: 'letters', name: 'Letters', effects: LETTERS, cycleMs: 1200, speed: 2, target: 'text' },
    { id: 'reveals', name: 'Reveals', effects: REVEALS, cycleMs: 2400, speed: 1, target: 'text' },
    {
        id: 'lights',
        name: 'Colour and light',
        effects: LIGHTS,
        cycleMs: 1200,
        speed: 2,
        target: 'text',
    },
    {
        id: 'particles',
        name: 'Particles',
        effects: PARTICLES,
        cycleMs: 1400,
        speed: 2,
        target: 'both',
    },
];

export const EFFECT_GROUPS = GROUPS.map(({ id, name }) => ({ id, name }));

export const EFFECTS = GROUPS.flatMap(({ id: group, name, effects, ...defaults }) =>
    effects.map((entry) => {
        const effect = { group, leavesCanvas: false, ...defaults, ...entry };
        return { ...effect, paramDefs: paramDefsOf(effect) };
    }),
);

export function effectOf(effectId) {
    const effect = EFFECTS.find(({ id }) => id === effectId);
    if (!effect) throw new AppError('unknownEffect', `There is no effect “${effectId}”`);
    return effect;
}

/** The effect at its defaults. */
export const newAnimation = (effectId) =>
    effectOf(effectId).paramDefs.reduce(
        (animation, def) => withParam(animation, def.key, def.default),
        { effectId, params: {} },
    );

export const paramOf = (animation, key) => settingOf(effectOf(animation.effectId), animation, key);
