import { PhotoPager } from '../media/PhotoPager'
import { VideoPlayer } from '../media/VideoPlayer'

/**
 * The dilemma's video, or those of its photos that no option carries.
 *
 * @param {object} props
 * @param {import('../../api/generated/types').DilemmaCard} props.dilemma
 */
export function DilemmaMedia({ dilemma }) {
  const media = dilemma.media.filter(
    ({ id }) => !dilemma.options.some((option) => option.mediaId === id),
  )
  if (media.length === 0) return null

  // The keys reset playback and paging when a list cell is recycled.
  const [first] = media
  return first.kind === 'video' ? (
    <VideoPlayer key={first.id} video={first} />
  ) : (
    <PhotoPager key={first.id} photos={media} />
  )
}
