const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// build/ holds generated packages and emulator logs, which Metro must not index.
const buildDirectory = path.join(__dirname, 'build', path.sep);
const buildPattern = new RegExp(`^${buildDirectory.replace(/\W/g, '\\$&')}`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: [buildPattern]},
});
