import { useQueryClient } from '@tanstack/react-query'
import { SplashScreen } from 'expo-router'
import { Component } from 'react'
import { useTranslation } from 'react-i18next'
import { SafeAreaView } from 'react-native-safe-area-context'

import { defineStyles } from '../../hooks/theme/defineStyles'
import { EmptyState } from '../ui/EmptyState'

/** @param {{ onRecover: () => void }} props */
function RecoveryScreen({ onRecover }) {
  const { t } = useTranslation('errors')
  const styles = useStyles()
  const queryClient = useQueryClient()

  // A cached response may be what failed to render. The queue and drafts are kept.
  function recover() {
    queryClient.clear()
    onRecover()
  }

  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon="construct-outline"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('recovery.action'), onPress: recover }}
      />
    </SafeAreaView>
  )
}

/** Replaces `children` with a recovery screen when they throw while rendering. */
export class RenderErrorBoundary extends Component {
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  componentDidCatch() {
    SplashScreen.hideAsync()
  }

  render() {
    if (!this.state.hasError) return this.props.children
    return <RecoveryScreen onRecover={() => this.setState({ hasError: false })} />
  }
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}))
