import sharp from 'sharp';
import {
    cmykJpeg,
    colorError,
    jpegClaiming,
    orientedJpeg,
    quartered,
    quartersOf,
} from '../testing/photoFiles';
import { expect, test } from './support/test';
import { offerPhoto, openPhoto, REAL_PHOTOS, storedFiles, upload } from './vision/steps';

async function storedCopyOf(page, file) {
    await openPhoto(page, file);
    const [bytes] = (await storedFiles(page)).values();
    const { width, height, exif, xmp, iptc } = await sharp(bytes).metadata();
    expect([exif, xmp, iptc].filter(Boolean)).toEqual([]);
    return { bytes, size: [width, height] };
}

for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8]) {
    test(`EXIF orientation ${orientation} is stored upright, without metadata`, async ({
        page,
    }) => {
        const { bytes, size } = await storedCopyOf(page, upload(await orientedJpeg(orientation)));
        expect(size).toEqual([120, 80]);
        expect(await colorError(bytes)).toBeLessThan(5);
    });
}

const FORMATS = [
    ['a progressive JPEG', 'jpeg', () => quartered().jpeg({ progressive: true })],
    ['a Display P3 JPEG', 'jpeg', () => quartered().withIccProfile('p3').jpeg()],
    ['a 16-bit PNG', 'png', () => quartered().toColourspace('rgb16').png()],
    ['a WebP', 'webp', () => quartered().webp({ quality: 95 })],
    ['a GIF', 'gif', () => quartered().gif()],
    ['an AVIF', 'avif', () => quartered().avif({ quality: 90 })],
    ['a PNG named as a JPEG', 'jpeg', () => quartered().png()],
];

for (const [name, extension, make] of FORMATS) {
    test(`${name} keeps its colours`, async ({ page }) => {
        const { bytes } = await storedCopyOf(page, upload(await make().toBuffer(), extension));
        expect(await colorError(bytes)).toBeLessThan(7);
    });
}

test('a CMYK JPEG has the colours of its profile', async ({ page }) => {
    const cmyk = await cmykJpeg();
    const { bytes } = await storedCopyOf(page, upload(cmyk));
    expect(await colorError(bytes, await quartersOf(cmyk, {}))).toBeLessThan(20);
});

test('transparency is kept', async ({ page }) => {
    const png = await quartered().extend({ right: 120, background: '#0000' }).png().toBuffer();
    const { bytes } = await storedCopyOf(page, upload(png, 'png'));
    expect((await sharp(bytes).stats()).channels[3]).toMatchObject({
        min: 0,
        max: 255,
        mean: 127.5,
    });
});

test('50 megapixels are stored upright at 4096 pixels', async ({ page }) => {
    const { bytes, size } = await storedCopyOf(page, upload(await orientedJpeg(6, 6144, 8192)));
    expect(size).toEqual([3072, 4096]);
    expect(await colorError(bytes)).toBeLessThan(5);
});

const REFUSALS = [
    [/221 megapixels, and the limit is 200/, async () => upload(await jpegClaiming(17000, 13000))],
    [/The file is empty/, async () => upload(Buffer.alloc(0))],
    [/damaged, or is not a photo/, async () => upload(Buffer.from('Dear diary'))],
    [/damaged or incomplete/, async () => upload((await orientedJpeg(1)).subarray(0, -150))],
    [/can't read TIFF/, async () => upload(await quartered().tiff().toBuffer(), 'tiff')],
    [
        /It is not a photo/,
        async () => ({ name: 'a.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') }),
    ],
    ...REAL_PHOTOS.filter(({ file }) => file.endsWith('.heic')).map(({ path }) => [
        /can't read HEIC/,
        async () => path,
    ]),
];

for (const [cause, make] of REFUSALS) {
    test(`a refusal says "${cause.source}" and stores nothing`, async ({ page }) => {
        await offerPhoto(page, await make());
        await expect(page.getByText(cause)).toBeVisible();
        expect((await storedFiles(page)).size).toBe(0);
    });
}

const thumbnailOf = (picture) =>
    picture.flatten().toColourspace('srgb').resize(96, 64, { fit: 'fill' }).raw().toBuffer();

for (const { file, path, width, height } of REAL_PHOTOS) {
    if (!/^(exif|formats)\/(?!.*heic)/.test(file)) continue;
    test(`${file} is stored as another decoder shows it`, async ({ page }) => {
        const { bytes, size } = await storedCopyOf(page, path);
        expect(size).toEqual([width, height]);
        const [ours, theirs] = await Promise.all(
            [sharp(bytes), sharp(path).rotate()].map(thumbnailOf),
        );
        const total = ours.reduce((sum, level, index) => sum + Math.abs(level - theirs[index]), 0);
        // Skia shows printed black as the dark grey that it is, and sharp deepens it.
        expect(total / ours.length).toBeLessThan(file.includes('cmyk') ? 10 : 3);
    });
}
