import sharp from 'sharp';
import { loadNodeSkia } from '../../../scripts/nodeSkia';
import { decodeWebp, psnrOf } from '../../../testing/decodeWebp';
import { createInlineEncoder } from '../../../testing/inlineEncoder';
import {
    paintGlow,
    paintShades,
    paintStar,
    recordPainting,
    STAR_COLORS,
} from '../../../testing/paintedFrames';
import { createRasterizer } from './rasterizer';
import { LOSSY } from './recipes';
import { createRenderer, withFrame } from './renderer';
import { drawTrayIcon } from './trayIcon';

let Skia, rasterizer, encoder;

beforeAll(async () => {
    Skia = await loadNodeSkia();
    rasterizer = createRasterizer(Skia);
    encoder = await createInlineEncoder();
});

const sceneOf = (paint, choices) => ({
    animated: true,
    durationMs: 500,
    cycles: 1,
    loop: true,
    poseKey: (timeMs) => timeMs,
    record: (timeMs) => recordPainting(Skia, paint, timeMs / 500),
    dispose: jest.fn(),
    ...choices,
});
const rendererOn = (frameEncoder) =>
    createRenderer({ prepare: async (scene) => scene, rasterizer, encoder: frameEncoder });

async function renderAndDecode(scene) {
    const result = await rendererOn(encoder).render(scene);
    const decoded = await decodeWebp(result.webp);
    const drawn = result.timesMs.map((timeMs) => withFrame(scene, timeMs, rasterizer.pixels));
    return { ...result, ...decoded, drawn, quality: psnrOf(decoded.frames, drawn) };
}

test('flat colours stay exact and crisp, and the preview is frame 0', async () => {
    const file = await renderAndDecode(sceneOf(paintStar, { flatColors: STAR_COLORS }));
    expect(file).toMatchObject({ width: 512, height: 512, fps: 24, hasAlpha: true, loop: 0 });
    expect(file.frames).toHaveLength(12);
    expect(file.quality).toBeGreaterThan(44);
    expect(new Set(new Uint32Array(Uint8Array.from(file.frames[3]).buffer)).size).toBeLessThan(48);
    expect(psnrOf([await sharp(file.preview).raw().toBuffer()], file.drawn)).toBeGreaterThan(60);
});

test('colours met after the palette has filled, as with shaded emoji, stay true', async () => {
    const scene = sceneOf(paintShades, { flatColors: STAR_COLORS, poseKey: () => 0 });
    const lastRows = ([frame]) => [frame.subarray(-64 * 512 * 4)];
    const { frames, drawn } = await renderAndDecode(scene);
    expect(psnrOf(lastRows(frames), lastRows(drawn))).toBeGreaterThan(28);
});

test('a soft edge fades without bands', async () => {
    const { frames, drawn } = await renderAndDecode(sceneOf(paintGlow, { poseKey: () => 0 }));
    let worst = 0;
    for (let at = 3; at < drawn[0].length; at += 4) {
        worst = Math.max(worst, Math.abs(frames[0][at] - drawn[0][at]));
    }
    expect(worst).toBeLessThanOrEqual(4);
});

test.each([true, false])(
    'an opaque scene gives an opaque file (animated: %s)',
    async (animated) => {
        const onRed = (_, canvas, phase) => {
            canvas.drawColor(Skia.Color('#FF0000'));
            paintStar(Skia, canvas, phase);
        };
        const flatColors = { colors: ['#FF0000', ...STAR_COLORS.colors] };
        const file = await renderAndDecode(sceneOf(onRed, { animated, opaque: true, flatColors }));
        expect(file.hasAlpha).toBe(false);
        expect([...file.frames[0].subarray(0, 4)]).toEqual([255, 0, 0, 255]);
        expect(file.frames.length > 1).toBe(animated);
    },
);

test('cancelling stops the drawing, and frees the scene only after it', async () => {
    const scene = sceneOf(paintStar);
    const record = jest.spyOn(scene, 'record');
    const controller = new AbortController();
    const progress = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(rendererOn(encoder).render(scene, progress)).rejects.toMatchObject({
        code: 'cancelled',
    });
    expect(record.mock.calls.length).toBeLessThan(12);
    expect(scene.dispose.mock.invocationCallOrder[0]).toBeGreaterThan(
        record.mock.invocationCallOrder.at(-1),
    );
});

test('an estimate changes nothing in the file, and its frames are not compressed again', async () => {
    const scene = sceneOf(paintStar, { flatColors: STAR_COLORS });
    const encode = jest.fn(encoder.encode);
    const renderer = rendererOn({ threads: 4, encode });
    const estimate = await renderer.estimate(scene);
    const { webp } = await renderer.render(scene);
    expect(encode).toHaveBeenCalledTimes(12);
    expect(Math.abs(estimate.bytes / webp.length - 1)).toBeLessThan(0.15);
    expect(Buffer.compare(webp, (await rendererOn(encoder).render(scene)).webp)).toBe(0);
});

test('an encoder that fails is reported in words, and the next save works', async () => {
    const encode = jest.fn(encoder.encode).mockRejectedValueOnce(new Error('Out of memory'));
    const renderer = rendererOn({ threads: 1, encode });
    await expect(renderer.render(sceneOf(paintStar))).rejects.toMatchObject({
        name: 'AppError',
        detail: 'Out of memory',
    });
    expect((await renderer.render(sceneOf(paintStar))).status).toBe('rendered');
});

test('stickers rendered together share one bound on the frames in memory', async () => {
    let [held, most] = [0, 0];
    const still = await encoder.encode(new Uint8Array(512 * 512 * 4), LOSSY.roomy);
    const renderer = rendererOn({
        threads: 2,
        async encode() {
            most = Math.max(most, (held += 1));
            await new Promise((resolve) => setTimeout(resolve, 40));
            held -= 1;
            return still;
        },
    });
    await Promise.all([1, 2, 3].map(() => renderer.render(sceneOf(() => {}))));
    expect(most).toBeLessThanOrEqual(3);
});

test('a tray icon is 96 px square and keeps the shape of its picture', async () => {
    const create = { width: 800, height: 400, channels: 3, background: '#0000FF' };
    const png = drawTrayIcon(Skia, await sharp({ create }).jpeg().toBuffer());
    expect(await sharp(png).metadata()).toMatchObject({ format: 'png', width: 96, height: 96 });
    const { info } = await sharp(png).trim().toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 96, height: 48, trimOffsetTop: -24 });
    expect(() => drawTrayIcon(Skia, new Uint8Array(9))).toThrow("Couldn't read this picture");
});
