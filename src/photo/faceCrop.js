import clamp from 'lodash/clamp';
import times from 'lodash/times';
import {
    centreOf,
    cropAround,
    intoCrop,
    keptInside,
    nearestQuarter,
    showsPoint,
    turned,
} from './geometry';

// A detector's box runs from brow to chin. These are in lengths of its longer side.
const HEAD_SIDE = 1.5;
const HEAD_RISE = 0.12;
const FULL_PADDING = 1.4;
const SHRINK = 0.97;

/** The points of hair, ears and chin that a crop must keep, as far as the photo has them. */
function headPoints(face, [x, y], { width, height }) {
    const reach = (Math.max(face.w, face.h) * HEAD_SIDE) / 2;
    return times(12, (hour) => {
        const [across, down] = turned([0, reach], hour * 30);
        const [dx, dy] = turned([across * 0.7, down * 0.9], face.roll);
        return [clamp(x + dx, 0, width), clamp(y + dy, 0, height)];
    });
}

/** A square round the head with `padding` from 0 to 1, moved or narrowed at the photo's edge. */
export function faceCrop(face, photo, { padding, rotation }) {
    const length = Math.max(face.w, face.h);
    const [x, y] = centreOf(face);
    const [riseX, riseY] = turned([0, -HEAD_RISE * length], face.roll);
    const centre = [x + riseX, y + riseY];
    const side = length * (HEAD_SIDE + FULL_PADDING * padding);

    if (rotation % 90 === 0) {
        const [across, down] =
            rotation % 180 ? [photo.height, photo.width] : [photo.width, photo.height];
        const crop = cropAround(centre, Math.min(side, across), Math.min(side, down), rotation);
        return keptInside(crop, photo);
    }

    // A turned square reaches further, so padding gives way. If that is not enough, an empty
    // corner is better than a cut head.
    const head = headPoints(face, centre, photo);
    for (let tried = side; tried >= length * HEAD_SIDE; tried *= SHRINK) {
        const crop = keptInside(cropAround(centre, tried, tried, rotation), photo);
        if (head.every((point) => showsPoint(crop, point))) return crop;
    }
    return cropAround(centre, side, side, rotation);
}

/** The changes that crop a layer to one of `faces`, and leave its other settings alone. */
export function faceChanges(layer, photo, faces, faceIndex) {
    const face = faces[faceIndex];
    const rotation = layer.faceLevelled ? -face.roll : nearestQuarter(layer.crop.rotation);
    const crop = faceCrop(face, photo, { padding: layer.facePadding, rotation: rotation || 0 });
    // A lasso goes round one place in the photo, and would leave nothing of another face.
    const lassoPath = faceIndex === layer.faceIndex ? layer.lassoPath : null;
    return { faceIndex, crop, cropRatio: null, lassoPath };
}

/** The faces that `crop` shows, each with its `index` and its upright box in the crop. */
export function boxesInCrop(faces, crop) {
    const sideways = nearestQuarter(crop.rotation) % 180 !== 0;
    return faces.flatMap((face, index) => {
        if (!showsPoint(crop, centreOf(face))) return [];
        const [x, y] = intoCrop(crop, centreOf(face));
        const [w, h] = sideways ? [face.h, face.w] : [face.w, face.h];
        return [{ index, x: x - w / 2, y: y - h / 2, w, h }];
    });
}
