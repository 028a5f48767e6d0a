import fc from 'fast-check';
import { cutToUnits, emojisIn, graphemesOf } from './text';

test('joined emoji count as one each', () => {
    expect(emojisIn('Olá 👨‍👩‍👦🇧🇷👍🏽')).toEqual(['👨‍👩‍👦', '🇧🇷', '👍🏽']);
    expect(graphemesOf('e\u0301👨‍👩‍👦')).toHaveLength(2);
});

test('a cut keeps as many whole graphemes as fit', () => {
    const cuts = fc.property(fc.string({ unit: 'grapheme' }), fc.nat(20), (text, max) => {
        const kept = graphemesOf(cutToUnits(text, max));
        const all = graphemesOf(text);
        expect(kept).toEqual(all.slice(0, kept.length));
        expect(kept.join('').length).toBeLessThanOrEqual(max);
        if (kept.length < all.length) {
            expect(all.slice(0, kept.length + 1).join('').length).toBeGreaterThan(max);
        }
    });
    fc.assert(cuts, { seed: 1 });
});
