import { compressFrame } from './compressFrame';

/**
 * A frame encoder on `threads` workers, each started when first needed.
 * `spawn({ onMessage, onFault })` starts one and returns its `postMessage` and `terminate`.
 */
export function createWorkerPool(threads, spawn) {
    const jobs = [];
    const idle = [];
    let running = 0;

    function start() {
        let job = null;
        const take = (next) => {
            job = next;
            worker.postMessage({ pixels: job.pixels, recipe: job.recipe }, [job.pixels.buffer]);
        };
        const worker = spawn({
            onMessage({ file, fault }) {
                if (fault) return retire(new Error(fault));
                job.resolve(file);
                idle.push(take);
                assign();
            },
            onFault: retire,
        });
        // WebAssembly that has failed cannot be trusted again, so the next job gets a new worker.
        function retire(error) {
            worker.terminate();
            running -= 1;
            job.reject(error);
            assign();
        }
        running += 1;
        return take;
    }

    function assign() {
        while (jobs.length > 0 && (idle.length > 0 || running < threads)) {
            const job = jobs.shift();
            try {
                // Starting before reusing lets an estimate, one frame at a time, warm them all.
                (running < threads ? start() : idle.shift())(job);
            } catch (error) {
                job.reject(error);
            }
        }
    }

    return {
        threads,
        encode: (pixels, recipe) =>
            new Promise((resolve, reject) => {
                jobs.push({ pixels, recipe, resolve, reject });
                assign();
            }),
    };
}

/** The worker's side: answers one job, given a promise of libwebp. */
export async function answerJob(loadingLibwebp, { pixels, recipe }, reply) {
    try {
        const file = compressFrame(await loadingLibwebp, pixels, recipe);
        reply({ file }, [file.buffer]);
    } catch (error) {
        reply({ fault: String(error) });
    }
}
