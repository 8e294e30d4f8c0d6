import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { MIN_TOUCH_TARGET } from '../../constants/theme'
import { useRefetchOnFocus } from '../../hooks/api/useRefetchOnFocus'
import { useAccount } from '../../hooks/session/useAccount'
import { Pressable } from '../ui/Pressable'
import { AuraAmount } from './AuraAmount'
import { AuraSheet } from './AuraSheet'

/** The viewer's Aura in a tab's header. It opens the explanation. */
export function AuraPill() {
  const { t } = useTranslation('aura')
  const query = useAccount()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  useRefetchOnFocus(query)
  if (!query.data) return null

  return (
    <>
      <Pressable
        aria-label={t('pillLabel', { aura: query.data.aura })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.target}
      >
        <AuraAmount aura={query.data.aura} />
      </Pressable>
      <AuraSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
})
