const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '**/*.phone.tsx', 'e2e/**', 'testing/**', 'bench/**'];
const ASYNC_STORAGE = {
  name: '@react-native-async-storage/async-storage',
  message: 'Only services/storage/device-store.ts talks to AsyncStorage.',
};

const zone = (target, from, except) => ({ target, from, except });
const PURE = ['rules', 'analysis', 'export', 'search', 'roster'].map((folder) => `./services/${folder}`);
const USE_CASES = './services/*.ts';

module.exports = defineConfig([
  { ignores: ['dist', '.output', '.expo', 'ios', 'android'] },
  expo,
  { files: ['*.js', 'plugins/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-imports': ['error', ASYNC_STORAGE],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXOpeningElement[name.name=/^(ScrollView|TextInput|KeyboardAvoidingView|NativeView)$/] > JSXAttribute[name.name=/lassName$/]`,
          message: "In a browser React Native's own components ignore class names: use a style.",
        },
      ],
      // Imports run one way: app → hooks → services → storage → rules, and export → analysis → rules.
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            zone(['./hooks', './services', './components', './constants'], './app'),
            zone(['./hooks', './services', './constants'], './components'),
            zone(['./services', './constants'], './hooks'),
            zone('./components', './hooks', ['./useText.ts']),
            zone(['./components', ...PURE], ['./services/storage', './services/device']),
            zone(['./components', ...PURE, './services/storage'], USE_CASES),
            zone([...PURE, './services/storage'], './services/backup'),
            zone(['./services/rules', './services/storage'], ['./services/analysis', './services/search']),
            zone(['./services/rules', './services/analysis', './services/storage'], './services/export'),
          ],
        },
      ],
    },
  },
  { files: ['services/storage/device-store.ts'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['services/{rules,analysis,export,search,roster}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', 'node:*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Pure modules have no clock.',
        },
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Pure modules have no clock.',
        },
        {
          selector: "MemberExpression[object.name='Math'][property.name='random']",
          message: 'Pure modules have no randomness.',
        },
      ],
    },
  },
]);
