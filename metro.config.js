const { getDefaultConfig } = require('expo/metro-config');
const { join, sep } = require('node:path');
const { requireHttpsBackend } = require('./tools/release/require-https-backend');

const config = getDefaultConfig(__dirname);

// The bundled Quran's pieces are binary assets, read when they are needed.
config.resolver.assetExts.push('bin');

// A module is run when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// These can hold tens of thousands of audio files, which Metro would otherwise crawl and watch.
const folders = ['.cache', 'content', 'dist', 'test-results'].map((folder) => join(__dirname, folder) + sep);
config.resolver.blockList = [
  config.resolver.blockList,
  folders.map((folder) => new RegExp(`^${folder.replace(/\W/g, '\\$&')}`)),
].flat();

module.exports = requireHttpsBackend(config);
