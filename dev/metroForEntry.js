const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Expo watches only the workspaces, and the app's own source lies outside them. */
module.exports = function metroForEntry(entryFolder) {
  const config = getDefaultConfig(entryFolder);
  config.watchFolders = [join(__dirname, '..')];
  config.resolver.blockList.push(/(^|[\\/])\.data([\\/]|$)/);
  return config;
};
