const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/*.ts', 'e2e/screenshots/**'];

/** Directories of src/, from the top layer down. A module imports only from its own layer and those below. */
const LAYERS = [
  ['screens'],
  ['components', 'chart', 'hooks', 'store'],
  ['backup', 'sockets'],
  ['api', 'storage'],
  ['services', 'formats'],
  ['domain'],
];

const layerZones = LAYERS.slice(1).map((layer, layerIndex) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, layerIndex + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'A lower layer must not import from a higher one (see LAYERS in eslint.config.js).',
}));

const navigationZone = {
  target: LAYERS.flat().map((directory) => `./src/${directory}`),
  from: './src/navigation',
  except: ['./routes.ts'],
  message: 'The navigators import the screens. Other modules may import only the route types.',
};

const productionZone = {
  target: ['./index.ts', './src', './modules'],
  from: ['./dev', './test', './e2e', './bench', './scripts'],
  message: 'Production code must not import development code.',
};

module.exports = defineConfig([
  globalIgnores([
    'server',
    'android',
    'ios',
    'dev/{android,ios,public}',
    '**/dist',
    '**/.expo',
    'coverage',
    'test-results',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@(dev)?/' },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, and the plugin would parse node_modules to repeat the check.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
    },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, navigationZone, productionZone] },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement toSorted.' },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/formats/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?(react|expo)([-/]|$)|@shopify/)',
              message: 'domain/ and formats/ must not depend on React, React Native or Expo.',
            },
          ],
        },
      ],
    },
  },
  { files: ['dev/index.web.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } } },
]);
