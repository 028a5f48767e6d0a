import { z } from 'zod';
import { colorSchema, photoLayerSchema } from '../../photo/schema';
import { EFFECTS } from '../../sticker/effects/catalogue';
import { FONTS } from '../../sticker/fonts/catalogue';
import { designProblem, STICKER_LIMITS } from '../../sticker/record';
import { emojisIn } from '../../utilities/text';
import { authorProblem, nameProblem } from '../names';
import { PACK_LIMITS } from '../rules';
import { FORMAT_VERSION, invalidPack, MANIFEST_NAME } from './format';

const ON_THE_ANIMATION = ['durationMs', 'loop'];

const within = ({ min, max }, number = z.number()) => number.min(min).max(max);
const unknown = (kind, id) => `this app has no ${kind} ${JSON.stringify(id)}`;

/** Holds a value to one of the app's own rules, which give a message or null. */
const obeying = (problemOf) => (value, context) => {
    const message = context.issues.length === 0 && problemOf(value);
    if (message) context.addIssue({ code: 'custom', message });
};

const PARAM_TYPES = {
    number: (def) => within(def, Number.isInteger(def.step) ? z.int() : z.number()),
    choice: (def) => z.literal(def.options.map(({ value }) => value)),
    boolean: () => z.boolean(),
};

// A parameter that is left out takes its default, so an effect can gain one and old packs open.
function animationOf({ id, paramDefs }) {
    const params = paramDefs
        .filter(({ key }) => !ON_THE_ANIMATION.includes(key))
        .map((def) => [def.key, PARAM_TYPES[def.type](def).default(def.default)]);
    return z.strictObject({
        effectId: z.literal(id),
        durationMs: within(STICKER_LIMITS.durationMs, z.int()),
        loop: z.boolean(),
        params: z.strictObject(Object.fromEntries(params)),
    });
}

const animation = z.discriminatedUnion('effectId', EFFECTS.map(animationOf), {
    error: ({ code, input }) =>
        code === 'invalid_union' ? unknown('effect', input.effectId) : undefined,
});

const transform = z.strictObject({
    x: within(STICKER_LIMITS.transform.offset),
    y: within(STICKER_LIMITS.transform.offset),
    scale: within(STICKER_LIMITS.transform.scale),
    rotation: z.number(),
});

const assetName = z.string().min(1);

// An exported photo is cut out already, so there is never a mask to go with it.
const photo = photoLayerSchema.extend({
    sourceAsset: assetName,
    backgroundRemoved: z.literal(false),
    maskRegion: z.null(),
    transform,
});

const sticker = z
    .strictObject({
        text: z.string(),
        fontId: z.enum(
            FONTS.map(({ id }) => id),
            { error: ({ input }) => unknown('font', input) },
        ),
        fontColor: colorSchema,
        outlineColor: colorSchema,
        outlineWidth: within(STICKER_LIMITS.outlineWidth, z.int()),
        textAlign: z.enum(['left', 'center', 'right']),
        textTransform: transform,
        backgroundColor: colorSchema.nullable(),
        photo: photo.nullable(),
        animation: animation.nullable(),
        emojis: z
            .array(z.string().refine((tag) => emojisIn(tag)[0] === tag, 'not one emoji'))
            .min(1)
            .max(STICKER_LIMITS.emojis),
        // These describe the exported sticker. An imported one is rendered afresh and gets its own.
        fileBytes: z.int().min(0).optional(),
        status: z.enum(['draft', 'rendered', 'renderFailed']).optional(),
        createdAt: z.string().optional(),
        updatedAt: z.string().optional(),
    })
    .superRefine(obeying(designProblem));

const trayProblem = ({ tray, stickers }) =>
    tray?.index >= stickers.length ? 'The tray icon is a sticker that the pack lacks' : null;

const manifest = z
    .strictObject({
        formatVersion: z.literal(FORMAT_VERSION),
        name: z.string().superRefine(obeying(nameProblem)),
        author: z.string().superRefine(obeying(authorProblem)),
        tray: z
            .union([
                z.strictObject({ index: z.int().min(0) }),
                z.strictObject({ asset: assetName }),
            ])
            .nullable(),
        // Counted first, so that a list of thousands is refused without reading it.
        stickers: z.array(z.unknown()).max(PACK_LIMITS.maxStickers).pipe(z.array(sticker)),
    })
    .superRefine(obeying(trayProblem));

function describe({ path, message }) {
    const inSticker = path[0] === 'stickers' && path.length > 1;
    const place = inSticker
        ? [`Sticker ${path[1] + 1}`, path.slice(2).join('.')]
        : [path.join('.')];
    return `${place.filter(Boolean).join(', ') || MANIFEST_NAME}: ${message}`;
}

function parseJson(bytes) {
    try {
        // The decoder drops a byte-order mark.
        return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    } catch (error) {
        throw invalidPack(`${MANIFEST_NAME} is not JSON saved as UTF-8: ${error.message}`);
    }
}

/** The manifest in these bytes, or an AppError that names its first fault. */
export function parseManifest(bytes) {
    const json = parseJson(bytes);
    if (Number.isInteger(json?.formatVersion) && json.formatVersion > FORMAT_VERSION) {
        throw invalidPack(
            `It is in format version ${json.formatVersion}. Update the app and try again.`,
        );
    }
    const { data, error } = manifest.safeParse(json);
    if (error) throw invalidPack(describe(error.issues[0]));
    return data;
}
