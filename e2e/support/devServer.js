import { spawn } from 'node:child_process'
import { once } from 'node:events'
import net from 'node:net'
import path from 'node:path'
import readline from 'node:readline'
import { setTimeout as sleep } from 'node:timers/promises'

import { REPOSITORY_ROOT } from './paths'

const POLL_INTERVAL_MS = 200

async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1')
  await once(listener, 'listening')
  const { port } = listener.address()
  await once(listener.close(), 'close')
  return port
}

const isHealthy = (url) =>
  fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  )

/** Starts the dev server on a seeded throwaway database. `stop` removes the database. */
export async function startDevServer() {
  const port = await findFreePort()
  const url = `http://127.0.0.1:${port}`
  const child = spawn('poetry', ['run', 'python', '-m', 'dev', '--throwaway'], {
    cwd: path.join(REPOSITORY_ROOT, 'server'),
    env: { ...process.env, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'pipe'],
  })
  const exit = once(child, 'exit')
  readline.createInterface({ input: child.stderr }).on('line', (line) => {
    if (!line.startsWith('INFO:')) console.error(line)
  })

  while (!(await isHealthy(url))) {
    if (child.exitCode !== null) throw new Error(`The dev server exited with ${child.exitCode}`)
    await sleep(POLL_INTERVAL_MS)
  }

  async function stop() {
    child.kill('SIGINT')
    await exit
  }
  return { url, stop }
}
