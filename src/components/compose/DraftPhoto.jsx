import { radii } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useServices } from '../../hooks/useServices'
import { MediaImage } from '../media/MediaImage'

/**
 * A draft's photo, read from its local file. It fills its parent.
 *
 * @param {{ mediaKey: string, style?: object }} props
 */
export function DraftPhoto({ mediaKey, style }) {
  const { localFiles } = useServices()
  const styles = useStyles()
  return (
    <MediaImage
      media={{ url: localFiles.getUri(mediaKey) }}
      autoplay={false}
      style={[styles.photo, style]}
    />
  )
}

const useStyles = defineStyles((colors) => ({
  photo: { flex: 1, borderRadius: radii.picture, backgroundColor: colors.surfaceVariant },
}))
