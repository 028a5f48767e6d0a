import { createWorkerPool } from './workerPool';

function poolOf(threads) {
    const workers = [];
    const pool = createWorkerPool(threads, (handlers) => {
        workers.push({ ...handlers, postMessage: jest.fn(), terminate: jest.fn() });
        return workers.at(-1);
    });
    return { workers, encode: (recipe) => pool.encode(new Uint8Array(4), recipe) };
}

test('a waiting job goes to the first worker to finish', async () => {
    const { workers, encode } = poolOf(2);
    const files = ['a', 'b', 'c'].map(encode);
    expect(workers).toHaveLength(2);
    workers[1].onMessage({ file: 'B' });
    expect(workers[1].postMessage.mock.calls[1][0].recipe).toBe('c');
    workers[1].onMessage({ file: 'C' });
    workers[0].onMessage({ file: 'A' });
    expect(await Promise.all(files)).toEqual(['A', 'B', 'C']);
});

test.each([
    ['reports a fault', (worker) => worker.onMessage({ fault: 'Broken' })],
    ['cannot load', (worker) => worker.onFault(new Error('Broken'))],
])('a worker that %s fails its own job and is replaced', async (_, fail) => {
    const { workers, encode } = poolOf(1);
    const [first, second] = ['a', 'b'].map(encode);
    fail(workers[0]);
    await expect(first).rejects.toThrow('Broken');
    expect(workers[0].terminate).toHaveBeenCalled();
    workers[1].onMessage({ file: 'B' });
    expect(await second).toBe('B');
});
