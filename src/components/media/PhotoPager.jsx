import pick from 'lodash/pick'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { clamp, getFrameAspectRatio } from '../../lib/media/geometry'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'
import { MediaImage } from './MediaImage'
import { PhotoViewer } from './PhotoViewer'

/**
 * Swipeable thumbnails in a frame whose size is known before they load. A tap opens the viewer.
 *
 * @param {object} props
 * @param {{ url: string, thumbnailUrl?: string, width: number, height: number }[]} props.photos
 */
export function PhotoPager({ photos }) {
  // The key resets the page when a list recycles the cell for other photos.
  return <Pager key={photos[0].url} photos={photos} />
}

function Pager({ photos }) {
  const { t } = useTranslation('media')
  const styles = useStyles()
  const [currentIndex, setCurrentIndex] = useState(0)
  const [isViewerVisible, setIsViewerVisible] = useState(false)
  const [pageSize, setPageSize] = useState(null)
  const count = photos.length

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const index = Math.round(contentOffset.x / layoutMeasurement.width) || 0
    setCurrentIndex(clamp(index, 0, count - 1))
  }

  function openViewer(index) {
    setCurrentIndex(index)
    setIsViewerVisible(true)
  }

  return (
    <View style={[styles.frame, { aspectRatio: getFrameAspectRatio(photos[0]) }]}>
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={count > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={handleScroll}
        onLayout={(event) => setPageSize(pick(event.nativeEvent.layout, 'width', 'height'))}
        style={StyleSheet.absoluteFill}
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.url}
            aria-label={t('openPhoto', { position: index + 1, total: count })}
            onPress={() => openViewer(index)}
            style={pageSize}
          >
            {Math.abs(index - currentIndex) <= 1 && (
              <MediaImage media={photo} style={StyleSheet.absoluteFill} />
            )}
          </Pressable>
        ))}
      </ScrollView>
      {count > 1 && (
        <View aria-hidden style={styles.indicators}>
          <View style={[styles.pill, styles.counter]}>
            <Text variant="captionStrong" color="onMedia">{`${currentIndex + 1}/${count}`}</Text>
          </View>
          <View style={[styles.pill, styles.dots]}>
            {photos.map((photo, index) => (
              <View
                key={photo.url}
                style={[styles.dot, index !== currentIndex && styles.inactiveDot]}
              />
            ))}
          </View>
        </View>
      )}
      <PhotoViewer
        photos={photos}
        initialIndex={currentIndex}
        visible={isViewerVisible}
        onClose={() => setIsViewerVisible(false)}
      />
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.picture,
    backgroundColor: colors.surfaceVariant,
  },
  indicators: { flex: 1, justifyContent: 'space-between', padding: 10, pointerEvents: 'none' },
  pill: { borderRadius: radii.pill, backgroundColor: colors.scrim },
  counter: { alignSelf: 'flex-end', paddingVertical: 3, paddingHorizontal: 10 },
  dots: { alignSelf: 'center', flexDirection: 'row', gap: spacing.xs, padding: 6 },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.onMedia },
  inactiveDot: { opacity: 0.4 },
}))
