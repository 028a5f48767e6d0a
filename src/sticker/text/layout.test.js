import fc from 'fast-check';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import { loadNodeSkia } from '../../../scripts/nodeSkia';
import { readNodeFont } from '../../../scripts/nodeStudio';
import { GREETINGS, LONGEST_PHRASE } from '../../../testing/phrases';
import { cleanText } from '../record';
import { setBlock } from './block';
import { piecesOf } from './pieces';
import { createShaper, EM } from './shaper';
import { createTypesetter } from './typesetter';

const BOX = { w: 464, h: 464, maxSize: 600 };
const ONE_LINE = { w: 4000, h: 60, maxSize: 40 };

const loadTypesetter = once(async () => {
    const Skia = await loadNodeSkia();
    return createTypesetter(Skia, createShaper(Skia, readNodeFont));
});

async function set(text, { box = BOX, align = 'center', fontId = 'lilita' } = {}) {
    const typesetter = await loadTypesetter();
    return setBlock(typesetter, await typesetter.measure(cleanText(text), fontId), box, align);
}

const textsOf = (letters) => letters.map(({ glyph }) => glyph.text);
const leftToRight = ({ letters }) => textsOf(sortBy(letters, 'box.x'));
const linesOf = ({ letters }) =>
    [...new Set(letters.map(({ line }) => line))].map((at) =>
        letters.filter(({ line }) => line === at),
    );
const wordsByLine = (block) => linesOf(block).map((line) => textsOf(line).join(''));

test.each([
    ['Yo 👨‍👩‍👦🇧🇷👍🏽', ['Y', 'o', '👨‍👩‍👦', '🇧🇷', '👍🏽']],
    ['عيد سعيد 12!', ['عيد', 'سعيد', '1', '2', '!']],
    ['नमस्ते दोस्त।', ['नमस्ते', 'दोस्त', '।']],
    ['เก่งที่น้ำ', ['เก่', 'ง', 'ที่', 'น้ำ']],
])('takes %s apart only where nothing tears', (text, expected) => {
    expect(piecesOf(text).map((piece) => piece.text)).toEqual(expected);
});

test.each([
    ['عيد سعيد 12!', ['!', '1', '2', 'سعيد', 'عيد']],
    ['הי Bo', ['B', 'o', 'י', 'ה']],
    ['Bo הי', ['B', 'o', 'י', 'ה']],
    ['(نعم) لا', ['لا', '(', 'نعم', ')']],
    ['a (b)', ['a', '(', 'b', ')']],
])('orders %s as it is read', async (text, expected) => {
    expect(leftToRight(await set(text, { box: ONE_LINE }))).toEqual(expected);
});

test('keeps punctuation on its side of an Arabic word', async () => {
    const inkOf = async (text) => (await set(text)).letters[0].glyph;
    const [plain, withComma] = [await inkOf('نعم'), await inkOf('نعم،')];
    const rightBearing = ({ advance, box }) => advance - box.x - box.w;
    expect(Math.abs(rightBearing(withComma) - rightBearing(plain))).toBeLessThan(EM / 40);
});

test.each(['1️⃣', '#\u20E3', '❤️‍🔥', '🏳️‍🌈', '🏳️‍⚧️', '🤷‍♂️', '🤦🏽‍♀️', '👩‍❤️‍👨', '👨‍👩‍👦', '🇮🇳', '❤️', '☺'])(
    'draws %s as one outlined emoji',
    async (text) => {
        const [{ glyph }, ...others] = (await set(text)).letters;
        expect(others).toEqual([]);
        expect(glyph.advance).toBeCloseTo(EM, 0);
        expect(glyph.silhouette).toMatch(/^M/);
    },
);

test('wraps between words, and keeps the longest phrase legible', async () => {
    const block = await set(LONGEST_PHRASE);
    expect(LONGEST_PHRASE).toHaveLength(100);
    expect(block.size).toBeGreaterThan(55);
    expect(
        linesOf(block).flatMap((line) => [...new Set(line.map(({ word }) => word))]),
    ).toHaveLength(LONGEST_PHRASE.split(' ').length);
});

test('breaks a word only when it must', async () => {
    expect(wordsByLine(await set('Congratulations'))).toEqual(['Congratulations']);
    expect((await set('ha'.repeat(25))).size).toBeGreaterThan(80);
});

test('wraps Arabic laughter, and keeps each line joined', async () => {
    const lines = linesOf(await set('ه'.repeat(40)));
    expect(lines.length).toBeGreaterThan(1);
    expect(lines.map((line) => line.length)).toEqual(lines.map(() => 1));
});

test('keeps typed breaks and blank lines', async () => {
    const block = await set('A\r\nB\n\nC  ');
    const [a, b, c] = block.letters;
    expect(wordsByLine(block)).toEqual(['A', 'B', 'C']);
    expect(c.y - b.y).toBeGreaterThan(1.4 * (b.y - a.y));
    expect(c.box.x + c.box.w / 2).toBeCloseTo(0);
});

test('aligns lines left and right', async () => {
    const shortLine = async (align) => {
        const { w, letters } = await set('Wide line\ni', { align });
        return { side: w / 2, ...letters.at(-1).box };
    };
    const [left, right] = [await shortLine('left'), await shortLine('right')];
    expect(left.x).toBeCloseTo(-left.side);
    expect(right.x + right.w).toBeCloseTo(right.side);
});

test('any mix of scripts fills its box, with every piece in it and no lines colliding', async () => {
    const words = [
        ...Object.values(GREETINGS).flatMap((text) => text.split(' ')),
        '🎉',
        '42',
        '(?)',
    ];
    const token = fc.tuple(fc.constantFrom(...words), fc.constantFrom(' ', ' ', '\n', ', '));
    const check = async (tokens) => {
        const text = cleanText(tokens.flat().join(''));
        const block = await set(text);
        expect(textsOf(block.letters)).toHaveLength(piecesOf(text).length);
        expect(Math.max(block.w / BOX.w, block.h / BOX.h, block.size / BOX.maxSize)).toBeCloseTo(1);
        let above = -Infinity;
        for (const line of linesOf(block)) {
            expect(Math.min(...line.map(({ box }) => box.y))).toBeGreaterThan(above);
            above = Math.max(...line.map(({ box }) => box.y + box.h));
            expect(new Set(line.map(({ x }) => x)).size).toBe(line.length);
        }
    };
    await fc.assert(fc.asyncProperty(fc.array(token, { minLength: 1, maxLength: 10 }), check), {
        seed: 5,
        numRuns: 60,
    });
});
