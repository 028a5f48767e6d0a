import fc from 'fast-check';
import sharp from 'sharp';
import { loadNodeSkia } from '../../../scripts/nodeSkia';
import { cmykJpeg, colorError, jpegClaiming, quartered } from '../../../testing/photoFiles';
import { readHeader } from './header';
import { refuseOversize, storedSize } from './limits';
import { rewriteInSrgb } from './srgb';

describe('the header', () => {
    test.each(['jpg', 'png', 'webp', 'gif', 'tiff', 'avif'])('of a %s is read', async (format) => {
        const header = readHeader(await quartered().toFormat(format).toBuffer());
        expect(header).toEqual({ format, width: 120, height: 80, cmyk: false });
    });

    test('tells CMYK', async () => {
        expect(readHeader(await cmykJpeg()).cmyk).toBe(true);
    });

    test('cut short anywhere is read or refused in words', async () => {
        const bytes = await quartered().jpeg().toBuffer();
        for (let length = 0; length < 300; length++) {
            let outcome;
            try {
                outcome = readHeader(bytes.subarray(0, length)).width;
            } catch (error) {
                outcome = error.code;
            }
            expect([120, 'unreadablePhoto']).toContain(outcome);
        }
    });

    test('is enough to refuse a photo past 200 megapixels', async () => {
        const [largest, past] = [
            await jpegClaiming(20000, 10000),
            await jpegClaiming(20001, 10000),
        ];
        expect(() => refuseOversize(readHeader(largest))).not.toThrow();
        expect(() => refuseOversize(readHeader(past))).toThrow('This photo is too large');
    });
});

test('a stored photo keeps its shape, is never enlarged, and has no side past 4096 or of 0', () => {
    const side = fc.integer({ min: 1, max: 60000 });
    const fits = fc.property(side, side, (width, height) => {
        const stored = storedSize({ width, height });
        const scale = Math.min(1, 4096 / Math.max(width, height));
        expect(Math.min(stored.width, stored.height)).toBeGreaterThan(0);
        expect(Math.abs(stored.width - width * scale)).toBeLessThan(1);
        expect(Math.abs(stored.height - height * scale)).toBeLessThan(1);
    });
    fc.assert(fits, { seed: 1 });
});

describe('rewriting in sRGB', () => {
    let Skia;
    beforeAll(async () => (Skia = await loadNodeSkia()));

    test('converts Display P3, without drawing it straight on a surface', async () => {
        // This Skia would convert it there too, but a phone's does not.
        const Make = (width, height) => {
            const surface = Skia.Surface.Make(width, height);
            const canvas = Object.assign(surface.getCanvas(), { drawImage: undefined });
            return Object.assign(surface, { getCanvas: () => canvas });
        };
        const p3 = await quartered().withIccProfile('p3').png().toBuffer();
        const { bytes } = rewriteInSrgb({ ...Skia, Surface: { Make } }, p3, 'png');
        expect(await colorError(p3)).toBeGreaterThan(20);
        expect(await colorError(bytes)).toBeLessThan(3);
    });

    test.each([
        [4096, 3],
        [3, 2100],
    ])('changes no pixel of a %i by %i sRGB picture, across tiles', async (width, height) => {
        const noise = Buffer.alloc(width * height * 3).map((_, index) => (index * 89) % 251);
        const png = await sharp(noise, { raw: { width, height, channels: 3 } })
            .png()
            .toBuffer();
        const { bytes, ...size } = rewriteInSrgb(Skia, png, 'png');
        expect(size).toEqual({ width, height });
        expect((await sharp(bytes).removeAlpha().raw().toBuffer()).equals(noise)).toBe(true);
    });

    test('refuses what is no picture', () => {
        expect(() => rewriteInSrgb(Skia, Uint8Array.of(1, 2, 3), 'png')).toThrow("Couldn't open");
    });
});
