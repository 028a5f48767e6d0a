import { readFileSync } from 'node:fs';
import { readCoverage } from '../../../scripts/fontCoverage';
import { GREETINGS } from '../../../testing/phrases';
import { piecesOf } from '../text/pieces';
import { FALLBACK_FONTS, FONTS, fontsFor } from './catalogue';
import { chooseFonts } from './choose';
import { covers } from './coverage';
import COVERAGE from './coverage.json';

const fontsOf = (text, fontId) => chooseFonts(piecesOf(text), fontId).map((piece) => piece.fontId);

test('offers at least 24 fonts, under the licences that their packages state', () => {
    expect(new Set(FONTS.map(({ id }) => id)).size).toBeGreaterThanOrEqual(24);
    for (const { fileAsset, licence } of FONTS) {
        const name = fileAsset.split('/').slice(0, 2).join('/');
        expect(require(`${name}/package.json`).license).toContain(licence);
    }
});

test('the coverage table is up to date with the font files', async () => {
    expect(COVERAGE).toEqual(await readCoverage());
});

test('the app bundles each font’s own file', () => {
    for (const { id, fileAsset, browserOnly } of [...FONTS, ...FALLBACK_FONTS]) {
        const list = browserOnly ? 'fontFiles.web' : 'fontFilesShared';
        const source = readFileSync(require.resolve(`../../api/${list}`), 'utf8');
        expect(source.replace(/\s/g, '')).toContain(`${id}:require('${fileAsset}'`);
    }
});

describe.each(Object.entries(GREETINGS))('%s', (_, text) => {
    test('fonts that cover it come first, and each can draw its sample', () => {
        const fonts = fontsFor(`${text} 🎉`);
        const covering = fonts.filter((font) => font.covers);
        expect(covering.length).toBeGreaterThan(0);
        expect(fonts.slice(0, covering.length)).toEqual(covering);
        expect(fonts.filter(({ id, sample }) => !sample || !covers(id, sample))).toEqual([]);
    });

    test('is drawn in one font that phones have too, whichever is chosen', () => {
        for (const { id } of FONTS) {
            const [used, ...others] = new Set(fontsOf(text, id));
            expect(others).toEqual([]);
            expect(covers(used, text) && used !== 'symbols').toBe(true);
        }
    });
});

test('keeps the chosen font for the scripts that it has', () => {
    expect(fontsOf('Hi, שי 😀', 'lilita')).toEqual([
        'lilita',
        'lilita',
        'lilita',
        'rubik',
        'rubik',
        'emoji',
    ]);
});
