const { getDefaultConfig } = require('expo/metro-config');
const app = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = app.resolver.assetExts;
config.resolver.blockList = app.resolver.blockList;
config.transformer.getTransformOptions = app.transformer.getTransformOptions;
// The app's source is above this root, and Metro neither finds nor reloads what it does not watch.
config.watchFolders = [app.projectRoot];

module.exports = config;
