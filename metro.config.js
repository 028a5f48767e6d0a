const { getDefaultConfig } = require('expo/metro-config');
const { checkWeights } = require('./scripts/checkWeights');

checkWeights();

const config = getDefaultConfig(__dirname);

// Required as assets, so that each ships only with the platforms whose code asks for it.
config.resolver.assetExts.push('wasm', 'woff2', 'bin', 'onnx');

module.exports = config;
