import { drawnImage, drawnPixels, drawStretched, scoped } from '../skia';

const ALPHA_ONLY = { colorType: 1, alphaType: 2 };
const SURVEY_SIDE = 64;
// Empty scenes leave under 0.2% of a mask this sure, and subjects over 6%.
const SURE = 0.9 * 255;
const LEAST_SURE_SHARE = 0.01;

/** Opaque RGBA pixels of `region` of the photo, at the size that `sizeFor(region's size)` asks. */
export function regionPixels(Skia, photoBytes, region, sizeFor) {
    return scoped((own) => {
        const photo = own(Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(photoBytes))));
        const { x, y, w, h } = region ?? { x: 0, y: 0, w: photo.width(), h: photo.height() };
        const size = sizeFor({ width: w, height: h });
        const rgba = drawnPixels(Skia, size, (canvas) => {
            canvas.clear(Skia.Color('white'));
            canvas.scale(size.width / w, size.height / h);
            drawStretched(canvas, photo, {
                x: -x,
                y: -y,
                width: photo.width(),
                height: photo.height(),
            });
        });
        return { rgba, ...size };
    });
}

/** Judged on a grid of samples, which costs the same for a mask of any size. */
export function holdsSubject(coverage, { width, height }) {
    const sampleAt = (index, length) => Math.floor(((index + 0.5) * length) / SURVEY_SIDE);
    let sure = 0;
    for (let row = 0; row < SURVEY_SIDE; row++) {
        const start = sampleAt(row, height) * width;
        for (let column = 0; column < SURVEY_SIDE; column++) {
            if (coverage[start + sampleAt(column, width)] > SURE) sure++;
        }
    }
    return sure >= LEAST_SURE_SHARE * SURVEY_SIDE ** 2;
}

/** A PNG whose alpha is `coverage`, one byte a pixel. */
export function maskPng(Skia, coverage, { width, height }) {
    return scoped((own) => {
        const layout = { width, height, ...ALPHA_ONLY };
        const alpha = own(Skia.Image.MakeImage(layout, own(Skia.Data.fromBytes(coverage)), width));
        const mask = drawnImage(Skia, layout, (canvas) => canvas.drawImage(alpha, 0, 0));
        return own(mask).encodeToBytes();
    });
}
