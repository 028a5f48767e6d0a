import { countOf } from '../utilities/text';
import { EFFECTS, newAnimation } from './effects/catalogue';
import { noise } from './effects/curves';
import { fontsFor } from './fonts/catalogue';
import {
    cleanText,
    isTooLong,
    LINE_BREAKS,
    newDesign,
    STICKER_LIMITS,
    styleOf,
    textLength,
} from './record';

// Fill and outline. Each pair has a light and a dark colour, so it reads on any chat.
const LOOKS = [
    ['#FFE14D', '#342E37'],
    ['#FFFFFF', '#E41366'],
    ['#94FEEC', '#12355B'],
    ['#FF9ECD', '#4A1042'],
    ['#FFFFFF', '#1565D8'],
    ['#B6F36A', '#173F1F'],
    ['#FFB347', '#4D1F00'],
    ['#E41366', '#FFFFFF'],
    ['#D9C2FF', '#35176B'],
    ['#8FD8FF', '#0B2F55'],
];

function problemWith(lines, room) {
    const long = lines.find(({ text }) => isTooLong(text));
    if (long) {
        const length = countOf(textLength(long.text), 'character');
        return `Line ${long.number} is too long: ${length}, and ${STICKER_LIMITS.textLength} fit.`;
    }
    if (lines.length <= room) return null;
    const space = room > 0 ? `has room for ${countOf(room, 'more sticker')}` : 'is full';
    const from = lines[Math.max(0, room)].number;
    return `This pack ${space}. Line ${from}${lines.length > room + 1 ? ' and those after it do' : ' does'} not fit.`;
}

/** One phrase for each line that is not blank, and what is wrong with them, if anything. */
export function readPhrases(pasted, room) {
    const lines = pasted
        .split(LINE_BREAKS)
        .map((line, at) => ({ text: cleanText(line), number: at + 1 }))
        .filter(({ text }) => text);
    return { phrases: lines.map(({ text }) => text), problem: problemWith(lines, room) };
}

/** Deals `items` in an order set by `seed`, and repeats none before it has dealt them all. */
function dealt(items, seed, turn) {
    const order = items.map((item, at) => ({ item, lot: noise(seed, at, items.length) }));
    return order.sort((one, other) => one.lot - other.lot)[turn % items.length].item;
}

/** A design for each phrase: all in `style`, or each with its own font, colours and effect. */
export function designsForPhrases(phrases, style, { vary = false, seed = 0 } = {}) {
    return phrases.map((text, turn) => {
        const design = newDesign({ ...styleOf(style), text });
        if (!vary) return design;
        const fonts = fontsFor(text).filter((font) => font.covers);
        const [fontColor, outlineColor] = dealt(LOOKS, seed, turn);
        return {
            ...design,
            fontId: fonts.length > 0 ? dealt(fonts, seed, turn).id : design.fontId,
            fontColor,
            outlineColor,
            outlineWidth: design.outlineWidth || newDesign().outlineWidth,
            // Still stickers stay still, since WhatsApp refuses a pack of both kinds.
            animation: design.animation && newAnimation(dealt(EFFECTS, seed, turn).id),
        };
    });
}
