import range from 'lodash/range';
import sharp from 'sharp';
import { createNodeStudio } from '../../scripts/nodeStudio';
import { decodeWebp } from '../../testing/decodeWebp';
import { createInlineEncoder } from '../../testing/inlineEncoder';
import { newAnimation } from '../sticker/effects/catalogue';
import { createRasterizer } from '../sticker/encode/rasterizer';
import { createRenderer } from '../sticker/encode/renderer';
import { newDesign } from '../sticker/record';
import { newPhotoLayer } from './layer';

const ORANGE = [240, 140, 20];
const SIZE = { width: 600, height: 600 };

test.each([
    ['still', null],
    ['animated', { ...newAnimation('bounce'), durationMs: 500 }],
])('a feather reaches the %s file whole, without bands or a fringe', async (name, animation) => {
    const create = { ...SIZE, channels: 3, background: `rgb(${ORANGE})` };
    const source = await sharp({ create }).png().toBuffer();
    const { Skia, prepare } = await createNodeStudio({ readFile: async () => source });
    const encoder = await createInlineEncoder();
    const renderer = createRenderer({ prepare, rasterizer: createRasterizer(Skia), encoder });
    const photo = { ...newPhotoLayer({ sourceUri: 'source', ...SIZE }), featherRadius: 40 };

    const { webp } = await renderer.render(newDesign({ photo, animation }));
    const [frame] = (await decodeWebp(webp)).frames;
    const row = range(256).map((x) => [...frame.subarray((256 * 512 + x) * 4).subarray(0, 4)]);
    const fading = row.filter(([, , , alpha]) => alpha > 0 && alpha < 255);
    const steps = row.slice(1).map(([, , , alpha], x) => alpha - row[x][3]);
    const tints = fading.flatMap((pixel) =>
        ORANGE.map((value, channel) => (Math.abs(pixel[channel] - value) * pixel[3]) / 255),
    );

    expect([row[0][3], row[255][3]]).toEqual([0, 255]);
    expect(fading.length).toBeGreaterThanOrEqual(34);
    expect(fading.length).toBeLessThanOrEqual(41);
    expect(Math.max(...steps)).toBeLessThanOrEqual(14);
    expect(Math.max(...tints)).toBeLessThanOrEqual(4);
});
