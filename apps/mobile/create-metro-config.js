const { getDefaultConfig } = require('expo/metro-config');

module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // expo-sqlite's web build loads SQLite as a WebAssembly asset.
  config.resolver.assetExts.push('wasm');
  return config;
};
