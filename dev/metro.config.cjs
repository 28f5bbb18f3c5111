const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The app itself lives a folder up, and edits to it would otherwise go unseen.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.resolve(__dirname, '..')] };
