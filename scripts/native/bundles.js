import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { missingGlobals } from './globals';
import { ROOT, run, runExpo } from './shell';

// Android carries the cut-out model. iOS has Vision's.
const MODELS_ON = { android: 1, ios: 0 };
const NATIVE_CALLERS = ['/src/api/whatsAppModule.js', '/src/api/frameEncoder.js'];

const OWN_BROWSER_CODE = /^\/src\/.*(\.web\.js|\.worker\.js|\/wasm\/.*)$/;
const BROWSER_PACKAGE =
    /\.(wasm|woff2)$|\/(react-native-web|react-dom|canvaskit-wasm|idb-keyval|onnxruntime-web|@jsquash|@mediapipe|twemoji-colr-font)\//;
const TEST_ONLY = /__mocks__|\.test\.js$|^\/(testing|e2e|scripts)\//;
const MODEL = /\.(onnx|bin|tflite)$/;
const FONT = /\.(ttf|otf)$/;

// React Native ships Hermes's compiler for these computers only.
const HERMESC = {
    'linux x64': 'linux64-bin',
    'darwin x64': 'osx-bin',
    'darwin arm64': 'osx-bin',
}[`${process.platform} ${process.arch}`];

/** What the build should not hold, or should and does not. */
function problemsOf(platform, code, sourceMap) {
    const { sources, sourcesContent } = sourceMap;
    const having = (pattern) => sources.filter((source) => pattern.test(source));
    // A font that our code does not name came with a package's index, or for a library's own use.
    const ownCode = sourcesContent.filter((_, at) => !sources[at].includes('node_modules')).join();
    const models = having(MODEL);
    const found = {
        missing: NATIVE_CALLERS.filter((source) => !sources.includes(source)),
        'browser code': [...having(OWN_BROWSER_CODE), ...having(BROWSER_PACKAGE)],
        'test code': having(TEST_ONLY),
        'unused font': having(FONT).filter((font) => !ownCode.includes(path.parse(font).name)),
        'wrong models': models.length === MODELS_ON[platform] ? [] : [`[${models}]`],
        'global that phones lack': missingGlobals(code, sourceMap),
    };
    return Object.entries(found).flatMap(([kind, items]) =>
        items.map((item) => `${platform}: ${kind}: ${item}`),
    );
}

async function checkBundle(platform, folder) {
    const name = readdirSync(folder).find((file) => file.endsWith('.js'));
    const bundle = path.join(folder, name);
    const sourceMap = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    const problems = problemsOf(platform, readFileSync(bundle, 'utf8'), sourceMap);
    assert(problems.length === 0, problems.join('\n'));

    const contents = `${sourceMap.sources.length} modules with nothing out of place`;
    if (!HERMESC) return `${platform}: ${contents}; not compiled, for want of Hermes here`;
    const hermesc = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC, 'hermesc');
    await run(hermesc, ['-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
    return `${platform}: ${contents}; compiles with Hermes`;
}

export async function checkBundles(scratch) {
    const platforms = Object.keys(MODELS_ON);
    await runExpo([
        'export',
        ...platforms.flatMap((platform) => ['--platform', platform]),
        ...['--no-bytecode', '--source-maps', '--output-dir', scratch],
    ]);
    const folderOf = (platform) => path.join(scratch, '_expo/static/js', platform);
    const lines = await Promise.all(platforms.map((each) => checkBundle(each, folderOf(each))));
    return lines.join('\n');
}
