import once from 'lodash/once';
import sharp from 'sharp';
import { createNodeStudio } from '../scripts/nodeStudio';
import { newPhotoLayer } from '../src/photo/layer';
import { drawnPixels } from '../src/photo/skia';
import { withFrame } from '../src/sticker/encode/renderer';
import { newDesign, STICKER_SIDE } from '../src/sticker/record';
import { texturedPhoto } from './texturedPhoto';

const FILES = {
    'textured.jpg': () => texturedPhoto(),
    'blue.png': () =>
        sharp({ create: { width: 600, height: 400, channels: 3, background: '#0000FF' } })
            .png()
            .toBuffer(),
    'broken.png': () => Buffer.from('not a picture'),
};

export const TEXTURED_PHOTO = newPhotoLayer({ sourceUri: 'textured.jpg', width: 640, height: 640 });
export const BLUE_PHOTO = newPhotoLayer({ sourceUri: 'blue.png', width: 600, height: 400 });

export const testStudio = once(() => createNodeStudio({ readFile: async (name) => FILES[name]() }));

export const sceneFor = async (choices) => (await testStudio()).prepare(newDesign(choices));

/** A frame's premultiplied RGBA, `side` pixels square. */
export const pixelsAt = (Skia, scene, timeMs, { side = STICKER_SIDE, live } = {}) =>
    drawnPixels(Skia, { width: side, height: side }, (canvas, own) => {
        canvas.scale(side / STICKER_SIDE, side / STICKER_SIDE);
        canvas.drawPicture(own(scene.record(timeMs, live)));
    });

/** Whether a frame has ink on the outermost pixels of the canvas. Draws only those. */
export const touchesEdge = (Skia, scene, timeMs) =>
    withFrame(scene, timeMs, (picture) =>
        [0, 90, 180, 270].some((degrees) =>
            drawnPixels(Skia, { width: STICKER_SIDE, height: 1 }, (canvas) => {
                canvas.rotate(degrees, STICKER_SIDE / 2, STICKER_SIDE / 2);
                canvas.drawPicture(picture);
            }).some((value) => value > 2),
        ),
    );

/** The mean difference between two frames' channels, from 0 to 255. */
export function differenceOf(one, other) {
    const { abs } = Math;
    let sum = 0;
    for (let at = 0; at < one.length; at++) sum += abs(one[at] - other[at]);
    return sum / one.length;
}

/** How many pixels of a square frame pass `test(r, g, b, a)`, and their bounds. */
export function regionOf(rgba, test = (r, g, b, a) => a > 127) {
    const side = Math.sqrt(rgba.length / 4);
    const { min, max, floor } = Math;
    let [count, left, top, right, bottom] = [0, side, side, 0, 0];
    for (let at = 0; at < rgba.length; at += 4) {
        if (!test(rgba[at], rgba[at + 1], rgba[at + 2], rgba[at + 3])) continue;
        const [x, y] = [(at / 4) % side, floor(at / 4 / side)];
        [left, top] = [min(left, x), min(top, y)];
        [right, bottom] = [max(right, x + 1), max(bottom, y + 1)];
        count += 1;
    }
    return { count, left, top, right, bottom, w: right - left, h: bottom - top };
}
