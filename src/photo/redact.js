import pick from 'lodash/pick';
import { cutPhoto } from './cut';
import { newPhotoLayer } from './layer';
import { scoped, sizeOf } from './skia';

const STILL_EDITABLE = [
    'outlineWidth',
    'outlineColor',
    'featherRadius',
    'filterId',
    'filterIntensity',
    'transform',
];

/**
 * A layer that draws the same pixels from a source holding nothing else: the cut itself, blank
 * outside the mask, shape or lasso. It needs no mask, and tells nothing of where the crop was.
 */
export function redactForExport(Skia, layer, images) {
    return scoped((own) => {
        const cut = own(cutPhoto(Skia, layer, images));
        return {
            layer: {
                ...newPhotoLayer({ sourceUri: null, ...sizeOf(cut) }),
                ...pick(layer, STILL_EDITABLE),
            },
            sourcePng: cut.encodeToBytes(),
        };
    });
}
