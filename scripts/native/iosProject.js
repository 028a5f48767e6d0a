import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

// The last is the development launcher's, which a release build strips.
const USAGE_TEXTS = ['Camera', 'PhotoLibrary', 'LocalNetwork'];

export function checkIosProject(folder, { configuration }) {
    const file = IOSConfig.Paths.getInfoPlistPath(path.dirname(folder));
    const info = plist.parse(readFileSync(file, 'utf8'));
    assert(info.LSApplicationQueriesSchemes?.includes('whatsapp'), 'WhatsApp could not be found');
    assert.equal(info.RCTAsyncStorageExcludeFromBackup, false, 'A restore would lose the packs');
    assert.deepEqual(
        Object.keys(info)
            .filter((key) => key.endsWith('UsageDescription'))
            .sort(),
        USAGE_TEXTS.map((kind) => `NS${kind}UsageDescription`).sort(),
    );
    assert(
        configuration?.buildFromSource?.includes('react-native-skia'),
        "A precompiled Skia would keep libwebp's encoder to itself",
    );
}
