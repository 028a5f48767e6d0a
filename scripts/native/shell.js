import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.join(__dirname, '../..');
export const MODULES = path.join(ROOT, 'modules');

// Tools come from .ci/install-native-tools, or else from PATH.
const TOOLS = path.join(ROOT, '.cache/native-tools');
const toolSettings = existsSync(TOOLS)
    ? {
          CONDA_PREFIX: TOOLS,
          JAVA_HOME: path.join(TOOLS, 'lib/jvm'),
          PATH: [path.join(TOOLS, 'bin'), process.env.PATH].join(path.delimiter),
      }
    : {};

/** Resolves to what the command prints, and rejects with it if the command fails. */
export function run(command, args, { cwd = ROOT } = {}) {
    const options = { cwd, env: { ...process.env, ...toolSettings }, maxBuffer: 1 << 28 };
    return new Promise((resolve, reject) => {
        execFile(command, args, options, (error, output) => {
            if (!error) resolve(output);
            else if (error.code !== 'ENOENT') reject(new Error(`${error.message}\n${output}`));
            else reject(new Error(`${command} is not installed. See docs/phones.md.`));
        });
    });
}

export const runExpo = (args, options) =>
    run(process.execPath, [path.join(ROOT, 'scripts/expo.js'), ...args], options);

/** The modules' own sources with this ending, without what a phone build leaves beside them. */
export const moduleSources = (ending) =>
    readdirSync(MODULES, { recursive: true })
        .filter((file) => file.endsWith(ending) && !/android[/\\](build|\.cxx)[/\\]/.test(file))
        .map((file) => path.join(MODULES, file));
