import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { checkAndroidProject } from './androidProject';
import { checkIosProject } from './iosProject';
import { MODULES, moduleSources, ROOT, run, runExpo } from './shell';

const ML_KIT = '@react-native-ml-kit/face-detection';

async function autolinked(platform) {
    const ask = async (command) => {
        const cli = require.resolve('expo/bin/autolinking');
        return JSON.parse(await run(process.execPath, [cli, command, '-p', platform, '--json']));
    };
    const [expo, { dependencies }] = await Promise.all([
        ask('resolve'),
        ask('react-native-config'),
    ]);
    assert(dependencies[ML_KIT]?.platforms[platform], `ML Kit is not linked on ${platform}`);
    return { ...expo, dependencies };
}

/** A module that is misnamed anywhere builds, or is skipped, and fails only on the phone. */
function checkOwnModules(android, ios) {
    const textOf = (folder, ending) =>
        moduleSources(ending)
            .filter((file) => file.startsWith(path.join(MODULES, folder)))
            .map((file) => readFileSync(file, 'utf8'))
            .join('\n');
    const api = path.join(ROOT, 'src/api');
    const callers = readdirSync(api)
        .filter((file) => file.endsWith('.js'))
        .map((file) => readFileSync(path.join(api, file), 'utf8'))
        .join('\n');

    for (const folder of readdirSync(MODULES)) {
        const [kotlin, swift] = [textOf(folder, '.kt'), textOf(folder, '.swift')];
        const [onAndroid, onIos] = [android, ios].map(({ modules }) =>
            modules.find((module) => module.packageName === folder),
        );
        assert(onAndroid && onIos?.pods.length === 1, `${folder} is not linked on both phones`);

        const [, inPackage, className] =
            onAndroid.projects[0].modules[0].classifier.match(/(.*)\.(\w+)/);
        const name = kotlin.match(/\bName\("(\w+)"\)/)[1];
        for (const [text, wanted] of [
            [kotlin, `package ${inPackage}\n`],
            [kotlin, `class ${className} : Module()`],
            [swift, `class ${onIos.modules[0].class}: Module`],
            [swift, `Name("${name}")`],
            [textOf(folder, '.podspec'), `'${onIos.pods[0].podName}'`],
            [callers, `requireNativeModule('${name}')`],
        ]) {
            assert(text.includes(wanted), `${folder}: nothing says ${wanted}`);
        }
    }
}

export async function checkProjects(scratch) {
    // Prebuild works on a copy, since it rewrites package.json and any android/ and ios/.
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
        cpSync(path.join(ROOT, name), path.join(scratch, name), { recursive: true });
    }
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'));
    await runExpo(['prebuild', '--no-install'], { cwd: scratch });

    const [android, ios] = await Promise.all([autolinked('android'), autolinked('ios')]);
    checkOwnModules(android, ios);
    const permissions = await checkAndroidProject(path.join(scratch, 'android'), android);
    checkIosProject(path.join(scratch, 'ios'), ios);
    return [
        `Both projects prebuild, with ${readdirSync(MODULES).join(', ')} and ML Kit linked`,
        'The manifest and Info.plist hold what WhatsApp needs',
        `An Android release asks for ${permissions.join(', ')}`,
    ].join('\n');
}
