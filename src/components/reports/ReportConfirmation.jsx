import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../../constants/theme'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { ListRow } from '../ui/ListRow'

/**
 * @param {object} props
 * @param {string} [props.handle] - The author's handle. Without it there is no offer to block.
 * @param {() => void} props.onBlock
 * @param {() => void} props.onDone
 */
export function ReportConfirmation({ handle, onBlock, onDone }) {
  const { t } = useTranslation('reports')
  const title = t('sent.title')
  useAnnouncement(title)

  return (
    <>
      <EmptyState
        compact
        icon="shield-checkmark-outline"
        title={title}
        message={t('sent.message')}
      />
      {Boolean(handle) && (
        <ListRow
          destructive
          icon="ban-outline"
          title={t('sent.block', { handle })}
          subtitle={t('sent.blockDescription')}
          showChevron={false}
          onPress={onBlock}
        />
      )}
      <View style={styles.footer}>
        <Button label={t('common:done')} onPress={onDone} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
})
