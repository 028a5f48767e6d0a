// The WebP container, as RFC 9649 describes it.
import { concatBytes } from '../../utilities/bytes';

const RIFF_HEADER = 12;
const CHUNK_HEADER = 8;
const CANVAS_FIELDS = 10;
const LOOP_FIELDS = 6;
const FRAME_FIELDS = 16;
const HAS_ANIMATION = 0x02;
const HAS_ALPHA = 0x10;
const UNBLENDED = 0x02;
const PICTURE_CHUNKS = ['ALPH', 'VP8 ', 'VP8L'];

/** The bytes that an animation takes beyond its frames. */
export const ANIMATION_OVERHEAD = RIFF_HEADER + 2 * CHUNK_HEADER + CANVAS_FIELDS + LOOP_FIELDS;

/** The bytes that a picture takes as one frame of an animation. */
export const storedSize = (picture) => CHUNK_HEADER + FRAME_FIELDS + picture.length;

const tagAt = (bytes, at) => String.fromCharCode(...bytes.subarray(at, at + 4));
const tagBytes = (tag) => [...tag].map((letter) => letter.charCodeAt(0));
const numberBytes = (value, length) => [0, 8, 16, 24].slice(0, length).map((bit) => value >>> bit);
const numberAt = (bytes, at, length) =>
    bytes.subarray(at, at + length).reduceRight((value, byte) => value * 256 + byte, 0);

function demand(condition, fault) {
    if (!condition) throw new Error(`Malformed WebP: ${fault}`);
}

function chunksIn(bytes) {
    const chunks = [];
    for (let start = 0; start < bytes.length;) {
        const size = numberAt(bytes, start + 4, 4);
        const bodyStart = start + CHUNK_HEADER;
        const end = bodyStart + size + (size % 2);
        demand(end <= bytes.length, 'a chunk is cut short');
        chunks.push({
            tag: tagAt(bytes, start),
            body: bytes.subarray(bodyStart, bodyStart + size),
            whole: bytes.subarray(start, end),
        });
        start = end;
    }
    return chunks;
}

function chunksOfFile(bytes) {
    demand(tagAt(bytes, 0) === 'RIFF' && tagAt(bytes, 8) === 'WEBP', 'the signature is missing');
    demand(numberAt(bytes, 4, 4) + 8 === bytes.length, 'its length is not the one declared');
    return chunksIn(bytes.subarray(RIFF_HEADER));
}

/** The chunks of a still WebP file that an animation frame holds. */
export const pictureOf = (still) =>
    concatBytes(
        chunksOfFile(still)
            .filter(({ tag }) => PICTURE_CHUNKS.includes(tag))
            .map(({ whole }) => whole),
    );

/** Writes `frames` ({ picture, durationMs }), each of which replaces the whole square canvas. */
export function writeAnimation(frames, { side, loop, opaque }) {
    const header = (tag, size) => [...tagBytes(tag), ...numberBytes(size, 4)];
    const extent = [...numberBytes(side - 1, 3), ...numberBytes(side - 1, 3)];
    const size = frames.reduce((sum, { picture }) => sum + storedSize(picture), ANIMATION_OVERHEAD);
    return concatBytes([
        header('RIFF', size - CHUNK_HEADER),
        tagBytes('WEBP'),
        header('VP8X', CANVAS_FIELDS),
        numberBytes(HAS_ANIMATION | (opaque ? 0 : HAS_ALPHA), 4),
        extent,
        header('ANIM', LOOP_FIELDS),
        numberBytes(opaque ? 0xffffffff : 0, 4),
        numberBytes(loop ? 0 : 1, 2),
        ...frames.flatMap(({ picture, durationMs }) => [
            header('ANMF', FRAME_FIELDS + picture.length),
            [0, 0, 0, 0, 0, 0, ...extent, ...numberBytes(durationMs, 3), UNBLENDED],
            picture,
        ]),
    ]);
}

const extentAt = (body, at) => ({
    width: numberAt(body, at, 3) + 1,
    height: numberAt(body, at + 3, 3) + 1,
});

function extentOfPicture(chunks) {
    const picture = chunks.find(({ tag }) => tag === 'VP8 ' || tag === 'VP8L');
    demand(picture, 'a picture is missing');
    const { tag, body } = picture;
    if (tag === 'VP8L') {
        demand(body.length > 5 && body[0] === 0x2f, 'a lossless picture has no signature');
        const bits = numberAt(body, 1, 4);
        return { width: (bits & 0x3fff) + 1, height: ((bits >>> 14) & 0x3fff) + 1 };
    }
    demand(body.length > 10 && numberAt(body, 3, 3) === 0x2a019d, 'a picture has no start code');
    return { width: numberAt(body, 6, 2) & 0x3fff, height: numberAt(body, 8, 2) & 0x3fff };
}

const sameExtent = (one, other) => one.width === other.width && one.height === other.height;

function durationOfFrame(body, canvas) {
    const extent = extentAt(body, 6);
    const picture = extentOfPicture(chunksIn(body.subarray(FRAME_FIELDS)));
    demand(sameExtent(picture, extent), 'a frame and its picture differ in size');
    demand(
        2 * numberAt(body, 0, 3) + extent.width <= canvas.width &&
            2 * numberAt(body, 3, 3) + extent.height <= canvas.height,
        'a frame lies outside the canvas',
    );
    return numberAt(body, 12, 3);
}

/** Reads a file's structure. A still has no `frameDurations` and a null `loopCount`. */
export function inspectWebp(bytes) {
    const chunks = chunksOfFile(bytes);
    const extended = chunks[0]?.tag === 'VP8X' ? chunks[0].body : null;
    demand(!extended || extended.length === CANVAS_FIELDS, 'the canvas is not described');
    const canvas = extended ? extentAt(extended, 4) : extentOfPicture(chunks);
    if (!extended || !(extended[0] & HAS_ANIMATION)) {
        demand(sameExtent(extentOfPicture(chunks), canvas), 'the picture is not the canvas size');
        return { ...canvas, frameDurations: [], loopCount: null };
    }
    const loop = chunks.find(({ tag }) => tag === 'ANIM');
    const frames = chunks.filter(({ tag }) => tag === 'ANMF');
    demand(loop?.body.length === LOOP_FIELDS && frames.length > 0, 'the animation is empty');
    return {
        ...canvas,
        frameDurations: frames.map(({ body }) => durationOfFrame(body, canvas)),
        loopCount: numberAt(loop.body, 4, 2),
    };
}
