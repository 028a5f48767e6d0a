import { missingGlobals } from './globals';

const inSource = (source, code) =>
    missingGlobals(code, { version: 3, sources: [source], names: [], mappings: 'AAAA' });

test('finds a global that phones lack, in our code or in a general library', () => {
    expect(inSource('/src/a.js', 'Buffer.from(crypto.randomUUID())')).toEqual([
        '/src/a.js: Buffer',
        '/src/a.js: crypto',
    ]);
    expect(inSource('/node_modules/zip/a.js', 'new WebAssembly.Memory()')).toHaveLength(1);
});

test.each([
    'typeof document !== "undefined" && document.title',
    'function read(document) { return document.title }',
    'setTimeout(() => new TextDecoder(), 0)',
])('lets through %s', (code) => {
    expect(inSource('/src/a.js', code)).toEqual([]);
});
