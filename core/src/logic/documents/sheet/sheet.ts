import { DOCUMENT_WORDING } from '../../../data/documentWording'
import type { Language } from '../../../domain/language'
import type { Notebook } from '../../../domain/notebook'
import type { SectionKey } from '../../../domain/sections'
import type { Student } from '../../../domain/student'
import { getExportLanguage } from '../../queries'
import { getById } from '../../records'

export interface SheetRow {
  /** Selects the row's label and icon. A row without one spans the full width. */
  section?: SectionKey
  text: string
}

export interface SheetCard {
  heading?: string
  rows: SheetRow[]
}

export interface SheetField {
  label: string
  value: string
}

/** One student's part of a document, independent of whether it becomes HTML or plain text. */
export interface Sheet {
  language: Language
  title: string
  studentName: string
  assignmentTitle?: string
  fields: SheetField[]
  cards: SheetCard[]
}

export function formatDate(date: Date | number, language: Language): string {
  return new Date(date).toLocaleDateString(language, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  })
}

/** The class, the date or period from `start` to `end`, and the teacher's name if it is set. */
export function listSheetFields(
  notebook: Notebook,
  student: Student,
  { start, end }: { start: Date | number; end: Date | number },
): SheetField[] {
  const language = getExportLanguage(notebook, student)
  const wording = DOCUMENT_WORDING[language]
  const startDate = formatDate(start, language)
  const endDate = end === start ? startDate : formatDate(end, language)
  return [
    { label: wording.schoolClass, value: getById(notebook.classes, student.classId).name },
    startDate === endDate
      ? { label: wording.date, value: startDate }
      : { label: wording.period, value: `${startDate} – ${endDate}` },
    { label: wording.teacher, value: notebook.settings.teacherName.trim() },
  ].filter(({ value }) => value !== '')
}
