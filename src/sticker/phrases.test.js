import range from 'lodash/range';
import { newAnimation } from './effects/catalogue';
import { covers } from './fonts/coverage';
import { designsForPhrases, readPhrases } from './phrases';
import { newDesign } from './record';

const STYLE = newDesign({ fontId: 'rye', fontColor: '#123456', animation: newAnimation('wave') });
const TEN = range(10).map((at) => `Phrase ${at}`);

test('reads a phrase from each line that is not blank', () => {
    expect(readPhrases(' Hi \r\n\r\n\u200B\nBye\rLater\n', 3)).toEqual({
        phrases: ['Hi', 'Bye', 'Later'],
        problem: null,
    });
});

test('names a line that is too long, counting blank ones', () => {
    const { phrases, problem } = readPhrases(`Hi\n\n${'a'.repeat(101)}`, 30);
    expect(problem).toBe('Line 3 is too long: 101 characters, and 100 fit.');
    expect(phrases).toHaveLength(2);
});

test.each([
    [2, 'This pack has room for 2 more stickers. Line 4 does not fit.'],
    [1, 'This pack has room for 1 more sticker. Line 2 and those after it do not fit.'],
    [0, 'This pack is full. Line 1 and those after it do not fit.'],
])('with room for %i, names the first line that does not fit', (room, problem) => {
    expect(readPhrases('a\nb\n\nc', room).problem).toBe(problem);
});

test('keeps one style', () => {
    expect(designsForPhrases(['a', 'b'], STYLE)).toEqual([
        { ...STYLE, text: 'a' },
        { ...STYLE, text: 'b' },
    ]);
});

test('varies font, colour and effect without repeats, the same way for one seed', () => {
    const vary = (seed) => designsForPhrases(TEN, STYLE, { vary: true, seed });
    const distinct = (pick) => new Set(vary(7).map(pick)).size;
    expect(distinct(({ fontId }) => fontId)).toBe(10);
    expect(distinct(({ fontColor, outlineColor }) => fontColor + outlineColor)).toBe(10);
    expect(distinct(({ animation }) => animation.effectId)).toBe(10);
    expect(vary(7)).toEqual(vary(7));
    expect(vary(7)).not.toEqual(vary(8));
});

test('varies only among fonts that have the script, and keeps still stickers still', () => {
    const designs = designsForPhrases(Array(6).fill('Привет'), newDesign(), { vary: true });
    expect(designs.filter(({ fontId, text }) => !covers(fontId, text))).toEqual([]);
    expect(designs.filter(({ animation }) => animation)).toEqual([]);
});
