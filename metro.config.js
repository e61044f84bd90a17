const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // These directories are large and hold none of the app's modules.
    blockList: [/\/\.venv\//, /\/\.data\//, /\/benchmark\/node_modules\//],
  },
});
