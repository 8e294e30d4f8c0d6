import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import http from 'node:http'
import path from 'node:path'

import { REPOSITORY_ROOT } from './paths'

const EXPORT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist')
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' }

function exportApp() {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify'],
    {
      cwd: path.join(REPOSITORY_ROOT, 'dev'),
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  )
}

/** Serves an exported file, or index.html for a route of the app. */
function serveFile(request, response) {
  const { pathname } = new URL(request.url, 'http://localhost')
  const requestedPath = path.join(EXPORT_DIRECTORY, pathname)
  const isFile = fs.statSync(requestedPath, { throwIfNoEntry: false })?.isFile()
  const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html')
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream'
  response.writeHead(200, { 'Content-Type': contentType, 'Cache-Control': 'max-age=3600' })
  fs.createReadStream(filePath).pipe(response)
}

/** Exports the browser preview once and serves it, unless E2E_APP_URL names a running one. */
export default async function setUpApp() {
  if (process.env.E2E_APP_URL) return undefined
  if (!process.env.E2E_SKIP_EXPORT) exportApp()

  const server = http.createServer(serveFile).listen(0, '127.0.0.1')
  await once(server, 'listening')
  process.env.E2E_APP_URL = `http://127.0.0.1:${server.address().port}`
  return () => server.close()
}
