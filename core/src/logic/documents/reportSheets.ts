import { DOCUMENT_WORDING } from '../../data/documentWording'
import type { Notebook } from '../../domain/notebook'
import type { PaperSize } from '../../domain/settings'
import type { Student } from '../../domain/student'
import type { PrintableDocument } from '../../ports/files'
import { parseCalendarDate } from '../dates'
import { formatFullName } from '../names'
import { getExportLanguage } from '../queries'
import { getById } from '../records'
import type { ReportComment } from '../report/draftReport'
import { listSheetFields, type Sheet } from './sheet/sheet'
import { createSheetDocument } from './sheet/sheetDocument'

interface ReportSheetOptions {
  /** For one student or for students of one class, in print order. */
  comments: readonly ReportComment[]
  /** The reporting period, as `YYYY-MM-DD`. */
  fromDate: string
  toDate: string
  paperSize: PaperSize
}

/** A sheet for each comment that is not blank. Throws if there is none. */
export function buildReportSheets(
  notebook: Notebook,
  { comments, fromDate, toDate, paperSize }: ReportSheetOptions,
): PrintableDocument {
  const entries = resolveComments(notebook, comments)
  const firstStudent = entries[0]?.student
  if (!firstStudent) throw new RangeError('comments holds no text')

  const period = { start: parseCalendarDate(fromDate), end: parseCalendarDate(toDate) }
  const sheets = entries.map(({ student, text }): Sheet => {
    const language = getExportLanguage(notebook, student)
    return {
      language,
      title: DOCUMENT_WORDING[language].reportTitle,
      studentName: formatFullName(student),
      fields: listSheetFields(notebook, student, period),
      cards: [{ rows: [{ text }] }],
    }
  })
  const { reportTitle } = DOCUMENT_WORDING[notebook.settings.exportLanguage]
  const subject =
    entries.length === 1
      ? formatFullName(firstStudent)
      : getById(notebook.classes, firstStudent.classId).name
  return createSheetDocument({
    titleParts: [reportTitle, subject],
    paperSize,
    density: 'spacious',
    sheets,
  })
}

/** Each comment that is not blank, under its student's name. */
export function formatReportText(notebook: Notebook, comments: readonly ReportComment[]): string {
  return resolveComments(notebook, comments)
    .map(({ student, text }) => `${formatFullName(student)}\n${text}`)
    .join('\n\n')
}

function resolveComments(
  notebook: Notebook,
  comments: readonly ReportComment[],
): { student: Student; text: string }[] {
  return comments
    .map(({ studentId, text }) => ({
      student: getById(notebook.students, studentId),
      text: text.trim(),
    }))
    .filter(({ text }) => text !== '')
}
