const metroForEntry = require('./metroForEntry');

const config = metroForEntry(__dirname);

// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
