import fc from 'fast-check';
import {
    cleanText,
    defaultEmojis,
    designOf,
    designProblem,
    newDesign,
    styleOf,
    textLength,
} from './record';

test.each([
    ['Cafe\u0301', 'Café'],
    ['ON\r\nMY\r\rWAY  ', 'ON\nMY\n\nWAY'],
    ['  a \n\tb\u00A0c\n\n', 'a\nb c'],
    ['\u202Ea\u200Bb\0\uD83D', 'ab'],
    ['👩‍🚀 می\u200Cخوام', '👩‍🚀 می\u200Cخوام'],
    ['<i>&amp;</i> \\n', '<i>&amp;</i> \\n'],
])('cleans %j to %j', (typed, drawn) => {
    expect(cleanText(typed)).toBe(drawn);
});

test('cleaning twice changes nothing', () => {
    const unit = fc.constantFrom(...'a\u0301 \t\r\n\u200B\u200D\uFE0F\u3164😀', '\uD83D', '\uDE00');
    fc.assert(
        fc.property(fc.string({ unit }), (text) => cleanText(cleanText(text)) === cleanText(text)),
        { seed: 3, numRuns: 2000 },
    );
});

test('counts what a person would call characters', () => {
    expect(textLength('e\u0301👨‍👩‍👦🇧🇷 ')).toBe(3);
});

test('needs 1 to 100 characters, or a photo', () => {
    const problem = (choices) => designProblem(newDesign(choices));
    expect(problem({ text: ' \n\u200B\u200D\u3164' })).toBe('Type some text or add a photo.');
    expect(problem({ photo: {} })).toBeNull();
    expect(problem({ text: '👨‍👩‍👧‍👦'.repeat(100) })).toBeNull();
    expect(problem({ text: 'a'.repeat(101), photo: {} })).toBe('Use 100 characters or fewer.');
    expect(problem({ text: `z${'\u0350'.repeat(5000)}` })).toBe('Use 100 characters or fewer.');
});

test('tags a sticker with its first three different emoji, or a default', () => {
    expect(defaultEmojis('👨‍👩‍👦🇧🇷🇧🇷 and 👍🏽🎉')).toEqual(['👨‍👩‍👦', '🇧🇷', '👍🏽']);
    expect(defaultEmojis('Route 66 #1')).toEqual(['😀']);
});

test('a design leaves out the store’s fields, and a style the content too', () => {
    const design = newDesign({ text: 'Hi', fontId: 'rye', photo: { sourceUri: 'a.jpg' } });
    expect(designOf({ ...design, id: 'x', fileBytes: 9 })).toEqual(design);
    expect(newDesign(styleOf(design))).toEqual(newDesign({ fontId: 'rye' }));
});
