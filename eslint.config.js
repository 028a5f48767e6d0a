const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from those after it.
const LAYERS = [
    'screens',
    'components',
    'styles',
    'store',
    'api',
    'pack',
    'sticker',
    'photo',
    'utilities',
];
const TESTS = ['**/*.test.js', '**/__mocks__/**', 'testing/**'];

// Hermes has none of these, and under Jest or in a browser nothing would show it.
const NOT_ON_PHONES = [
    'Buffer',
    'Worker',
    'WebAssembly',
    'createImageBitmap',
    'crypto',
    'document',
    'indexedDB',
    'localStorage',
    'navigator',
    'window',
];

module.exports = [
    { ignores: ['dist/', 'android/', 'ios/', '.expo/', '.cache/', 'test-results/'] },
    ...expo,
    {
        rules: {
            eqeqeq: ['error', 'smart'],
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['src/**/*.js'],
        ignores: TESTS,
        rules: {
            'no-console': 'error',
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': [
                'error',
                {
                    zones: LAYERS.map((layer, index) => ({
                        target: `./src/${layer}`,
                        from: [
                            './testing',
                            ...LAYERS.slice(0, index).map((above) => `./src/${above}`),
                        ],
                    })),
                },
            ],
        },
    },
    {
        files: ['src/**/*.js'],
        ignores: [...TESTS, '**/*.web.js', '**/*.worker.js'],
        rules: { 'no-restricted-globals': ['error', ...NOT_ON_PHONES] },
    },
    {
        files: ['src/{pack,sticker,photo,utilities}/**/*.js'],
        ignores: TESTS,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '^(@?react|@?redux|@?expo|@shopify|canvaskit|node:)',
                            message: 'Domain code is handed its platform, so it runs in Node too.',
                        },
                    ],
                },
            ],
        },
    },
    {
        files: ['*.config.js', 'scripts/**', 'plugins/**', 'e2e/**', 'modules/**', ...TESTS],
        languageOptions: { globals: globals.node },
    },
    { files: TESTS, languageOptions: { globals: globals.jest } },
];
