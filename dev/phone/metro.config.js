const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

module.exports = {
  ...config,
  watchFolders: [path.resolve(__dirname, '../..')],
  server: {
    ...config.server,
    // A debug build always requests lazy bundles, which Metro cannot serve from outside its root.
    rewriteRequestUrl: (url) =>
      config.server.rewriteRequestUrl(url.replace('lazy=true', 'lazy=false')),
  },
};
