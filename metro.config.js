const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// pdf-lib's tslib has an ES wrapper that reads a default export which Metro never gives it.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(name === 'tslib' ? { ...context, isESMImport: false } : context, name, platform);

module.exports = config;
