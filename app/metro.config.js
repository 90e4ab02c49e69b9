const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { assetExts, sourceExts } = config.resolver;

// Icons and drawings are imported as components, so only those in use are shipped.
config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
config.resolver.sourceExts = [...sourceExts, 'svg'];
config.resolver.assetExts = [...assetExts.filter((extension) => extension !== 'svg'), 'woff2', 'bin'];

module.exports = config;
