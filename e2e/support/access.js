import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './test';

const CONTROLS = ':is(button, input, textarea, [role=button], [role=tab], [role=slider]):visible';

/** No finding by axe, no control under 44 px, and nothing that makes the page scroll sideways. */
export async function expectAccessible(page, screen) {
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
    expect.soft([...findings, ...small, ...(tooWide ? ['too wide'] : [])], screen).toEqual([]);
}
