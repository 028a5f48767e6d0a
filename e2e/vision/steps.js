import { readFileSync } from 'node:fs';
import path from 'node:path';
import { button, createPack, openApp, pickPhoto, tab } from '../support/steps';
import { expect } from '../support/test';

const PHOTOS_DIR = process.env.PHOTOS_DIR;

/** The entries of PHOTOS_DIR's photos.json, each with its `path`; none without that setting. */
export const REAL_PHOTOS = PHOTOS_DIR
    ? JSON.parse(readFileSync(path.join(PHOTOS_DIR, 'photos.json'), 'utf8')).map((photo) => ({
          ...photo,
          path: path.join(PHOTOS_DIR, photo.file),
      }))
    : [];

export const upload = (buffer, extension = 'jpeg') => ({
    name: `photo.${extension}`,
    mimeType: `image/${extension}`,
    buffer,
});

/** From a fresh start to having chosen `file` for a new sticker. */
export async function offerPhoto(page, file) {
    await openApp(page);
    await createPack(page, 'Photos');
    await button(page, 'Add sticker').click();
    await pickPhoto(page, file);
}

export async function openPhoto(page, file) {
    await offerPhoto(page, file);
    await expect(tab(page, 'Faces')).toBeVisible();
}

/** The bytes of every file that the app has stored, by name. */
export async function storedFiles(page) {
    const entries = await page.evaluate(async () => {
        const settled = (request) =>
            new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await settled(indexedDB.open('sticker-files'));
        const table = database.transaction('files').objectStore('files');
        const [names, blobs] = await Promise.all([table.getAllKeys(), table.getAll()].map(settled));
        const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());
        return Promise.all(names.map(async (name, index) => [name, await bytesOf(blobs[index])]));
    });
    return new Map(entries);
}

export const faceBoxes = (page) =>
    page.getByTestId('stage').getByRole('button', { name: /^Face \d+$/ });

/** Resolves once the search has boxed faces or found none. */
export async function findFaces(page) {
    await tab(page, 'Faces').click();
    await faceBoxes(page).first().or(page.getByText('No face found')).waitFor({ timeout: 90000 });
}

/** The centre of each box in the pixels of a photo of that size, in the order of their numbers. */
export const boxCentres = (page, { width, height }) =>
    faceBoxes(page).evaluateAll(
        (boxes, [across, down]) =>
            boxes.map((box) => {
                const [stage, shown] = [box.parentElement, box].map((one) =>
                    one.getBoundingClientRect(),
                );
                const scale = Math.max(across, down) / stage.width;
                return {
                    x: across / 2 + (shown.x + shown.width / 2 - stage.x - stage.width / 2) * scale,
                    y: down / 2 + (shown.y + shown.height / 2 - stage.y - stage.height / 2) * scale,
                };
            }),
        [width, height],
    );

/** Resolves to the mask's PNG, or to null when the app says that there is no subject. */
export async function removeBackground(page) {
    const before = await storedFiles(page);
    await button(page, 'Remove background').click();
    const undoable = button(page, 'Undo').and(page.locator(':not([aria-disabled=true])'));
    await undoable.or(page.getByText("Couldn't find a subject")).waitFor({ timeout: 90000 });
    const [, mask] = [...(await storedFiles(page))].find(([name]) => !before.has(name)) ?? [];
    return mask ?? null;
}
