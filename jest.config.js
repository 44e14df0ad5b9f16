const ES_MODULE_PACKAGES = [
  '@gorhom',
  '@hookform',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'iconsax',
  'kdbush',
  'nativewind',
  'react-native',
  'standard-navigation',
  'supercluster',
  'uuid',
];

const iosProject = {
  displayName: 'ios',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev/app'],
  cacheDirectory: '<rootDir>/.cache/jest',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/app/setUp.js'],
  moduleNameMapper: {'\\.css$': '<rootDir>/test/support/app/emptyModule.js'},
  transform: {'\\.wav$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

// The parts that call native modules run a second time, with Android's module resolution.
const androidProject = {
  ...iosProject,
  displayName: 'android',
  roots: ['<rootDir>/src/navigation', '<rootDir>/src/platform/native'],
  haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
};

module.exports = {
  projects: [iosProject, androidProject],
  // The first test of a file also compiles React Native's lazily required modules.
  testTimeout: 60_000,
};
