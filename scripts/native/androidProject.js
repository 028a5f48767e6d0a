import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { moduleSources } from './shell';

// docs/phones.md gives the reason for each.
const RELEASE_PERMISSIONS = [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'READ_EXTERNAL_STORAGE up to API 32',
    'WRITE_EXTERNAL_STORAGE up to API 32',
];

// ML Kit comes from Maven, so its manifests are not here to read.
const ML_KIT_MANIFEST = {
    'uses-permission': ['INTERNET', 'ACCESS_NETWORK_STATE'].map((name) => ({
        $: { 'android:name': `android.permission.${name}` },
    })),
};

/** A Gradle project's manifests for one build type, the one that gives way first. */
async function manifestsOf(project, buildType) {
    const files = ['main', buildType]
        .map((sourceSet) => path.join(project, 'src', sourceSet, 'AndroidManifest.xml'))
        .filter(existsSync);
    const documents = await Promise.all(files.map((file) => XML.readXMLAsync({ path: file })));
    return documents.map((document) => document.manifest);
}

/** As Gradle's merger does: a later manifest replaces or removes what an earlier one asks for. */
function mergedPermissions(manifests) {
    const merged = new Map();
    for (const { $ } of manifests.flatMap((manifest) => manifest['uses-permission'] ?? [])) {
        const name = $['android:name'].replace('android.permission.', '');
        const lastApi = $['android:maxSdkVersion'];
        if ($['tools:node'] === 'remove') merged.delete(name);
        else merged.set(name, lastApi ? `${name} up to API ${lastApi}` : name);
    }
    return [...merged.values()].sort();
}

function checkProviderDeclared(manifests) {
    const { $: provider } = manifests
        .flatMap((manifest) => manifest.application?.[0].provider ?? [])
        .find(({ $ }) => $['android:readPermission'] === 'com.whatsapp.sticker.READ');
    assert.equal(provider['android:authorities'], '${applicationId}.stickercontentprovider');
    assert.equal(provider['android:exported'], 'true');
    assert.equal(provider['android:enabled'], 'true');
    const [source] = moduleSources(`${provider['android:name'].replaceAll('.', path.sep)}.kt`);
    assert(source, `${provider['android:name']} has no source file`);
    assert.match(readFileSync(source, 'utf8'), /packageName}\.stickercontentprovider"/);

    const visible = manifests
        .flatMap((manifest) => manifest.queries ?? [])
        .flatMap((queries) => queries.package ?? [])
        .map(({ $ }) => $['android:name']);
    for (const app of ['com.whatsapp', 'com.whatsapp.w4b']) {
        assert(visible.includes(app), `<queries> lacks ${app}`);
    }
}

/** Resolves to the permissions of a release build. */
export async function checkAndroidProject(folder, { modules, dependencies }) {
    const projects = [
        ...modules.flatMap((module) => module.projects.map((project) => project.sourceDir)),
        ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
        path.join(folder, 'app'),
    ];
    const manifestsFor = async (buildType) => [
        ML_KIT_MANIFEST,
        ...(await Promise.all(projects.map((project) => manifestsOf(project, buildType)))).flat(),
    ];
    const release = await manifestsFor('release');
    assert.deepEqual(mergedPermissions(release), RELEASE_PERMISSIONS);
    const debug = mergedPermissions(await manifestsFor('debug'));
    assert(debug.includes('INTERNET'), 'A development build could not reach Metro');
    checkProviderDeclared(release);

    const [main] = await manifestsOf(path.join(folder, 'app'), 'release');
    assert.equal(main.application[0].$['android:allowBackup'], 'false', 'Cloud backup is on');
    const textOf = (file) => readFileSync(path.join(folder, file), 'utf8');
    assert.match(textOf('gradle.properties'), /^AsyncStorage_db_size_in_MB=\d{3}/m);
    assert.match(textOf('app/build.gradle'), /applicationId '(?!com\.whatsapp)/);
    return RELEASE_PERMISSIONS;
}
