const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  '@bugsnag',
  '@reduxjs',
  '@tanstack',
  'react-redux',
  'immer',
  'uuid',
];

// These render every screen, or cover code that differs between the platforms. Other tests run only under iOS.
const ANDROID_TEST_PATTERNS = [
  '**/test/*.test.js',
  '**/src/{navigation,services}/*.test.js',
  '**/src/screens/{Permission,Studio}Screen/*.test.js',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch,
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: [
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/skiaGradients.js',
    '<rootDir>/test/setup.js',
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-worklets/plugin/',
  ],
});

module.exports = {
  projects: [createProject('ios', ['**/*.test.js']), createProject('android', ANDROID_TEST_PATTERNS)],
  maxWorkers: '100%',
  testTimeout: 60_000,
};
