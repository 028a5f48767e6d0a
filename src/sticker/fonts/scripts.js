import { emojisIn } from '../../utilities/text';

// `joined` letters change shape with their neighbours, so a word is never taken apart.
// An `unspaced` script may break between any two letters.
const SCRIPTS = [
    { id: 'latin', letters: /^[A-Za-z\xC0-\xD6\xD8-\xF6\xF8-\u02AF\u1E00-\u1EFF]/ },
    { id: 'greek', letters: /^[\u0370-\u03FF\u1F00-\u1FFF]/ },
    { id: 'cyrillic', letters: /^[\u0400-\u052F]/ },
    { id: 'hebrew', letters: /^[\u0590-\u05FF\uFB1D-\uFB4F]/, rightToLeft: true },
    {
        id: 'arabic',
        letters: /^[\u0600-\u08FF\uFB50-\uFDFF\uFE70-\uFEFC]/,
        rightToLeft: true,
        joined: true,
    },
    // The two full stops at U+0964 are shared by the scripts of India.
    { id: 'devanagari', letters: /^[\u0900-\u0963\u0966-\u097F]/, joined: true },
    { id: 'bengali', letters: /^[\u0980-\u09FF]/, joined: true },
    { id: 'tamil', letters: /^[\u0B80-\u0BFF]/, joined: true },
    { id: 'thai', letters: /^[\u0E00-\u0E7F]/ },
    { id: 'otherJoined', letters: /^[\u0A00-\u0DFF\u0F00-\u109F\u1780-\u18AF]/, joined: true },
    { id: 'han', letters: /^[\u3040-\u9FFF\uF900-\uFAFF\uD840-\uD8BF]/, unspaced: true },
];
export const EMOJI = { id: 'emoji', unspaced: true };
export const COMMON = { id: 'common' };

// Emoji by the standard, but typed as punctuation unless a selector follows.
const SIGNS = ['©', '®', '™'];

/** The script of one grapheme. Digits, punctuation and symbols are COMMON. */
export function scriptOf(grapheme) {
    const script = SCRIPTS.find(({ letters }) => letters.test(grapheme));
    if (script) return script;
    return emojisIn(grapheme).length > 0 && !SIGNS.includes(grapheme) ? EMOJI : COMMON;
}
