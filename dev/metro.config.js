const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')
const escapeRegExp = require('lodash/escapeRegExp')

const repositoryRoot = path.resolve(__dirname, '..')
const config = getDefaultConfig(__dirname)

config.watchFolders = [repositoryRoot]
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...['.git', 'coverage', 'dev/dist', 'dist', 'screenshots', 'server', 'test-results'].map(
    (directory) => new RegExp(`^${escapeRegExp(path.join(repositoryRoot, directory))}([\\\\/]|$)`),
  ),
]
config.maxWorkers = 2

module.exports = config
