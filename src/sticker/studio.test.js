import { createNodeStudio, readNodeFont } from '../../scripts/nodeStudio';
import { GREETINGS, LONGEST_PHRASE } from '../../testing/phrases';
import {
    BLUE_PHOTO,
    differenceOf,
    pixelsAt,
    regionOf,
    sceneFor,
    testStudio,
    touchesEdge,
} from '../../testing/stickerFrames';
import { UNMOVED } from '../photo/layer';
import { newAnimation, withParam } from './effects/catalogue';
import { FONTS } from './fonts/catalogue';
import { newDesign } from './record';

const GREEN_ON_RED = { fontColor: '#00FF00', outlineColor: '#FF0000' };
const isGreen = (r, g, b) => g > 127 && r < 128 && b < 128;
const isBlue = (r, g, b) => b > 127 && r < 128;
const isRed = (r, g, b) => r > 200 && g < 40 && b < 40;

let Skia;
beforeAll(async () => ({ Skia } = await testStudio()));

const draw = async (choices, timeMs = 0) => pixelsAt(Skia, await sceneFor(choices), timeMs);
const marginOf = (outer, inner) => (outer.w - inner.w + outer.h - inner.h) / 4;

describe('text', () => {
    test.each([...Object.values(GREETINGS), LONGEST_PHRASE, 'K', '🎉', 'Ẫ̤ǵ'])(
        '%s fills the canvas, centred and unclipped',
        async (text) => {
            const { left, top, right, bottom, w, h } = regionOf(await draw({ text }));
            expect(Math.max(w, h)).toBeGreaterThan(455);
            expect(Math.min(left, top, 512 - right, 512 - bottom)).toBeGreaterThan(6);
            expect(Math.abs(left + right - 512)).toBeLessThan(16);
            expect(Math.abs(top + bottom - 512)).toBeLessThan(16);
        },
    );

    test('every font looks its own, and none is clipped', async () => {
        const looks = new Set();
        for (const { id } of FONTS) {
            const scene = await sceneFor({ text: 'Íjf\nQy', fontId: id });
            expect([id, touchesEdge(Skia, scene, 0)]).toEqual([id, false]);
            looks.add(Buffer.from(pixelsAt(Skia, scene, 0, { side: 64 })).toString('base64'));
        }
        expect(looks.size).toBe(FONTS.length);
    });

    test('a decomposed spelling draws the same', async () => {
        expect(differenceOf(await draw({ text: 'pa\u0303o' }), await draw({ text: 'pão' }))).toBe(
            0,
        );
    });

    test.each([
        ['at rest', {}],
        [
            'shrunk to make room',
            { animation: withParam(newAnimation('heartbeat'), 'intensity', 1) },
        ],
        ['scaled by the user', { textTransform: { ...UNMOVED, scale: 0.4 } }],
    ])('the outline has its width in sticker pixels %s', async (_, choices) => {
        const rgba = await draw({ text: 'OO', ...GREEN_ON_RED, outlineWidth: 16, ...choices });
        expect(Math.abs(marginOf(regionOf(rgba), regionOf(rgba, isGreen)) - 16)).toBeLessThan(1);
    });

    test('an emoji is in colour, inside a round outline', async () => {
        const rgba = await draw({ text: '🔵', ...GREEN_ON_RED, outlineWidth: 20 });
        const whole = regionOf(rgba);
        expect(Math.abs(marginOf(whole, regionOf(rgba, isBlue)) - 20)).toBeLessThan(1.5);
        expect(whole.count / (whole.w * whole.h)).toBeCloseTo(Math.PI / 4, 1);
    });

    test.each(['lilita', 'fredoka'])(
        'a wide outline leaves no hole in a dot or counter of %s',
        async (fontId) => {
            for (const text of ['o', '.']) {
                const textTransform = { ...UNMOVED, scale: 0.2 };
                const rgba = await draw({ text, fontId, outlineWidth: 20, textTransform });
                const row = (y) =>
                    rgba.subarray(y * 2048, (y + 1) * 2048).filter((_, at) => at % 4 === 3);
                for (let y = 240; y < 272; y++) {
                    expect(
                        row(y).subarray(row(y).indexOf(255), row(y).lastIndexOf(255)),
                    ).not.toContain(0);
                }
            }
        },
    );

    test.each([
        ['Hi 你', '你', 'U+4F60'],
        ['\uE123', '\uE123', 'U+E123'],
        ['🫩', '🫩', 'U+1FAE9'],
    ])('names the character in %s that nothing can draw', async (text, character, code) => {
        await expect(sceneFor({ text })).rejects.toMatchObject({
            code: 'undrawable',
            message: `Can't draw “${character}”`,
            detail: expect.stringContaining(code),
        });
    });

    test('refuses too much text, and a font that does not exist', async () => {
        await expect(sceneFor({ text: 'a'.repeat(101) })).rejects.toMatchObject({
            code: 'tooLong',
        });
        await expect(sceneFor({ text: 'a', fontId: 'no' })).rejects.toMatchObject({
            code: 'unknownFont',
        });
    });
});

describe('fonts', () => {
    test('load once, when first needed, and again after a failure', async () => {
        const readFont = jest.fn(readNodeFont).mockRejectedValueOnce(new Error('Offline'));
        const studio = await createNodeStudio({ readFont });
        const prepare = (text) => studio.prepare(newDesign({ text }));
        await expect(prepare('a')).rejects.toMatchObject({ message: "Couldn't load Lilita One" });
        await Promise.all(['ab', 'abc', 'abc я'].map(prepare));
        expect(readFont.mock.calls.map(([{ id }]) => id)).toEqual(['lilita', 'lilita', 'rubik']);
    });

    test('one left to the system counts only if the system draws the character', async () => {
        const readFont = (font) => (font.browserOnly ? null : readNodeFont(font));
        const studio = await createNodeStudio({ readFont });
        for (const text of ['a 😀', 'a ☏']) {
            await expect(studio.prepare(newDesign({ text }))).rejects.toMatchObject({
                code: 'undrawable',
            });
        }
    });
});

describe('a photo', () => {
    const outlined = { ...BLUE_PHOTO, outlineWidth: 14, outlineColor: '#FF0000' };

    test.each([
        ['alone', { photo: outlined }],
        ['shrunk to make room', { photo: outlined, animation: newAnimation('spin') }],
        ['scaled by the user', { photo: { ...outlined, transform: { ...UNMOVED, scale: 0.5 } } }],
    ])('has its outline in sticker pixels, and sharp sides, %s', async (_, choices) => {
        const rgba = await draw(choices);
        const blue = regionOf(rgba, isBlue);
        expect(Math.abs(marginOf(regionOf(rgba, isRed), blue) - 14)).toBeLessThan(1);
        expect(blue.w / blue.h).toBeCloseTo(1.5, 1);
    });

    test('takes its text as a caption at the bottom', async () => {
        const rgba = await draw({ text: 'Hello', photo: BLUE_PHOTO, ...GREEN_ON_RED });
        const [photo, text] = [regionOf(rgba, isBlue), regionOf(rgba, isGreen)];
        expect(text.top).toBeGreaterThan(photo.top + 0.75 * photo.h);
        expect(text.top).toBeLessThan(photo.bottom);
        expect(text.bottom).toBeGreaterThan(photo.bottom);
    });

    test.each([
        ['text', isGreen, isBlue],
        ['photo', isBlue, isGreen],
    ])('with a caption, only the %s moves when chosen', async (target, moving, resting) => {
        const animation = withParam(newAnimation('bounce'), 'target', target);
        const choices = { text: 'Hi', photo: BLUE_PHOTO, ...GREEN_ON_RED, animation };
        const [start, later] = [await draw(choices), await draw(choices, 420)];
        expect(regionOf(later, moving).top).toBeLessThan(regionOf(start, moving).top - 10);
        expect(regionOf(later, resting).top).toBe(regionOf(start, resting).top);
    });

    test('lives as long as any scene that shows it', async () => {
        const scene = await sceneFor({ photo: BLUE_PHOTO });
        const sibling = scene.withAnimation(newAnimation('pulse'));
        scene.dispose();
        scene.dispose();
        for (const outlineWidth of [1, 2, 3, 4, 5]) {
            (await sceneFor({ photo: { ...BLUE_PHOTO, outlineWidth } })).dispose();
        }
        expect(regionOf(pixelsAt(Skia, sibling, 0), isBlue).w).toBe(488);
    });

    test('that cannot be read is reported, and the next one still opens', async () => {
        const broken = sceneFor({ photo: { ...BLUE_PHOTO, sourceUri: 'broken.png' } });
        const next = draw({ photo: BLUE_PHOTO });
        await expect(broken).rejects.toMatchObject({ message: "Couldn't open the photo" });
        expect(regionOf(await next, isBlue).w).toBe(488);
    });
});

describe('a scene', () => {
    const textTransform = { x: 60, y: -40, scale: 0.5, rotation: 30 };

    test('is blank for an empty design, even with an effect', async () => {
        expect(regionOf(await draw({ text: ' ', animation: newAnimation('hearts') })).count).toBe(
            0,
        );
    });

    test('has a background that covers the canvas and never moves', async () => {
        const choices = {
            text: 'Hi',
            backgroundColor: '#0000FF',
            animation: newAnimation('slide'),
        };
        expect(regionOf(await draw(choices, 1000), (r, g, b, a) => a < 255).count).toBe(0);
        expect(await sceneFor(choices)).toMatchObject({
            opaque: true,
            flatColors: { colors: ['#0000FF', '#342E37', '#FFFFFF'] },
        });
    });

    test('keeps a placed layer where it was put, whatever the effect', async () => {
        const still = await draw({ text: 'Hi', textTransform });
        const bouncing = await draw({
            text: 'Hi',
            textTransform,
            animation: newAnimation('bounce'),
        });
        expect(differenceOf(still, bouncing)).toBe(0);
    });

    test('does not jump when the user takes hold of an automatic layer', async () => {
        const choices = { text: 'Hi', animation: newAnimation('bounce') };
        const { transform } = (await sceneFor(choices)).layers.text;
        expect(transform.scale).toBeLessThan(1);
        expect(
            differenceOf(await draw(choices), await draw({ ...choices, textTransform: transform })),
        ).toBe(0);
    });

    test('follows a finger to where the layer will be', async () => {
        const choices = { text: 'Hi', outlineWidth: 0 };
        const live = pixelsAt(Skia, await sceneFor(choices), 0, { live: { textTransform } });
        expect(differenceOf(live, await draw({ ...choices, textTransform }))).toBe(0);
    });

    test('keeps the motion of a large placed layer on the canvas', async () => {
        const choices = { text: 'Hi 😀', textTransform: { ...UNMOVED, x: 1 } };
        const scene = await sceneFor({ ...choices, animation: newAnimation('bounce') });
        expect(touchesEdge(Skia, scene, 420)).toBe(false);
    });

    test('gives one key to frames that are the same, and another to those that differ', async () => {
        const scene = await sceneFor({ text: 'Hi', animation: newAnimation('wiggle') });
        expect(scene.poseKey(50)).toBe(scene.poseKey(200));
        expect(differenceOf(pixelsAt(Skia, scene, 50), pixelsAt(Skia, scene, 200))).toBe(0);
        expect(scene.poseKey(50)).not.toBe(scene.poseKey(60));
    });
});

test('a round photo spins at full size, while a square one makes room for its corners', async () => {
    const scaleOf = async (shapeId) => {
        const photo = { ...BLUE_PHOTO, shapeId };
        const scene = await sceneFor({ photo, animation: newAnimation('spin') });
        return scene.layers.photo.transform.scale;
    };
    expect(await scaleOf('circle')).toBe(1);
    expect(await scaleOf('square')).toBeLessThan(0.9);
});
