const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const tests = ['**/*.test.{js,ts,tsx}', 'test/**'];

/** Data runs one way, so each layer is barred from the folders above it. */
const barImports = (files, folders) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\./|(\\.\\./)+)(${folders.join('|')})/`,
            message: 'See the import direction in docs/architecture.md.',
          },
        ],
        paths: [
          {
            name: 'react-native',
            importNames: ['Platform'],
            message: 'Hand platform differences in as a service.',
          },
          { name: '@expo/vector-icons', message: 'Import one icon set: the index ships 19 fonts.' },
        ],
      },
    ],
    '@typescript-eslint/no-explicit-any': 'error',
    '@typescript-eslint/no-non-null-assertion': 'error',
  },
});

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', '**/.expo/', 'test-results/', 'coverage/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: tests, languageOptions: { globals: { ...globals.jest, ...globals.browser } } },
  barImports(['src/**/*.{ts,tsx}'], ['app', 'components', 'modules', 'dev', 'test']),
  barImports(['components/**/*.{ts,tsx}'], ['app', 'modules', 'dev', 'test']),
  barImports(['app/**/*.{ts,tsx}'], ['modules', 'dev', 'test']),
  barImports(['modules/**/*.ts'], ['app', 'components', 'dev', 'test']),
  barImports(['index.ts'], ['dev', 'test']),
]);
