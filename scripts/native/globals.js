import { SourceMap } from 'node:module';
import { parse } from 'acorn';
import { analyze } from 'eslint-scope';
import globals from 'globals';

const NOT_IN_HERMES = ['Atomics', 'SharedArrayBuffer'];
// What Hermes adds to the language, and what React Native and Expo set up before the app runs.
const ADDED = `
    AbortController AbortSignal Blob DOMException Event EventTarget File FileReader FormData Headers
    HermesInternal Request Response TextDecoder TextEncoder URL URLSearchParams WebSocket
    XMLHttpRequest alert atob btoa cancelAnimationFrame cancelIdleCallback clearImmediate
    clearInterval clearTimeout console fetch global navigator performance process queueMicrotask
    requestAnimationFrame requestIdleCallback self setImmediate setInterval setTimeout
    structuredClone window __d __r`;
const ON_PHONES = new Set([
    ...Object.keys(globals.es2021).filter((name) => !NOT_IN_HERMES.includes(name)),
    ...ADDED.trim().split(/\s+/),
]);

// These are written for Hermes, and keep their browser code behind checks of the platform.
const MADE_FOR_PHONES = /polyfill:|\/node_modules\/(@?expo|@?react-native|@shopify\/react-native)/;
// Read in each library's source: reached only once it has found that it is in a browser.
const GUARDED_OTHERWISE = [
    /\/jszip\/.*: MessageChannel$/,
    /\/react-hook-form\/.*: HTML(Form)?Element$/,
];

/**
 * "source: name" for each global of browsers, Node or later JavaScript that a module of the bundle
 * uses without first asking `typeof name`.
 */
export function missingGlobals(code, sourceMap) {
    const elsewhere = {
        ...globals.browser,
        ...globals.worker,
        ...globals.node,
        ...globals.builtin,
    };
    const program = parse(code, { ecmaVersion: 'latest', ranges: true, locations: true });
    const { through } = analyze(program, { ecmaVersion: 2022 }).globalScope;
    const map = new SourceMap(sourceMap);
    const guarded = new Set();
    const used = new Set();
    for (const { identifier } of through) {
        const { name, start, loc } = identifier;
        if (ON_PHONES.has(name) || !Object.hasOwn(elsewhere, name)) continue;
        const use = `${map.findEntry(loc.start.line - 1, loc.start.column).originalSource}: ${name}`;
        (code.endsWith('typeof ', start) ? guarded : used).add(use);
    }
    const isExcused = (use) => [MADE_FOR_PHONES, ...GUARDED_OTHERWISE].some((is) => is.test(use));
    return [...used].filter((use) => !guarded.has(use) && !isExcused(use));
}
