import { useLocalSearchParams } from 'expo-router'

import { ReportSheet } from '../../components/reports/ReportSheet'
import { useGoBack } from '../../hooks/useGoBack'

export default function ReportScreen() {
  const { targetKind, targetId, handle, leavesOnBlock } = useLocalSearchParams()
  const goBack = useGoBack()

  return (
    <ReportSheet
      target={{ targetKind, targetId }}
      handle={handle}
      onHidden={goBack}
      onBlocked={leavesOnBlock ? goBack : undefined}
    />
  )
}
