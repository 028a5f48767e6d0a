// Saves every effect at its defaults, and checks each file with another decoder. Needs only Node.
import assert from 'node:assert/strict';
import sum from 'lodash/sum';
import { EFFECTS } from '../../src/sticker/effects/catalogue';
import { FILE_LIMITS } from '../../src/sticker/encode/limits';
import { decodeWebp } from '../../testing/decodeWebp';
import { fittingCases } from '../../testing/fittingCases';
import { kilobytes, printTable, runSuite } from '../bench/encoding/report';
import { photoFile } from '../bench/encoding/stickers';
import { designFrom } from './records';
import { createWasmEncoder } from './wasmEncoder';
import { createWorkshop } from './workshop';

const SMOOTH_FPS = 20;

async function save(workshop, record, effectId) {
    const design = await designFrom(workshop.Skia, { ...record, animation: { effectId } });
    const { webp, fps } = await workshop.render(design);
    assert(webp?.length <= FILE_LIMITS.animatedBytes, `${effectId} is too heavy: ${record.text}`);
    const { width, height, delays } = await decodeWebp(webp);
    assert.deepEqual([width, height], [512, 512], effectId);
    assert(delays.length >= 2 && Math.min(...delays) >= FILE_LIMITS.minFrameMs, effectId);
    assert(sum(delays) <= FILE_LIMITS.maxClipMs, effectId);
    return { effectId, fps, bytes: webp.length };
}

runSuite(async () => {
    const encoder = createWasmEncoder();
    try {
        const workshop = await createWorkshop(encoder);
        const sourceUri = await photoFile('portrait-koch-glasses.jpg', 1);
        const cases = {
            'three words': { text: 'Good morning friends' },
            ...fittingCases({ sourceUri }),
        };
        const rows = [];
        for (const [name, record] of Object.entries(cases)) {
            const files = [];
            for (const { id } of EFFECTS) files.push(await save(workshop, record, id));
            const slow = files.filter(({ fps }) => fps < SMOOTH_FPS);
            rows.push([
                name,
                `${files.length - slow.length} of ${files.length}`,
                kilobytes(sum(files.map(({ bytes }) => bytes)) / files.length),
                slow.map(({ effectId, fps }) => `${effectId} ${fps}`).join(', '),
            ]);
        }
        printTable(
            ['Every effect fits for', `${SMOOTH_FPS} fps or more`, 'Mean KB', 'Slower, in fps'],
            rows,
        );
    } finally {
        await encoder.close();
    }
});
