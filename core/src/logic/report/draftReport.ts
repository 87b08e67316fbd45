import { endOfDay } from 'date-fns/endOfDay'
import { chunk, compact } from 'es-toolkit'
import { REPORT_WORDING, type ReportWording } from '../../data/reportWording'
import type { Notebook } from '../../domain/notebook'
import { parseCalendarDate } from '../dates'
import { getExportLanguage, listFinalNotes } from '../queries'
import { getById } from '../records'
import { listReportItems, type ReportItem } from './reportItems'
import { isRepeat, joinSentences } from './reportSentences'

const STUDENTS_PER_YIELD = 5

export interface ReportComment {
  studentId: string
  text: string
}

export interface ReportOptions {
  /** Inclusive local dates, as `YYYY-MM-DD`. */
  fromDate: string
  toDate: string
  /** In UTF-16 code units, as `String.length` counts. */
  characterLimit: number
}

interface ProgressCallbacks {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void
  yieldToUi: () => Promise<void>
}

/**
 * Drafts a report comment from whole sentences of the student's final notes in the date range.
 * Returns '' if there are no such notes or no sentence fits `characterLimit`.
 */
export function draftReport(
  notebook: Notebook,
  { studentId, fromDate, toDate, characterLimit }: ReportOptions & { studentId: string },
): string {
  const student = getById(notebook.students, studentId)
  const wording = REPORT_WORDING[getExportLanguage(notebook, student)]
  const startTime = parseCalendarDate(fromDate).getTime()
  const endTime = endOfDay(parseCalendarDate(toDate)).getTime()
  const notes = listFinalNotes(notebook, studentId).filter(
    ({ createdAt }) => createdAt >= startTime && createdAt <= endTime,
  )

  const selectedItems: ReportItem[] = []
  let draft = ''
  for (const item of listReportItems(notes, student)) {
    if (draft.length + item.text.length > characterLimit) continue
    if (selectedItems.some((selected) => isRepeatedItem(item, selected))) continue
    const extendedDraft = formatDraft([...selectedItems, item], wording)
    if (extendedDraft.length > characterLimit) continue
    selectedItems.push(item)
    draft = extendedDraft
  }
  return draft
}

/** `draftReport` for each of `studentIds`, in that order, without blocking the UI. */
export async function draftReports(
  notebook: Notebook,
  { studentIds, ...options }: ReportOptions & { studentIds: readonly string[] },
  { onProgress, yieldToUi }: ProgressCallbacks,
): Promise<ReportComment[]> {
  const comments: ReportComment[] = []
  for (const chunkIds of chunk(studentIds, STUDENTS_PER_YIELD)) {
    await yieldToUi()
    for (const studentId of chunkIds) {
      comments.push({ studentId, text: draftReport(notebook, { ...options, studentId }) })
    }
    onProgress(comments.length / studentIds.length)
  }
  return comments
}

/** A strength and a goal on the same topic say different things, unless their text is equal. */
function isRepeatedItem(left: ReportItem, right: ReportItem): boolean {
  if (left.part === 'theme' || right.part === 'theme') return false
  const isComparable = (left.part === 'strength') === (right.part === 'strength')
  return isComparable ? isRepeat(left, right) : left.text === right.text
}

function formatDraft(items: readonly ReportItem[], wording: ReportWording): string {
  const listTexts = (part: ReportItem['part']) =>
    items.filter((item) => item.part === part).map(({ text }) => text)
  const metSteps = listTexts('metStep')
  const themes = listTexts('theme')
  const nextSteps = listTexts('nextStep')
  return joinSentences(
    compact([
      ...listTexts('strength'),
      metSteps.length > 0 && wording.formatMetSteps(metSteps.map(wording.quote)),
      themes.length > 0 && wording.formatThemes(themes),
      ...listTexts('growthArea'),
      nextSteps.length > 0 && wording.formatNextStep(joinSentences(nextSteps)),
    ]),
  )
}
