const { availableParallelism } = require('node:os');

const esModules = [
    '.*react-native',
    '.*expo',
    '@react-navigation',
    '@reduxjs',
    'emoji-regex',
    'immer',
    'nanoid',
    'react-redux',
    'reanimated-color-picker',
    'standard-navigation',
];

const domain = {
    displayName: 'node',
    testMatch: ['<rootDir>/{src/{sticker,photo,pack,utilities},scripts}/**/*.test.js'],
    transform: {
        '\\.m?js$': [
            'babel-jest',
            { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
        ],
    },
    transformIgnorePatterns: ['/node_modules/(?!(emoji-regex|image-meta|nanoid)/)'],
};

const phone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/{api,store,components,screens}/**/*.test.js'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/testing/phoneSetup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${esModules.join('|')})`],
});

module.exports = {
    projects: [domain, phone('android'), phone('ios')],
    testTimeout: 120000,
    // Jest would leave a core idle, which on two doubles the wait.
    maxWorkers: Math.min(4, availableParallelism()),
};
