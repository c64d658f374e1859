const js = require('@eslint/js');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const RELEASE_CODE = ['app/**/*.js', 'server/**/*.js', 'common/**/*.js'];
const inApp = (...folders) => folders.map((folder) => `./app/src/${folder}`);
const inServer = (...folders) => folders.map((folder) => `./server/${folder}`);

// Imports run one way: screens → stores → utils → common, and routes → workflows → queries.
const IMPORT_BOUNDARIES = [
  { target: ['./app', './server', './common'], from: ['./dev', './e2e', './bench'] },
  { target: './app', from: './server' },
  { target: './server', from: './app' },
  { target: './common', from: ['./app', './server'] },
  { target: inApp('utils'), from: './app/src', except: ['./utils'] },
  {
    target: inApp('stores', 'services', 'content', 'constants'),
    from: inApp('screens', 'components', 'hooks', 'context', 'navigation'),
  },
  { target: inApp('services'), from: inApp('stores') },
  { target: inApp('components', 'hooks', 'context'), from: inApp('screens') },
  { target: inServer('routes'), from: inServer('queries') },
  { target: inServer('workflows'), from: inServer('routes', 'middleware') },
  { target: inServer('queries', 'services'), from: inServer('routes', 'middleware', 'workflows') },
  { target: inServer('rules'), from: inServer('routes', 'middleware', 'workflows', 'queries', 'services') },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/test-results/']),
  js.configs.recommended,
  expo,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These parse the source of every imported package, which takes most of a minute.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    ignores: ['app/src/**', 'app/App.js', 'app/index.js', 'dev/app/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: RELEASE_CODE,
    ignores: ['*/test/**'],
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { commonjs: true, ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_BOUNDARIES }],
    },
  },
  {
    files: ['app/src/**', 'app/App.js', 'app/index.js'],
    ignores: ['app/src/constants/theme.js'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'An entry point hands parts in.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  {
    // The rules stay pure, and load in plain Node.
    files: ['app/src/utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo/|@react-|zustand|axios)',
              message: 'Rules hold no React and no I/O.',
            },
            { regex: '^\\.(?!.*\\.js$)', message: 'End the path in .js, so that plain Node can load it.' },
          ],
        },
      ],
    },
  },
]);
