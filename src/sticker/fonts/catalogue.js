import sortBy from 'lodash/sortBy';
import { graphemesOf } from '../../utilities/text';
import { cleanText } from '../record';
import { covers } from './coverage';
import { FALLBACK_FONTS, FONTS } from './files';
import { COMMON, EMOJI, scriptOf } from './scripts';

export { FALLBACK_FONTS, FONTS };

const SAMPLE_LENGTH = 16;

export const fontOf = (id) => [...FONTS, ...FALLBACK_FONTS].find((font) => font.id === id);

/** FONTS, those that have all the text's letters first, each with a `sample` that it can draw. */
export function fontsFor(text) {
    const graphemes = graphemesOf(cleanText(text).replace(/\s+/g, ' '));
    const scripts = graphemes.map(scriptOf);
    const letters = graphemes.filter((_, at) => ![COMMON, EMOJI].includes(scripts[at]));
    const distinct = [...new Set(letters)].join('');
    const start = graphemes.filter((_, at) => scripts[at] !== EMOJI).slice(0, SAMPLE_LENGTH);
    const described = FONTS.map((font) => {
        const covered = covers(font.id, distinct);
        const drawable = covered ? start.filter((grapheme) => covers(font.id, grapheme)) : [];
        return { ...font, covers: covered, sample: drawable.join('').trim() || font.name };
    });
    return sortBy(described, (font) => !font.covers);
}
