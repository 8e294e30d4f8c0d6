import { useLocalSearchParams } from 'expo-router'

import { ReportSheet } from '../../components/reports/ReportSheet'
import { useGoBack } from '../../hooks/useGoBack'

export default function ReportScreen() {
  const { targetKind, targetId, handle } = useLocalSearchParams()
  const goBack = useGoBack()

  return <ReportSheet target={{ targetKind, targetId }} handle={handle} onHidden={goBack} />
}
