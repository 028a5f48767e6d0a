import fc from 'fast-check';
import { authorProblem, nameProblem, uniqueName } from './names';

test('a name is 1 to 128 UTF-16 units, and an author may be empty', () => {
    expect(nameProblem(' \n')).toBe('Give the pack a name');
    expect(nameProblem(` ${'a'.repeat(128)} `)).toBeNull();
    expect(nameProblem('a'.repeat(129))).toBe('Use 128 characters or fewer');
    expect(nameProblem('😀'.repeat(65))).toBe('Use 128 characters or fewer');
    expect(authorProblem('')).toBeNull();
    expect(authorProblem('a'.repeat(129))).toBe('Use 128 characters or fewer');
});

test('a clash continues (2), (3)', () => {
    expect(uniqueName('Cats', ['Dogs'])).toBe('Cats');
    expect(uniqueName('Cats', ['Cats'])).toBe('Cats (2)');
    expect(uniqueName('Cats', ['Cats', 'Cats (2)'])).toBe('Cats (3)');
});

test('a long name is shortened between graphemes to fit its number', () => {
    const name = '👨‍👩‍👧'.repeat(16);
    expect(uniqueName(name, [name])).toBe(`${'👨‍👩‍👧'.repeat(15)} (2)`);
});

test('any valid name can be taken again and again', () => {
    const names = fc
        .string({ unit: 'grapheme', maxLength: 128, size: 'max' })
        .filter((name) => !nameProblem(name));
    fc.assert(
        fc.property(names, (name) => {
            const taken = [];
            while (taken.length < 12) taken.push(uniqueName(name, taken));
            expect(new Set(taken).size).toBe(12);
            expect(taken.filter(nameProblem)).toEqual([]);
        }),
        { seed: 1, numRuns: 50 },
    );
});
