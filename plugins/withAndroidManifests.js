const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Development builds need these for Metro and its overlay, which rules out `blockedPermissions`.
const DEVELOPMENT_ONLY = ['INTERNET', 'SYSTEM_ALERT_WINDOW'];

/** Gradle merges src/release last, so its removals also undo what libraries ask for. */
const withReleaseManifest = (config) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/release');
            const manifest = {
                $: {
                    'xmlns:android': 'http://schemas.android.com/apk/res/android',
                    'xmlns:tools': 'http://schemas.android.com/tools',
                },
                'uses-permission': DEVELOPMENT_ONLY.map((name) => ({
                    $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
                })),
            };
            await fs.mkdir(folder, { recursive: true });
            const file = path.join(folder, 'AndroidManifest.xml');
            await AndroidConfig.Manifest.writeAndroidManifestAsync(file, { manifest });
            return mod;
        },
    ]);

const withMainManifest = (config) =>
    withAndroidManifest(config, (mod) => {
        // The camera permission alone would hide the app in stores from devices without a camera.
        mod.modResults.manifest['uses-feature'] = [
            { $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' } },
        ];
        // The interface is English. Mirrored, the editors' canvas coordinates would be wrong.
        Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
            'android:supportsRtl': 'false',
            'tools:replace': 'android:supportsRtl',
        });
        return mod;
    });

module.exports = (config) => withReleaseManifest(withMainManifest(config));
