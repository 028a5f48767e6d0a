const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/findChromium');

const PORT = 4173;

module.exports = defineConfig({
    testDir: 'e2e',
    timeout: 120000,
    expect: { timeout: 30000 },
    fullyParallel: true,
    workers: 2,
    reporter: 'list',
    use: {
        baseURL: process.env.APP_URL ?? `http://127.0.0.1:${PORT}`,
        viewport: { width: 390, height: 844 },
        actionTimeout: 30000,
        launchOptions: { executablePath: findChromium() },
    },
    webServer: process.env.APP_URL
        ? undefined
        : { command: `sirv dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
});
