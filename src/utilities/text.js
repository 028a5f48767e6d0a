import emojiRegex from 'emoji-regex';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const graphemesOf = (text) => [...splitGraphemes(text)];

export const emojisIn = (text) => text.match(emojiRegex()) ?? [];

/** The longest start of `text` within `maxUnits` UTF-16 units that ends between graphemes. */
export function cutToUnits(text, maxUnits) {
    let kept = '';
    for (const grapheme of splitGraphemes(text)) {
        if (kept.length + grapheme.length > maxUnits) break;
        kept += grapheme;
    }
    return kept;
}

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
