import chunk from 'lodash/chunk';
import { graphemesOf } from '../../utilities/text';
import { COMMON, EMOJI, scriptOf } from '../fonts/scripts';

// No real word is longer, but laughter is, so it is cut into parts that can wrap.
const LONGEST_WORD = 14;
// Thai vowels that are written before or after their consonant belong to it.
const LEANS_FORWARD = /[\u0E40-\u0E44]$/;
const LEANS_BACK = /^[\u0E2F\u0E30\u0E32\u0E45\u0E46]/;
const CLOSING = /^[!?.,:;)\]}…»”\u060C\u061F\u3001\u3002\uFF01\uFF0C\uFF1F]/;

function belongsTo(run, grapheme, script) {
    if (run?.script !== script) return false;
    const last = run.graphemes[run.graphemes.length - 1];
    return script.joined || LEANS_FORWARD.test(last) || LEANS_BACK.test(grapheme);
}

function piecesOfRun({ graphemes, script, spaces }) {
    const parts = graphemes.length > LONGEST_WORD ? chunk(graphemes, 4) : [graphemes];

    return parts.map((part, at) => ({
        text: part.join(''),
        continues: at > 0,
        script,
        spaces: at === 0 ? spaces : 0,
    }));
}

function startsWord(piece, before) {
    if (!before || piece.spaces > 0) return true;
    if (CLOSING.test(piece.text)) return false;
    return Boolean(piece.script.unspaced || before.script.unspaced);
}

function piecesOfLine(line) {
    const runs = [];
    let spaces = 0;
    for (const grapheme of graphemesOf(line)) {
        if (grapheme === ' ') {
            spaces += 1;
            continue;
        }
        const script = scriptOf(grapheme);
        const run = runs[runs.length - 1];
        if (spaces === 0 && belongsTo(run, grapheme, script)) run.graphemes.push(grapheme);
        else runs.push({ graphemes: [grapheme], script, spaces });
        spaces = 0;
    }
    return runs.flatMap(piecesOfRun);
}

/**
 * Splits clean text into the smallest parts that can move apart: graphemes, or words in a joined
 * script. Each knows the `spaces` before it, whether a line may break there (`startsWord`), which
 * typed line it is on (`paragraph`), whether that line reads from the right, and whether it
 * `continues` a word that is too long.
 */
export function piecesOf(text) {
    return text.split('\n').flatMap((line, paragraph) => {
        const pieces = piecesOfLine(line);
        const lead = pieces.find(({ script }) => script !== COMMON && script !== EMOJI);
        return pieces.map((piece, at) => ({
            ...piece,
            paragraph,
            startsWord: startsWord(piece, pieces[at - 1]),
            rightToLeft: Boolean(lead?.script.rightToLeft),
        }));
    });
}
