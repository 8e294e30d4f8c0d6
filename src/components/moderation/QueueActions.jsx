import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useDecision } from '../../hooks/moderation/useModerationActions'
import { Button } from '../ui/Button'
import { SuspendSheet } from './SuspendSheet'

/** @param {{ item: import('../../api/generated/types').QueueItem }} props */
export function QueueActions({ item }) {
  const { t } = useTranslation('moderation')
  const decision = useDecision(item)
  const [isSuspending, setIsSuspending] = useState(false)
  const pendingAction = decision.isPending ? decision.variables.action : null

  const getButtonProps = (action) => ({
    size: 'small',
    label: t(`actions.${action}`),
    loading: pendingAction === action,
    disabled: pendingAction !== null && pendingAction !== action,
    onPress: () => decision.mutate({ action }),
    style: styles.button,
  })

  return (
    <View style={styles.actions}>
      <Button {...getButtonProps('dismiss')} variant="tonal" />
      {item.targetKind !== 'user' && <Button {...getButtonProps('hide')} />}
      {item.authorHistory.status !== 'deleted' && (
        <Button
          {...getButtonProps('suspend')}
          variant={item.targetKind === 'user' ? 'danger' : 'dangerText'}
          onPress={() => setIsSuspending(true)}
        />
      )}
      <SuspendSheet item={item} visible={isSuspending} onClose={() => setIsSuspending(false)} />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
})
