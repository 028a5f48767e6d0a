import fc from 'fast-check';
import range from 'lodash/range';
import {
    differenceOf,
    pixelsAt,
    regionOf,
    sceneFor,
    testStudio,
    TEXTURED_PHOTO,
    touchesEdge,
} from '../../../testing/stickerFrames';
import { momentsOf } from '../encode/timeline';
import { EFFECT_GROUPS, EFFECTS, newAnimation, paramOf, withParam } from './catalogue';

const SIDE = 48;
const SAMPLES = 12;
const SUBJECTS = {
    text: { text: 'Oh my 😀' },
    photo: { photo: TEXTURED_PHOTO },
    both: { text: 'Oh my', photo: TEXTURED_PHOTO },
};

let Skia;
const stills = {};

beforeAll(async () => {
    ({ Skia } = await testStudio());
    for (const [name, choices] of Object.entries(SUBJECTS)) stills[name] = await sceneFor(choices);
});

const animationOf = (id, settings = {}) =>
    Object.entries(settings).reduce(
        (all, [key, value]) => withParam(all, key, value),
        newAnimation(id),
    );
const frame = (scene, timeMs) => pixelsAt(Skia, scene, timeMs, { side: SIDE });
const cycleOf = (scene) => scene.durationMs / scene.cycles;
const timesOf = (scene, count) => range(count).map((at) => ((at + 0.3) * cycleOf(scene)) / count);
const differs = (one, other) => differenceOf(one, other) > 0.05;

function moves(scene) {
    const first = frame(scene, 0);
    return momentsOf(scene, 10).some(({ timeMs }) => differs(first, frame(scene, timeMs)));
}

/** The most flashes in a second: pairs of opposite changes in the whole frame's brightness. */
function flashesPerSecond(scene, ground) {
    const count = Math.round((cycleOf(scene) * 16) / 1000);
    const levels = timesOf(scene, count).map((timeMs) => {
        const rgba = pixelsAt(Skia, scene, timeMs, { side: 16 });
        const lit = (at) =>
            0.2 * rgba[at] +
            0.7 * rgba[at + 1] +
            0.1 * rgba[at + 2] +
            ground * (255 - rgba[at + 3]);
        return range(0, rgba.length, 4).reduce((sum, at) => sum + lit(at), 0) / (255 * 256);
    });
    const turns = [];
    let [extreme, way] = [levels[0], 0];
    range(count + 32).forEach((at) => {
        const change = levels[at % count] - extreme;
        if (change * way > 0) extreme += change;
        else if (Math.abs(change) >= 0.05) {
            [extreme, way] = [extreme + change, Math.sign(change)];
            turns.push(at);
        }
    });
    return (
        Math.max(
            0,
            ...turns.map((start) => turns.filter((at) => at >= start && at < start + 16).length),
        ) / 2
    );
}

test('offers at least 48 effects, with their own ids and names, in every group', () => {
    expect(EFFECTS.length).toBeGreaterThanOrEqual(48);
    expect(new Set(EFFECTS.map(({ id }) => id)).size).toBe(EFFECTS.length);
    expect(new Set(EFFECTS.map(({ name }) => name)).size).toBe(EFFECTS.length);
    expect([...new Set(EFFECTS.map(({ group }) => group))]).toEqual(
        EFFECT_GROUPS.map(({ id }) => id),
    );
});

test('keeps duration and loop on the animation, and gives defaults for what is missing', () => {
    const animation = animationOf('spin', { durationMs: 900, loop: false, speed: 3 });
    expect(animation).toMatchObject({ durationMs: 900, loop: false, params: { speed: 3 } });
    expect(paramOf({ ...animation, params: {} }, 'direction')).toBe('clockwise');
    expect(() => newAnimation('teleport')).toThrow('There is no effect “teleport”');
});

describe.each(Object.keys(SUBJECTS))('on %s', (subject) => {
    const sceneOf = (id, settings) => stills[subject].withAnimation(animationOf(id, settings));

    describe.each(EFFECTS)('$id', ({ id, paramDefs }) => {
        test('starts complete', () => {
            const scene = sceneOf(id);
            const live = {
                textTransform: scene.layers.text?.transform,
                photoTransform: scene.layers.photo?.transform,
            };
            const atRest = regionOf(pixelsAt(Skia, stills[subject], 0, { side: SIDE, live }));
            expect(regionOf(frame(scene, 0)).count).toBeGreaterThan(0.92 * atRest.count);
        });

        test('loops without a seam, and ends as it starts when it plays once', () => {
            const scene = sceneOf(id);
            const poses = new Set(timesOf(scene, 40).map(scene.poseKey));
            const jump = differenceOf(frame(scene, scene.durationMs - 0.1), frame(scene, 0));
            // An effect that goes in a few hard steps takes one more at the seam.
            expect(poses.size <= 8 ? 0 : jump).toBeLessThan(0.6);
            expect(scene.poseKey(cycleOf(scene) + 130)).toBe(scene.poseKey(130));
            const once = sceneOf(id, { loop: false });
            expect(once.poseKey(once.durationMs)).toBe(once.poseKey(0));
        });

        test('moves even at its weakest, shortest and fastest', () => {
            expect(moves(sceneOf(id, { intensity: 0, durationMs: 500, speed: 6 }))).toBe(true);
        });

        test('changes with every control', () => {
            const usual = sceneOf(id);
            const changes = paramDefs
                .filter((def) => def.type !== 'boolean' && (!def.needsBoth || subject === 'both'))
                .flatMap(({ key, options, step, default: first }) =>
                    (options?.map(({ value }) => value) ?? [first + 4 * step])
                        .filter((value) => value !== first)
                        .map((value) => ({ [key]: value })),
                );
            const idle = changes.filter((change) => {
                const changed = sceneOf(id, change);
                const times = timesOf(usual, SAMPLES).reverse();
                return !times.some((time) => differs(frame(usual, time), frame(changed, time)));
            });
            expect(idle).toEqual([]);
        });
    });

    test('no effect is a near copy of another', () => {
        const clips = EFFECTS.map(({ id }) => {
            const scene = sceneOf(id);
            const frames = timesOf(scene, 6).map((timeMs) =>
                pixelsAt(Skia, scene, timeMs, { side: 32 }),
            );
            return { id, clip: Buffer.concat(frames) };
        });
        const alike = clips.flatMap((one, at) =>
            clips
                .slice(0, at)
                .filter((other) => differenceOf(one.clip, other.clip) < 0.4)
                .map((other) => `${one.id} and ${other.id}`),
        );
        expect(alike).toEqual([]);
    });
});

describe.each(EFFECTS)('$id', ({ id, paramDefs, leavesCanvas }) => {
    test('flashes at most three times a second', () => {
        expect(
            flashesPerSecond(stills.text.withAnimation(newAnimation(id)), 0),
        ).toBeLessThanOrEqual(3);
        expect(
            flashesPerSecond(stills.photo.withAnimation(newAnimation(id)), 1),
        ).toBeLessThanOrEqual(3);
    });

    test.each(['K', '🎉'])('moves a lone %s without an outline', async (text) => {
        expect(moves(await sceneFor({ text, outlineWidth: 0, animation: newAnimation(id) }))).toBe(
            true,
        );
    });

    test(leavesCanvas ? 'leaves the canvas' : 'is never clipped', async () => {
        const settings = fc.record({
            intensity: fc.constantFrom(1, 0.5),
            ...Object.fromEntries(
                paramDefs
                    .filter(({ options }) => options)
                    .map(({ key, options }) => [
                        key,
                        fc.constantFrom(...options.map((o) => o.value)),
                    ]),
            ),
        });
        const seed = EFFECTS.findIndex((effect) => effect.id === id);
        const samples = fc.sample(settings, { numRuns: 4, seed });
        const text = ['W', 'Jump, Íñigo! 🎉', 'مرحبا يا صديقي'][seed % 3];
        const scenes = [
            await sceneFor({
                text,
                outlineWidth: 20,
                animation: animationOf(id, { ...samples[0], intensity: 1 }),
            }),
            ...Object.values(stills).map((still, at) =>
                still.withAnimation(animationOf(id, samples[at + 1])),
            ),
        ];
        const touches = scenes.map((scene) =>
            timesOf(scene, 7).some((time) => touchesEdge(Skia, scene, time)),
        );
        if (leavesCanvas) expect(touches).toContain(true);
        else expect(touches).not.toContain(true);
        expect(scenes.some((scene) => touchesEdge(Skia, scene, 0))).toBe(false);
    });
});
