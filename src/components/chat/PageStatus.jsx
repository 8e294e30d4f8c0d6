import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_TARGET } from '../../constants/theme'
import { useSocketConnect } from '../../hooks/socket/useSocketConnect'
import { Button } from '../ui/Button'
import { Spinner } from '../ui/Spinner'
import { Text } from '../ui/Text'

/**
 * An end of the loaded messages. Its height is the same in every state, so the list never shifts.
 *
 * @param {object} props
 * @param {boolean} props.hasMore
 * @param {boolean} props.hasFailed
 * @param {() => void} props.onRetry - Also called when the connection returns after a failure.
 */
export function PageStatus({ hasMore, hasFailed, onRetry }) {
  const { t } = useTranslation()
  useSocketConnect(() => hasFailed && onRetry())

  return (
    <View style={styles.container}>
      {hasMore && !hasFailed && <Spinner />}
      {hasMore && hasFailed && (
        <>
          <Text color="textSecondary">{t('states.loadMoreFailed')}</Text>
          <Button variant="text" size="small" label={t('retry')} onPress={onRetry} />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
})
