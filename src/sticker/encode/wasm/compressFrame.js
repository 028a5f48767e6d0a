// What modules/webp-encoder/c/frame_encoder.c does on phones, for libwebp as WebAssembly.
import { snapToPalette } from './snapToPalette';

// libwebp's own defaults. This build wants every field of WebPConfig.
const DEFAULTS = {
    target_size: 0,
    target_PSNR: 0,
    sns_strength: 50,
    filter_strength: 60,
    filter_sharpness: 0,
    filter_type: 1,
    partitions: 0,
    segments: 4,
    pass: 1,
    show_compressed: 0,
    preprocessing: 0,
    autofilter: 0,
    partition_limit: 0,
    alpha_compression: 1,
    exact: 0,
    image_hint: 0,
    emulate_jpeg_size: 0,
    thread_level: 0,
    low_memory: 0,
    near_lossless: 100,
    use_delta_palette: 0,
    use_sharp_yuv: 0,
};

function unpremultiply(bytes) {
    for (let at = 0; at < bytes.length; at += 4) {
        const alpha = bytes[at + 3];
        if (alpha === 0 || alpha === 255) continue;
        for (let channel = at; channel < at + 3; channel += 1) {
            bytes[channel] = Math.min(255, (bytes[channel] * 255 + (alpha >> 1)) / alpha);
        }
    }
}

/** Makes a still WebP file of a square of premultiplied RGBA `pixels`, which it may overwrite. */
export function compressFrame(libwebp, pixels, recipe) {
    const side = Math.sqrt(pixels.length / 4);
    let rgba = pixels;
    if (recipe.palette.length > 0) {
        rgba = new Uint8Array(pixels.length);
        const colors = new Int32Array(pixels.buffer, pixels.byteOffset, side * side);
        snapToPalette(colors, new Int32Array(rgba.buffer), side, recipe);
    }
    unpremultiply(rgba);
    const file = libwebp.encode(rgba, side, side, {
        ...DEFAULTS,
        lossless: recipe.lossless,
        quality: recipe.quality,
        method: recipe.method,
        alpha_quality: recipe.alphaQuality,
        alpha_filtering: recipe.alphaFilter,
    });
    if (!file) throw new Error('libwebp could not compress a frame.');
    return file;
}
