// All that can be checked for phones without their SDKs: npm run check:native [-- NAME...]
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundles } from './bundles';
import { checkProjects } from './projects';
import { checkProvider } from './provider';
import { run } from './shell';
import { checkSyntax } from './syntax';

const ENCODER_CHECK = ['-r', './scripts/register.js', 'modules/webp-encoder/check.js'];

// Each is given an empty folder, and resolves to what it found to be so.
const CHECKS = {
    syntax: checkSyntax,
    provider: checkProvider,
    encoder: () => run(process.execPath, ENCODER_CHECK),
    projects: checkProjects,
    bundles: checkBundles,
};

async function passes(name) {
    const scratch = mkdtempSync(path.join(tmpdir(), `check-${name}-`));
    const report = (verdict, text) =>
        console.log(`${verdict} ${name}\n${text.trim().replace(/^/gm, '     ')}`);
    try {
        report('PASS', await CHECKS[name](scratch));
        return true;
    } catch (error) {
        report('FAIL', error.message);
        return false;
    } finally {
        rmSync(scratch, { recursive: true });
    }
}

async function main(names) {
    if (!names.every((name) => Object.hasOwn(CHECKS, name))) {
        console.error(`The checks are: ${Object.keys(CHECKS).join(', ')}.`);
        process.exit(2);
    }
    for (const name of names.length > 0 ? names : Object.keys(CHECKS)) {
        if (!(await passes(name))) process.exitCode = 1;
    }
}

main(process.argv.slice(2));
