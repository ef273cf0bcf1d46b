import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';

const require = createRequire(import.meta.url);

// Packages that publish only ES modules or JSX.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

function defineProject(displayName, platform, testMatch) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/frontend', '<rootDir>/e2e'],
    setupFilesAfterEnv: ['<rootDir>/frontend/src/__tests__/support/setUpJest.js'],
    // The test environment has no XMLHttpRequest, so real HTTP needs axios's Node build.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  // Jest's default of one less than the core count would run the files serially on two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 60_000,
  projects: [
    defineProject('app', 'ios', ['<rootDir>/frontend/**/__tests__/*.test.js']),
    defineProject('acceptance-ios', 'ios', ['<rootDir>/e2e/acceptance/*.test.js']),
    defineProject('acceptance-android', 'android', ['<rootDir>/e2e/acceptance/*.test.js']),
  ],
};
