import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './test';

const CONTROLS = ':is(button, input, textarea, [role=button], [role=tab], [role=slider]):visible';

/** What axe finds, controls under 44 px, and whether the page scrolls sideways. */
async function faultsOf(page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const findings = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    const small = await page
        .locator(CONTROLS)
        .evaluateAll((controls) =>
            controls
                .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
                .map((control) => `too small: ${control.ariaLabel ?? control.textContent}`),
        );
    const tooWide = await page.evaluate(() => document.body.scrollWidth > window.innerWidth);
    return [...findings, ...small, ...(tooWide ? ['too wide'] : [])];
}

export async function expectAccessible(page, screen) {
    // Text that is still fading in is short of contrast for a moment, so it gets a second look.
    const first = await faultsOf(page);
    expect.soft(first.length > 0 ? await faultsOf(page) : first, screen).toEqual([]);
}
