import uniqueId from 'lodash/uniqueId'
import { useEffect, useSyncExternalStore } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { HEADER_HEIGHT, MIN_TOUCH_TARGET, radii, shadows, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { createExternalStore } from '../../lib/createExternalStore'
import { Icon } from './Icon'
import { Pressable } from './Pressable'
import { Text } from './Text'

const DISPLAY_DURATION_MS = 4000
const ACTION_DISPLAY_DURATION_MS = 6000

const toastStore = createExternalStore(null)

/**
 * Shows a short message, replacing the previous one, and announces it to screen readers.
 *
 * @param {string} message
 * @param {object} [options]
 * @param {'error'} [options.tone]
 * @param {{ label: string, onPress: () => void }} [options.action]
 */
export function showToast(message, { tone, action } = {}) {
  toastStore.setState({ id: uniqueId(), message, tone, action })
}

function hideToast() {
  toastStore.setState(null)
}

/** Renders the current toast below the header, where neither the keyboard nor a sheet covers it. */
export function ToastHost() {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const toast = useSyncExternalStore(toastStore.subscribe, toastStore.getState)

  useEffect(() => hideToast, [])
  useEffect(() => {
    if (!toast) return undefined
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timeoutId = setTimeout(
      hideToast,
      toast.action ? ACTION_DISPLAY_DURATION_MS : DISPLAY_DURATION_MS,
    )
    return () => clearTimeout(timeoutId)
  }, [toast])

  if (!toast) return null
  const { id, message, tone, action } = toast

  return (
    <View
      style={[
        styles.host,
        !action && styles.passive,
        { top: insets.top + HEADER_HEIGHT + spacing.sm },
      ]}
    >
      <Animated.View key={id} entering={FadeInUp.duration(180)} style={styles.toast}>
        {tone === 'error' && <Icon name="alert-circle" size={20} color="background" />}
        <Text role="alert" variant="bodyStrong" color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable
            onPress={() => {
              hideToast()
              action.onPress()
            }}
            style={styles.action}
          >
            <Text variant="bodyStrong" color="resultFill">
              {action.label}
            </Text>
          </Pressable>
        )}
      </Animated.View>
    </View>
  )
}

const useStyles = defineStyles((colors) => ({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingLeft: spacing.sm },
}))
