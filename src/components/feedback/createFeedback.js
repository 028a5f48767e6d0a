import throttle from 'lodash/throttle';
import { AppError } from '../../utilities/errors';

const PROGRESS_INTERVAL_MS = 100;

/** The ways to talk to the user. `show(kind, props)` puts one up and returns its handle. */
export default function createFeedback(show) {
    /** Resolves to the chosen `id`, or null for a dismissal or a choice without one. */
    const ask = (question) =>
        new Promise((resolve) => {
            const shown = show('question', {
                ...question,
                onAnswer: (answer) => {
                    shown.close();
                    resolve(answer);
                },
            });
        });

    const tell = (title, message) => ask({ title, message, choices: [{ label: 'OK' }] });

    /** Resolves to whether its action was taken. */
    const toast = (text, actionLabel) =>
        new Promise((resolve) => {
            const shown = show('toast', {
                text,
                actionLabel,
                onEnd: (acted) => {
                    shown.close();
                    resolve(acted);
                },
            });
        });

    /** Resolves to `{ value }`, or to null once the failure has been told. */
    async function attempt(work) {
        try {
            return { value: await work() };
        } catch (error) {
            if (!(error instanceof AppError)) await tell('Something went wrong', error.message);
            else if (error.code !== 'cancelled') await tell(error.message, error.detail);
            return null;
        }
    }

    /** `attempt` behind a progress dialog. `work` is given `{ onProgress, signal }`. */
    const run = (title, work, { cancellable = true } = {}) =>
        attempt(async () => {
            const controller = new AbortController();
            const onCancel = cancellable ? () => controller.abort() : undefined;
            const shown = show('progress', { title, fraction: null, onCancel });
            const onProgress = throttle(
                (fraction) => shown.update({ fraction }),
                PROGRESS_INTERVAL_MS,
            );
            try {
                return await work({ onProgress, signal: controller.signal });
            } finally {
                onProgress.cancel();
                shown.close();
            }
        });

    return { ask, tell, toast, attempt, run };
}
