const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages that publish only ES modules, or whose React Native entry point is one. */
const ES_MODULE_PACKAGES = ['@exodus', '@reduxjs', 'immer', 'react-redux'];

/** Packages that publish Flow, JSX or worklets. Each entry is a prefix of package names. */
const NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/test'],
  cacheDirectory: '<rootDir>/node_modules/.cache/jest',
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/dev/public'],
};

const pathAliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

function createIgnorePattern(transformedPackages) {
  return `/node_modules/(?!(${transformedPackages.join('|')}))`;
}

/** `*.test.ts`: code that imports neither React Native nor Expo. Babel only strips types and converts modules. */
const pureProject = {
  ...sharedConfig,
  displayName: 'pure',
  testEnvironment: '<rootDir>/test/pureEnvironment.js',
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: pathAliases,
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: [createIgnorePattern(['@exodus'])],
};

/** `*.test.tsx`: code that needs React Native, Expo or Skia. It runs once per platform. */
function createNativeProject(displayName, { watchPlugins: _watchPlugins, ...preset }) {
  return {
    ...preset,
    ...sharedConfig,
    displayName,
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/skiaEnvironment.js',
    resolver: '<rootDir>/test/resolver.js',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/nativeMocks.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setUpTestingLibrary.js'],
    moduleNameMapper: {
      ...pathAliases,
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...preset.moduleNameMapper,
    },
    transformIgnorePatterns: [
      createIgnorePattern([...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES]),
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // With an empty cache, the first test of a file also pays for Babel on React Native's lazy imports.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    pureProject,
    createNativeProject('ios', iosPreset),
    createNativeProject('android', androidPreset),
  ],
};
