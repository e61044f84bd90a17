const commonOptions = {
  roots: ['<rootDir>/tests'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify/flash-list|@formatjs|@bam.tech|@rnmapbox|@sayem314|uuid|supercluster|kdbush))',
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/native/'],
    },
    {
      ...commonOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx', '<rootDir>/tests/native/**/*.test.ts'],
      resolver: './tests/support/jestResolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
        './tests/support/jestSetup.js',
      ],
    },
  ],
};
