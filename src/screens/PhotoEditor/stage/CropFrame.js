import { useState } from 'react';
import { boundsOf, cornersOf, intoCrop, partOfCrop, wholeCrop } from '../../../photo/geometry';
import { cropChanges, withCornerMoved } from '../../../photo/manualCrop';
import CornerHandle from './CornerHandle';
import CropOverlay from './CropOverlay';
import PanAndZoom from './PanAndZoom';
import SourceView from './SourceView';
import { CROP_INSET, viewportOf } from './viewport';

const CORNERS = [
    [0, 0],
    [1, 0],
    [0, 1],
    [1, 1],
];

/** The smallest crop that shows two crops at one rotation. */
function spanning(one, other) {
    const corners = [...cornersOf(one), ...cornersOf(other)];
    return partOfCrop(one, boundsOf(corners.map((point) => intoCrop(one, point))));
}

/** The photo moves behind a frame, which fills the stage again after each drag of a corner. */
export default function CropFrame({ photo, layer, change, size }) {
    const [dragged, setDragged] = useState(null);
    const resting = viewportOf(layer.crop, size, CROP_INSET);
    const viewport = dragged
        ? viewportOf(spanning(layer.crop, dragged), size, CROP_INSET)
        : resting;
    const crop = dragged ?? layer.crop;
    const frame = boundsOf(cornersOf(crop).map(viewport.fromSource));
    const whole = wholeCrop(photo.size, crop.rotation);

    const recrop = (next, gesture) => change(cropChanges(layer, next), gesture);
    const moved = (corner, move) =>
        withCornerMoved(layer.crop, photo.size, {
            corner,
            by: move.map((length) => length / resting.scale),
            locked: layer.cropRatio !== null,
        });
    function drop(corner, move) {
        if (move.some(Boolean)) recrop(moved(corner, move));
        setDragged(null);
    }

    return (
        <>
            <SourceView photo={photo} viewport={viewport} />
            <CropOverlay
                size={size}
                frame={frame}
                lasso={layer.lassoPath?.map(viewport.fromSource)}
            />
            <PanAndZoom
                key={[resting.frame.w, resting.frame.h, crop.rotation]
                    .map((n) => n.toFixed(2))
                    .join()}
                photo={photo}
                viewport={resting}
                onCrop={recrop}
            />
            {CORNERS.map((corner) => (
                <CornerHandle
                    key={corner.join()}
                    corner={corner}
                    frame={frame}
                    percent={Math.min(
                        100,
                        Math.round((100 * (crop.w + crop.h)) / (whole.w + whole.h)),
                    )}
                    onDrag={(move) => setDragged(moved(corner, move))}
                    onDrop={(move) => drop(corner, move)}
                />
            ))}
        </>
    );
}
