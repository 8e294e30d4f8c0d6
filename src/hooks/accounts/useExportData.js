import { useApiMutation } from '../api/useApiMutation'
import { useServices } from '../useServices'

const EXPORT_TIMEOUT_MS = 120_000

/** `exportData` downloads the account's data and hands the file to the system's share sheet. */
export function useExportData() {
  const { sharing } = useServices()

  const mutation = useApiMutation({
    async request(api) {
      const { data } = await api.exportAccount(null, null, { timeout: EXPORT_TIMEOUT_MS })
      await sharing.shareFile({
        name: `tossup-${data.account.handle}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      })
    },
  })

  return { exportData: () => mutation.mutate(), isExporting: mutation.isPending }
}
