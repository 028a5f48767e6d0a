import { z } from 'zod';
import { FILTERS } from './filters';
import { PHOTO_LIMITS } from './layer';
import { SHAPES } from './shapes';

// A turned crop can reach past the photo, as far as its diagonal.
const REACH = 2 * PHOTO_LIMITS.sourceSide;

const coordinate = z.number().min(-REACH).max(REACH);
const length = z.number().min(1).max(REACH);
const box = { x: coordinate, y: coordinate, w: length, h: length };
const share = z.number().min(0).max(1);
const whole = ({ min, max }) => z.int().min(min).max(max);
const idIn = (catalogue) => z.enum(catalogue.map(({ id }) => id));

export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

export const transformSchema = z.strictObject({
    x: coordinate,
    y: coordinate,
    scale: z.number().min(0.01).max(100),
    rotation: z.number(),
});

/** A layer without its file names. */
export const photoLayerSchema = z.strictObject({
    crop: z.strictObject({ ...box, rotation: z.number().min(-360).max(360) }),
    cropRatio: z.number().min(0.1).max(10).nullable(),
    maskRegion: z.strictObject(box).nullable(),
    shapeId: idIn(SHAPES).nullable(),
    lassoPath: z
        .array(z.tuple([coordinate, coordinate]))
        .min(3)
        .max(PHOTO_LIMITS.lassoPoints)
        .nullable(),
    backgroundRemoved: z.boolean(),
    faceIndex: whole({ min: 0, max: 19 }).nullable(),
    facePadding: share,
    faceLevelled: z.boolean(),
    outlineWidth: whole(PHOTO_LIMITS.outlineWidth),
    outlineColor: colorSchema,
    featherRadius: whole(PHOTO_LIMITS.featherRadius),
    filterId: idIn(FILTERS).nullable(),
    filterIntensity: share,
    transform: transformSchema,
});
