import { buf as crc32 } from 'crc-32';
import JSZip from 'jszip';
import { concatBytes } from '../../utilities/bytes';
import { createPacer } from '../../utilities/pacer';
import { invalidPack, megabytes, PACK_FILE_LIMITS } from './format';

const END_RECORD = { signature: 0x06054b50, bytes: 22, maxComment: 0xffff, entriesAt: 10 };

/** Zips `{ name: bytes or text }`. PNGs are compressed already, so nothing is deflated. */
export function zipFiles(files, signal) {
    const zip = new JSZip();
    for (const [name, content] of Object.entries(files)) zip.file(name, content);
    return drain(zip.generateInternalStream({ type: 'uint8array' }), createPacer(signal));
}

/** The names in a zip, and a reader that unpacks only what it is asked for, within the limits. */
export async function openArchive(bytes, signal) {
    if (countEntries(bytes) > PACK_FILE_LIMITS.entries) {
        throw invalidPack(`The zip holds more than ${PACK_FILE_LIMITS.entries} files.`);
    }
    const zip = await JSZip.loadAsync(bytes).catch(() => {
        throw invalidPack('The zip is damaged, or locked with a password.');
    });
    // Some Windows tools write backslashes.
    const entries = new Map(
        Object.values(zip.files).map((entry) => [entry.name.replace(/\\/g, '/'), entry]),
    );
    const pace = createPacer(signal);
    let unpacked = 0;

    async function read(name, maxBytes) {
        const entry = entries.get(name);
        if (!entry) throw invalidPack(`${name} is missing.`);
        const before = unpacked;
        // The size that a zip declares is only a claim, so bytes are counted as they come.
        const count = (chunk) => {
            unpacked += chunk.length;
            if (unpacked - before > maxBytes) {
                throw invalidPack(`${name} is larger than ${megabytes(maxBytes)}.`);
            }
            if (unpacked > PACK_FILE_LIMITS.unpackedBytes) {
                throw invalidPack(
                    `It unpacks to more than ${megabytes(PACK_FILE_LIMITS.unpackedBytes)}.`,
                );
            }
        };
        const damaged = invalidPack(`${name} is damaged.`);
        const content = await drain(entry.internalStream('uint8array'), pace, count).catch(
            (error) => Promise.reject(error.name === 'AppError' ? error : damaged),
        );
        // JSZip's own check would first unpack every entry, without a limit.
        if (content.length > 0 && crc32(content) !== entry._data.crc32) throw damaged;
        return content;
    }

    return { names: [...entries.keys()], read };
}

// JSZip searches a whole file for the end record and then parses every entry, in one long pause.
function countEntries(bytes) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const last = bytes.length - END_RECORD.bytes;
    for (let at = last; at >= Math.max(0, last - END_RECORD.maxComment); at--) {
        if (view.getUint32(at, true) === END_RECORD.signature) {
            return view.getUint16(at + END_RECORD.entriesAt, true);
        }
    }
    throw invalidPack('It is not a zip file, or its end is missing.');
}

// JSZip steps with setImmediate, which in React Native is a microtask and lets no tap through.
function drain(stream, pace, inspect) {
    return new Promise((resolve, reject) => {
        const chunks = [];
        stream
            .on('data', async (chunk) => {
                stream.pause();
                try {
                    inspect?.(chunk);
                    chunks.push(chunk);
                    await pace();
                    stream.resume();
                } catch (error) {
                    reject(error);
                }
            })
            .on('error', reject)
            .on('end', () => resolve(concatBytes(chunks)))
            .resume();
    });
}
