const expoConfig = require('eslint-config-expo/flat')
const prettierConfig = require('eslint-config-prettier/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const globals = require('globals')

// Node and Chromium have these, so only a phone would fail on them.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({
      object: 'Intl',
      property,
    }),
  ),
]

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    'coverage/',
    '**/dist/',
    'playwright-report/',
    'screenshots/',
    'server/',
    'src/api/generated/',
    'test-results/',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      // Libraries such as axios, i18next and moment document calls on their default export.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.js', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in through dev/index.js.' },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((entry) => ({ ...entry, message: 'Hermes may lack it.' })),
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: [{ target: ['./index.js', './src'], from: ['./dev', './e2e', './__tests__'] }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Put the browser implementation in dev/ and pass it in as a service.',
        },
        {
          selector: "Property[key.name=/^font(Style|Weight)$/][value.value!='normal']",
          message: 'Android answers this with the system font. Set fontFamily from `fonts`.',
        },
      ],
    },
  },
  {
    files: ['__tests__/**', 'jest.*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['e2e/**', 'scripts/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright fixtures receive a callback named `use` and must destructure their first argument.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
])
