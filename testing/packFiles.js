import { readFileSync } from 'node:fs';
import path from 'node:path';
import JSZip from 'jszip';
import { zipFiles } from '../src/pack/file/archive';

/** Exported by release 1.0. Every later release must open it, so it is never made again. */
export const FIRST_RELEASE_PACK = new Uint8Array(
    readFileSync(path.join(__dirname, 'fixtures/pack-v1.zip')),
);

/** Bytes as the picker gives them. */
export const asFile = (bytes) => ({ size: bytes.length, read: async () => bytes });

/** `{ name: bytes }` for each file in a zip. */
export async function unzip(bytes) {
    const entries = Object.values((await JSZip.loadAsync(bytes)).files);
    const read = async (entry) => [entry.name, await entry.async('nodebuffer')];
    return Object.fromEntries(await Promise.all(entries.map(read)));
}

/** That pack zipped again, after `change(manifest, files)` has changed either in place. */
export async function changedPack(change) {
    const { 'manifest.json': text, ...files } = await unzip(FIRST_RELEASE_PACK);
    const manifest = JSON.parse(text);
    change(manifest, files);
    return zipFiles({ 'manifest.json': JSON.stringify(manifest), ...files });
}
