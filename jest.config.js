const expoPreset = require('jest-expo/jest-preset');

/** Packages published as ES modules or with worklets, which Jest must transform. */
const TRANSFORMED_PACKAGES = '@formatjs|@gorhom|@scure|d3-|internmap|flatbush|flatqueue|saxen';

const sharedOptions = {
  roots: ['<rootDir>/app', '<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: {
    '^@(core|data|features|i18n|lib|services|state|ui)/(.*)$': '<rootDir>/src/$1/$2',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
};

module.exports = {
  // The first screen test of a run transforms React Native.
  testTimeout: 240_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      moduleNameMapper: {
        ...sharedOptions.moduleNameMapper,
        // The source, as Metro resolves it: worklets of the CommonJS build capture all of React Native.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
      resolver: 'react-native-worklets/jest/resolver',
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES}|`),
      ),
      transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
      setupFiles: ['<rootDir>/test/setup/node.ts', '<rootDir>/test/setup/screens.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      setupFiles: ['<rootDir>/test/setup/node.ts'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES}))`],
    },
  ],
};
