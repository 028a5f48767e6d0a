import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import times from 'lodash/times';
import { FILTERS } from '../../src/photo/filters';
import { SHAPES } from '../../src/photo/shapes';
import { EFFECTS } from '../../src/sticker/effects/catalogue';
import { FRAME_RATES } from '../../src/sticker/encode/limits';
import { LOSSY } from '../../src/sticker/encode/recipes';
import { withFrame } from '../../src/sticker/encode/renderer';
import { momentsOf } from '../../src/sticker/encode/timeline';
import { FONTS } from '../../src/sticker/fonts/catalogue';
import { STICKER_SIDE } from '../../src/sticker/record';
import { designFrom, readRecords } from './records';
import { createWasmEncoder } from './wasmEncoder';
import { createWorkshop } from './workshop';

const USAGE = `Usage: npm run render -- [--frames] [--native] FILE OUT
       npm run render -- --catalogue OUT`;

const writeJson = (file, value) => writeFile(file, `${JSON.stringify(value, null, 2)}\n`);

function writeCatalogue(out) {
    const named = ({ id, name }) => ({ id, name });
    return writeJson(path.join(out, 'catalogue.json'), {
        effects: EFFECTS.map(({ id, name, group, paramDefs, leavesCanvas }) => ({
            id,
            name,
            group,
            paramDefs,
            leavesCanvas: leavesCanvas || undefined,
        })),
        fonts: FONTS.map(named),
        shapes: SHAPES.map(named),
        filters: FILTERS.map(named),
    });
}

const writeFrames = (workshop, design, storedTimes, folder) =>
    workshop.withScene(design, async (scene) => {
        const clip = scene.animated ? momentsOf(scene, FRAME_RATES.best) : [{ timeMs: 0 }];
        const sets = { '24fps': clip.map(({ timeMs }) => timeMs), stored: storedTimes };
        const pngs = new Map();
        for (const [set, timesMs] of Object.entries(sets)) {
            await rm(path.join(folder, set), { recursive: true, force: true });
            await mkdir(path.join(folder, set), { recursive: true });
            for (const [index, timeMs] of timesMs.entries()) {
                if (!pngs.has(timeMs)) {
                    pngs.set(timeMs, withFrame(scene, timeMs, workshop.rasterizer.png));
                }
                const name = `${String(index).padStart(3, '0')}.png`;
                await writeFile(path.join(folder, set, name), pngs.get(timeMs));
            }
        }
    });

async function renderRecord(workshop, record, { folder, out, frames, native }) {
    const { name } = record;
    const file = path.join(out, `${name}.webp`);
    const start = performance.now();
    const entry = { name, status: 'renderFailed', bytes: 0, fps: 0, renderMs: 0 };
    await rm(file, { force: true });
    try {
        const design = await designFrom(workshop.Skia, record, folder);
        const { status, webp, fps, timesMs = [] } = await workshop.render(design);
        if (webp) await writeFile(file, webp);
        Object.assign(entry, webp && { status, bytes: webp.length, fps });
        entry.renderMs = Math.round(performance.now() - start);
        if (native) entry.encodeMs = Math.round((await workshop.timeEncoding(design)).encodeMs);
        if (frames) await writeFrames(workshop, design, timesMs, path.join(out, name));
    } catch (error) {
        entry.error = [error.message, error.detail].filter(Boolean).join(' ');
    }
    return entry;
}

function describe({ name, status, bytes, fps, renderMs, error }) {
    if (error) return `${name}: ${error}`;
    if (status !== 'rendered') return `${name}: too heavy`;
    return `${name}: ${Math.round(bytes / 1024)} KB, ${fps ? `${fps} fps` : 'still'}, ${renderMs} ms`;
}

/** Starts every thread, so that the first sticker's time is its own. */
function warmUp(encoder) {
    const blank = () => new Uint8Array(4 * STICKER_SIDE ** 2);
    return Promise.all(times(encoder.threads, () => encoder.encode(blank(), LOSSY.roomy)));
}

async function main() {
    const flag = { type: 'boolean' };
    const { values, positionals } = parseArgs({
        options: { catalogue: flag, frames: flag, native: flag },
        allowPositionals: true,
    });
    if (positionals.length !== (values.catalogue ? 1 : 2)) throw new Error(USAGE);
    // npm runs scripts in the project's root, whatever folder it was called from.
    const calledFrom = process.env.npm_lifecycle_event === 'render' ? process.env.INIT_CWD : '.';
    const [out, file] = positionals.map((given) => path.resolve(calledFrom, given)).reverse();
    await mkdir(out, { recursive: true });
    if (values.catalogue) return writeCatalogue(out);

    const records = await readRecords(file);
    const encoder = values.native
        ? require('./nativeEncoder').createNativeEncoder()
        : createWasmEncoder();
    try {
        const workshop = await createWorkshop(encoder);
        await warmUp(encoder);
        const options = { ...values, out, folder: path.dirname(file) };
        const report = [];
        for (const record of records) {
            report.push(await renderRecord(workshop, record, options));
            console.log(describe(report.at(-1)));
        }
        await writeJson(path.join(out, 'report.json'), report);
    } finally {
        await encoder.close?.();
    }
}

main().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
});
