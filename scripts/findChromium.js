const { existsSync } = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

exports.findChromium = () => {
    const found =
        process.env.CHROMIUM_PATH ??
        process.env.PATH.split(path.delimiter)
            .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
            .find(existsSync);
    if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    return found;
};
