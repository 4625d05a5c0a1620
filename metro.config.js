const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const unwatchedDirectories = ['server', 'screenshots', 'test-results'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: unwatchedDirectories.map(
      name => new RegExp(`^${path.join(__dirname, name).replace(/\W/g, '\\$&')}[\\\\/]`),
    ),
  },
});
