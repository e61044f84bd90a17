const commonOptions = {
  roots: ['<rootDir>/tests'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify/flash-list|@formatjs|@bam.tech|@rnmapbox|@sayem314|uuid|supercluster|kdbush))',
  ],
};

const reactNativeOptions = {
  ...commonOptions,
  preset: '@react-native/jest-preset',
  resolver: './tests/support/jestResolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
    './tests/support/jestSetup.js',
  ],
  setupFilesAfterEnv: ['./tests/support/configureTestingLibrary.js'],
};

module.exports = {
  testTimeout: 120_000,
  // Each worker starts a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: 3,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/native/'],
    },
    {
      ...reactNativeOptions,
      displayName: 'app',
      testMatch: ['**/*.test.tsx', '<rootDir>/tests/native/**/*.test.ts'],
    },
    {
      // The preset resolves the iOS variant of each module unless it is told otherwise.
      ...reactNativeOptions,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/tests/app/*.test.tsx'],
    },
  ],
};
