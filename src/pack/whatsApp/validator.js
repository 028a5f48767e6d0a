import { inspectWebp } from '../../sticker/encode/container';
import { FILE_LIMITS } from '../../sticker/encode/limits';
import { STICKER_LIMITS, STICKER_SIDE } from '../../sticker/record';
import { measurePng } from '../file/png';
import { PACK_LIMITS } from '../rules';
import { accessibilityUnits, filesOfSnapshot } from './snapshot';

const SAFE_NAME = /^(?!.*\.\.)[\w. -]{1,127}$/;
const inRange = (value, min, max) => value >= min && value <= max;
const inKb = (bytes) => `${bytes / 1024} KB`;
const isNamed = (file, extension) => SAFE_NAME.test(file) && `${file}`.endsWith(extension);

/** Rules are [holds, what to say if it does not]. */
const firstBroken = (rules) => rules.find(([holds]) => !holds)?.[1] ?? null;

function packProblem(snapshot) {
    const { identifier, name, publisher, version, trayFile, stickers } = snapshot;
    const { minStickers, maxStickers, nameUnits, authorUnits } = PACK_LIMITS;
    return firstBroken([
        [SAFE_NAME.test(identifier ?? ''), "The pack's identifier is not valid."],
        [inRange(name.length, 1, nameUnits), `The name must be 1 to ${nameUnits} characters.`],
        [
            inRange(publisher.length, 1, authorUnits),
            `The author must be 1 to ${authorUnits} characters.`,
        ],
        [Number.isInteger(version), 'The pack has no version.'],
        [
            inRange(stickers.length, minStickers, maxStickers),
            `A pack must hold ${minStickers} to ${maxStickers} stickers.`,
        ],
        [isNamed(trayFile, '.png'), 'The pack has no tray icon.'],
    ]);
}

function trayFileProblem(bytes) {
    const { trayBytes, traySide } = FILE_LIMITS;
    const size = measurePng(bytes);
    if (!size) return 'is damaged';
    return firstBroken([
        [size.width === traySide && size.height === traySide, `is not ${traySide}×${traySide}`],
        [bytes.length <= trayBytes, `is over ${inKb(trayBytes)}`],
    ]);
}

function stickerRecordProblem({ file, emojis, accessibilityText }, animated) {
    return firstBroken([
        [isNamed(file, '.webp'), 'has no WebP file'],
        [
            inRange(emojis.length, 1, STICKER_LIMITS.emojis) &&
                emojis.every((emoji) => /^[^,]+$/.test(emoji)),
            `needs 1 to ${STICKER_LIMITS.emojis} emoji tags`,
        ],
        [
            (accessibilityText ?? '').length <= accessibilityUnits(animated),
            'has too long a description',
        ],
    ]);
}

function stickerFileProblem(bytes, animated) {
    const { stillBytes, animatedBytes, minFrameMs, maxClipMs } = FILE_LIMITS;
    let image;
    try {
        image = inspectWebp(bytes);
    } catch {
        return 'is damaged';
    }
    const maxBytes = animated ? animatedBytes : stillBytes;
    const durations = animated ? image.frameDurations : [];
    return firstBroken([
        [
            image.width === STICKER_SIDE && image.height === STICKER_SIDE,
            `is not ${STICKER_SIDE}×${STICKER_SIDE}`,
        ],
        [
            image.frameDurations.length > 1 === animated,
            animated ? 'is still, in an animated pack' : 'is animated, in a still pack',
        ],
        [bytes.length <= maxBytes, `is over ${inKb(maxBytes)}`],
        [durations.every((ms) => ms >= minFrameMs), `has a frame under ${minFrameMs} ms`],
        [
            durations.reduce((total, ms) => total + ms, 0) <= maxClipMs,
            `lasts over ${maxClipMs / 1000} s`,
        ],
    ]);
}

/**
 * Why WhatsApp would refuse this snapshot on either phone, in words for the user, or null.
 * Stored files never change, so those of `passed`, an earlier valid snapshot, are not read again.
 */
export async function snapshotProblem(snapshot, readFile, passed = null) {
    const known = new Set(passed?.animated === snapshot.animated ? filesOfSnapshot(passed) : []);
    const fileProblem = (file, judge) =>
        known.has(file) ? null : readFile(file).then(judge, () => 'cannot be read');

    const problem = packProblem(snapshot);
    if (problem) return problem;
    const trayProblem = await fileProblem(snapshot.trayFile, trayFileProblem);
    if (trayProblem) return `The tray icon ${trayProblem}. Choose another.`;

    for (const [index, sticker] of snapshot.stickers.entries()) {
        const stickerProblem =
            stickerRecordProblem(sticker, snapshot.animated) ??
            (await fileProblem(sticker.file, (bytes) =>
                stickerFileProblem(bytes, snapshot.animated),
            ));
        if (stickerProblem) {
            return `Sticker ${index + 1} ${stickerProblem}. Edit it and save it again.`;
        }
    }
    return null;
}
