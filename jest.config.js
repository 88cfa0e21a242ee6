const { transform } = require('jest-expo/ios/jest-preset');

/** Name prefixes of the packages that publish untranspiled source or ES modules only. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  'standard-navigation',
  'd3-',
  'internmap',
];

module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '/tests/e2e/'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpJest.ts'],
  // d3-array is published as .mjs, which the preset's pattern omits.
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
  // The first screen test of a run also transpiles React Native.
  testTimeout: 180_000,
  // A worker that has loaded React Native needs longer than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
};
