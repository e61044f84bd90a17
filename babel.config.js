module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The plural rules polyfill uses static blocks, and zod uses `export * as`.
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
