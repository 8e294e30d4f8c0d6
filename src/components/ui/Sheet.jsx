import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Modal from 'react-native-modal'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { radii, spacing } from '../../constants/theme'
import { defineStyles } from '../../hooks/theme/defineStyles'
import { useTheme } from '../../hooks/theme/useTheme'
import { Text } from './Text'
import { useSheetPresentation } from './useSheetPresentation'

const ENTER_DURATION_MS = 240
const EXIT_DURATION_MS = 160
// `onModalHide` fires when React has removed the modal; iOS dismisses its view controller just after.
const NATIVE_DISMISS_DELAY_MS = 50
const INLINE_DIALOG_PROPS = { role: 'dialog', 'aria-modal': true }

/**
 * A bottom sheet that scrolls, stays above the keyboard, and waits for any other sheet to hide.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose - Called for the backdrop, the handle and Android's back button.
 * @param {() => void} [props.onHidden] - Called once it is safe to present something else.
 * @param {string} [props.title]
 * @param {boolean} [props.padded] - False for rows that run from edge to edge.
 * @param {boolean} [props.isInline] - Fills its parent instead of presenting a native modal.
 * @param {import('react').ReactNode} props.children
 */
export function Sheet({
  visible,
  onClose,
  onHidden,
  title,
  padded = true,
  isInline = false,
  children,
}) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  const { isPresented, release } = useSheetPresentation(visible)
  const scrollRef = useRef(null)

  // The keyboard shortens the sheet, and iOS leaves its input, which comes last, out of view.
  useEffect(() => {
    if (!isPresented) return undefined
    const listener = Keyboard.addListener('keyboardDidShow', () => scrollRef.current?.scrollToEnd())
    return () => listener.remove()
  }, [isPresented])

  function handleModalHide() {
    setTimeout(() => {
      release()
      if (!visible) onHidden?.()
    }, NATIVE_DISMISS_DELAY_MS)
  }

  return (
    <Modal
      isVisible={isPresented}
      coverScreen={!isInline}
      {...(isInline && INLINE_DIALOG_PROPS)}
      aria-label={title ?? t('options')}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={ENTER_DURATION_MS}
      animationOutTiming={EXIT_DURATION_MS}
      backdropTransitionInTiming={ENTER_DURATION_MS}
      backdropTransitionOutTiming={EXIT_DURATION_MS}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      onBackButtonPress={onClose}
      onModalHide={handleModalHide}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={onClose} style={styles.sheet}>
          <Pressable
            role="button"
            aria-label={t('close')}
            hitSlop={spacing.sm}
            onPress={onClose}
            style={styles.handleTarget}
          >
            <View style={styles.handle} />
          </Pressable>
          <ScrollView
            ref={scrollRef}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              padded && styles.padded,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            {Boolean(title) && (
              <Text role="heading" variant="heading" style={!padded && styles.insetTitle}>
                {title}
              </Text>
            )}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = defineStyles((colors) => ({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handleTarget: {
    alignSelf: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xxl,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  handle: {
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
    opacity: 0.4,
  },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
  insetTitle: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}))
