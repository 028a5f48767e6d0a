import { AppError } from '../../utilities/errors';
import { createPacer } from '../../utilities/pacer';
import { recentCache } from '../../utilities/recentCache';
import { chooseFonts } from '../fonts/choose';
import { charactersOf, covers } from '../fonts/coverage';
import { COMMON, EMOJI } from '../fonts/scripts';
import { measureEmoji, measureLetter } from './ink';
import { piecesOf } from './pieces';
import { EM } from './shaper';

// A code point that no font has, so it shows what a missing character looks like.
const MISSING = '\u{10FFFD}';
const MIRRORED = ['()', '[]', '{}', '<>', '«»', '‹›'];

const keyOf = ({ fontId, text }) => `${fontId} ${text}`;
const spaceIn = (fontId) => ({ text: ' ', fontId, script: COMMON });

/** Twemoji's sequences include their variation selectors, and Skia swallows one of each run. */
function forTwemoji(piece) {
    if (!/[\u200D\u20E3]/.test(piece.text)) return piece;
    const qualified = piece.text.replace(/\uFE0F?\u20E3/, '\uFE0F\u20E3');
    return { ...piece, text: qualified.replace(/\uFE0F/g, '\uFE0F\uFE0F') };
}

function undrawable(character) {
    const code = character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0');
    const detail = `No font here has this character (U+${code}). Remove or replace it.`;
    return new AppError('undrawable', `Can't draw “${character}”`, detail);
}

/** Turns text into measured pieces and places them along lines. It remembers both. */
export function createTypesetter(Skia, shaper) {
    const [glyphs, prints, advances, lines] = [600, 300, 600, 200].map((size) => recentCache(size));

    const advanceOf = (piece) =>
        advances(keyOf(piece), () =>
            shaper.shape([piece], {}, (paragraph) => paragraph.getMaxIntrinsicWidth()),
        );

    const printOf = (piece) =>
        prints(keyOf(piece), () => {
            const options = { mayBeColored: true };
            return measureLetter(Skia, shaper, piece, advanceOf(piece), options).print;
        });

    /** A phone's own fonts may have what ours lack, so only drawing a character can tell. */
    function checkDrawable(piece) {
        for (const text of charactersOf(piece.text)) {
            const isOurs = shaper.isLoaded(piece.fontId) && covers(piece.fontId, text);
            const isKeycap = piece.script === EMOJI && text <= '9';
            if (isOurs || isKeycap) continue;
            if (printOf({ ...piece, text }) === printOf({ ...piece, text: MISSING })) {
                throw undrawable(text);
            }
        }
    }

    /** What a piece looks like, in units of EM from the start of its baseline. */
    const glyphOf = (piece) =>
        glyphs(keyOf(piece), () => {
            checkDrawable(piece);
            const { text, fontId, script } = piece;
            const advance = advanceOf(piece);
            const measure = script === EMOJI ? measureEmoji : measureLetter;
            const { box, silhouette = null } = measure(Skia, shaper, piece, advance);
            return { key: keyOf(piece), text, fontId, script, advance, box, silhouette };
        });

    /** The pieces of `text`, each with its `glyph`, and its `advance` and `gap` in ems. */
    async function measure(text, fontId) {
        const pieces = chooseFonts(piecesOf(text), fontId);
        await Promise.all([...new Set([fontId, ...pieces.map((p) => p.fontId)])].map(shaper.load));
        const pace = createPacer();
        const measured = [];
        for (const typed of pieces) {
            await pace();
            const piece =
                typed.script === EMOJI && shaper.isLoaded(typed.fontId) ? forTwemoji(typed) : typed;
            const glyph = glyphOf(piece);
            // An emoji font's space is as wide as an emoji.
            const space = spaceIn(
                shaper.isLoaded(piece.fontId) && piece.script !== EMOJI ? piece.fontId : fontId,
            );
            const gap = (piece.spaces * advanceOf(space)) / EM;
            measured.push({ ...piece, glyph, space, gap, advance: glyph.advance / EM });
        }
        return measured;
    }

    /** A bracket in text that runs from the right is drawn as its partner. */
    function glyphFacing(paragraph, piece, start, left) {
        const pair = MIRRORED.find((brackets) => brackets.includes(piece.text));
        if (!pair || paragraph.getGlyphPositionAtCoordinate(left + 1, EM / 2) <= start) {
            return piece.glyph;
        }
        return glyphOf({ ...piece, text: pair.replace(piece.text, '') });
    }

    /** Makes one piece again of the parts of a long word that have ended up on the same line. */
    function rejoin(pieces) {
        const whole = [];
        for (const piece of pieces) {
            const start = piece.continues && whole.pop();
            whole.push(start ? { ...start, text: start.text + piece.text } : piece);
        }
        return whole.map((piece) => ({ ...piece, glyph: glyphOf(piece) }));
    }

    /** Each piece's `glyph` and `x` on its line, kerned and in reading order. */
    function placeLine(pieces) {
        const runs = [];
        let length = 0;
        function append({ text, fontId, script }) {
            const last = runs[runs.length - 1];
            if (last?.fontId === fontId && last.script.joined === script.joined) last.text += text;
            else runs.push({ text, fontId, script });
            length += text.length;
            return length - text.length;
        }
        const starts = pieces.map((piece, at) => {
            if (at > 0 && piece.spaces > 0)
                append({ ...piece.space, text: ' '.repeat(piece.spaces) });
            return append(piece);
        });
        const { rightToLeft } = pieces[0];
        return lines([rightToLeft, starts, ...runs.map(keyOf)].join('\n'), () =>
            shaper.shape(runs, { rightToLeft }, (paragraph) =>
                pieces.map((piece, at) => {
                    const start = starts[at];
                    const rects = paragraph.getRectsForRange(start, start + piece.text.length);
                    const x = rects.length > 0 ? Math.min(...rects.map((rect) => rect.x)) : 0;
                    return { x, glyph: glyphFacing(paragraph, piece, start, x) };
                }),
            ),
        );
    }

    return { measure, rejoin, placeLine };
}
