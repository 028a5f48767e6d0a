import { groupPhotoPng } from '../testing/groupPhoto';
import { readPicture } from '../testing/photoPixels';
import { drag, pointsOn, raiseTo, shownPicture, slide, slider, stage } from './photo/steps';
import { expectAccessible } from './support/access';
import { button, saveSticker, tab, tiles } from './support/steps';
import { expect, test } from './support/test';
import { openPhoto, storedFiles, upload } from './vision/steps';

const TOOLS = ['Faces', 'Shape crop', 'Manual crop', 'Outline', 'Feather', 'Filters'];
const [RED, GREEN, BLUE] = ['255,0,0,255', '0,255,0,255', '0,0,255,255'];

test.use({ hasTouch: true });
test.beforeEach(async ({ page }) =>
    openPhoto(page, upload(Buffer.from(await groupPhotoPng()), 'png')),
);

/** How many pixels of the stage the red, green and blue ovals take. */
async function ovalAreas(page) {
    const { width, height, at } = await shownPicture(page);
    const areas = { [RED]: 0, [GREEN]: 0, [BLUE]: 0 };
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) if (at(x, y).join() in areas) areas[at(x, y).join()]++;
    }
    return Object.values(areas);
}

/** Which ovals the result holds. It leaves the Crop tool, and comes back. */
async function ovalsKept(page) {
    await tab(page, 'Shape crop').click();
    const kept = (await ovalAreas(page)).map((area) => area > 0);
    await tab(page, 'Manual crop').click();
    return kept;
}

async function dragBy(page, locator, [dx, dy]) {
    const [[x, y]] = await pointsOn(locator, [[0.5, 0.5]]);
    await drag(page, [
        [x, y],
        [x + dx, y + dy],
    ]);
}

test('what is shown is what is saved, and a saved sticker reopens as it was left', async ({
    page,
}) => {
    await tab(page, 'Shape crop').click();
    await button(page, 'Heart').click();
    await tab(page, 'Outline').click();
    await button(page, 'Blue').click();
    await tab(page, 'Feather').click();
    await raiseTo(page, 'Feather radius', 7);
    await tab(page, 'Filters').click();
    await button(page, 'Sepia').click();
    await page.setViewportSize({ width: 768, height: 1024 });
    await expect.poll(async () => (await shownPicture(page)).width).toBe(512);
    const shown = await shownPicture(page);

    const before = await storedFiles(page);
    await button(page, 'Done').click();
    await expect(button(page, 'Edit photo')).toBeVisible();
    const [, png] = [...(await storedFiles(page))].find(([name]) => !before.has(name));
    const saved = await readPicture(png);
    const top = Math.floor((512 - saved.height) / 2);
    const differs = (x, y) => {
        const [one, other] = [saved.at(x, y), shown.at(x, y + top)];
        return one.some(
            (value, channel) => Math.abs(value * one[3] - other[channel] * other[3]) > 3 * 255,
        );
    };
    expect(saved.where(differs)).toEqual([]);

    await saveSticker(page);
    await page.reload();
    await page.getByRole('button', { name: /^Photos/ }).click();
    await tiles(page).first().click();
    await button(page, 'Edit').click();
    await tab(page, 'Photo').click();
    await button(page, 'Edit photo').click();
    await tab(page, 'Feather').click();
    await expect(slider(page, 'Feather radius')).toHaveAttribute('aria-valuenow', '7');
    expect((await shownPicture(page)).data.equals(shown.data)).toBe(true);
});

test('one drag of a slider is one step, and holding the eye shows the original', async ({
    page,
}) => {
    await tab(page, 'Feather').click();
    const radius = slider(page, 'Feather radius');
    const plain = await shownPicture(page);
    await slide(page, 'Feather radius', 0.05, 1);
    await expect(radius).toHaveAttribute('aria-valuenow', '40');
    const edge = [2, plain.height / 2];
    expect((await shownPicture(page)).alpha(...edge)).toBeLessThan(9);

    await page.getByRole('button', { name: 'Hold to compare' }).hover();
    await page.mouse.down();
    await expect(page.getByText('Original', { exact: true })).toBeVisible();
    expect((await shownPicture(page)).alpha(...edge)).toBe(255);
    await page.mouse.up();

    await button(page, 'Undo').click();
    await expect(radius).toHaveAttribute('aria-valuenow', '0');
    await expect(button(page, 'Undo')).toBeDisabled();
    expect((await shownPicture(page)).data.equals(plain.data)).toBe(true);
    await button(page, 'Redo').click();
    await expect(radius).toHaveAttribute('aria-valuenow', '40');
});

test('a corner frames the photo, a drag moves it, and each is one step', async ({ page }) => {
    await tab(page, 'Manual crop').click();
    await dragBy(page, slider(page, 'Bottom right corner'), [-215, 0]);
    expect(await ovalsKept(page)).toEqual([true, false, false]);
    await dragBy(page, stage(page), [-170, 0]);
    expect(await ovalsKept(page)).toEqual([false, true, false]);
    await button(page, 'Undo').click();
    expect(await ovalsKept(page)).toEqual([true, false, false]);
    await button(page, 'Undo').click();
    await expect(button(page, 'Undo')).toBeDisabled();
});

test('a pinch zooms in one step, and a drag carries on from it', async ({ page, context }) => {
    await tab(page, 'Manual crop').click();
    const [, before] = await ovalAreas(page);
    const [[x, y]] = await pointsOn(stage(page), [[0.5, 0.5]]);
    const browser = await context.newCDPSession(page);
    const touch = (type, reach) =>
        browser.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: reach ? [-reach, reach].map((dx, id) => ({ id, x: x + dx, y })) : [],
        });
    await touch('touchStart', 40);
    for (let reach = 42; reach <= 130; reach += 2) await touch('touchMove', reach);
    await touch('touchEnd');

    await expect.poll(async () => (await ovalAreas(page))[1]).toBeGreaterThan(3 * before);
    await page.waitForTimeout(600);
    const [, zoomed] = await ovalAreas(page);
    await dragBy(page, stage(page), [0, 30]);
    expect(Math.abs((await ovalAreas(page))[1] / zoomed - 1)).toBeLessThan(0.03);
    await button(page, 'Undo').click();
    await button(page, 'Undo').click();
    await expect(button(page, 'Undo')).toBeDisabled();
    await expect.poll(async () => (await ovalAreas(page))[1]).toBe(before);
});

test('a lasso keeps what it goes round', async ({ page }) => {
    await tab(page, 'Manual crop').click();
    await button(page, 'Lasso').click();
    const loop = [
        [0.65, 0.35],
        [0.92, 0.35],
        [0.92, 0.65],
        [0.65, 0.65],
    ];
    await drag(page, await pointsOn(page.getByRole('img', { name: 'Lasso area' }), loop));
    await expect(button(page, 'Clear lasso')).toBeEnabled();
    expect(await ovalsKept(page)).toEqual([false, false, true]);
});

test('on a small phone every tool is in view, large enough, and passes an accessibility scan', async ({
    page,
}) => {
    await page.setViewportSize({ width: 360, height: 640 });
    for (const name of TOOLS) {
        await tab(page, name).click();
        await expect(tab(page, name)).toBeInViewport({ ratio: 0.95 });
        const lowest = await page
            .getByRole('button')
            .evaluateAll((all) =>
                Math.max(...all.map((one) => one.getBoundingClientRect().bottom)),
            );
        expect(lowest).toBeLessThanOrEqual(640);
        await expectAccessible(page, name);
    }
});
