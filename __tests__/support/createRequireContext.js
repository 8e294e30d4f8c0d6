import { readdirSync } from 'node:fs'
import path from 'node:path'

/** Implements `require.context(directory, recursive, pattern)` for a module in `moduleDirectory`. */
export function createRequireContext(moduleDirectory, directory, recursive = true, pattern = /\./) {
  const rootDirectory = path.resolve(moduleDirectory, directory)
  const keys = readdirSync(rootDirectory, { recursive })
    .filter((file) => path.extname(file) && pattern.test(file))
    .map((file) => `./${file}`)
  return Object.assign((key) => require(path.join(rootDirectory, key)), { keys: () => keys })
}
