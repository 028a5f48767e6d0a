import sharp from 'sharp';

/** Decodes a WebP file with libvips, which shares no code with our container. */
export async function decodeWebp(bytes) {
    const image = sharp(bytes, { animated: true });
    const { width, height, pageHeight = height, delay, loop, hasAlpha } = await image.metadata();
    const rgba = await image.ensureAlpha().raw().toBuffer();
    const size = width * pageHeight * 4;
    const frames = Array.from({ length: rgba.length / size }, (_, index) =>
        rgba.subarray(index * size, (index + 1) * size),
    );
    return { width, height: pageHeight, delays: delay, loop, hasAlpha, frames };
}

/** PSNR in dB of straight RGBA frames, over pixels visible in either, on black and on white. */
export function psnrOf(frames, originals) {
    let squares = 0;
    let values = 0;
    frames.forEach((frame, index) => {
        const original = originals[index];
        for (let at = 0; at < frame.length; at += 4) {
            const alpha = frame[at + 3];
            const originalAlpha = original[at + 3];
            if (alpha === 0 && originalAlpha === 0) continue;
            for (let channel = at; channel < at + 3; channel += 1) {
                const onBlack = (frame[channel] * alpha - original[channel] * originalAlpha) / 255;
                const onWhite = onBlack - (alpha - originalAlpha);
                squares += onBlack * onBlack + onWhite * onWhite;
            }
            values += 6;
        }
    });
    return 10 * Math.log10((255 * 255 * values) / squares);
}
