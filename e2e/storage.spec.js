import {
    fillStorage,
    multiplyLibrary,
    putIndex,
    storedFileNames,
    storedRows,
} from './storage/browserStorage';
import {
    addTextSticker,
    button,
    createPack,
    openApp,
    saveSticker,
    startSticker,
    tiles,
} from './support/steps';
import { expect, test } from './support/test';

const packCard = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}\\b`) });
const textField = (page) => page.getByRole('textbox', { name: 'Sticker text' });

const expectStored = (page, text) =>
    expect.poll(async () => (await storedRows(page)).join()).toContain(text);

test('two tabs see and keep each other’s packs, stickers and drafts', async ({ page, context }) => {
    const other = await context.newPage();
    await openApp(page);
    await openApp(other);
    await createPack(page, 'Cats');
    await createPack(other, 'Dogs');
    await button(other, 'Back').click();
    await packCard(other, 'Cats').click();

    await startSticker(page, 'Left');
    await startSticker(other, 'Right');
    await expectStored(page, '"Left"');
    await expectStored(page, '"Right"');
    await other.reload();
    await expect(textField(other)).toHaveValue('Right');

    await Promise.all([saveSticker(page), saveSticker(other)]);
    await expect(tiles(page)).toHaveCount(2);
    await expect(tiles(other)).toHaveCount(2);

    await other.close();
    await page.reload();
    await expect(packCard(page, 'Dogs')).toBeVisible();
    await expect(packCard(page, 'Cats')).toContainText('2 stickers');
    expect(await storedFileNames(page)).toHaveLength(6);
});

test('a draft outlives its pack being deleted in another tab', async ({ page, context }) => {
    await openApp(page);
    await createPack(page, 'Cats');
    await startSticker(page, 'Still here');
    await expectStored(page, 'Still here');

    const other = await context.newPage();
    await openApp(other);
    await packCard(other, 'Cats').click();
    await button(other, 'Delete pack').click();
    await button(other, 'Delete').click();
    await expect(other.getByText('Create your first pack')).toBeVisible();

    await expect(textField(page)).toHaveValue('Still here');
    await page.reload();
    await expect(textField(page)).toHaveValue('Still here');
    await saveSticker(page);
    await expect(tiles(page)).toHaveAccessibleName(/Still here/);
});

test('a full disk says so and keeps the draft', async ({ page, context, baseURL }) => {
    const devTools = await context.newCDPSession(page);
    const limitSpace = (limit) =>
        devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, ...limit });
    // Before the first write, since Chromium remembers for a while how much room it found.
    await limitSpace({ quotaSize: 2_000_000 });
    await openApp(page);
    await createPack(page, 'Cats');
    await startSticker(page, 'No room at all for these words');
    await expectStored(page, 'No room');
    const ballast = await fillStorage(page);
    await button(page, 'Save').click();
    await expect(page.getByText('Not enough storage')).toBeVisible({ timeout: 90000 });
    await button(page, 'OK').click();
    await expect(textField(page)).toHaveValue('No room at all for these words');
    expect(await storedFileNames(page)).toHaveLength(ballast);

    await limitSpace({});
    await saveSticker(page);
    await expect(tiles(page)).toHaveCount(1);
});

test('a library from a newer version is left as it is', async ({ page }) => {
    await openApp(page);
    await createPack(page, 'Cats');
    const [index] = await storedRows(page);
    await putIndex(page, index.replace('"version":1', '"version":2'));
    const before = await storedRows(page);

    await page.reload();
    await expect(page.getByText('saved by a newer version')).toBeVisible();
    expect(await storedRows(page)).toEqual(before);

    await putIndex(page, index);
    await button(page, 'Try again').click();
    await expect(packCard(page, 'Cats')).toBeVisible();
});

test('100 full packs, far more than localStorage holds, open and take a save', async ({ page }) => {
    await openApp(page);
    await createPack(page, 'Cats');
    await addTextSticker(page, 'Hi');
    await multiplyLibrary(page, { packCount: 100, lassos: true, room: 1 });
    await page.reload();
    await packCard(page, 'Pack 100').click();
    await addTextSticker(page, 'The 3,000th');

    await page.reload();
    await expect(packCard(page, 'Pack 100')).toContainText('30 stickers');
    const rows = await storedRows(page);
    expect(rows).toHaveLength(101);
    expect(rows.join('').length).toBeGreaterThan(20e6);
});
