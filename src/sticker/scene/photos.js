import omit from 'lodash/omit';
import { polygonPath } from '../../photo/geometry';
import { createProcessor } from '../../photo/process';
import { traceSilhouette } from '../../photo/silhouette';
import { scoped } from '../../photo/skia';
import { AppError } from '../../utilities/errors';
import { recentCache } from '../../utilities/recentCache';
import { STAGE } from './canvas';

const OUTLINE_SIDE = 256;
const SURVEY_SIDE = 128;

/** An image that is disposed of when the last of its holders lets go. */
function shared(Skia, image) {
    let holders = 1;
    let outline = null;
    return {
        image,
        /** The image's edge as a path, which is far quicker to fill than the image is to tint. */
        outline() {
            outline ??= Skia.Path.MakeFromSVGString(
                traceSilhouette(Skia, image, OUTLINE_SIDE).map(polygonPath).join('') || 'M0 0',
            );
            return outline;
        },
        hold() {
            holders += 1;
            return this;
        },
        release() {
            holders -= 1;
            if (holders > 0) return;
            image.dispose();
            outline?.dispose();
        },
    };
}

/** Judged by its pixels, since an imported photo comes cut out already and names no shape. */
function fitsCircle(Skia, cut) {
    if (Math.abs(cut.width() - cut.height()) > 1) return false;
    const radius = cut.width() / 2;
    return traceSilhouette(Skia, cut, SURVEY_SIDE)
        .flat()
        .every(([x, y]) => Math.hypot(x - radius, y - radius) <= 1.01 * radius);
}

/** Processes photo layers at the size that they are shown, and keeps the last few. */
export function createPhotos(Skia, readFile) {
    const processor = createProcessor(Skia);
    const sizes = recentCache(32);
    const results = recentCache(4, (result) => result.release());
    let opened = null;
    let queue = Promise.resolve();

    async function decode(name) {
        const bytes = await readFile(name);
        const image = scoped((own) =>
            Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(bytes))),
        );
        if (!image) throw new AppError('photoUnreadable', "Couldn't open the photo");
        return image;
    }

    /** One source is open at a time, since a large one takes 48 MB. */
    async function open({ sourceUri, maskUri, backgroundRemoved }) {
        const maskName = backgroundRemoved ? maskUri : null;
        if (opened?.sourceUri === sourceUri && opened.maskName === maskName) return opened;
        close();
        opened = { source: await decode(sourceUri), mask: null };
        if (maskName) opened.mask = await decode(maskName);
        return Object.assign(opened, { sourceUri, maskName });
    }

    function close() {
        opened?.source.dispose();
        opened?.mask?.dispose();
        opened = null;
    }

    /**
     * Lends `use` the layer's `size` on the stage and `imageAt(side)`, whose result the caller
     * releases. Calls take turns, so that none closes the source under another.
     */
    function withPhoto(layer, use) {
        const turn = queue.then(async () => {
            const images = await open(layer);
            const key = JSON.stringify(omit(layer, 'transform', 'processedUri'));
            const size = sizes(key, () => ({
                ...processor.plan(layer, images, { side: STAGE.w }).size,
                round: fitsCircle(Skia, processor.cut(layer, images).image),
            }));
            const imageAt = (side) =>
                results(key + side, () =>
                    shared(Skia, processor.process(layer, images, side)),
                ).hold();
            return use({ size, imageAt });
        });
        queue = turn.catch(() => {});
        return turn;
    }

    return { withPhoto };
}
