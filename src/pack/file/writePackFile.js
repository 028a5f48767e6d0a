import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { redactForExport } from '../../photo/redact';
import { scoped } from '../../photo/skia';
import { designOf } from '../../sticker/record';
import { AppError } from '../../utilities/errors';
import { createPacer } from '../../utilities/pacer';
import { zipFiles } from './archive';
import { FORMAT_VERSION, MANIFEST_NAME } from './format';

const TRAY_NAME = 'tray.png';
const BESIDE_DESIGN = ['emojis', 'fileBytes', 'status', 'createdAt', 'updatedAt'];
const PHOTOS_SHARE = 0.9;

async function redact({ Skia, readFile }, layer) {
    const sourceBytes = await readFile(layer.sourceUri);
    const maskBytes = layer.maskUri && (await readFile(layer.maskUri));
    return scoped((own) => {
        function decode(bytes) {
            const image = Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(bytes)));
            if (!image) throw new AppError('unreadableImage', "Couldn't read this picture");
            return own(image);
        }
        const images = { source: decode(sourceBytes), mask: maskBytes && decode(maskBytes) };
        return redactForExport(Skia, layer, images);
    });
}

/** The pack as a zip, which holds no more of a photo than its sticker shows. */
export async function writePackFile(platform, { pack, stickers }, { onProgress, signal } = {}) {
    const pace = createPacer(signal);
    const assets = {};
    const entries = [];
    for (const [index, sticker] of stickers.entries()) {
        await pace();
        const entry = { ...designOf(sticker), ...pick(sticker, BESIDE_DESIGN) };
        if (sticker.photo) {
            const { layer, sourcePng } = await redact(platform, sticker.photo);
            const sourceAsset = `photo-${index + 1}.png`;
            assets[sourceAsset] = sourcePng;
            entry.photo = { sourceAsset, ...omit(layer, 'sourceUri', 'processedUri', 'maskUri') };
        }
        entries.push(entry);
        onProgress?.((PHOTOS_SHARE * (index + 1)) / stickers.length);
    }

    let tray = null;
    if (pack.trayImageUri) {
        assets[TRAY_NAME] = await platform.readFile(pack.trayImageUri);
        tray = { asset: TRAY_NAME };
    } else if (pack.trayStickerId) {
        tray = { index: stickers.findIndex(({ id }) => id === pack.trayStickerId) };
    }

    const { name, author } = pack;
    const manifest = { formatVersion: FORMAT_VERSION, name, author, tray, stickers: entries };
    const text = JSON.stringify(manifest, null, 2);
    const bytes = await zipFiles({ [MANIFEST_NAME]: text, ...assets }, signal);
    onProgress?.(1);
    return bytes;
}
