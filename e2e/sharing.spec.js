import { createHash } from 'node:crypto';
import countBy from 'lodash/countBy';
import sum from 'lodash/sum';
import sharp from 'sharp';
import { zipFiles } from '../src/pack/file/archive';
import { decodeWebp } from '../testing/decodeWebp';
import { FIRST_RELEASE_PACK } from '../testing/packFiles';
import { texturedPhoto } from '../testing/texturedPhoto';
import { confirmImport, downloadFrom, offerPackFile } from './sharing/steps';
import {
    addPhrases,
    addTextSticker,
    button,
    createPack,
    openApp,
    pickPhoto,
    saveSticker,
    startSticker,
    tab,
    tiles,
} from './support/steps';
import { expect, test } from './support/test';
import { storedFiles, upload } from './vision/steps';

const packCards = (page) => page.getByRole('button', { name: /^Cats/ });

test('Acceptance check 8: GIF share', async ({ page }) => {
    await openApp(page);
    await createPack(page, 'Cats');
    await addTextSticker(page, 'Hi 😀', { effect: 'Bounce' });
    await tiles(page).click();
    const { name, buffer } = await downloadFrom(page, 'Share as GIF');

    expect([name, (await sharp(buffer).metadata()).format]).toEqual(['Hi 😀.gif', 'gif']);
    const { width, height, loop, delays, frames } = await decodeWebp(buffer);
    expect([width, height, loop, sum(delays)]).toEqual([512, 512, 0, 2000]);
    expect(frames[0][3]).toBe(0);
    expect(frames[0].equals(frames[3])).toBe(false);
});

test('Acceptance check 9: Export and import round trip', async ({ page }) => {
    await openApp(page);
    await createPack(page, 'Cats');
    await addPhrases(page, ['Hi 😀', 'Meow', 'Purr']);
    await startSticker(page, 'Look');
    await pickPhoto(page, upload(await texturedPhoto()));
    await tab(page, 'Shape crop').click();
    await page.getByLabel('Heart', { exact: true }).click();
    await button(page, 'Done').click();
    await saveSticker(page);
    const { name, buffer } = await downloadFrom(page, 'Export');
    expect(name).toBe('Cats.zip');

    await button(page, 'Back').click();
    await offerPackFile(page, buffer, 'DOC-20270106-WA0001');
    await confirmImport(page, 4);
    await expect(page.getByText('Cats (2)').last()).toBeVisible();

    // Each of the four WebP files is now stored twice, byte for byte.
    const webps = [...(await storedFiles(page))].filter(([file]) => file.endsWith('.webp'));
    const copies = countBy(webps, ([, bytes]) => createHash('sha1').update(bytes).digest('hex'));
    expect(Object.values(copies)).toEqual([2, 2, 2, 2]);
});

test('Acceptance check 10: Bad file', async ({ page }) => {
    await openApp(page);
    await createPack(page, 'Cats');
    await button(page, 'Back').click();
    await offerPackFile(page, await zipFiles({ 'notes.txt': 'Milk' }));

    await expect(page.getByText('Not a valid pack file')).toBeVisible();
    await expect(page.getByText('The zip has no manifest.json.')).toBeVisible();
    await button(page, 'OK').click();
    await expect(packCards(page)).toHaveCount(1);
    expect((await storedFiles(page)).size).toBe(0);
});

test('the first release’s pack imports and renders', async ({ page }) => {
    await openApp(page);
    await offerPackFile(page, FIRST_RELEASE_PACK);
    await confirmImport(page, 4);
    await expect(tiles(page).nth(2)).toHaveAccessibleName(/Meow/);
});
