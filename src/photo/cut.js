import clamp from 'lodash/clamp';
import { boundsOf, enterSource, intoCrop, overlapOf, photoBox, polygonPath } from './geometry';
import { SHAPES } from './shapes';
import { traceSilhouette } from './silhouette';
import {
    alphaStretch,
    BLEND,
    drawnImage,
    INTERSECT,
    LINEAR,
    matrixPaint,
    MIPMAP,
    scoped,
    sizeOf,
    sizeWithin,
    TILE,
} from './skia';

// A cut keeps the source's own detail between these sizes. So cutting a cut changes nothing.
const CUT_SIDE = { min: 512, max: 768 };
const ROUGH_SIDE = 256;
const SURVEY_SIDE = 128;
const CATMULL_ROM = [0, 0.5];
// The model's doubt is a haze of background; this keeps a soft edge and drops the haze.
const MASK_CONTRAST = alphaStretch(0.35, 0.75);

/** The lasso or shape as a path in the crop, or null. */
function clipOf(Skia, own, { crop, lassoPath, shapeId }) {
    if (lassoPath) {
        const points = lassoPath.map((point) => intoCrop(crop, point));
        return {
            path: own(Skia.Path.MakeFromSVGString(polygonPath(points))),
            scale: 1,
            x: 0,
            y: 0,
        };
    }
    if (!shapeId) return null;
    const path = own(Skia.Path.MakeFromSVGString(SHAPES.find(({ id }) => id === shapeId).path));
    const { x, y, width, height } = path.computeTightBounds();
    const scale = Math.min(crop.w / width, crop.h / height);
    return {
        path,
        scale,
        x: crop.w / 2 - (x + width / 2) * scale,
        y: crop.h / 2 - (y + height / 2) * scale,
    };
}

function clipBounds({ path, scale, x, y }) {
    const bounds = path.computeTightBounds();
    return {
        x: x + bounds.x * scale,
        y: y + bounds.y * scale,
        w: bounds.width * scale,
        h: bounds.height * scale,
    };
}

/** Makes the canvas count in the crop, with `frame` filling it, and applies the clip. */
function enterFrame(canvas, size, frame, clip) {
    canvas.scale(size.width / frame.w, size.height / frame.h);
    canvas.translate(-frame.x, -frame.y);
    if (!clip) return;
    canvas.translate(clip.x, clip.y);
    canvas.scale(clip.scale, clip.scale);
    canvas.clipPath(clip.path, INTERSECT, true);
    canvas.scale(1 / clip.scale, 1 / clip.scale);
    canvas.translate(-clip.x, -clip.y);
}

function maskPaint(Skia, own, mask, region) {
    const place = own(Skia.Matrix());
    place.translate(region.x, region.y);
    place.scale(region.w / mask.width(), region.h / mask.height());
    const paint = matrixPaint(Skia, own, MASK_CONTRAST);
    paint.setShader(
        own(mask.makeShaderOptions(TILE.clamp, TILE.clamp, LINEAR, MIPMAP.none, place)),
    );
    return paint;
}

/** The part of `frame` that the subject takes up, so that a cut-out fills its sticker. */
function subjectFrame(Skia, own, { crop, frame, clip, subject }) {
    const size = sizeWithin({ width: frame.w, height: frame.h }, SURVEY_SIDE);
    const survey = drawnImage(Skia, size, (canvas) => {
        enterFrame(canvas, size, frame, clip);
        enterSource(canvas, crop);
        canvas.drawPaint(subject);
    });
    const points = traceSilhouette(Skia, own(survey), SURVEY_SIDE).flat();
    if (points.length === 0) return frame;
    const { x, y, w, h } = boundsOf(points);
    const [scaleX, scaleY] = [frame.w / size.width, frame.h / size.height];
    const withSoftEdge = {
        x: frame.x + (x - 2) * scaleX,
        y: frame.y + (y - 2) * scaleY,
        w: (w + 4) * scaleX,
        h: (h + 4) * scaleY,
    };
    return overlapOf(frame, withSoftEdge);
}

/** Draws the source on a canvas that counts in its pixels. */
export function drawSource(canvas, source, enlarged = false) {
    if (enlarged) canvas.drawImageCubic(source, 0, 0, ...CATMULL_ROM, null);
    else canvas.drawImageOptions(source, 0, 0, LINEAR, MIPMAP.nearest, null);
}

/** The fields of a layer that `cutPhoto` reads. */
export const CUT_FIELDS = ['crop', 'backgroundRemoved', 'maskRegion', 'shapeId', 'lassoPath'];

/**
 * The pipeline's first half: crop, background mask, and shape or lasso, trimmed to what is left.
 * Returns a new image. A `rough` cut is small and quick, to follow a finger.
 */
export function cutPhoto(Skia, layer, { source, mask }, rough = false) {
    const { crop } = layer;
    return scoped((own) => {
        const clip = clipOf(Skia, own, layer);
        const whole = { x: 0, y: 0, w: crop.w, h: crop.h };
        let frame = (clip && overlapOf(whole, clipBounds(clip))) ?? whole;

        let subject = null;
        if (layer.backgroundRemoved && mask) {
            const region = layer.maskRegion ?? photoBox(sizeOf(source));
            subject = maskPaint(Skia, own, mask, region);
            frame = subjectFrame(Skia, own, { crop, frame, clip, subject });
            subject.setBlendMode(BLEND.dstIn);
        }

        const span = Math.max(frame.w, frame.h);
        const side = rough ? ROUGH_SIDE : clamp(Math.round(span), CUT_SIDE.min, CUT_SIDE.max);
        const size = sizeWithin({ width: frame.w, height: frame.h }, side);
        return drawnImage(Skia, size, (canvas) => {
            enterFrame(canvas, size, frame, clip);
            enterSource(canvas, crop);
            drawSource(canvas, source, !rough && side > 1.2 * span);
            if (subject) canvas.drawPaint(subject);
        });
    });
}
