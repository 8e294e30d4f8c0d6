import { useTranslation } from 'react-i18next'

import { useExportData } from '../../hooks/accounts/useExportData'
import { ActionRow } from './ActionRow'

export function ExportDataRow() {
  const { t } = useTranslation('accounts')
  const { exportData, isExporting } = useExportData()

  return (
    <ActionRow
      icon="download-outline"
      title={t('export.title')}
      subtitle={t('export.subtitle')}
      isPending={isExporting}
      onPress={exportData}
    />
  )
}
