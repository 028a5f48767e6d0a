import memoize from 'lodash/memoize';
import sortedIndex from 'lodash/sortedIndex';
import COVERAGE from './coverage.json';

// Joiners, variation selectors and flag tags steer the shaping and need no glyph.
const NO_GLYPH = /[\s\u200C\u200D\u20E3\uFE00-\uFE0F\u{E0020}-\u{E01EF}]/gu;

/** The characters of `text` that a font has to have. */
export const charactersOf = (text) => [...text.replace(NO_GLYPH, '')];

/** The code points at which a font's coverage starts and stops, in turn. */
const edgesOf = memoize((fontId) =>
    (COVERAGE[fontId]?.split(' ') ?? []).map((edge) => parseInt(edge, 16)),
);

/** Whether the font has every character of `text`, known without loading its file. */
export function covers(fontId, text) {
    const edges = edgesOf(fontId);
    return charactersOf(text).every(
        (character) => sortedIndex(edges, character.codePointAt(0) + 1) % 2 === 1,
    );
}
