const { availableParallelism } = require('node:os');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ROOTS = ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'];
const [, ...babelToolPatterns] = transformIgnorePatterns;

/** Name prefixes of the packages that ship ES modules, Flow or JSX. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  'color',
];

/** Screens and Expo adapters run once on each platform's preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ROOTS,
    testMatch: ['**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/jestSetup.ts'],
    moduleNameMapper: {
      // The precompiled build lacks the worklet transform. Metro also resolves to the source.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      ...babelToolPatterns,
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // With a cold cache, the first test of a file also transforms React Native's lazy modules.
  testTimeout: 120_000,
  // The default would leave a two-core machine with a single process.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      roots: ROOTS,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
