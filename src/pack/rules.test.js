import { packReadiness } from './rules';

// 'a' is an animated sticker, 's' a still one and 'd' a draft.
const stickers = (kinds) =>
    [...kinds].map((kind, id) => ({
        id,
        status: kind === 'd' ? 'draft' : 'rendered',
        animation: kind === 's' ? null : { effectId: 'bounce' },
    }));

test.each([
    ['', { missing: 3, mixed: false, oddIds: [], animated: false }],
    ['aa', { missing: 1, mixed: false, oddIds: [], animated: true }],
    ['sss', { missing: 0, mixed: false, oddIds: [], animated: false }],
    ['saa', { missing: 0, mixed: true, oddIds: [0], animated: true }],
    ['asss', { missing: 0, mixed: true, oddIds: [0], animated: false }],
    ['asas', { missing: 0, mixed: true, oddIds: [1, 3], animated: true }],
    ['saas', { missing: 0, mixed: true, oddIds: [1, 2], animated: false }],
    ['sddd', { missing: 2, mixed: false, oddIds: [], animated: false }],
])('the readiness of "%s"', (kinds, expected) => {
    expect(packReadiness(stickers(kinds))).toEqual(expected);
});
