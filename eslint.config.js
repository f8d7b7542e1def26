const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**', 'bench/**'];
const REACT_PACKAGES = ['react', 'react-native', 'react-redux'];
const DATA_PACKAGES = ['firebase', 'expo-sqlite'];
const LAYERS = [
  'app',
  'components',
  'services',
  'native',
  'functions',
  'dev',
  'tests',
  'e2e',
  'bench',
];

/** Chromium and Node have these, so no test would fail. */
const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((api) => ({ ...api, message: 'Hermes lacks this API on at least one platform.' }));

/** Limits a top-level directory to importing `domain/`, itself and `allowedLayers`. */
function restrictImports(layer, allowedLayers, forbiddenPackages = []) {
  const forbiddenLayers = LAYERS.filter((name) => name !== layer && !allowedLayers.includes(name));
  const message = `Not allowed in ${layer}/.`;
  const patterns = [
    ...forbiddenLayers.map((name) => ({ regex: `^@/${name}/`, message })),
    ...forbiddenPackages.map((name) => ({
      regex: `^${name}(/|$)`,
      message,
      allowTypeImports: true,
    })),
    { regex: '^\\.\\./', message: 'Import from another directory through "@/".' },
  ];
  return {
    files: [`${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.cache',
    '**/.expo',
    '**/lib',
    'ios',
    'android',
    'screenshots',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // The type checker reports these, without parsing every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // Playwright requires a fixture to destructure its first parameter, even when it uses nothing.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['{app,components,domain,i18n,native,services}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...APIS_MISSING_FROM_HERMES] },
  },
  restrictImports('app', ['components', 'services']),
  restrictImports('components', ['services'], DATA_PACKAGES),
  restrictImports('services', [], REACT_PACKAGES),
  restrictImports('native', ['services']),
  restrictImports('functions', [], REACT_PACKAGES),
  restrictImports('domain', [], [...REACT_PACKAGES, ...DATA_PACKAGES, 'firebase-admin']),
]);
