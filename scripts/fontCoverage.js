// Run after changing a font: node -r ./scripts/register.js scripts/fontCoverage.js
import { readFileSync, writeFileSync } from 'node:fs';
import range from 'lodash/range';
import { EMOJI_FONT, FALLBACK_FONTS, FONTS } from '../src/sticker/fonts/files';
import { loadNodeSkia } from './nodeSkia';

const CODE_POINTS = [...range(0x20, 0xd800), ...range(0xf900, 0xfffe), ...range(0x1d000, 0x1f000)];
const EVERY_CHARACTER = CODE_POINTS.map((point) => String.fromCodePoint(point)).join('');

function coverageOf(Skia, font) {
    const data = Skia.Data.fromBytes(readFileSync(require.resolve(font.fileAsset)));
    const glyphs = Skia.Typeface.MakeFreeTypeFaceFromData(data).getGlyphIDs(EVERY_CHARACTER);
    const present = new Set(CODE_POINTS.filter((_, at) => glyphs[at] !== 0));
    const edges = [...present].flatMap((point) => [
        ...(present.has(point - 1) ? [] : [point]),
        ...(present.has(point + 1) ? [] : [point + 1]),
    ]);
    return edges.map((edge) => edge.toString(16)).join(' ');
}

/** What src/sticker/fonts/coverage.json has to hold, read from the font files. */
export async function readCoverage() {
    const Skia = await loadNodeSkia();
    const fonts = [...FONTS, ...FALLBACK_FONTS].filter((font) => font !== EMOJI_FONT);
    return Object.fromEntries(fonts.map((font) => [font.id, coverageOf(Skia, font)]));
}

if (require.main === module) {
    readCoverage().then((coverage) =>
        writeFileSync('src/sticker/fonts/coverage.json', `${JSON.stringify(coverage, null, 4)}\n`),
    );
}
