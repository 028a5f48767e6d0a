import range from 'lodash/range';
import { loadNodeSkia } from '../../scripts/nodeSkia';
import { processPhoto, filled, layerOn, readPicture, svgImage } from '../../testing/photoPixels';
import { createProcessor } from './process';
import { drawnImage } from './skia';

// Globals are slow to reach under Jest, and these run for every pixel.
const { abs, cos, hypot, max, min, PI, SQRT2 } = Math;

const ORANGE = [240, 140, 20];
const BLUE = [30, 136, 255];
const MIDDLE = 256;

// A frame round a round hole, with a twig 3 px wide reaching into it.
const HOLE = 150;
const HOLED = `<path fill-rule="evenodd" d="M0 0H512V512H0ZM106 256A150 150 0 0 1 406 256A150 150 0 0 1 106 256Z"/>`;
const TWIG = '<rect x="255" y="100" width="3" height="120"/>';
const CORNER_CUT = [
    [0, 0],
    [256, 0],
    [512, 256],
    [512, 512],
    [0, 512],
];
const CORNERS = [...CORNER_CUT, [512, 0]];

const fromSides = (x, y) => min(x, y, 512 - x, 512 - y);
const fromMiddle = (x, y) => hypot(x - MIDDLE, y - MIDDLE);

// `depth` is how far a point lies inside the edge.
const CUTS = {
    rectangle: { depth: fromSides },
    shape: { choices: { shapeId: 'circle' }, depth: (x, y) => MIDDLE - fromMiddle(x, y) },
    lasso: {
        choices: { lassoPath: CORNER_CUT },
        depth: (x, y) => min(fromSides(x, y), (256 - x + y) / SQRT2),
    },
    'cut-out with a hole': {
        choices: { backgroundRemoved: true },
        mask: HOLED,
        depth: (x, y) => min(fromSides(x, y), fromMiddle(x, y) - HOLE),
    },
};

let Skia;
beforeAll(async () => {
    Skia = await loadNodeSkia();
});

async function process(choices, { shapes = filled(`rgb(${ORANGE})`), mask, side } = {}) {
    const source = await svgImage(Skia, shapes);
    const images = { source, mask: mask ? await svgImage(Skia, mask) : null };
    return readPicture(processPhoto(Skia, layerOn(source, choices), images, side).encodeToBytes());
}

/** How far a pixel is from `color`, once laid on any chat. */
const tintOf = ([r, g, b, a], [red, green, blue]) =>
    (max(abs(r - red), abs(g - green), abs(b - blue)) * a) / 255;

const eased = (share) => 127.5 * (1 - cos(PI * min(1, max(0, share))));

describe.each(Object.entries(CUTS))('feather on a %s', (name, { choices, mask, depth }) => {
    const depthAt = (x, y) => depth(x + 0.5, y + 0.5);

    test.each([3, 14, 40])(
        'of %i px fades that far in, and touches nothing else',
        async (radius) => {
            const shapes =
                filled(`rgb(${ORANGE})`) +
                '<path d="M0 0L512 400" stroke="#000" stroke-width="9"/>';
            const plain = await process(choices, { mask, shapes });
            const soft = await process({ ...choices, featherRadius: radius }, { mask, shapes });

            const changed = (x, y) => soft.packed(x, y) !== plain.packed(x, y);
            expect(soft.where((x, y) => depthAt(x, y) > radius + 1 && changed(x, y))).toEqual([]);
            expect(soft.where((x, y) => depthAt(x, y) < -0.5 && soft.alpha(x, y) > 0)).toEqual([]);
            const nearCorner = (x, y) =>
                CORNERS.some(
                    ([cornerX, cornerY]) => hypot(x - cornerX, y - cornerY) < 1.5 * radius + 2,
                );
            const offCurve = (x, y) =>
                (!nearCorner(x, y) &&
                    soft.alpha(x, y) < eased((depthAt(x, y) - 0.5) / radius - 0.08) - 2) ||
                soft.alpha(x, y) > eased((depthAt(x, y) + 0.5) / radius + 0.08) + 2;
            expect(soft.where(offCurve)).toEqual([]);
        },
    );

    test('keeps the colour of fading pixels', async () => {
        const soft = await process({ ...choices, featherRadius: 25 }, { mask, side: 437 });
        expect(soft.where((x, y) => tintOf(soft.at(x, y), ORANGE) > 2)).toEqual([]);
    });
});

test('a feather rises in small steps from nothing, over the width that it names', async () => {
    const soft = await process({ featherRadius: 40 });
    const alphas = range(42).map((x) => soft.alpha(x, MIDDLE));
    const steps = alphas.slice(1).map((alpha, x) => alpha - alphas[x]);
    expect(alphas[0]).toBe(0);
    expect(alphas[40]).toBe(255);
    expect(alphas.filter((alpha) => alpha > 0 && alpha < 255).length).toBeGreaterThanOrEqual(36);
    expect(min(...steps)).toBeGreaterThanOrEqual(0);
    expect(max(...steps)).toBeLessThanOrEqual(12);
});

test('a feather goes round each corner, without a crease', async () => {
    const soft = await process({ featherRadius: 40 });
    for (const [x, y] of [
        [20, 20],
        [491, 20],
        [491, 491],
        [20, 491],
    ]) {
        expect(soft.alpha(x, y)).toBeLessThan(soft.alpha(x, MIDDLE) - 30);
    }
    expect(range(9).filter((step) => soft.alpha(step, step) > 0)).toEqual([]);
});

test('a feather leaves no hairline on a preview of any size', async () => {
    const source = await svgImage(Skia, filled('white'), 512, 471);
    const plan = createProcessor(Skia).plan(layerOn(source, { featherRadius: 30 }), { source });
    for (const side of [271, 273, 300, 378]) {
        const preview = drawnImage(Skia, { width: side, height: side }, (canvas, own) => {
            canvas.scale(side / 512, side / 512);
            canvas.translate(0, 20);
            plan.draw(canvas, own);
        });
        const { alpha } = await readPicture(preview.encodeToBytes());
        const nearEdge = (y) => abs((y * 512) / side - 255.5) > 233;
        expect(range(side).filter((y) => nearEdge(y) && alpha(side / 2, y) > 8)).toEqual([]);
    }
});

test('with no feather or outline, the photo is the source', async () => {
    const source = await svgImage(Skia, `${filled('gold')}<circle cx="200" cy="300" r="150"/>`);
    const result = processPhoto(Skia, layerOn(source), { source, mask: null });
    const [before, after] = await Promise.all(
        [source, result].map((image) => readPicture(image.encodeToBytes())),
    );
    expect(after.data.equals(before.data)).toBe(true);
});

test.each([
    { featherRadius: 30 },
    { outlineWidth: 8, outlineColor: '#F08C14', featherRadius: 30 },
    {},
])('a removed background never comes back: %j', async (choices) => {
    const shapes = `${filled('#00FF00')}<circle cx="256" cy="256" r="154" fill="rgb(${ORANGE})"/>`;
    const mask = `<rect width="100%" height="100%" opacity="0.3"/><circle cx="256" cy="256" r="150"/>`;
    const result = await process({ ...choices, backgroundRemoved: true }, { shapes, mask });
    expect(result.alpha(MIDDLE, MIDDLE)).toBe(255);
    expect(result.where((x, y) => tintOf(result.at(x, y), ORANGE) > 3)).toEqual([]);
});

describe('outline', () => {
    const outlineColor = '#1E88FF';
    const isSolidBlue = (pixel) => pixel.join() === [...BLUE, 255].join();

    test.each([
        [1, 0, 512],
        [10, 0, 512],
        [30, 0, 300],
        [2, 40, 512],
        [30, 40, 512],
        [12, 7, 380],
    ])(
        'of %i px, feathered %i px, is solid, round and whole at %i px',
        async (width, feather, side) => {
            const result = await process(
                { outlineWidth: width, featherRadius: feather, outlineColor },
                { side },
            );
            const reach = side / 2 - width - feather;
            const beyond = (place) => max(0, abs(place + 0.5 - side / 2) - reach);
            const distance = (x, y) => hypot(beyond(x), beyond(y));

            expect([result.width, result.height]).toEqual([side, side]);
            const wrong = (x, y) => {
                const [pixel, far] = [result.at(x, y), distance(x, y)];
                if (far === 0) return pixel[3] < 254;
                if (far <= width - 1.2) return !isSolidBlue(pixel);
                if (far >= width + feather + 0.7) return pixel[3] > 0;
                const expected = eased(1 - (far - width) / feather);
                return tintOf(pixel, BLUE) > 2 || (feather > 20 && abs(pixel[3] - expected) > 22);
            };
            expect(result.where(wrong)).toEqual([]);
            const row = range(side / 2).map((x) => result.at(x, side / 2));
            expect(row.slice(feather, feather + width).every(isSolidBlue)).toBe(true);
            expect(row[feather + width]).toEqual([...ORANGE, 255]);
            if (feather > 0) expect(row[0][3]).toBeLessThanOrEqual(3);
        },
    );

    test('is as wide round a hole and a thin part as anywhere', async () => {
        const choices = { backgroundRemoved: true, outlineWidth: 20, outlineColor };
        const result = await process(choices, { mask: HOLED + TWIG, side: 552 });
        const blueAlong = (y, from, to) =>
            range(from, to).filter((x) => isSolidBlue(result.at(x, y)));

        expect(blueAlong(296, 100, 276).length).toBeGreaterThanOrEqual(19);
        expect(blueAlong(296, 100, 276).length).toBeLessThanOrEqual(21);
        expect(blueAlong(220, 220, 330)).toEqual([...range(255, 275), ...range(278, 298)]);
        expect(result.alpha(276, 300)).toBe(0);
    });

    test('leaves no gap where a band is wider than the part that it goes round', async () => {
        const mask = `${HOLED}<circle cx="256" cy="256" r="5"/>`;
        const choices = { backgroundRemoved: true, outlineWidth: 30, outlineColor };
        const result = await process(choices, { mask, side: 572 });
        const near = (x, y) => hypot(x + 0.5 - 286, y + 0.5 - 286) < 33.5;
        expect(result.where((x, y) => near(x, y) && result.alpha(x, y) < 254)).toEqual([]);
    });

    test('still leaves a photo when there is little room', async () => {
        const result = await process({ outlineWidth: 30, featherRadius: 40 }, { side: 60 });
        expect(result.width).toBe(60);
        expect(result.at(30, 30)).toEqual([...ORANGE, 255]);
        expect(result.alpha(0, 30)).toBeLessThanOrEqual(3);
    });
});

test('a thin part fades by its own depth, and spreads nowhere', async () => {
    const soft = await process(
        { backgroundRemoved: true, featherRadius: 2 },
        { mask: HOLED + TWIG },
    );
    expect(range(253, 260).map((x) => soft.alpha(x, 200) > 0)).toEqual([
        false,
        false,
        false,
        true,
        false,
        false,
        false,
    ]);
});
