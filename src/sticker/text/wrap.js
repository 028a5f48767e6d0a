import sumBy from 'lodash/sumBy';

// Lengths here are in ems, except the box and sizes, which are in sticker pixels.
const BISECTIONS = 12;
// A word is broken only to lift the text from below this size, and only for a real gain.
const COMFORTABLE_SIZE = 52;
const WORTH_BREAKING = 1.3;

function chunksOf(pieces, startsChunk) {
    const chunks = [];
    for (const piece of pieces) {
        if (startsChunk(piece)) {
            chunks.push({ pieces: [], width: 0, gap: piece.gap, paragraph: piece.paragraph });
        }
        const chunk = chunks[chunks.length - 1];
        chunk.pieces.push(piece);
        chunk.width += piece.advance;
    }
    return chunks;
}

/** Fills lines of `width` in turn. A blank typed line is a line with no chunks. */
function fill(chunks, width) {
    const lines = [];
    let line = null;
    let paragraph = -1;
    for (const chunk of chunks) {
        if (chunk.paragraph === paragraph && line.width + chunk.gap + chunk.width <= width) {
            line.chunks.push(chunk);
            line.width += chunk.gap + chunk.width;
            continue;
        }
        for (; paragraph < chunk.paragraph - 1; paragraph++) lines.push({ chunks: [], width: 0 });
        paragraph = chunk.paragraph;
        line = { chunks: [chunk], width: chunk.width };
        lines.push(line);
    }
    return lines;
}

const widestOf = (parts) => Math.max(...parts.map(({ width }) => width));

/** The narrowest filling that `accepts`, which makes its lines as even as they can be. */
function narrowest(chunks, accepts) {
    let [low, high] = [widestOf(chunks), sumBy(chunks, ({ width, gap }) => width + gap) + 1];
    for (let step = 0; step < BISECTIONS; step++) {
        const width = (low + high) / 2;
        if (accepts(fill(chunks, width), width)) high = width;
        else low = width;
    }
    return fill(chunks, high);
}

function largest(chunks, box, lineHeight) {
    const sizeOf = (count, width) =>
        Math.min(box.maxSize, box.w / width, box.h / (count * lineHeight));
    // The best lies on either side of where the width takes over from the height as the limit.
    const wide = narrowest(
        chunks,
        (lines, width) =>
            box.w / width <= Math.min(box.maxSize, box.h / (lines.length * lineHeight)),
    );
    const [fewer, same, more] = [-1, 0, 1].map((extra) => {
        const lines = narrowest(chunks, ({ length }) => length <= wide.length + extra);
        return { lines, size: sizeOf(lines.length, widestOf(lines)) };
    });
    // Another line has to earn its place.
    return [same, more].reduce((best, next) => (next.size > best.size * 1.04 ? next : best), fewer);
}

/**
 * Breaks pieces, each with an `advance` and the `gap` before it, into the lines that give the
 * largest text in `box`: { w, h, maxSize }. Returns a list of pieces for each line.
 */
export function wrap(pieces, box, lineHeight) {
    const words = chunksOf(pieces, (piece) => piece.startsWord);
    let best = largest(words, box, lineHeight);
    if (best.size < COMFORTABLE_SIZE) {
        const tooWide = words.filter(({ width }) => width * COMFORTABLE_SIZE > box.w);
        const loose = new Set(tooWide.flatMap((word) => word.pieces));
        const chunks = chunksOf(pieces, (piece) => piece.startsWord || loose.has(piece));
        const broken = loose.size > 0 && largest(chunks, box, lineHeight);
        if (broken && broken.size > best.size * WORTH_BREAKING) best = broken;
    }
    return best.lines.map(({ chunks }) => chunks.flatMap((chunk) => chunk.pieces));
}
