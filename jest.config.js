const { availableParallelism } = require('node:os')

const SOURCE_PATTERN = '\\.[jt]sx?$'

// These packages resolve to ES modules under React Native's export conditions.
const ES_MODULE_PACKAGES = [
  '@expo',
  '@formatjs',
  '@react-native',
  '@reduxjs',
  '@shopify/flash-list',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
]

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN]
  const plugins = [require.resolve('./__tests__/support/requireContextPlugin')]

  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/__tests__', '<rootDir>/src'],
    testMatch: ['<rootDir>/__tests__/**/*.test.js?(x)'],
    transform: {
      ...preset.transform,
      [SOURCE_PATTERN]: [transformer, { ...babelOptions, plugins }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      ...preset.setupFiles,
      '<rootDir>/__tests__/support/hermesGlobals.js',
      '<rootDir>/__tests__/support/libraryMocks.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/lifecycle.js'],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  }
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // Jest's default leaves one core idle, which doubles the run on a machine with two.
  maxWorkers: Math.min(availableParallelism(), 6),
  // The first test of a file also loads React Native and the routes.
  testTimeout: 120_000,
  collectCoverageFrom: ['src/**/*.{js,jsx}', '!src/api/generated/**'],
  coverageReporters: ['text-summary', 'lcov'],
  coverageThreshold: { global: { lines: 85, statements: 85 } },
}
