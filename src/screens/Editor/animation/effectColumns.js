import chunk from 'lodash/chunk';
import { EFFECT_GROUPS, EFFECTS } from '../../../sticker/effects/catalogue';

const ROWS = 2;
const NO_EFFECT = { id: null, name: 'No effect' };

/** The grid, column by column. Each group starts a column of its own. */
export const EFFECT_COLUMNS = EFFECT_GROUPS.flatMap((group, groupIndex) => {
    const effects = EFFECTS.filter((effect) => effect.group === group.id);
    return chunk(groupIndex === 0 ? [NO_EFFECT, ...effects] : effects, ROWS).map((column) => ({
        group: group.id,
        groupIndex,
        effects: column,
    }));
});
