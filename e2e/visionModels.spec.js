import sharp from 'sharp';
import { readPicture } from '../testing/photoPixels';
import { button, tab } from './support/steps';
import { expect, test } from './support/test';
import {
    boxCentres,
    findFaces,
    openPhoto,
    REAL_PHOTOS,
    removeBackground,
    upload,
} from './vision/steps';

const drawn = async (shapes) => {
    const svg = `<svg width="600" height="400"><rect width="600" height="400" fill="#9CC"/>${shapes}</svg>`;
    return upload(await sharp(Buffer.from(svg)).png().toBuffer(), 'png');
};
const BALL = '<circle cx="400" cy="200" r="120" fill="#C21"/>';

test('each model is fetched only when first needed, and then runs', async ({ page, context }) => {
    const fetched = new Set();
    context.on('request', (request) => fetched.add(request.url().match(/\.(bin|onnx)\b/)?.[1]));
    await openPhoto(page, await drawn(BALL));
    expect([fetched.has('bin'), fetched.has('onnx')]).toEqual([false, false]);

    await findFaces(page);
    await expect(page.getByText('No face found')).toBeVisible();
    expect([fetched.has('bin'), fetched.has('onnx')]).toEqual([true, false]);

    const { width, height, alpha } = await readPicture(await removeBackground(page));
    expect(alpha((width * 2) / 3, height / 2)).toBeGreaterThan(245);
    expect(alpha(width / 3, height / 2)).toBeLessThan(10);
    await expect
        .poll(() => page.workers().filter((one) => /face|subject/.test(one.url())))
        .toEqual([]);
});

test('a blank picture has no subject', async ({ page }) => {
    await openPhoto(page, await drawn(''));
    expect(await removeBackground(page)).toBeNull();
});

for (const [part, address] of [
    ['script', /faceDetector[.-]/],
    ['runtime', /tfjs-backend-wasm-simd/],
    ['weights', /ssd_mobilenetv1_model/],
]) {
    test(`the detector says so when its ${part} cannot be loaded, and recovers`, async ({
        page,
        context,
    }) => {
        await openPhoto(page, await drawn(BALL));
        await context.route(address, (route) => route.fulfill({ status: 404 }));
        await tab(page, 'Faces').click();
        await expect(page.getByText("Couldn't look for faces")).toBeVisible();

        await context.unroute(address);
        await button(page, 'Try again').click();
        await expect(page.getByText('No face found')).toBeVisible();
    });
}

for (const [part, address] of [
    ['runtime', /ort-wasm-simd/],
    ['weights', /u2netp/],
]) {
    test(`the remover says so when its ${part} cannot be loaded`, async ({ page, context }) => {
        await openPhoto(page, await drawn(BALL));
        await context.route(address, (route) => route.fulfill({ status: 404 }));
        await button(page, 'Remove background').click();
        await expect(page.getByText("Couldn't remove the background")).toBeVisible();
    });
}

const holds = ({ x, y, w, h }, point) =>
    point.x > x && point.x < x + w && point.y > y && point.y < y + h;

for (const photo of REAL_PHOTOS) {
    // The detector takes a cat's face for a face.
    if (!photo.faces || /heic|cat/.test(photo.file)) continue;
    test(`${photo.file} has one box on each face, from left to right`, async ({ page }) => {
        await openPhoto(page, photo.path);
        await findFaces(page);
        const centres = await boxCentres(page, photo);
        const boxed = photo.faces.filter((face) => centres.some((centre) => holds(face, centre)));
        const wanted = Math.min(photo.faces.length, 20);
        expect([centres.length, boxed.length]).toEqual([wanted, wanted]);
        centres.slice(1).forEach(({ x }, index) => expect(x).toBeGreaterThan(centres[index].x - 1));
    });
}

for (const photo of REAL_PHOTOS) {
    const hasSubject = photo.subject ?? (photo.file.includes('portrait') || null);
    if (hasSubject === null) continue;
    test(`${photo.file} has ${hasSubject ? 'a' : 'no'} subject`, async ({ page }) => {
        await openPhoto(page, photo.path);
        const png = await removeBackground(page);
        expect(png !== null).toBe(hasSubject);
        if (!png) return;

        const mask = await sharp(png).resize(photo.width, photo.height, { fit: 'fill' }).toBuffer();
        const { alpha, data } = await readPicture(mask);
        for (const { x, y, w, h } of photo.faces)
            expect(alpha(x + w / 2, y + h / 2)).toBeGreaterThan(245);
        if (!photo.mask) return;

        const matte = await readPicture(REAL_PHOTOS.find(({ file }) => file === photo.mask).path);
        const wrong = data.filter(
            (level, at) => at % 4 === 3 && level > 127 !== matte.data[at - 3] > 127,
        );
        expect(wrong.length / (photo.width * photo.height)).toBeLessThan(0.02);
    });
}
