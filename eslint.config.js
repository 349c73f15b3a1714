const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** The layers of src/ that each layer may import. */
const LAYER_DEPENDENCIES = {
  core: [],
  services: ['core'],
  i18n: ['core'],
  ui: ['core'],
  lib: ['core', 'services'],
  data: ['core', 'services'],
  state: ['core', 'services', 'data', 'i18n'],
  features: ['core', 'services', 'state', 'i18n', 'ui'],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...dependencies].map((name) => `./${name}`),
}));

module.exports = [
  { ignores: ['.cache', '.data', '**/.expo', '**/dist', 'android', 'ios', 'dev/public', 'server'] },
  ...expoConfig,
  prettierConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // The type checker covers these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './app', from: './src', except: ['./features', './ui'] },
            { target: './src/createApp.tsx', from: './src/lib' },
            { target: ['./index.ts', './app', './src'], from: ['./dev', './test', './e2e'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/core/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*', 'node:*'] },
      ],
    },
  },
  {
    files: ['src/features/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a color from @ui/tokens.',
        },
      ],
    },
  },
];
