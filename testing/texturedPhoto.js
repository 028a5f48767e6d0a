import sharp from 'sharp';

const SIDE = 640;

/** A JPEG with detail at every scale, which compresses about as a portrait does. */
export async function texturedPhoto(seed = 1) {
    let state = seed;
    const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
    const sum = new Float32Array(SIDE * SIDE * 3).fill(128);
    for (const [cells, strength] of [
        [4, 150],
        [12, 80],
        [40, 50],
        [120, 32],
        [320, 24],
    ]) {
        // Fine detail is mostly in brightness, as in a photo.
        const noise = new Uint8Array(cells * cells * 3).map(() => 255 * random());
        const raw = { width: cells, height: cells, channels: 3 };
        const layer = await sharp(noise, { raw }).resize(SIDE, SIDE).raw().toBuffer();
        for (let at = 0; at < sum.length; at += 1) {
            sum[at] += (layer[cells > 12 ? at - (at % 3) : at] / 255 - 0.5) * strength;
        }
    }
    const raw = { width: SIDE, height: SIDE, channels: 3 };
    return sharp(Uint8ClampedArray.from(sum), { raw }).jpeg({ quality: 92 }).toBuffer();
}
