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

// Screens run as iOS. What one does differently on Android is tested in a *.test.android.js file.
const TESTS = {
  ios: ['<rootDir>/{app,device}/**/*.test.js'],
  android: ['<rootDir>/device/**/*.test.js', '<rootDir>/app/**/*.test.android.js'],
};

const gestureHandler = path.dirname(require.resolve('react-native-gesture-handler/package.json'));

module.exports = {
  testTimeout: 120_000,
  // Jest would run a single worker on two cores, and each file leaves a whole app in memory.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: '1GB',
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
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/app/support/libraryMocks.js',
      '<rootDir>/app/support/likeHermes.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/app/support/failOnConsole.js'],
  })),
};
