import uniq from 'lodash/uniq';
import { openArchive } from './archive';
import { invalidPack, MANIFEST_NAME, megabytes, PACK_FILE_LIMITS } from './format';
import { parseManifest } from './manifest';
import { measurePng } from './png';

/** Zipping a pack again often wraps it in a folder. Whatever else that adds is never read. */
function folderOfManifest(names) {
    if (names.includes(MANIFEST_NAME)) return '';
    const found = names.filter((name) => name.endsWith(`/${MANIFEST_NAME}`));
    if (found.length === 0) throw invalidPack(`The zip has no ${MANIFEST_NAME}.`);
    if (found.length > 1) throw invalidPack('The zip holds several packs. Zip each by itself.');
    return found[0].slice(0, -MANIFEST_NAME.length);
}

async function readImage(archive, name) {
    const { imageBytes, imageSide } = PACK_FILE_LIMITS;
    const png = await archive.read(name, imageBytes);
    const size = measurePng(png);
    if (!size) throw invalidPack(`${name} is not a whole PNG image.`);
    if (Math.max(size.width, size.height) > imageSide) {
        throw invalidPack(`${name} is more than ${imageSide} pixels wide or high.`);
    }
    return { png, ...size };
}

function withImage({ sourceAsset, ...layer }, images, index) {
    const { png, width, height } = images.get(sourceAsset);
    const { x, y, w, h } = layer.crop;
    if (x < 0 || y < 0 || x + w > width || y + h > height) {
        throw invalidPack(`Sticker ${index + 1}, photo.crop: reaches outside ${sourceAsset}`);
    }
    return { layer, png };
}

/**
 * Checks a whole `{ size, read() }` file, and resolves to `{ name, author, tray, stickers }`.
 * A sticker's `photo` is `{ layer, png }`, and `tray` is `{ index }`, `{ png }` or null: no name
 * from the zip is passed on.
 */
export async function readPackFile(file, { onProgress, signal } = {}) {
    const { archiveBytes, manifestBytes } = PACK_FILE_LIMITS;
    if (file.size > archiveBytes) {
        throw invalidPack(`It is larger than ${megabytes(archiveBytes)}.`);
    }
    const archive = await openArchive(await file.read(), signal);
    const folder = folderOfManifest(archive.names);
    const manifest = parseManifest(await archive.read(folder + MANIFEST_NAME, manifestBytes));

    const { name, author, tray, stickers } = manifest;
    const named = [tray?.asset, ...stickers.map(({ photo }) => photo?.sourceAsset)];
    const assets = uniq(named.filter(Boolean));
    const images = new Map();
    for (const asset of assets) {
        images.set(asset, await readImage(archive, folder + asset));
        onProgress?.(images.size / assets.length);
    }

    return {
        name,
        author,
        tray: tray?.asset ? { png: images.get(tray.asset).png } : tray,
        stickers: stickers.map((sticker, index) => ({
            ...sticker,
            photo: sticker.photo && withImage(sticker.photo, images, index),
        })),
    };
}
