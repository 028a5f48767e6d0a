import { cutToUnits } from '../utilities/text';
import { PACK_LIMITS } from './rules';

// Lengths are in UTF-16 units, as WhatsApp counts them on Android, and ignore outer spaces.
const lengthProblem = (text, limit) =>
    text.trim().length > limit ? `Use ${limit} characters or fewer` : null;

export const nameProblem = (name) =>
    name.trim() ? lengthProblem(name, PACK_LIMITS.nameUnits) : 'Give the pack a name';

export const authorProblem = (author) => lengthProblem(author, PACK_LIMITS.authorUnits);

/** `name`, or the first of "name (2)", "name (3)"… that is not taken, shortened to fit. */
export function uniqueName(name, taken) {
    const names = new Set(taken);
    let candidate = name;
    for (let number = 2; names.has(candidate); number++) {
        const suffix = ` (${number})`;
        const base = cutToUnits(name, PACK_LIMITS.nameUnits - suffix.length);
        candidate = `${base.trimEnd()}${suffix}`.trimStart();
    }
    return candidate;
}
