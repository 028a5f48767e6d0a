import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import { setBlock } from '../text/block';
import { CENTRE, STAGE } from './canvas';
import { boundsAround, poseMatrix } from './matrix';

// A layer counts in pixels from its own centre, which the automatic layout puts at `cx`, `cy`.
// `hull` is boxes that cover it, each with a round edge of `pad`. `partsFor(effect)` is what a
// per-letter effect moves.

const LARGEST_SIZE = 640;
const CAPTION = { maxSize: 112, heights: [124, 176, 228], smallestSize: 50, overlap: 0.45 };
// Larger letters do not travel further, or their motion would leave them no room.
const LONGEST_STRIDE = 170;

const centredBox = (w, h) => ({ x: -w / 2, y: -h / 2, w, h });

function describeParts(parts, { w, h }, size) {
    return parts.map((part, index) => ({
        ...part,
        index,
        count: parts.length,
        size: Math.min(size, LONGEST_STRIDE),
        x: part.box.x + part.box.w / 2,
        y: part.box.y + part.box.h / 2,
        u: (2 * part.box.x + part.box.w) / w,
        v: (2 * part.box.y + part.box.h) / h,
    }));
}

const grouped = (letters, by) =>
    Object.values(groupBy(letters, by)).map((members) => ({
        letters: members,
        box: boundsAround(members.map(({ box }) => box)),
    }));

function setCaption(set, pad) {
    let block = null;
    for (const h of CAPTION.heights) {
        block = set({ w: STAGE.w - 2 * pad, h: h - 2 * pad, maxSize: CAPTION.maxSize });
        if (!block || block.size >= CAPTION.smallestSize) break;
    }
    return block;
}

/** The text in the middle of the stage, or null if it has no ink. */
export function textLayer(typesetter, pieces, { textAlign, outlineWidth: pad, photo }) {
    const set = (box) => setBlock(typesetter, pieces, box, textAlign);
    const side = STAGE.w - 2 * pad;
    const block = photo ? setCaption(set, pad) : set({ w: side, h: side, maxSize: LARGEST_SIZE });
    if (!block) return null;
    const partsBy = memoize((unit) => {
        const parts =
            unit === 'word'
                ? grouped(block.letters, 'word')
                : block.letters.map((letter) => ({ letters: [letter], box: letter.box }));
        return describeParts(parts, block, block.size);
    });
    return {
        kind: 'text',
        block,
        cx: CENTRE,
        cy: CENTRE,
        w: block.w,
        h: block.h,
        pad,
        hull: grouped(block.letters, 'line').map(({ box }) => box),
        partsFor: (effect) => partsBy(effect.unit),
    };
}

function tilesOf(w, h, [columns, rows]) {
    const [tileW, tileH] = [w / columns, h / rows];
    return range(columns * rows).map((at) => ({
        box: {
            x: (at % columns) * tileW - w / 2,
            y: Math.floor(at / columns) * tileH - h / 2,
            w: tileW,
            h: tileH,
        },
    }));
}

/** A photo of `w` by `h`. It moves whole under a per-letter effect, or as that effect's `tiles`. */
export function photoLayer({ cx, cy, w, h, round }) {
    const radius = round ? Math.min(w, h) / 2 : 0;
    const partsBy = memoize((tiles) =>
        describeParts(tilesOf(w, h, tiles ?? [1, 1]), { w, h }, Math.min(w, h) / 3),
    );
    return {
        kind: 'photo',
        cx,
        cy,
        w,
        h,
        pad: 0,
        hull: [centredBox(w - 2 * radius, h - 2 * radius)],
        hullPad: radius,
        partsFor: (effect) => partsBy(effect.tiles),
    };
}

/** The layers from back to front: the text alone, or a photo with the text as its caption. */
export function arrange(text, photo) {
    if (!photo) return text ? [text] : [];
    const captionH = text ? text.h + 2 * text.pad : 0;
    const below = text ? captionH - CAPTION.overlap * Math.min(captionH, text.block.size) : 0;
    const scale = Math.min(STAGE.w / photo.width, (STAGE.h - below) / photo.height);
    const [w, h] = [photo.width * scale, photo.height * scale];
    const top = CENTRE - (h + below) / 2;
    const picture = photoLayer({ cx: CENTRE, cy: top + h / 2, w, h, round: photo.round });
    if (!text) return [picture];
    const cy = Math.max(STAGE.y + captionH / 2, top + h + below - captionH / 2);
    return [picture, { ...text, cy }];
}

/** The layer under a transform, with the `matrix` that puts it on the canvas. */
export function placed(layer, transform) {
    const { x, y, scale, rotation } = transform;
    const pose = { x: layer.cx + x, y: layer.cy + y, scale, turn: rotation };
    return { ...layer, transform, matrix: poseMatrix(pose, centredBox(0, 0)) };
}
