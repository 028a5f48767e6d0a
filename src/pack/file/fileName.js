import { cutToUnits } from '../../utilities/text';

// A unit is at most three bytes of UTF-8, and file systems allow 255.
const MAX_UNITS = 60;
// Refused by some file system, special in a file URL, or able to disguise the extension.
const UNSAFE = /[\p{Cc}\p{Cs}\p{Bidi_Control}\s"#%*/:<>?[\\\]^`{|}]+/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;

/** A file name that reads like `name` and that Android, iOS, Windows and macOS all accept. */
export function safeFileName(name, extension) {
    const plain = name.replace(UNSAFE, ' ').replace(/^[ .]+/, '');
    const stem = cutToUnits(plain, MAX_UNITS).replace(/[ .]+$/, '');
    return `${stem.replace(WINDOWS_DEVICE, '$1_') || 'Stickers'}.${extension}`;
}
