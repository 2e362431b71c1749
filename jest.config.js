const path = require('node:path');

const packagesToTransform = [
  '(jest-)?react-native',
  '@react-native(-[a-z-]+)?/',
  '@?expo',
  '@react-navigation/',
  'standard-navigation',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.unit.test.ts?(x)'],
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transformIgnorePatterns: [`node_modules/(?!${packagesToTransform.join('|')})`],
    moduleNameMapper: {
      // Metro loads this package's source. Its CommonJS build throws on re-render.
      '^react-native-draggable-flatlist$': path.join(
        __dirname,
        'node_modules/react-native-draggable-flatlist/src',
      ),
    },
  };
}

// Checks the starter library's own files. Every other test has its own fixtures.
const libraryProject = {
  displayName: 'library',
  testMatch: ['**/*.library.test.ts'],
  roots: ['<rootDir>/dev'],
};

module.exports = {
  projects: [createPhoneProject('ios'), createPhoneProject('android'), libraryProject],
  testTimeout: 60_000,
};
