import fc from 'fast-check';
import { safeFileName } from './fileName';

test.each([
    ['Cats', 'Cats.zip'],
    ['Família 👨‍👩‍👦 (2)', 'Família 👨‍👩‍👦 (2).zip'],
    ['AC/DC: "live"?', 'AC DC live.zip'],
    ['../../secret', 'secret.zip'],
    ['100% #1', '100 1.zip'],
    ['Good\nmorning', 'Good morning.zip'],
    ['Wait...', 'Wait.zip'],
    ['photo\u202Egpj', 'photo gpj.zip'],
    ['CON', 'CON_.zip'],
    ['nul.txt', 'nul_.txt.zip'],
    ['Contest', 'Contest.zip'],
    ['???', 'Stickers.zip'],
    ['', 'Stickers.zip'],
])('%j is shared as %j', (name, fileName) => {
    expect(safeFileName(name, 'zip')).toBe(fileName);
});

test('any name gives one short, visible file name', () => {
    const unit = fc.oneof(
        fc.constantFrom(...'/\\.: \n\0%', '\uD83D', '語'),
        fc.string({ unit: 'binary', maxLength: 1 }),
    );
    const safe = fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (name) => {
        const fileName = safeFileName(name, 'gif');
        expect(fileName).toMatch(/^[^. /\\:%\0\n][^/\\:%\0\n]*\.gif$/);
        expect(fileName.isWellFormed()).toBe(true);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    });
    fc.assert(safe, { seed: 1 });
});
