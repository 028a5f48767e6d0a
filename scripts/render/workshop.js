import { createRasterizer } from '../../src/sticker/encode/rasterizer';
import { createRenderer, withFrame } from '../../src/sticker/encode/renderer';
import { createNodeStudio } from '../nodeStudio';

/** The app's renderer in Node, on `encoder`, with what the tools around it need. */
export async function createWorkshop(encoder) {
    const studio = await createNodeStudio();
    const rasterizer = createRasterizer(studio.Skia);

    async function withScene(design, task) {
        const scene = await studio.prepare(design);
        try {
            return await task(scene);
        } finally {
            scene.dispose();
        }
    }

    /** Renders until every frame asked for was drawn beforehand, and times that last pass. */
    const timeEncoding = (design) =>
        withScene(design, async (scene) => {
            const drawn = new Map();
            let drawMs = 0;
            const drawOnce = (method) => (frame) => {
                const key = `${method} ${frame.timeMs}`;
                if (!drawn.has(key)) {
                    const start = performance.now();
                    drawn.set(key, withFrame(scene, frame.timeMs, rasterizer[method]));
                    drawMs += performance.now() - start;
                }
                return drawn.get(key);
            };
            const dispose = () => {};
            const record = (timeMs) => ({ timeMs, dispose });
            const renderer = createRenderer({
                prepare: async () => ({ ...scene, record, dispose }),
                rasterizer: {
                    premultipliedPixels: drawOnce('premultipliedPixels'),
                    png: drawOnce('png'),
                },
                encoder,
            });
            for (;;) {
                const { size } = drawn;
                const start = performance.now();
                const result = await renderer.render(design);
                const encodeMs = performance.now() - start;
                if (drawn.size === size) return { ...result, encodeMs, drawMs };
            }
        });

    return {
        ...createRenderer({ prepare: studio.prepare, rasterizer, encoder }),
        Skia: studio.Skia,
        rasterizer,
        withScene,
        timeEncoding,
    };
}
