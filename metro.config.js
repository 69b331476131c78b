const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The bundled Quran's pieces are binary assets, read when they are needed.
config.resolver.assetExts.push('bin');

module.exports = config;
