const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspaces share one node_modules, beside shared/.
  watchFolders: [path.resolve(__dirname, '..')],
  // Compiled files hold the server's address, so each address has its own cache.
  cacheVersion: `API_URL=${process.env.API_URL}`,
});
