import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// Metro does not tree-shake, so a barrel import ships the whole library.
const barrels = [
  'lucide-react-native',
  'date-fns',
  'date-fns/locale',
  '@expo-google-fonts/poppins',
];

// Node and browsers have these, so only a phone would fail. Hermes' localeCompare works, but it
// builds a collator through the system at every call.
const notOnHermes = [
  ...['toSorted', 'groupBy', 'fromAsync', 'throwIfAborted', 'localeCompare'].map((property) => ({
    property,
  })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((use) => ({ ...use, message: 'It is missing or slow in Hermes, the engine on phones.' }));

// Words written straight into a page would stay in one language.
const untranslated = [
  'JSXText[value=/[a-z]{2}/i]',
  'JSXAttribute[name.name=/(label|title|hint|placeholder|alt)$/i] > Literal[value=/\\w/]',
  'JSXExpressionContainer Literal[value=/^[A-Z][a-z]* [a-z]/]',
].map((selector) => ({ selector, message: 'Put these words in the folder’s texts.js.' }));

export default [
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'test-results/', 'mobile/{android,ios}/'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals['shared-node-browser'] },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    // Metro gives undefined for a name that a module does not export, and says nothing.
    files: ['**/*.{js,jsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.jsx'] })],
    },
    rules: { 'import-x/named': 'error' },
  },
  {
    files: [
      '{server,scripts,bench,tests}/**',
      '**/*.config.{js,cjs}',
      '**/*.cjs',
      'mobile/plugins/**',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{mobile,console,bench/app/shell}/**/*.{js,jsx}'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{mobile,domain}/**/*.js'],
    rules: { 'no-restricted-imports': ['error', ...barrels] },
  },
  {
    files: ['{mobile/app,domain}/**/*.js'],
    ignores: ['**/*.web.js'],
    rules: {
      'no-restricted-properties': ['error', ...notOnHermes],
      'no-restricted-globals': ['error', 'crypto', 'FinalizationRegistry', 'Iterator'],
    },
  },
  {
    files: ['{mobile/app,console/src}/hooks/**/*.{js,jsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXElement, JSXFragment', message: 'Components do not belong in hooks/.' },
      ],
    },
  },
  {
    files: ['mobile/**/*.js'],
    languageOptions: { globals: { require: 'readonly', process: 'readonly', __DEV__: 'readonly' } },
  },
  {
    // Browser tests and benchmarks hand functions to the page.
    files: ['console/**', '**/*.web.js', 'tests/browser/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['console/src/**/*.jsx'],
    ignores: ['**/Brand.jsx', '**/hooks/**'],
    rules: { 'no-restricted-syntax': ['error', ...untranslated] },
  },
  {
    files: ['mobile/tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
