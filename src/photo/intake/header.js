import { imageMeta } from 'image-meta';
import { unreadablePhoto } from './limits';

const isFrameHeader = (marker) => marker >= 0xc0 && marker <= 0xc2;

/** Whether a JPEG has four inks, as its frame header says. */
function isCmyk(bytes) {
    let at = 2;
    while (bytes[at] === 0xff && !isFrameHeader(bytes[at + 1])) {
        at += 2 + bytes[at + 2] * 256 + bytes[at + 3];
    }
    return bytes[at] === 0xff && bytes[at + 9] === 4;
}

/** `{ format, width, height, cmyk }` of an image file, without decoding it. */
export function readHeader(bytes) {
    if (bytes.length === 0) throw unreadablePhoto('The file is empty. Choose another photo.');
    try {
        const { type, width, height } = imageMeta(bytes);
        return { format: type, width, height, cmyk: type === 'jpg' && isCmyk(bytes) };
    } catch {
        throw unreadablePhoto('The file is damaged, or is not a photo. Choose another.');
    }
}
