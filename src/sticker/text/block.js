import uniq from 'lodash/uniq';
import uniqueId from 'lodash/uniqueId';
import { boundsAround } from '../scene/matrix';
import { EM } from './shaper';
import { wrap } from './wrap';

// Lines are set by their ink, which is tighter than a font's own spacing and never collides.
const LINE_GAP = 0.1 * EM;
const BLANK_LINE = 0.6 * EM;
const LEAST_LEADING = 0.92 * EM;
const ALIGNMENT = { left: 0, center: 0.5, right: 1 };

function typicalLineHeight(pieces) {
    const ink = boundsAround(pieces.map(({ glyph }) => glyph.box));
    return Math.max(LEAST_LEADING, 0.9 * ink.h + LINE_GAP) / EM;
}

function setLine(typesetter, pieces, line) {
    const letters = typesetter.placeLine(pieces).flatMap(({ glyph, x }, at) => {
        const { word } = pieces[at];
        return glyph.box
            ? [{ glyph, x, word, line, box: { ...glyph.box, x: x + glyph.box.x } }]
            : [];
    });
    return letters.length > 0
        ? { letters, ink: boundsAround(letters.map(({ box }) => box)) }
        : null;
}

/** Gives each line its baseline `y`. A null line is a blank one. */
function stack(lines) {
    const stacked = [];
    let blank = 0;
    for (const line of lines) {
        if (!line) {
            blank += BLANK_LINE;
            continue;
        }
        const above = stacked[stacked.length - 1];
        const clear = above && above.ink.y + above.ink.h + LINE_GAP - line.ink.y;
        stacked.push({ ...line, y: above ? above.y + blank + Math.max(LEAST_LEADING, clear) : 0 });
        blank = 0;
    }
    return stacked;
}

/**
 * Sets measured pieces as large as they go in `box`. Returns the font `size`, the ink's `w` and
 * `h`, and `letters`: { glyph, x, y, box, word, line } in pixels from the ink's centre. Null if
 * nothing has ink.
 */
export function setBlock(typesetter, measured, box, textAlign) {
    let word = -1;
    const pieces = measured.map((piece) => ({ ...piece, word: piece.startsWord ? ++word : word }));
    const inked = pieces.filter(({ glyph }) => glyph.box);
    if (inked.length === 0) return null;

    const lines = stack(
        wrap(pieces, box, typicalLineHeight(inked)).map((line, at) =>
            line.length > 0 ? setLine(typesetter, typesetter.rejoin(line), at) : null,
        ),
    );
    const whole = boundsAround(lines.map(({ ink, y }) => ({ ...ink, x: 0, y: y + ink.y })));
    const scale = Math.min(box.maxSize / EM, box.w / whole.w, box.h / whole.h);

    const letters = lines.flatMap(({ letters: ofLine, ink, y }) => {
        const dx = (whole.w - ink.w) * ALIGNMENT[textAlign] - ink.x - whole.w / 2;
        const dy = y - whole.y - whole.h / 2;
        return ofLine.map((letter) => ({
            ...letter,
            x: (letter.x + dx) * scale,
            y: dy * scale,
            box: {
                x: (letter.box.x + dx) * scale,
                y: (letter.box.y + dy) * scale,
                w: letter.box.w * scale,
                h: letter.box.h * scale,
            },
        }));
    });
    const glyphs = uniq(letters.map(({ glyph }) => glyph));
    const emoji = glyphs.filter(({ silhouette }) => silhouette);
    return {
        id: uniqueId(),
        size: scale * EM,
        w: whole.w * scale,
        h: whole.h * scale,
        letters,
        emoji,
        hasLetters: emoji.length < glyphs.length,
    };
}
