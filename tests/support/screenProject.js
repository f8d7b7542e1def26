/** Prefixes of the packages that are published without a CommonJS build for React Native. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  '@?firebase',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
];

/** Jest project that runs screen and native-adapter tests under jest-expo's `platform` preset. */
function createScreenProject(platform) {
  const presetName = `jest-expo/${platform}`;
  const [babelJestPath, { caller }] = require(`${presetName}/jest-preset`).transform['\\.[jt]sx?$'];
  // With `engine`, Babel applies the transforms of a phone build, instead of those for legacy Hermes.
  const babelTransformer = [babelJestPath, { caller: { ...caller, engine: 'hermes' } }];
  return {
    displayName: platform,
    preset: presetName,
    testMatch: [
      '<rootDir>/{app,components,tests/screens}/**/*.test.tsx',
      '<rootDir>/native/**/*.test.{ts,tsx}',
    ],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.[jt]sx?$': babelTransformer, '\\.mjs$': babelTransformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/emptyModule.js',
      '^@/(.*)$': '<rootDir>/$1',
      '^@firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn/index.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpScreenTests.js'],
    modulePathIgnorePatterns: ['<rootDir>/.cache'],
  };
}

module.exports = { createScreenProject };
