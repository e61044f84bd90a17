const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The server's virtual environment and stored files are large and hold no JavaScript of the app.
  resolver: { blockList: [/[/\\]\.venv[/\\]/, /[/\\]\.data[/\\]/] },
});
