import { Skia } from '@shopify/react-native-skia';
import backgroundRemover from '../../api/backgroundRemover';
import files from '../../api/files';
import { photoBox } from '../../photo/geometry';
import { maskRegionFor, regionServes } from '../../photo/maskRegion';
import { createProcessor } from '../../photo/process';
import { scoped, sizeOf } from '../../photo/skia';
import { AppError } from '../../utilities/errors';

const UNMASKED = { backgroundRemoved: false, maskUri: null, maskRegion: null };

function decode(bytes) {
    return scoped((own) => {
        const image = Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(bytes)));
        if (!image) {
            throw new AppError(
                'unreadablePhoto',
                "Couldn't open this photo",
                'Its file is damaged.',
            );
        }
        // Left encoded, a photo too large for Skia's cache is decoded again at every draw.
        return own(image).makeNonTextureImage();
    });
}

/**
 * What the Photo editor holds while it is open: the decoded source, and every mask found in it.
 * Masks are looked up by crop and are no part of the history, so undo never runs the model.
 */
export default async function openPhoto({ sourceUri, maskUri, maskRegion }) {
    const [sourceBytes, maskBytes] = await Promise.all([
        files.read(sourceUri),
        maskUri && files.read(maskUri),
    ]);
    const source = decode(sourceBytes);
    const size = sizeOf(source);
    const processor = createProcessor(Skia);
    // One with no `image` records that there was no subject.
    let masks = maskBytes
        ? [{ uri: maskUri, region: maskRegion ?? photoBox(size), image: decode(maskBytes) }]
        : [];
    let searches = Promise.resolve();
    let closed = false;

    const maskFor = ({ crop }) => masks.find(({ region }) => regionServes(region, crop, size));
    const needsMask = (layer) => layer.backgroundRemoved && !maskFor(layer);

    async function search(layer) {
        if (closed || !needsMask(layer)) return;
        const region = maskRegionFor(layer.crop, size);
        const found = { region, uri: null, image: null };
        try {
            const bytes = await backgroundRemover.remove(sourceUri, region);
            if (!bytes || closed) return;
            found.uri = await files.write('png', bytes);
            if (!closed) found.image = decode(bytes);
        } finally {
            masks.push(found);
        }
    }

    /** The layer as it can be drawn now, naming its mask if it has one, and its images. */
    function resolve(layer) {
        const mask = layer.backgroundRemoved ? maskFor(layer) : null;
        const masking = mask?.image ? { maskUri: mask.uri, maskRegion: mask.region } : UNMASKED;
        return [
            { ...layer, ...masking },
            { source, mask: mask?.image ?? null },
        ];
    }

    return {
        source,
        size,
        needsMask,
        isCutOut: (layer) => resolve(layer)[0].backgroundRemoved,
        cut: (layer) => processor.cut(...resolve(layer)).image,
        plan: (layer, options) => processor.plan(...resolve(layer), options),

        /** Finds the mask that `layer` lacks, if any, after the searches already under way. */
        findMask(layer) {
            const searching = searches.then(() => search(layer));
            searches = searching.catch(() => {});
            return searching;
        },

        forgetFailures() {
            masks = masks.filter(({ image }) => image);
        },

        /** Stores the processed image, and resolves to the layer that names it and its mask. */
        async store(layer) {
            const [resolved, images] = resolve(layer);
            const png = scoped((own) => own(processor.process(resolved, images)).encodeToBytes());
            return { ...resolved, processedUri: await files.write('png', png) };
        },

        dispose() {
            closed = true;
            processor.dispose();
            source.dispose();
            masks.forEach(({ image }) => image?.dispose());
        },
    };
}
