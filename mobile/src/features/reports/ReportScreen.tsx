import { wording } from '@saywell/core/data/wording'
import { toCalendarDate } from '@saywell/core/logic/dates'
import { listStudents } from '@saywell/core/logic/queries'
import { findById } from '@saywell/core/logic/records'
import {
  draftReports,
  type ReportComment,
  type ReportOptions,
} from '@saywell/core/logic/report/draftReport'
import { getStudentLabel } from '@saywell/core/logic/studentLabels'
import { updateSettings } from '@saywell/core/store/settings'
import { subMonths } from 'date-fns/subMonths'
import { delay } from 'es-toolkit'
import { useState } from 'react'
import type { RouteProps } from '../../app/routes'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'
import { runWithProgress } from '../../ui/sheets/runWithProgress'
import { ReportEditor } from './ReportEditor'
import { ReportOptionsForm } from './ReportOptionsForm'

/** About one school term. */
const DEFAULT_PERIOD_MONTHS = 4

export function ReportScreen({ route }: RouteProps<'Report'>) {
  const { classId, studentId } = route.params
  const { store } = useApp()
  const notebook = useNotebook()
  const now = useNow()
  const [drafts, setDrafts] = useState<ReportComment[]>()
  const [options, setOptions] = useState<ReportOptions>({
    fromDate: toCalendarDate(subMonths(now, DEFAULT_PERIOD_MONTHS)),
    toDate: toCalendarDate(now),
    characterLimit: notebook.settings.reportCharacterLimit,
  })
  const header = studentId
    ? { title: wording.reports.singleTitle, subtitle: getStudentLabel(notebook, studentId) }
    : { title: wording.reports.title, subtitle: findById(notebook.classes, classId)?.name }

  async function createDrafts(newOptions: ReportOptions) {
    setOptions(newOptions)
    store.update((current) =>
      updateSettings(current, { reportCharacterLimit: newOptions.characterLimit }),
    )
    const studentIds = studentId ? [studentId] : listStudents(notebook, classId).map(({ id }) => id)
    setDrafts(
      await runWithProgress(wording.reports.drafting, (onProgress) =>
        draftReports(
          notebook,
          { ...newOptions, studentIds },
          { onProgress, yieldToUi: () => delay(0) },
        ),
      ),
    )
  }

  return drafts ? (
    <ReportEditor
      header={header}
      options={options}
      drafts={drafts}
      onChangeOptions={() => setDrafts(undefined)}
    />
  ) : (
    <ReportOptionsForm header={header} options={options} onSubmit={createDrafts} />
  )
}
