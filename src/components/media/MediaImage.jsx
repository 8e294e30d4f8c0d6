import { Image } from 'expo-image'

import { useMediaUrl } from '../../hooks/useMediaUrl'

const FADE_DURATION_MS = 150

/**
 * A decorative picture; its parent carries the label. The full variant shows the thumbnail first.
 *
 * @param {object} props - Also takes the props of expo-image's Image.
 * @param {{ url: string, thumbnailUrl?: string | null, headers?: object }} props.media
 *   A picture that needs `headers` is confidential, and is never cached on disk.
 * @param {'thumbnail' | 'full'} [props.variant]
 */
export function MediaImage({ media, variant = 'thumbnail', contentFit = 'cover', ...imageProps }) {
  const resolveMediaUrl = useMediaUrl()
  const thumbnailUri = resolveMediaUrl(media.thumbnailUrl ?? media.url)
  const { headers } = media
  const isFull = variant === 'full'

  return (
    <Image
      source={{ uri: isFull ? resolveMediaUrl(media.url) : thumbnailUri, headers }}
      placeholder={isFull && media.thumbnailUrl ? { uri: thumbnailUri, headers } : undefined}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      cachePolicy={headers ? 'memory' : 'memory-disk'}
      recyclingKey={media.url}
      transition={FADE_DURATION_MS}
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      {...imageProps}
    />
  )
}
