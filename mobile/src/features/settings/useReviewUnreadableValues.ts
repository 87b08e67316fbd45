import { wording } from '@saywell/core/data/wording'
import { buildUnreadableValuesFile } from '@saywell/core/logic/buildUnreadableValuesFile'
import { acknowledgeUnreadableValues } from '@saywell/core/store/settings'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { requestConfirmation } from '../../ui/sheets/requestConfirmation'

export function useReviewUnreadableValues() {
  const { store, exporter } = useApp()
  return useAction(async () => {
    const shouldExport = await requestConfirmation({
      title: wording.storage.unreadableTitle,
      message: wording.storage.unreadableDetails,
      confirmLabel: wording.storage.exportUnreadable,
      dismissLabel: wording.common.close,
    })
    store.update(acknowledgeUnreadableValues)
    if (shouldExport) await exporter.shareFile(buildUnreadableValuesFile(store.getNotebook()))
  })
}
