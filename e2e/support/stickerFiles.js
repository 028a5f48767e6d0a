import JSZip from 'jszip';
import { readFile } from 'node:fs/promises';
import { button } from './steps';

/** Goes through Add to WhatsApp to the download. Resolves to the bytes of its files, by name. */
export async function downloadStickers(page) {
    await button(page, 'Add to WhatsApp').click();
    await page.getByRole('dialog', { name: 'WhatsApp not found' }).waitFor();
    const started = page.waitForEvent('download');
    await button(page, 'Download stickers').click();
    const download = await started;
    const zip = await JSZip.loadAsync(await readFile(await download.path()));
    const entries = Object.values(zip.files).map(async (file) => [
        file.name,
        await file.async('nodebuffer'),
    ]);
    return {
        name: download.suggestedFilename(),
        files: Object.fromEntries(await Promise.all(entries)),
    };
}

/** The file that a tile of the grid shows. */
export async function fileOfTile(tile) {
    const image = tile.locator('img[src^="blob:"]').last();
    const bytes = await image.evaluate(
        async ({ src }) => new Uint8Array(await (await fetch(src)).arrayBuffer()),
    );
    return Buffer.from(bytes);
}
