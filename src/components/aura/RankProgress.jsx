import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { MIN_TOUCH_TARGET } from '../../constants/theme'
import { Pressable } from '../ui/Pressable'
import { AuraSheet } from './AuraSheet'
import { RankProgressBar } from './RankProgressBar'

/**
 * A profile's progress to the next rank. It opens the explanation of Aura.
 *
 * @param {object} props
 * @param {number} props.aura
 * @param {string} props.rank
 */
export function RankProgress({ aura, rank }) {
  const { t } = useTranslation('aura')
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  return (
    <>
      <Pressable
        accessibilityHint={t('sheet.title')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.target}
      >
        <RankProgressBar aura={aura} rank={rank} />
      </Pressable>
      <AuraSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  )
}

const styles = StyleSheet.create({
  target: { alignSelf: 'stretch', minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
})
