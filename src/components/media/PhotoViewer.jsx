import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { radii, spacing } from '../../constants/theme'
import { useViewerGestures } from '../../hooks/media/useViewerGestures'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'
import { MediaImage } from './MediaImage'

/**
 * Shows photos on the whole screen, with swipe, pinch zoom and swipe to dismiss.
 *
 * @param {object} props
 * @param {{ url: string, thumbnailUrl?: string, width: number, height: number }[]} props.photos
 * @param {number} [props.initialIndex]
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 */
export function PhotoViewer({ photos, initialIndex = 0, visible, onClose }) {
  if (!visible) return null
  return <ViewerModal photos={photos} initialIndex={initialIndex} onClose={onClose} />
}

function ViewerModal({ photos, initialIndex, onClose }) {
  const { t } = useTranslation('media')
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const [index, setIndex] = useState(initialIndex)
  const { gesture, showPage, stripStyle, zoomStyle, backdropStyle } = useViewerGestures({
    photos,
    index,
    viewport: { width, height },
    onIndexChange: setIndex,
    onDismiss: onClose,
  })
  const positionLabel = t('photoPosition', { position: index + 1, total: photos.length })
  useAnnouncement(photos.length > 1 ? positionLabel : null)

  const renderPage = (photo, photoIndex) =>
    Math.abs(photoIndex - index) <= 1 && (
      <View key={photo.url} style={[styles.page, { left: photoIndex * width, width }]}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <MediaImage
            media={photo}
            variant="full"
            contentFit="contain"
            allowDownscaling={false}
            draggable={false}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    )

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('photoViewer')}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.root}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
        <GestureDetector gesture={gesture}>
          <View accessible role="img" aria-label={positionLabel} style={styles.fill}>
            <Animated.View style={[styles.fill, stripStyle]}>
              {photos.map(renderPage)}
            </Animated.View>
          </View>
        </GestureDetector>
        <IconButton
          icon="close"
          label={t('common:close')}
          variant="overlay"
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + spacing.sm }]}
        />
        {photos.length > 1 && (
          <View style={[styles.pageControls, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              icon="chevron-back"
              label={t('previousPhoto')}
              color="onMedia"
              disabled={index === 0}
              onPress={() => showPage(index - 1)}
            />
            <Text variant="bodyStrong" color="onMedia">
              {`${index + 1} / ${photos.length}`}
            </Text>
            <IconButton
              icon="chevron-forward"
              label={t('nextPhoto')}
              color="onMedia"
              disabled={index === photos.length - 1}
              onPress={() => showPage(index + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  )
}

const useStyles = defineStyles((colors) => ({
  root: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.mediaBackground },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  closeButton: { position: 'absolute', left: spacing.md },
  pageControls: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}))
