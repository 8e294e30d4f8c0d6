import { StyleSheet } from 'react-native'

import { radii } from '../../constants/theme'
import { useServices } from '../../hooks/useServices'
import { MediaImage } from '../media/MediaImage'

/**
 * A draft's photo, read from its local file. It fills its parent.
 *
 * @param {{ mediaKey: string, style?: object }} props
 */
export function DraftPhoto({ mediaKey, style }) {
  const { localFiles } = useServices()
  return (
    <MediaImage
      media={{ url: localFiles.getUri(mediaKey) }}
      autoplay={false}
      style={[styles.photo, style]}
    />
  )
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: radii.picture },
})
