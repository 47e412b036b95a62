const INTEGRATION_TESTS = '\\.integration\\.test\\.js$';

/** Packages that publish ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@rneui',
  '@shopify',
  '@notifee',
  '@dr.pogodin',
  '@bam.tech',
  '@reduxjs',
  'react-redux',
  'immer',
  'lodash-es',
  'p-limit',
  'yocto-queue',
];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'unit',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      roots: ['src', 'test', 'dev', 'functions'],
      testRegex: '\\.test\\.js$',
      testPathIgnorePatterns: ['/node_modules/', INTEGRATION_TESTS],
      setupFiles: ['<rootDir>/test/support/setupUiLibraries.js'],
      transform: {
        '\\.mjs$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [
        `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ],
    },
    {
      displayName: 'integration',
      testEnvironment: 'node',
      roots: ['admin', 'test', 'functions'],
      testRegex: INTEGRATION_TESTS,
      transform: {},
    },
  ],
};
