import { readPicture } from '../../testing/photoPixels';
import { expect } from '../support/test';

export const slider = (page, name) => page.getByRole('slider', { name, exact: true });

export const stage = (page) => page.getByTestId('stage');

export async function drag(page, [start, ...rest], steps = 6) {
    await page.mouse.move(...start);
    await page.mouse.down();
    for (const point of rest) await page.mouse.move(...point, { steps });
    await page.mouse.up();
}

/** The points of the page at these shares of a locator's width and height. */
export async function pointsOn(locator, shares) {
    const { x, y, width, height } = await locator.boundingBox();
    return shares.map(([across, down]) => [x + across * width, y + down * height]);
}

/** One drag along a slider, from and to shares of its length. */
export async function slide(page, name, from, to) {
    const shares = [from, to].map((share) => [share, 0.5]);
    await drag(page, await pointsOn(slider(page, name), shares));
}

/** Sets a slider that is below `value` exactly, by the keyboard. */
export async function raiseTo(page, name, value) {
    const control = slider(page, name);
    for (let now = Number(await control.getAttribute('aria-valuenow')); now < value; now++) {
        await control.press('ArrowRight');
        await expect(control).toHaveAttribute('aria-valuenow', String(now + 1));
    }
}

/** What the stage shows, with its transparency. */
export async function shownPicture(page) {
    const url = await stage(page)
        .locator('canvas')
        .evaluate(async (canvas) => {
            for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
            return canvas.toDataURL();
        });
    return readPicture(Buffer.from(url.split(',')[1], 'base64'));
}
