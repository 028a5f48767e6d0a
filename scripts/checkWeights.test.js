import { checkWeights } from './checkWeights';

test('the installed weights pass, and any other file stops the build', () => {
    expect(() => checkWeights()).not.toThrow();
    expect(() => checkWeights(__filename)).toThrow('is not U²-Net-p');
});
