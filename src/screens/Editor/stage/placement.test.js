import fc from 'fast-check';
import { transformSchema } from '../../../photo/schema';
import { STICKER_LIMITS } from '../../../sticker/record';
import { layerAt, movedLayer } from './placement';

const layer = (changes) => ({
    cx: 256,
    cy: 400,
    w: 300,
    h: 60,
    rotation: 0,
    transform: { x: 0, y: 0, scale: 1, rotation: 0 },
    ...changes,
});

test('a touch finds the text over the photo, and follows a turned layer', () => {
    const layers = { text: layer(), photo: layer({ cy: 256, h: 400 }) };
    expect(layerAt(layers, { x: 256, y: 400 })).toBe('text');
    expect(layerAt(layers, { x: 256, y: 100 })).toBe('photo');
    expect(layerAt(layers, { x: 10, y: 10 })).toBeNull();
    expect(layerAt({ text: layer({ rotation: 90 }) }, { x: 256, y: 270 })).toBe('text');
});

test('a layer snaps to the centre and to level, and only when near them', () => {
    const near = movedLayer(layer(), { dx: 8, dy: -138, turn: 3 });
    expect(near.transform).toEqual({ x: 0, y: -144, scale: 1, rotation: 0 });
    const far = movedLayer(layer(), { dx: 20, dy: -100, turn: 10 });
    expect(far.transform).toEqual({ x: 20, y: -100, scale: 1, rotation: 10 });
});

test('no gesture loses a layer or makes a transform that a pack file would refuse', () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    const gesture = fc.record({
        dx: between(-2000, 2000),
        dy: between(-2000, 2000),
        zoom: between(0.01, 20),
        turn: between(-720, 720),
    });
    const holds = fc.property(fc.array(gesture, { minLength: 1 }), (gestures) => {
        const { cx, cy, transform } = gestures.reduce(movedLayer, layer());
        expect([cx, cy].every((at) => at >= 0 && at <= 512)).toBe(true);
        expect(transform.scale).toBeLessThanOrEqual(STICKER_LIMITS.transform.scale.max);
        expect(transformSchema.safeParse(transform).error).toBeUndefined();
    });
    fc.assert(holds, { seed: 1 });
});
