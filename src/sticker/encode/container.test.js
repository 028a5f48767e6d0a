import fc from 'fast-check';
import sharp from 'sharp';
import { decodeWebp } from '../../../testing/decodeWebp';
import { inspectWebp, pictureOf, writeAnimation } from './container';

const SIDE = 16;
const KINDS = [
    { alpha: 1, options: { lossless: true } },
    { alpha: 0.4, options: { lossless: true } },
    { alpha: 1, options: { quality: 90 } },
    { alpha: 0.6, options: { quality: 90 } },
];
let stills;

beforeAll(async () => {
    const make = ({ alpha, options }, index) => {
        const background = { r: 60 * index, g: 200, b: 90, alpha };
        const create = { width: SIDE, height: SIDE, channels: 4, background };
        return sharp({ create }).webp(options).toBuffer();
    };
    stills = await Promise.all(KINDS.map(make));
});

const animationOf = (frames, loop = true) =>
    writeAnimation(
        frames.map(([kind, durationMs]) => ({ picture: pictureOf(stills[kind]), durationMs })),
        { side: SIDE, loop, opaque: false },
    );

test('another decoder sees each frame whole and unblended, for as long as we said', async () => {
    const frame = fc.tuple(fc.nat(KINDS.length - 1), fc.integer({ min: 20, max: 8000 }));
    const clips = fc.array(frame, { minLength: 2, maxLength: 6 });
    const roundTrip = fc.asyncProperty(clips, fc.boolean(), async (frames, loop) => {
        const file = animationOf(frames, loop);
        const decoded = await decodeWebp(file);
        const frameDurations = frames.map(([, durationMs]) => durationMs);
        const loopCount = loop ? 0 : 1;
        expect(decoded).toMatchObject({ delays: frameDurations, loop: loopCount });
        for (const [index, [kind]] of frames.entries()) {
            const alone = await decodeWebp(stills[kind]);
            expect(decoded.frames[index].equals(alone.frames[0])).toBe(true);
        }
        expect(inspectWebp(file)).toEqual({ width: SIDE, height: SIDE, frameDurations, loopCount });
    });
    await fc.assert(roundTrip, { seed: 1, numRuns: 25 });
});

test('a still of any kind has a size and no frames', () => {
    const still = { width: SIDE, height: SIDE, frameDurations: [], loopCount: null };
    expect(stills.map(inspectWebp)).toEqual(KINDS.map(() => still));
});

test('a file that is cut short or has trailing bytes is malformed', () => {
    const file = animationOf([
        [0, 40],
        [3, 40],
    ]);
    for (let length = 0; length < file.length; length += 1) {
        expect(() => inspectWebp(file.subarray(0, length))).toThrow('Malformed WebP');
    }
    expect(() => inspectWebp(Uint8Array.from([...file, 0, 0]))).toThrow('Malformed WebP');
});

test('a frame that is not the size it claims is malformed', () => {
    const frame = { picture: pictureOf(stills[0]), durationMs: 40 };
    expect(() => inspectWebp(writeAnimation([frame, frame], { side: 512 }))).toThrow('differ');
});
