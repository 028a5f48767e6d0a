import { scoped } from '../../photo/skia';
import { AppError } from '../../utilities/errors';
import { fontOf } from '../fonts/catalogue';
import { EMOJI_FONT } from '../fonts/files';

/** Text is shaped at this size and scaled from there. */
export const EM = 200;

const UNWRAPPED = 1e5;
const ALIGN_LEFT = 0;
const [RIGHT_TO_LEFT, LEFT_TO_RIGHT] = [0, 1];
// A letter has to look the same alone as in its line, so none may merge with a neighbour.
const APART = ['liga', 'clig', 'calt'].map((name) => ({ name, value: 0 }));
// Where these are not ours to find, Android's own fallback takes over.
const EMOJI_FAMILIES = [EMOJI_FONT.id, 'Apple Color Emoji'];

function textStyleOf({ fontId, script }) {
    const isEmoji = fontId === EMOJI_FONT.id;
    return {
        fontFamilies: isEmoji ? EMOJI_FAMILIES : [fontId],
        fontFeatures: isEmoji || script.joined ? [] : APART,
        fontSize: EM,
    };
}

/** Loads fonts and shapes text with them, through Skia's Paragraph. */
export function createShaper(Skia, readFont) {
    const provider = Skia.TypefaceFontProvider.Make();
    const loading = new Map();
    const loaded = new Set();
    const builders = {};

    async function register(font) {
        const bytes = await readFont(font);
        if (!bytes) return;
        const typeface = scoped((own) =>
            Skia.Typeface.MakeFreeTypeFaceFromData(own(Skia.Data.fromBytes(bytes))),
        );
        if (!typeface) throw new Error('The file is not a font.');
        provider.registerFont(typeface, font.id);
        loaded.add(font.id);
    }

    function load(fontId) {
        const font = fontOf(fontId);
        if (!loading.has(fontId)) {
            const registered = register(font).catch((error) => {
                loading.delete(fontId);
                throw new AppError('fontFailed', `Couldn't load ${font.name}`, error.message);
            });
            loading.set(fontId, registered);
        }
        return loading.get(fontId);
    }

    /** Lays out `runs` of { text, fontId, script } on one line, and lends it to `use`. */
    function shape(runs, { rightToLeft, paint }, use) {
        const textDirection = rightToLeft ? RIGHT_TO_LEFT : LEFT_TO_RIGHT;
        // Kept for good: a builder is slow to make, and a phone's cannot be disposed of.
        const builder = (builders[textDirection] ??= Skia.ParagraphBuilder.Make(
            { textAlign: ALIGN_LEFT, textDirection, disableHinting: true },
            provider,
        ));
        builder.reset();
        for (const run of runs) {
            if (paint) builder.pushStyle(textStyleOf(run), paint);
            else builder.pushStyle(textStyleOf(run));
            builder.addText(run.text);
            builder.pop();
        }
        return scoped((own) => {
            const paragraph = own(builder.build());
            paragraph.layout(UNWRAPPED);
            return use(paragraph);
        });
    }

    /** Draws a piece with the start of its baseline at the origin. */
    const draw = (canvas, piece, paint) =>
        shape([piece], { paint, rightToLeft: piece.script.rightToLeft }, (paragraph) =>
            paragraph.paint(canvas, 0, -paragraph.getLineMetrics()[0].baseline),
        );

    return { load, isLoaded: (fontId) => loaded.has(fontId), shape, draw };
}
