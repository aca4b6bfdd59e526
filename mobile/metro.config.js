const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web base map stays a file of its own, which the map reads off the main thread.
config.resolver.assetExts.push('geojson');

module.exports = config;
