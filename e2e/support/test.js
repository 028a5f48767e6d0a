import { test as base, expect } from '@playwright/test';

/** Every browser test also fails on an uncaught error or a request to another origin. */
export const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    faults: async ({}, run) => run([]),
    context: async ({ context, baseURL, faults }, run) => {
        context.on('weberror', (event) => faults.push(event.error().message));
        context.on('request', (request) => {
            const url = request.url();
            if (url.startsWith('http') && !url.startsWith(baseURL)) faults.push(`Fetched ${url}`);
        });
        // A development server would reload the page under the test.
        await context.routeWebSocket(/./, () => {});
        await run(context);
        expect(faults).toEqual([]);
    },
});

export { expect };
