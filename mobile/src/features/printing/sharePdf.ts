import { wording } from '@saywell/core/data/wording'
import type { Notebook } from '@saywell/core/domain/notebook'
import type { PaperSize, Settings } from '@saywell/core/domain/settings'
import { getPaperSize } from '@saywell/core/logic/documents/paperSize'
import type { PrintableDocument } from '@saywell/core/ports/files'
import { getLocales } from 'expo-localization'
import type { AppContext } from '../../store/createAppContext'
import { runWithProgress } from '../../ui/sheets/runWithProgress'

export function getDevicePaperSize(settings: Settings): PaperSize {
  return getPaperSize(settings, getLocales()[0].regionCode ?? undefined)
}

/** Input stays blocked until the share sheet closes, because a second call throws on Android. */
export function sharePdf(
  { store, exporter }: AppContext,
  buildDocument: (notebook: Notebook, paperSize: PaperSize) => PrintableDocument,
): Promise<void> {
  const notebook = store.getNotebook()
  return runWithProgress(wording.printing.preparing, () =>
    exporter.sharePdf(buildDocument(notebook, getDevicePaperSize(notebook.settings))),
  )
}
