import range from 'lodash/range';
import sharp from 'sharp';
import { faceCrop } from '../src/photo/faceCrop';
import { newPhotoLayer } from '../src/photo/layer';
import { raiseTo, shownPicture, slider } from './photo/steps';
import { expectAccessible } from './support/access';
import { button, tab, tiles } from './support/steps';
import { expect, test } from './support/test';
import { faceBoxes, findFaces, openPhoto, REAL_PHOTOS } from './vision/steps';

const named = (pattern) => REAL_PHOTOS.find(({ file }) => pattern.test(file));
const GROUP = named(/^faces.three/);
const PORTRAIT = named(/^faces.portrait/);

test.skip(!GROUP || !PORTRAIT, 'Needs PHOTOS_DIR');

const glance = (image) => image.resize(8, 8, { fit: 'fill' }).removeAlpha().raw().toBuffer();

/** The number of the labelled face whose surroundings the stage looks most like. */
async function faceShown(page, photo) {
    const { data, width, height } = await shownPicture(page);
    const shown = await glance(sharp(data, { raw: { width, height, channels: 4 } }));
    const padding = newPhotoLayer(photo).facePadding;
    const distances = await Promise.all(
        photo.faces.map(async (face) => {
            const { x, y, w, h } = faceCrop({ ...face, roll: 0 }, photo, { padding, rotation: 0 });
            const [left, top, across, down] = [x, y, w, h].map(Math.floor);
            const part = await glance(
                sharp(photo.path).extract({ left, top, width: across, height: down }),
            );
            return part.reduce((sum, value, at) => sum + Math.abs(value - shown[at]), 0);
        }),
    );
    return distances.indexOf(Math.min(...distances)) + 1;
}

async function removeBackground(page) {
    await button(page, 'Remove background').click();
    await expect(button(page, 'Remove background')).toHaveAttribute('aria-pressed', 'true', {
        timeout: 90000,
    });
}

test('Acceptance check 5: Group photo', async ({ page }) => {
    await openPhoto(page, GROUP.path);
    await findFaces(page);
    await expect(faceBoxes(page)).toHaveCount(3);
    await expectAccessible(page, 'Face boxes');

    await button(page, 'Face 2').click();
    await expect(slider(page, 'Padding')).toBeVisible();
    expect(await faceShown(page, GROUP)).toBe(2);
    await button(page, 'Person 3').click();
    expect(await faceShown(page, GROUP)).toBe(3);
});

test('Acceptance check 6: Background removal and outline', async ({ page }) => {
    await page.setViewportSize({ width: 768, height: 1024 });
    await openPhoto(page, PORTRAIT.path);
    await removeBackground(page);
    const cutOut = await shownPicture(page);
    await tab(page, 'Outline').click();
    await button(page, 'White').click();
    await expect(slider(page, 'Outline width')).toHaveAttribute('aria-valuenow', '10');

    const outlined = await shownPicture(page);
    expect([outlined.width, outlined.alpha(500, 10)]).toEqual([512, 0]);
    const top = range(512).find((y) => outlined.alpha(256, y) === 255);
    const edge = range(top, top + 9).map((y) => outlined.at(256, y).join());
    expect(new Set(edge)).toEqual(new Set(['255,255,255,255']));

    await button(page, 'Undo').click();
    expect((await shownPicture(page)).data.equals(cutOut.data)).toBe(true);
    await button(page, 'Undo').click();
    expect((await shownPicture(page)).alpha(500, 10)).toBe(255);
});

test('each face of a group is cut out in its turn, and all become stickers', async ({ page }) => {
    await openPhoto(page, GROUP.path);
    await findFaces(page);
    await button(page, 'Face 1').click();
    await removeBackground(page);
    await tab(page, 'Feather').click();
    await raiseTo(page, 'Feather radius', 3);
    await tab(page, 'Faces').click();
    await button(page, 'Person 3').click();
    await expect(page.getByText('Removing background')).toBeVisible();
    await expect(page.getByText('Removing background')).toBeHidden({ timeout: 90000 });
    const { width, height, alpha } = await shownPicture(page);
    expect([alpha(width / 2, height / 2), alpha(width * 0.1, height * 0.15)]).toEqual([255, 0]);

    await button(page, 'Sticker for every face').click();
    await expect(tiles(page)).toHaveCount(3, { timeout: 90000 });
});
