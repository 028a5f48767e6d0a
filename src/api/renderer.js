import { createRasterizer } from '../sticker/encode/rasterizer';
import { createRenderer } from '../sticker/encode/renderer';
import { drawTrayIcon } from '../sticker/encode/trayIcon';
import drawing from './drawing';
import frameEncoder from './frameEncoder';
import graphics from './graphics';

let shared = null;

async function load() {
    const Skia = await graphics.load();
    shared ??= createRenderer({
        prepare: (design) => drawing.prepare(design),
        rasterizer: createRasterizer(Skia),
        encoder: frameEncoder,
    });
    return shared;
}

const renderer = {
    /** Resolves to { status: 'rendered', webp, preview, fps } or { status: 'renderFailed' }. */
    render: async (design, progress) => (await load()).render(design, progress),

    /** Predicts { bytes, fps, fits } from a few frames, which a later `render` reuses. */
    estimate: async (design, options) => (await load()).estimate(design, options),

    trayIcon: async (imageBytes) => drawTrayIcon(await graphics.load(), imageBytes),
};

export default renderer;
