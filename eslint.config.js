const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const phoneOnlyLibraries = {
  group: [
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    'react-native-biometrics',
    'react-native-blob-util',
    'react-native-haptic-feedback',
    'react-native-image-crop-picker',
    'react-native-keychain',
    'react-native-pdf',
    'react-native-share',
    'react-native-webview',
    '@/device/native',
  ],
  message: 'Use the Device interface.',
};
const developmentCode = {
  regex: '^(@test/|(\\.\\./)+(dev|test|e2e)/)',
  message: 'The app must build without development code.',
};
const features = { group: ['@/features/*'], message: 'The UI kit depends on no feature.' };

function restrictImports(...patterns) {
  const wholeDateLibrary = { name: 'date-fns', message: 'Import date-fns/<function>.' };
  return { 'no-restricted-imports': ['error', { paths: [wholeDateLibrary], patterns }] };
}

const tests = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig(
  globalIgnores(['android', 'ios', 'server', 'test-results', 'src/api/schema.d.ts']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: { ...globals.node, __DEV__: 'readonly' },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: ['error', 'smart'],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: tests,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      ...restrictImports(phoneOnlyLibraries, developmentCode),
      'no-restricted-globals': ['error', { name: 'Intl', message: 'Hermes lacks most of Intl.' }],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use the theme.' },
        { selector: 'Identifier[name=/^toLocale/]', message: 'Use the functions in src/lib.' },
      ],
    },
  },
  {
    files: ['src/ui/**'],
    ignores: tests,
    rules: restrictImports(phoneOnlyLibraries, developmentCode, features),
  },
  { files: ['src/device/native/**'], ignores: tests, rules: restrictImports(developmentCode) },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['src/ui/chart/page.js', 'dev/preview/*.js'],
    languageOptions: { globals: globals.browser },
  },
);
