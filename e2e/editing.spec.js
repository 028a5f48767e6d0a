import remove from 'lodash/remove';
import {
    addPhrases,
    button,
    createPack,
    openApp,
    saveSticker,
    startSticker,
    tab,
    tiles,
} from './support/steps';
import { expect, test } from './support/test';

const preview = (page) => page.getByRole('img', { name: 'Sticker preview' });
const pictureIn = (holder) => holder.locator('canvas').evaluate((canvas) => canvas.toDataURL());

async function centreOf(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

async function expectMoving(holder) {
    const first = await pictureIn(holder);
    await expect.poll(() => pictureIn(holder), { intervals: [70] }).not.toBe(first);
}

async function expectStill(page, holder) {
    await page.waitForTimeout(500);
    const first = await pictureIn(holder);
    await page.waitForTimeout(330);
    expect(await pictureIn(holder)).toBe(first);
}

test.beforeEach(async ({ page }) => {
    await openApp(page);
    await createPack(page, 'Cats');
});

test('a new sticker opens ready to type, and stays in view over a keyboard', async ({ page }) => {
    await button(page, 'Add sticker').click();
    const field = page.getByRole('textbox', { name: 'Sticker text' });
    await expect(field).toBeFocused();
    await page.setViewportSize({ width: 360, height: 340 });
    await expect(preview(page)).toBeInViewport({ ratio: 1 });
    await expect(field).toBeInViewport({ ratio: 1 });
});

test('text is dragged, holds still meanwhile, snaps to the centre and can be undone', async ({
    page,
}) => {
    await startSticker(page, 'Drag me');
    await page.getByText(/^about \d+ KB · 24 fps$/).waitFor();
    await expectMoving(preview(page));

    const mark = page.getByTestId('layer-mark');
    const centre = await centreOf(preview(page));
    await page.mouse.move(centre.x, centre.y);
    await page.mouse.down();
    const start = await centreOf(mark);
    await page.mouse.move(centre.x + 3, centre.y - 70, { steps: 14 });
    await expectStill(page, preview(page));
    await page.mouse.up();

    await expectMoving(preview(page));
    const moved = await centreOf(mark);
    expect(moved.x).toBeCloseTo(centre.x, 0);
    expect(moved.y).toBeLessThan(start.y - 55);

    await button(page, 'Undo').click();
    await expect.poll(async () => (await centreOf(mark)).y).toBeCloseTo(start.y, 0);
});

test('two fingers scale and turn the text', async ({ page, context }) => {
    await startSticker(page, 'Pinch');
    await page.getByText(/^about \d+ KB/).waitFor();
    const { x, y } = await centreOf(preview(page));
    const session = await context.newCDPSession(page);
    const touch = (type, radius, degrees) => {
        const angle = (degrees * Math.PI) / 180;
        const finger = (side, id) => ({
            id,
            x: x + side * radius * Math.cos(angle),
            y: y + side * radius * Math.sin(angle),
        });
        return session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: radius ? [1, -1].map(finger) : [],
        });
    };
    await touch('touchStart', 100, 0);
    for (let step = 1; step <= 20; step++) await touch('touchMove', 100 - 3 * step, 2 * step);
    await touch('touchEnd');

    const valueOf = async (name) =>
        Number(await page.getByRole('slider', { name }).getAttribute('aria-valuenow'));
    await expect.poll(() => valueOf('Turn')).toBeGreaterThan(25);
    expect(await valueOf('Size')).toBeLessThan(0.6);
});

test('a slider shows 0 in its place, and one drag is one undo step', async ({ page }) => {
    await startSticker(page, 'Slide');
    const slider = page.getByRole('slider', { name: 'Turn' });
    await slider.scrollIntoViewIfNeeded();
    const { x, y } = await centreOf(slider);
    expect((await centreOf(slider.locator('div').nth(1))).x).toBeCloseTo(x, 0);

    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + 60, y, { steps: 6 });
    await page.mouse.up();
    await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
    await button(page, 'Undo').click();
    await expect(slider).toHaveAttribute('aria-valuenow', '0');
});

test('effect tiles play, unless motion is reduced', async ({ page }) => {
    await startSticker(page, 'Tiles');
    await tab(page, 'Animation').click();
    await expectMoving(button(page, 'Spin'));

    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.waitForTimeout(1000);
    await page.reload();
    await tab(page, 'Animation').click();
    await expectStill(page, button(page, 'Spin'));
});

test('a mixed colour is offered again among the recent ones', async ({ page }) => {
    await startSticker(page, 'Colour');
    await button(page, 'More colours').first().click();
    await page.getByRole('textbox', { name: 'Colour code' }).fill('12ab9c');
    await button(page, 'Use colour').click();
    await expect(button(page, '#12AB9C').first()).toHaveAttribute('aria-pressed', 'true');
    await expect(button(page, '#12AB9C').last()).toHaveAttribute('aria-pressed', 'false');
});

test('a character that no font has is named and not saved', async ({ page }) => {
    await startSticker(page, 'Hi 龘');
    await expect(page.getByRole('alert')).toContainText('龘');
    await button(page, 'Save').click();
    await expect(page.getByRole('textbox', { name: 'Sticker text' })).toHaveValue('Hi 龘');
});

test('holding and dragging a sticker reorders the pack for good', async ({ page }) => {
    await addPhrases(page, ['one', 'two', 'three']);
    await expect(tiles(page).last()).toBeInViewport();
    await page.waitForTimeout(500);
    const [from, to] = [await centreOf(tiles(page).first()), await centreOf(tiles(page).last())];
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    await page.waitForTimeout(900);
    await page.mouse.move(to.x + 10, to.y, { steps: 20 });
    await page.waitForTimeout(300);
    await page.mouse.up();
    await expect(button(page, 'Sticker 3 one')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await page.reload();
    await page.getByRole('button', { name: /^Cats/ }).click();
    await expect(button(page, 'Sticker 3 one')).toBeVisible();
});

test("the browser's Back closes a pop-up, then asks about changes, then leaves", async ({
    page,
}) => {
    const back = async () => {
        // The page adds its history entries a moment after it changes.
        await page.waitForTimeout(300);
        await page.goBack();
    };
    await startSticker(page, 'Mine');
    await button(page, 'More colours').first().click();
    await back();
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await back();
    await button(page, 'Keep editing').click();
    await expect(page.getByRole('textbox', { name: 'Sticker text' })).toHaveValue('Mine');

    await back();
    await button(page, 'Discard').click();
    await expect(button(page, 'Add sticker')).toBeVisible();
    await back();
    await expect(page.getByRole('heading', { name: 'Packs' })).toBeVisible();
    await back();
    await expect(page).toHaveURL('about:blank');
});

test('an unexpected error shows a way back, and trying again can work', async ({
    page,
    faults,
}) => {
    await page.route('**/*canvaskit*.wasm*', (route) => route.abort());
    await page.reload();
    await page.getByRole('button', { name: /^Cats/ }).click();
    await button(page, 'Add sticker').click();
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await expect(page.getByRole('button', { name: /go to Packs$/ })).toBeVisible();

    await page.unrouteAll();
    await button(page, 'Try again').click();
    await expect(page.getByRole('textbox', { name: 'Sticker text' })).toBeVisible();
    // CanvasKit also throws its failure where nothing can catch it.
    remove(faults, (fault) => fault.includes('fetching of the wasm failed'));
});

test('the preview and Save outlive garbage collection', async ({ page }) => {
    await startSticker(page, 'Before');
    await page.getByText(/^about \d+ KB/).waitFor();
    await page.requestGC();
    await tab(page, 'Animation').click();
    await button(page, 'Spin').click();
    await page.requestGC();
    await expectMoving(preview(page));
    await saveSticker(page);
});

test('a new sticker is brought into view', async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 480 });
    await addPhrases(page, [...'abcdefg']);
    await expect(button(page, 'Sticker 7 g')).toBeInViewport({ ratio: 1 });
});

test('closing a pop-up or a screen starts no navigation that could cancel a reload', async ({
    page,
}) => {
    await page.evaluate(() => addEventListener('popstate', () => (window.navigated = true)));
    await button(page, 'Rename').click();
    await button(page, 'Close').click();
    await button(page, 'Back').click();
    await page.waitForTimeout(500);
    expect(await page.evaluate(() => window.navigated)).toBeUndefined();

    await page.goBack();
    await expect(page).toHaveURL('about:blank');
});
