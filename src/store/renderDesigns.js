import sum from 'lodash/sum';
import times from 'lodash/times';
import renderer from '../api/renderer';
import { TOO_HEAVY } from '../sticker/encode/limits';
import { designOf, designProblem } from '../sticker/record';
import { AppError, throwIfCancelled } from '../utilities/errors';

// Enough to keep the encoder's threads busy while the next frames are drawn.
const AT_ONCE = 3;

async function renderDesign(design, write, options) {
    const result = await renderer.render(designOf(design), options);
    throwIfCancelled(options.signal);
    if (result.status !== 'rendered') {
        throw new AppError('tooHeavy', TOO_HEAVY);
    }
    // Made now, so that reordering or deleting changes the tray without drawing or writing a file.
    const icon = await renderer.trayIcon(result.preview);
    return {
        renderedUri: await write('webp', result.webp),
        previewUri: await write('png', result.preview),
        iconUri: await write('png', icon),
        fileBytes: result.webp.length,
        status: 'rendered',
    };
}

/** The same failure, saying which of several designs it was. */
function blame(error, designs, index) {
    if (['cancelled', 'noSpace', 'writeFailed'].includes(error.code)) return error;
    const known =
        error instanceof AppError
            ? error
            : new AppError('renderError', "Couldn't make the sticker", error.message);
    const { text } = designs[index];
    const which = designs.length > 1 && `Sticker ${index + 1}${text.trim() && `: “${text}”`}`;
    const detail = [which, known.detail].filter(Boolean).join('\n') || null;
    return Object.assign(new AppError(known.code, known.message, detail), { index });
}

/**
 * Renders each design, stores its files with `write`, and resolves to the fields that name them.
 * The first failure stops the rest, and is thrown once none of them can still write a file.
 */
export async function renderDesigns(designs, write, { onProgress, signal } = {}) {
    throwIfCancelled(signal);
    designs.forEach((design, index) => {
        const problem = designProblem(design);
        if (problem) throw blame(new AppError('badDesign', problem), designs, index);
    });

    const stop = new AbortController();
    const abort = () => stop.abort();
    const shares = designs.map(() => 0);
    const results = [];
    let next = 0;
    let failure = null;

    async function renderInTurn() {
        while (next < designs.length && !stop.signal.aborted) {
            const index = next++;
            const report = (share) => {
                shares[index] = share;
                onProgress?.(sum(shares) / designs.length);
            };
            try {
                const options = { onProgress: report, signal: stop.signal };
                results[index] = await renderDesign(designs[index], write, options);
                report(1);
            } catch (error) {
                failure ??= blame(error, designs, index);
                abort();
            }
        }
    }

    signal?.addEventListener('abort', abort);
    await Promise.all(times(AT_ONCE, renderInTurn));
    signal?.removeEventListener('abort', abort);
    throwIfCancelled(signal);
    if (failure) throw failure;
    return results;
}
