/** Jest project that runs screen and native-adapter tests under jest-expo's `platform` preset. */
function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{app,components}/**/*.test.tsx', '<rootDir>/native/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/.cache'],
  };
}

module.exports = { createScreenProject };
