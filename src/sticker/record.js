import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import { UNMOVED } from '../photo/layer';
import { emojisIn, graphemesOf } from '../utilities/text';
import { DURATION_MS } from './effects/params';

export { STICKER_SIDE } from './scene/canvas';

export const STICKER_LIMITS = {
    textLength: 100,
    outlineWidth: { min: 0, max: 20 },
    durationMs: DURATION_MS,
    emojis: 3,
    transform: { offset: { min: -512, max: 512 }, scale: { min: 0.1, max: 3 } },
};

// One character can carry any number of marks. The longest emoji takes 15 units.
const MAX_TEXT_UNITS = 16 * STICKER_LIMITS.textLength;
const DEFAULT_EMOJI = '😀';
const STYLE_FIELDS = [
    'fontId',
    'fontColor',
    'outlineColor',
    'outlineWidth',
    'textAlign',
    'backgroundColor',
    'animation',
];

/** What the user chooses about a sticker; the store adds its id, files and dates. */
export function newDesign(choices = {}) {
    return {
        text: '',
        fontId: 'lilita',
        fontColor: '#FFFFFF',
        outlineColor: '#342E37',
        outlineWidth: 12,
        textAlign: 'center',
        textTransform: UNMOVED,
        backgroundColor: null,
        photo: null,
        animation: null,
        ...choices,
    };
}

export const designOf = (sticker) => newDesign(pick(sticker, Object.keys(newDesign())));

/** What a new sticker takes from the one before it. */
export const styleOf = (sticker) => pick(sticker, STYLE_FIELDS);

export const LINE_BREAKS = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
// A whole surrogate pair, which is kept, or half of a broken one.
const SURROGATES = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;
// Controls, direction marks and fillers.
const UNSEEN =
    /[\0-\x08\x0E-\x1F\x7F-\x9F\xAD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u206F\uFEFF\uFFFC]/g;
const BLANKS = /[\t\xA0\u1680\u2000-\u200A\u202F\u205F\u2800\u3000\u3164]/g;
const STRAY_JOINERS = /(^| )[\u200C\u200D\uFE00-\uFE0F]+/gm;

/** The text as it is drawn: composed, with plain breaks and spaces, and nothing unseen. */
export function cleanText(text) {
    return text
        .replace(SURROGATES, '$1')
        .replace(LINE_BREAKS, '\n')
        .replace(UNSEEN, '')
        .replace(BLANKS, ' ')
        .replace(STRAY_JOINERS, '$1')
        .replace(/^ +| +$/gm, '')
        .trim()
        .normalize('NFC');
}

export const textLength = (text) => graphemesOf(cleanText(text)).length;

export const isTooLong = (text) =>
    cleanText(text).length > MAX_TEXT_UNITS || textLength(text) > STICKER_LIMITS.textLength;

/** Why the design cannot be saved, in the user's words, or null. */
export function designProblem({ text, photo }) {
    if (isTooLong(text)) return `Use ${STICKER_LIMITS.textLength} characters or fewer.`;
    return cleanText(text) || photo ? null : 'Type some text or add a photo.';
}

/** WhatsApp's search tags: the first different emoji in the text. */
export function defaultEmojis(text) {
    const found = uniq(emojisIn(text)).slice(0, STICKER_LIMITS.emojis);
    return found.length > 0 ? found : [DEFAULT_EMOJI];
}
