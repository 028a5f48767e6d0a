import sharp from 'sharp';
import { decodeWebp, psnrOf } from '../testing/decodeWebp';
import {
    addTextSticker,
    button,
    createPack,
    openApp,
    saveSticker,
    startSticker,
    tab,
    tiles,
} from './support/steps';
import { downloadStickers, fileOfTile } from './support/stickerFiles';
import { expect, test } from './support/test';

async function expectAnimatedSticker(bytes) {
    const { width, height, frames, delays, loop } = await decodeWebp(bytes);
    expect([width, height, loop]).toEqual([512, 512, 0]);
    expect(bytes.length).toBeLessThanOrEqual(500 * 1024);
    expect(Math.min(...delays)).toBeGreaterThanOrEqual(8);
    expect(delays.reduce((sum, delay) => sum + delay)).toBeLessThanOrEqual(10000);
    expect(frames.some((frame) => !frame.equals(frames[0]))).toBe(true);
    return frames;
}

const pixelsOf = (rgba) =>
    Array.from({ length: rgba.length / 4 }, (_, index) => rgba.subarray(4 * index, 4 * index + 4));

// Dense enough for the preview to have all 512 pixels.
test.use({ deviceScaleFactor: 2 });

test.beforeEach(async ({ page }) => {
    await openApp(page);
    await createPack(page, 'Cats');
});

test('a pack is made, outlives a reload and downloads as valid stickers', async ({ page }) => {
    await addTextSticker(page, 'Hi 😀', { font: 'Bangers', effect: 'Bounce' });
    await addTextSticker(page, 'See you soon', { effect: 'Wiggle' });
    await expect(button(page, 'Add to WhatsApp')).toBeDisabled();
    await addTextSticker(page, 'Доброе утро', { effect: 'Typewriter' });

    await page.reload();
    await page.getByRole('button', { name: /^Cats 3 stickers/ }).click();
    await expect(tiles(page)).toHaveCount(3);
    const { name, files } = await downloadStickers(page);

    expect(name).toBe('Cats.wastickers');
    expect(String(files['title.txt'])).toBe('Cats');
    expect(String(files['author.txt'])).toBe('Animated Sticker Maker');
    const ofType = (ending) => Object.keys(files).filter((file) => file.endsWith(ending));
    expect(await sharp(files[ofType('.png')[0]]).metadata()).toMatchObject({
        width: 96,
        height: 96,
    });
    expect(ofType('.webp')).toHaveLength(3);
    for (const file of ofType('.webp')) await expectAnimatedSticker(files[file]);
    await expect(page.getByText(/^(In|Sent to) WhatsApp$/)).toHaveCount(0);
});

test('Acceptance check 2: First text sticker', async ({ page }) => {
    await addTextSticker(page, 'Hi 😀', { font: 'Bangers', effect: 'Bounce' });
    await expect(tiles(page)).toHaveCount(1);

    const [first] = await expectAnimatedSticker(await fileOfTile(button(page, 'Sticker 1 Hi 😀')));
    const pixels = pixelsOf(first);
    const yellow = pixels.filter(([r, g, b, a]) => a === 255 && r > 230 && g > 170 && b < 120);
    expect(yellow.length).toBeGreaterThan(5000);
    expect(pixels[0][3]).toBe(0);
});

test('Acceptance check 7: Background warning', async ({ page }) => {
    await startSticker(page, 'Stop');
    await tab(page, 'Background').click();
    await button(page, 'Red').click();
    await expect(page.getByText('Transparent works best in chats.')).toBeVisible();
    await saveSticker(page);

    for (const frame of await expectAnimatedSticker(await fileOfTile(tiles(page)))) {
        expect(frame.every((value, at) => at % 4 < 3 || value === 255)).toBe(true);
        expect([...frame.subarray(0, 3)]).toEqual([255, 0, 0]);
    }
});

test('no effect makes a still sticker, which looks like its preview', async ({ page }) => {
    await startSticker(page, 'Still');
    await button(page, 'Crimson').first().click();
    await tab(page, 'Animation').click();
    await button(page, 'No effect').click();
    await page.getByText(/KB · still$/).waitFor();
    const shown = await page
        .getByRole('img', { name: 'Sticker preview' })
        .locator('canvas')
        .evaluate((canvas) => canvas.toDataURL());
    await saveSticker(page);

    const file = await fileOfTile(tiles(page));
    expect(file.length).toBeLessThanOrEqual(100 * 1024);
    expect((await decodeWebp(file)).frames).toHaveLength(1);
    const [saved, preview] = await Promise.all(
        [file, Buffer.from(shown.split(',')[1], 'base64')].map((image) =>
            sharp(image).ensureAlpha().raw().toBuffer(),
        ),
    );
    expect(psnrOf([saved], [preview])).toBeGreaterThan(40);
});
