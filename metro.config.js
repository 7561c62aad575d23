const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const NON_NATIVE_DIRECTORIES = ['admin', 'build', 'e2e', 'server', 'web'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: NON_NATIVE_DIRECTORIES.map(createDirectoryPattern) },
});
