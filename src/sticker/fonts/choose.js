import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import { covers } from './coverage';
import { EMOJI_FONT } from './files';
import { COMMON, EMOJI } from './scripts';

// Heavy and rounded first, so that a stand-in looks at home beside a display font.
const STAND_INS = ['baloo', 'rubik', 'cairo', 'kanit', 'bengali', 'tamil', 'noto', 'symbols'];

/**
 * Gives each piece a `fontId`. All the letters of a script share one font, so a word that the
 * chosen font lacks one accent for is never drawn in two.
 */
export function chooseFonts(pieces, chosenId) {
    const firstWith = (text, preferred = []) =>
        [...preferred, chosenId, ...STAND_INS].find((id) => covers(id, text));
    const byScript = mapValues(groupBy(pieces, 'script.id'), (ofScript) =>
        firstWith(ofScript.map(({ text }) => text).join('')),
    );
    const lead = pieces.find(({ script }) => script !== COMMON && script !== EMOJI);
    const leadFont = (lead && byScript[lead.script.id]) ?? chosenId;

    function fontFor({ text, script }) {
        if (script === EMOJI) return EMOJI_FONT.id;
        // Digits and punctuation match the words that they stand among.
        const fontId = script === COMMON ? firstWith(text, [leadFont]) : byScript[script.id];
        return fontId ?? firstWith(text) ?? chosenId;
    }
    return pieces.map((piece) => ({ ...piece, fontId: fontFor(piece) }));
}
