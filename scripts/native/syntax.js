import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Language, Parser } from 'web-tree-sitter';
import { moduleSources, run } from './shell';

async function checkWithGrammar(grammar, files) {
    const parser = new Parser();
    const wasm = require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`);
    parser.setLanguage(await Language.load(wasm));
    for (const file of files) {
        const { rootNode } = parser.parse(readFileSync(file, 'utf8'));
        const line = rootNode.descendantsOfType('ERROR')[0]?.startPosition.row + 1 || 'unknown';
        assert(!rootNode.hasError, `${file} has a syntax error, line ${line}`);
    }
}

export async function checkSyntax(scratch) {
    const [kotlin, swift, podspecs] = ['.kt', '.swift', '.podspec'].map(moduleSources);

    // ktlint holds the compiler's own parser. With its style rules off, only syntax can fail.
    const settings = path.join(scratch, '.editorconfig');
    writeFileSync(settings, '[*.kt]\nktlint_standard = disabled\n');
    await run('ktlint', [`--editorconfig=${settings}`, ...kotlin]);

    await Parser.init();
    await checkWithGrammar('swift', swift);
    await checkWithGrammar('ruby', podspecs);
    return `${kotlin.length} Kotlin files, ${swift.length} Swift files and ${podspecs.length} podspecs parse`;
}
