import { execFileSync } from 'node:child_process'
import path from 'node:path'

import { REPOSITORY_ROOT } from './paths'

const PRINT_FILES_SCRIPT = `
import base64, sys
from dev.seed.media import create_seed_file
for name in sys.argv[1:]:
    print(base64.b64encode(create_seed_file(name)).decode())
`

const FORMATS = {
  video: { extension: 'mp4', mimeType: 'video/mp4' },
  gif: { extension: 'gif', mimeType: 'image/gif' },
  photo: { extension: 'jpg', mimeType: 'image/jpeg' },
}

/** Draws the seed files that server/dev/seed/media.py lists under `names`. */
export function createMediaFiles(names) {
  const output = execFileSync('poetry', ['run', 'python', '-c', PRINT_FILES_SCRIPT, ...names], {
    cwd: path.join(REPOSITORY_ROOT, 'server'),
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
  const encodedFiles = output.split('\n')
  return names.map((name, index) => {
    const { extension, mimeType } = FORMATS[name.split('-')[0]] ?? FORMATS.photo
    return {
      name: `${name}.${extension}`,
      mimeType,
      buffer: Buffer.from(encodedFiles[index], 'base64'),
    }
  })
}

/** Clicks `locator`, which must open the media picker, and picks `files`. */
export async function chooseFiles(page, locator, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), locator.click()])
  await fileChooser.setFiles(files)
}
