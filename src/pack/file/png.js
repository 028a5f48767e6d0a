import { buf as crc32 } from 'crc-32';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const IHDR = 0x49484452;
const IEND = 0x49454e44;
// Each chunk is its length, its type, its data and a checksum of type and data.
const CHUNK_FRAME = 12;

/**
 * The size of a whole, undamaged PNG, or null. Nothing is decoded: Skia would first allocate
 * whatever size the file claims, and it draws a cut-off file without complaint.
 */
export function measurePng(bytes) {
    if (!SIGNATURE.every((byte, at) => bytes[at] === byte)) return null;
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    let size = null;
    for (let at = SIGNATURE.length; at + CHUNK_FRAME <= bytes.length;) {
        const length = view.getUint32(at);
        const type = view.getUint32(at + 4);
        const end = at + CHUNK_FRAME + length;
        if (end > bytes.length) return null;
        if (crc32(bytes.subarray(at + 4, end - 4)) !== view.getInt32(end - 4)) return null;
        if (type === IEND) return size;
        if (!size) {
            if (type !== IHDR || length < 8) return null;
            size = { width: view.getUint32(at + 8), height: view.getUint32(at + 12) };
        }
        at = end;
    }
    return null;
}
