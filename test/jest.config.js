const { availableParallelism } = require('node:os');
const path = require('node:path');

// Packages whose names start with these ship code that only a bundler can load.
const UNCOMPILED = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  'expo',
  'immer',
  'p-timeout',
  'react-native',
  'react-redux',
  'standard-navigation',
];

// Screens learn the platform only from the device that they are handed, so one preset serves them.
// The app's config is read in a process of its own, for both platforms at once.
const TESTS = {
  ios: ['<rootDir>/{app,device}/**/*.test.js'],
  android: ['<rootDir>/device/**/*.test.js', '!**/appConfig.test.js'],
};

const gestureHandler = path.dirname(require.resolve('react-native-gesture-handler/package.json'));

module.exports = {
  testTimeout: 120_000,
  // Jest would run a single worker on two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: TESTS[platform],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    moduleNameMapper: {
      // The phone's build needs a real XMLHttpRequest, which Jest doesn't have.
      '^axios$': require.resolve('axios'),
      // Metro takes this from src/ like the rest of its library; Jest would load a second copy.
      '^react-native-gesture-handler/(ReanimatedSwipeable)$': `${gestureHandler}/src/components/$1`,
    },
    // A global is slow to reach in Jest's sandbox, and React reaches these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Symbol'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/app/support/libraryMocks.js',
      '<rootDir>/app/support/likeHermes.js',
      '<rootDir>/app/support/shortStacks.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/app/support/failOnConsole.js'],
  })),
};
