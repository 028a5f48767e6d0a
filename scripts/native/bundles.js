import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { missingGlobals } from './globals';
import { ROOT, run, runExpo } from './shell';

const PLATFORMS = { android: { models: 1 }, ios: { models: 0 } };

const BROWSER_ONLY =
    /\.(web|worker)\.\w+$|\.(wasm|woff2)$|\/(react-native-web|react-dom|canvaskit-wasm|idb-keyval|onnxruntime-web|@jsquash|@mediapipe|twemoji-colr-font)\/|\/encode\/wasm\//;
const TEST_ONLY = /__mocks__|\.test\.js$|^\/(testing|e2e|scripts)\//;
const MODEL = /\.(onnx|bin|tflite)$/;
const FONT = /\.(ttf|otf)$/;

// React Native ships Hermes's compiler for these computers only.
const HERMESC = {
    'linux x64': 'linux64-bin',
    'darwin x64': 'osx-bin',
    'darwin arm64': 'osx-bin',
}[`${process.platform} ${process.arch}`];

const expectNone = (found, what) => assert(found.length === 0, [what, ...found].join('\n  '));

function checkContents(platform, { sources, sourcesContent }) {
    const having = (pattern) => sources.filter((source) => pattern.test(source));
    assert(having(/^\/src\/api\/whatsAppModule\.js$/).length, 'The bundle is not the whole app');
    expectNone(having(BROWSER_ONLY), `Browser code in the ${platform} bundle:`);
    expectNone(having(TEST_ONLY), `Test code in the ${platform} bundle:`);
    assert.equal(having(MODEL).length, PLATFORMS[platform].models, `Models: ${having(MODEL)}`);

    // Any other font was brought in by a package's index, or by a library for its own use.
    const ownCode = sourcesContent.filter((_, at) => !sources[at].includes('node_modules')).join();
    const isAskedFor = (font) => ownCode.includes(path.parse(font).name);
    expectNone(
        having(FONT).filter((font) => !isAskedFor(font)),
        `Unused fonts in the ${platform} build:`,
    );
    return `${sources.length} modules, ${having(FONT).length} fonts, ${having(MODEL).length} model`;
}

async function checkBundle(platform, folder) {
    const name = readdirSync(folder).find((file) => file.endsWith('.js'));
    const bundle = path.join(folder, name);
    const sourceMap = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    const contents = checkContents(platform, sourceMap);
    expectNone(
        missingGlobals(readFileSync(bundle, 'utf8'), sourceMap),
        `Globals that ${platform} lacks:`,
    );
    if (!HERMESC) return `${platform}: ${contents}; not compiled, for want of Hermes here`;
    const hermesc = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC, 'hermesc');
    await run(hermesc, ['-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
    return `${platform}: ${contents}; compiles with Hermes`;
}

export async function checkBundles(scratch) {
    const platforms = Object.keys(PLATFORMS);
    await runExpo([
        'export',
        ...platforms.flatMap((platform) => ['--platform', platform]),
        ...['--no-bytecode', '--source-maps', '--output-dir', scratch],
    ]);
    const folderOf = (platform) => path.join(scratch, '_expo/static/js', platform);
    const lines = await Promise.all(platforms.map((each) => checkBundle(each, folderOf(each))));
    return lines.join('\n');
}
