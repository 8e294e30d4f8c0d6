// Runs the dev server and Expo together. When one exits, or on Ctrl-C, both stop.
const { spawn } = require('node:child_process')

const { concurrently } = require('concurrently')

concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server' },
    { name: 'app', command: 'npm run --silent dev:app' },
  ],
  {
    killOthersOn: ['success', 'failure'],
    // Expo prints its QR code and reads its keyboard shortcuts only on a terminal.
    spawn: (command, options) => spawn(command, { ...options, shell: true, stdio: 'inherit' }),
  },
).result.catch(() => {
  process.exitCode = 1
})
