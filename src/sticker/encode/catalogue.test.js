// A quick bound, from two frames an effect. `npm run bench -- effects` makes the files themselves.
import { createNodeStudio } from '../../../scripts/nodeStudio';
import { fittingCases } from '../../../testing/fittingCases';
import { createInlineEncoder } from '../../../testing/inlineEncoder';
import { texturedPhoto } from '../../../testing/texturedPhoto';
import { newPhotoLayer } from '../../photo/layer';
import { EFFECTS, newAnimation } from '../effects/catalogue';
import { newDesign } from '../record';
import { FILE_LIMITS, FRAME_RATES } from './limits';
import { createRasterizer } from './rasterizer';
import { familyFor } from './recipes';
import { createReel } from './reel';
import { withFrame } from './renderer';
import { timelineOf } from './timeline';

const MARGIN = 1.3;
const photo = newPhotoLayer({ sourceUri: 'photo.jpg', width: 640, height: 640 });

test.each(Object.entries(fittingCases(photo)))(
    'every effect fits 500 KB for %s',
    async (_, choices) => {
        const studio = await createNodeStudio({ readFile: () => texturedPhoto() });
        const { premultipliedPixels } = createRasterizer(studio.Skia);
        const encoder = await createInlineEncoder();
        const resting = await studio.prepare(newDesign(choices));
        const floor = familyFor(resting).ladder.at(-1);
        const tooHeavy = [];
        for (const { id } of EFFECTS) {
            const scene = resting.withAnimation(newAnimation(id));
            const slowest = { fps: FRAME_RATES.lowest, oneCycle: true };
            const timeline = await timelineOf(scene, slowest, () => {});
            const compress = (timeMs) =>
                encoder.encode(withFrame(scene, timeMs, premultipliedPixels), floor);
            const reel = createReel(floor, { compress, ahead: 1 });
            await reel.sample(timeline, 2);
            if (reel.expectedBytes(timeline) * MARGIN > FILE_LIMITS.animatedBytes)
                tooHeavy.push(id);
            scene.dispose();
        }
        expect(tooHeavy).toEqual([]);
    },
);
