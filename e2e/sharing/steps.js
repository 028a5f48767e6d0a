import { readFile } from 'node:fs/promises';
import { button, tiles } from '../support/steps';
import { expect } from '../support/test';

const LONG = { timeout: 300000 };

/** Presses a button, and resolves to the file that it downloads. */
export async function downloadFrom(page, name) {
    const started = page.waitForEvent('download', LONG);
    await button(page, name).click();
    const download = await started;
    return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** From Packs to having chosen a file. */
export async function offerPackFile(page, bytes, name = 'Cats.zip') {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Import').click();
    const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
    await (await chooser).setFiles(file);
}

/** From the import preview to the new pack. */
export async function confirmImport(page, count) {
    await expect(button(page, 'Cancel')).toBeVisible();
    await expect(page.getByText(`${count} stickers`, { exact: true }).last()).toBeVisible();
    await button(page, 'Import').last().click();
    await expect(tiles(page)).toHaveCount(count, LONG);
}
