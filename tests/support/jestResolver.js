const resolveModule = require('react-native-worklets/jest/resolver');

// The bottom sheet's CommonJS build loads every React Native export, native modules included.
function selectSourceEntry(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveModule(request, { ...options, packageFilter: selectSourceEntry });
