const preset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  '@scure',
  '@?firebase',
  '@reduxjs',
  'immer',
  'react-error-boundary',
  'react-redux',
];

const SERVER_TEST_DIRECTORIES = '<rootDir>/test/(dev|functions|rules|scripts)/';

const sharedConfig = {
  roots: ['<rootDir>/test'],
  transform: {...preset.transform, '^.+\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 90_000,
  // Firestore's WebChannel transport leaves 45 s timers after it is terminated.
  forceExit: true,
  // A worker retains each file's modules, and one worker alone would exhaust Node's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      // The React Native export conditions select uuid's ES module build.
      moduleNameMapper: {'^uuid$': require.resolve('uuid')},
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpAppTests.ts'],
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: [SERVER_TEST_DIRECTORIES],
    },
    {
      ...sharedConfig,
      displayName: 'server',
      testMatch: [`${SERVER_TEST_DIRECTORIES}**/*.test.ts`],
    },
  ],
};
