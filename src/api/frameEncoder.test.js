import { readFileSync } from 'node:fs';
import camelCase from 'lodash/camelCase';
import { familyFor } from '../sticker/encode/recipes';
import frameEncoder from './frameEncoder';

const mockEncode = jest.fn(async () => Uint8Array.of(7));
jest.mock('expo', () => ({
    requireNativeModule: (name) => ({ WebpEncoder: { encode: mockEncode } })[name],
}));

test('hands the native module a recipe in the order that its C reads', async () => {
    const source = readFileSync('modules/webp-encoder/c/frame_encoder.c', 'utf8');
    const fields = source
        .match(/enum {([^}]*)}/)[1]
        .split(',')
        .map(camelCase);
    const recipe = familyFor({ flatColors: { colors: ['#342E37', '#FFFFFF'] } }).roomy;
    const pixels = new Uint8Array(4);

    expect(await frameEncoder.encode(pixels, recipe)).toEqual(Uint8Array.of(7));
    const bytes = Uint8Array.from(fields.flatMap((field) => recipe[field]));
    expect(mockEncode).toHaveBeenCalledWith(pixels, bytes);
});
