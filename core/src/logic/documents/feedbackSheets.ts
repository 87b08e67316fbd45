import { compact } from 'es-toolkit'
import { DOCUMENT_WORDING } from '../../data/documentWording'
import { SECTION_LABELS } from '../../data/sectionLabels'
import type { Language } from '../../domain/language'
import type { Note } from '../../domain/note'
import type { Notebook } from '../../domain/notebook'
import { SECTION_KEYS } from '../../domain/sections'
import type { PaperSize } from '../../domain/settings'
import type { Student } from '../../domain/student'
import type { PrintableDocument } from '../../ports/files'
import { toCalendarDate } from '../dates'
import { formatFullName } from '../names'
import { fillPlaceholders } from '../placeholders'
import { getExportLanguage, listFinalNotes } from '../queries'
import { findById, getById } from '../records'
import { listAssignmentEntries } from './assignmentEntries'
import { formatDate, listSheetFields, type Sheet, type SheetRow } from './sheet/sheet'
import { createSheetDocument } from './sheet/sheetDocument'

/** The saved content of one note, draft or final. */
export function buildNoteSheet(
  notebook: Notebook,
  { noteId, paperSize }: { noteId: string; paperSize: PaperSize },
): PrintableDocument {
  const note = getById(notebook.notes, noteId)
  const sheet = createNoteSheet(notebook, getById(notebook.students, note.studentId), note)
  const date = toCalendarDate(note.createdAt)
  return createSheetDocument({
    titleParts: [sheet.title, sheet.studentName, date],
    paperSize,
    density: 'spacious',
    sheets: [sheet],
  })
}

/** A sheet for each student with a final note on the assignment. Throws if there is none. */
export function buildAssignmentSheets(
  notebook: Notebook,
  { assignmentId, paperSize }: { assignmentId: string; paperSize: PaperSize },
): PrintableDocument {
  const { feedbackTitle } = DOCUMENT_WORDING[notebook.settings.exportLanguage]
  return createSheetDocument({
    titleParts: [feedbackTitle, getById(notebook.assignments, assignmentId).title],
    paperSize,
    density: 'spacious',
    sheets: listAssignmentEntries(notebook, assignmentId).flatMap(({ student, note }) =>
      note ? [createNoteSheet(notebook, student, note)] : [],
    ),
  })
}

/** The student's final notes, newest first. Throws if there is none. */
export function buildHistorySheet(
  notebook: Notebook,
  { studentId, paperSize }: { studentId: string; paperSize: PaperSize },
): PrintableDocument {
  const notes = listFinalNotes(notebook, studentId)
  const newest = notes.at(0)
  const oldest = notes.at(-1)
  if (!newest || !oldest) throw new RangeError(`No final notes for studentId ${studentId}`)

  const student = getById(notebook.students, studentId)
  const language = getExportLanguage(notebook, student)
  const sheet: Sheet = {
    language,
    title: DOCUMENT_WORDING[language].historyTitle,
    studentName: formatFullName(student),
    fields: listSheetFields(notebook, student, { start: oldest.createdAt, end: newest.createdAt }),
    cards: notes.map((note) => ({
      heading: compact([
        formatDate(note.createdAt, language),
        findAssignmentTitle(notebook, note),
      ]).join(' · '),
      rows: listNoteRows(note, language),
    })),
  }
  return createSheetDocument({
    titleParts: [sheet.title, sheet.studentName],
    paperSize,
    density: 'compact',
    sheets: [sheet],
  })
}

/** The content of `buildNoteSheet` as plain text, for the clipboard and the share sheet. */
export function formatNoteText(notebook: Notebook, noteId: string): string {
  const note = getById(notebook.notes, noteId)
  const student = getById(notebook.students, note.studentId)
  const { language, title, studentName, assignmentTitle, fields } = createNoteSheet(
    notebook,
    student,
    note,
  )
  const { assignment, formatField } = DOCUMENT_WORDING[language]
  const header = compact([
    formatField(title, studentName),
    assignmentTitle && formatField(assignment, assignmentTitle),
    ...fields.map(({ label, value }) => formatField(label, value)),
  ])
  const sections = listNoteRows(note, language).map(
    ({ section, text }) => `${SECTION_LABELS[language][section]}\n${text}`,
  )
  return [header.join('\n'), ...sections].join('\n\n')
}

function createNoteSheet(notebook: Notebook, student: Student, note: Note): Sheet {
  const language = getExportLanguage(notebook, student)
  return {
    language,
    title: DOCUMENT_WORDING[language].feedbackTitle,
    studentName: formatFullName(student),
    assignmentTitle: findAssignmentTitle(notebook, note),
    fields: listSheetFields(notebook, student, { start: note.createdAt, end: note.createdAt }),
    cards: [{ rows: listNoteRows(note, language) }],
  }
}

function listNoteRows({ content }: Note, language: Language): Required<SheetRow>[] {
  const sections = fillPlaceholders(content.sections, content.tone, language)
  return SECTION_KEYS.map((section) => ({ section, text: sections[section].trim() }))
}

function findAssignmentTitle(notebook: Notebook, note: Note): string | undefined {
  return findById(notebook.assignments, note.content.assignmentId)?.title
}
