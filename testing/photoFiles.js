import sharp from 'sharp';

// Photo files of every kind, all showing the same picture when opened rightly.

/** Top left, top right, bottom left, bottom right. The first two dull if a profile is ignored. */
export const QUARTERS = [
    [220, 40, 40],
    [40, 170, 70],
    [50, 80, 200],
    [240, 220, 130],
];

const RAW = { width: 2, height: 2, channels: 3 };

/** The picture as a sharp pipeline, at any size. */
export const quartered = (width = 120, height = 80, colors = QUARTERS) =>
    sharp(Buffer.from(colors.flat()), { raw: RAW }).resize(width, height, {
        fit: 'fill',
        kernel: 'nearest',
    });

// Where each quarter lies in the stored pixels, for EXIF orientations 1 to 8.
const STORED_ORDERS = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

/** A JPEG with a place in its metadata, upright at `width` by `height` once `orientation` is obeyed. */
export function orientedJpeg(orientation, width = 120, height = 80) {
    const colors = [...STORED_ORDERS[orientation - 1]].map((quarter) => QUARTERS[quarter]);
    const stored = orientation > 4 ? [height, width] : [width, height];
    return quartered(...stored, colors)
        .withMetadata({ orientation })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
        .jpeg({ quality: 95 })
        .toBuffer();
}

export const cmykJpeg = () =>
    quartered().withIccProfile('cmyk').toColourspace('cmyk').jpeg({ quality: 95 }).toBuffer();

/** A small JPEG whose header claims another size. */
export async function jpegClaiming(width, height) {
    const bytes = await quartered().jpeg().toBuffer();
    const frameHeader = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(height, frameHeader + 5);
    bytes.writeUInt16BE(width, frameHeader + 7);
    return bytes;
}

/** The colour in the middle of each quarter. `ignoreIcc` reads the numbers as they are stored. */
export async function quartersOf(bytes, options = { ignoreIcc: true }) {
    const { data, info } = await sharp(bytes, options).raw().toBuffer({ resolveWithObject: true });
    const at = (across, down) => {
        const pixel = Math.floor(down * info.height) * info.width + Math.floor(across * info.width);
        return [...data.subarray(pixel * info.channels, pixel * info.channels + 3)];
    };
    return [at(0.25, 0.25), at(0.75, 0.25), at(0.25, 0.75), at(0.75, 0.75)];
}

/** The largest difference, in levels of 255, between the file's quarters and `expected`. */
export async function colorError(bytes, expected = QUARTERS) {
    const levels = expected.flat();
    const found = (await quartersOf(bytes)).flat();
    return Math.max(...found.map((level, index) => Math.abs(level - levels[index])));
}
