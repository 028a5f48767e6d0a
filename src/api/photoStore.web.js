import { readHeader } from '../photo/intake/header';
import {
    damagedPhoto,
    JPEG_QUALITY,
    refuseOversize,
    storedExtension,
    storedSize,
    unreadablePhoto,
} from '../photo/intake/limits';
import { rewriteInSrgb } from '../photo/intake/srgb';
import files from './files';
import graphics from './graphics';

const EVERY_BROWSER_READS = ['jpg', 'png', 'webp', 'gif', 'bmp'];
const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png' };

async function decode(bytes, { format, cmyk }) {
    // Chromium gives a CMYK photo a purple cast. Skia applies the file's profile.
    const rgb = cmyk ? rewriteInSrgb(await graphics.load(), bytes, 'png').bytes : bytes;
    try {
        return await createImageBitmap(new Blob([rgb]));
    } catch {
        if (EVERY_BROWSER_READS.includes(format)) throw damagedPhoto();
        throw unreadablePhoto(
            `This browser can't read ${format.toUpperCase()} files. Save it as JPEG or PNG first.`,
        );
    }
}

async function encode(bitmap, { width, height }, extension) {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const type = MIME_TYPES[extension];
    const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY / 100 });
    return new Uint8Array(await blob.arrayBuffer());
}

const photoStore = {
    keep: async (asset) => {
        URL.revokeObjectURL(asset.uri);
        const picked = new Uint8Array(await asset.file.arrayBuffer());
        const header = readHeader(picked);
        refuseOversize(header);
        const bitmap = await decode(picked, header);
        const size = storedSize(bitmap);
        const extension = storedExtension(header.format);
        const bytes = await encode(bitmap, size, extension);
        return { sourceUri: await files.write(extension, bytes), ...size };
    },
};

export default photoStore;
