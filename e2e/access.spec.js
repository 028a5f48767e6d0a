import { expectAccessible } from './support/access';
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
import { test } from './support/test';

const SIZES = [
    { width: 360, height: 640 },
    { width: 820, height: 1180 },
];

for (const size of SIZES) {
    test(`every screen is accessible at ${size.width}×${size.height}`, async ({ page }) => {
        test.slow();
        /** Checks what a button opens, then closes it with another. */
        async function visit(opener, closer) {
            await button(page, opener).first().click();
            await button(page, closer).waitFor();
            await expectAccessible(page, opener);
            await button(page, closer).click();
        }

        await page.setViewportSize(size);
        await openApp(page);
        await expectAccessible(page, 'No packs');
        await visit('About', 'Back');
        await visit('New pack', 'Close');
        await createPack(page, 'Cats');
        await expectAccessible(page, 'Empty pack');
        await visit('Many at once', 'Back');

        await startSticker(page, 'Hi 😀');
        await visit('More colours', 'Close');
        await visit('Back', 'Keep editing');
        for (const name of ['Text', 'Photo', 'Background', 'Animation']) {
            await tab(page, name).click();
            await expectAccessible(page, name);
        }
        await saveSticker(page);

        await addPhrases(page, ['Yes', 'No']);
        await tiles(page).last().waitFor();
        await expectAccessible(page, 'Pack detail');
        await visit('Tray icon', 'Close');
        await visit('Add to WhatsApp', 'Close');
        await visit('Sticker 2 Yes', 'Move to pack');
        await expectAccessible(page, 'Move to pack');
        await button(page, 'Close').click();
        await visit('Sticker 2 Yes', 'Delete');
        await button(page, 'Undo').waitFor();
        await expectAccessible(page, 'Undo');
        await button(page, 'Back').click();
        await expectAccessible(page, 'Packs');
    });
}
