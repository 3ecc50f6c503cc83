const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The desk's QR decoder is served by the club, not fetched from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
