/** Packages that ship only as ES modules, or as React Native source. */
const NEED_COMPILING =
  '(jest-)?react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list|@reduxjs|react-redux|immer|dinero\\.js|uuid|qr|uqr|lucide-react-native|unicode-segmenter|country-to-currency';

function project(platform) {
  const { watchPlugins: _watch, passWithNoTests: _pass, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    testMatch: ['<rootDir>/tests/*.test.tsx'],
    testEnvironment: '<rootDir>/tests/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)': '<rootDir>/$1' },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${NEED_COMPILING})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 };
