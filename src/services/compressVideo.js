import { Video } from 'react-native-compressor'

const MAX_EDGE_PIXELS = 1280
const PROGRESS_STEP_PERCENT = 2

/**
 * Transcodes a video to at most 720p and returns the URI of the MP4 file. The library throws on
 * import without its native module, so only the production entry imports this file.
 * @param {string} uri
 * @param {{ onProgress: (fraction: number) => void, signal: AbortSignal }} options
 */
export function compressVideo(uri, { onProgress, signal }) {
  const options = {
    maxSize: MAX_EDGE_PIXELS,
    progressDivider: PROGRESS_STEP_PERCENT,
    getCancellationId: (id) => signal.addEventListener('abort', () => Video.cancelCompression(id)),
  }
  return Video.compress(uri, options, onProgress)
}
