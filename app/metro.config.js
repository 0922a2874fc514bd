const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { assetExts, sourceExts } = config.resolver;

// Icons become components, and the web build's SQLite is a WebAssembly file.
config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
config.resolver.assetExts = [...assetExts.filter(extension => extension !== 'svg'), 'wasm'];
config.resolver.sourceExts = [...sourceExts, 'svg'];

module.exports = config;
