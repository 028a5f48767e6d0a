import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { writeEntry } from '../../src/pack/whatsApp/androidIndex';
import { awkwardSnapshot, PACK_COLUMNS, STICKER_COLUMNS } from '../../testing/whatsAppContract';
import { moduleSources, ROOT, run } from './shell';

function writeAll(folder, contents) {
    mkdirSync(folder, { recursive: true });
    for (const [name, text] of Object.entries(contents)) {
        writeFileSync(path.join(folder, name), text);
    }
}

/** The folder that the app really keeps its files in, which the Kotlin must agree with. */
function appFolder() {
    const source = readFileSync(path.join(ROOT, 'src/api/files.js'), 'utf8');
    const [, name] = source.match(/Paths\.document, '(\w+)'/) ?? [];
    assert(name, 'src/api/files.js no longer names a folder under Paths.document');
    return name;
}

export async function checkProvider(scratch) {
    const [filesDir, inputs, classes] = ['files', 'inputs', 'classes'].map((name) =>
        path.join(scratch, name),
    );
    const stored = ['tray.png', 'one.webp', 'two.webp', 'photo.png'];
    writeAll(path.join(filesDir, appFolder()), Object.fromEntries(stored.map((n) => [n, n])));

    const snapshot = awkwardSnapshot();
    const edited = { ...snapshot, version: 8, stickers: Array(30).fill(snapshot.stickers[0]) };
    writeAll(inputs, {
        first: writeEntry({ snapshot, retired: [] }),
        second: writeEntry({ snapshot: edited, retired: ['two.webp'] }),
        name: snapshot.name,
        publisher: snapshot.publisher,
        packColumns: PACK_COLUMNS.join('\n'),
        stickerColumns: STICKER_COLUMNS.join('\n'),
    });

    const sources = [...moduleSources('ServedPacks.kt'), path.join(__dirname, 'ProviderTest.kt')];
    await run('kotlinc', ['-Werror', ...sources, '-d', classes]);
    await run('kotlin', ['-classpath', classes, 'ProviderTestKt', filesDir, inputs]);
    return "The provider's Kotlin serves the index that JavaScript wrote, whole, and nothing else";
}
