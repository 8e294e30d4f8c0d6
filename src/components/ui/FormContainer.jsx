import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'

import { spacing } from '../../constants/theme'
import { useBottomInset } from '../../hooks/theme/useBottomInset'
import { useContentStyle } from '../../hooks/theme/useContentStyle'
import { ScreenFooter } from './ScreenFooter'

// Room below the caret for the rest of the field and its error.
const FIELD_CLEARANCE = 56

/**
 * Scrolling form content that keeps the focused field above the keyboard.
 *
 * @param {object} props - Also takes the props of ScrollView.
 * @param {import('react').ReactNode} [props.footer] - Stays above the keyboard.
 * @param {object} [props.footerStyle]
 */
export function FormContainer({ footer, footerStyle, contentContainerStyle, ...scrollProps }) {
  const contentStyle = useContentStyle()
  const bottomInset = useBottomInset()
  const [footerHeight, setFooterHeight] = useState(0)

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={FIELD_CLEARANCE + (footer ? footerHeight - bottomInset : 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle, contentContainerStyle]}
        {...scrollProps}
      />
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ScreenFooter
            style={footerStyle}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
})
