import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import type { Language } from '../../domain/language'
import type { Note } from '../../domain/note'
import type { Notebook } from '../../domain/notebook'
import {
  type NotePayload,
  PAYLOAD_VERSION,
  type PayloadHeader,
  type ProfilePayload,
  type SharedNote,
  type SharedPayload,
  type SharedStep,
} from '../../domain/sharedPayload'
import type { Student } from '../../domain/student'
import { toCalendarDate } from '../dates'
import { findCurrentStepNote, listMetStepNotes } from '../followUp'
import { formatFullName } from '../names'
import { fillPlaceholders } from '../placeholders'
import { getExportLanguage, listFinalNotes } from '../queries'
import { findById, getById } from '../records'
import { listRecurringThemes } from '../themes'

/** With the 16-byte GCM tag, this encodes to the 1,000,000 base64 characters the rules allow. */
export const MAX_PAYLOAD_BYTE_COUNT = 749_984

export function encodePayload(payload: SharedPayload): Uint8Array {
  return utf8fromStringLoose(JSON.stringify(payload))
}

export function buildPayloadHeader(notebook: Notebook, student: Student): PayloadHeader {
  return {
    version: PAYLOAD_VERSION,
    language: getExportLanguage(notebook, student),
    studentName: formatFullName(student),
    className: getById(notebook.classes, student.classId).name,
    teacherName: notebook.settings.teacherName,
  }
}

function toSharedNote(notebook: Notebook, note: Note, language: Language): SharedNote {
  const { assignmentId, sections, tone } = note.content
  return {
    date: toCalendarDate(note.createdAt),
    assignmentTitle: findById(notebook.assignments, assignmentId)?.title,
    sections: fillPlaceholders(sections, tone, language),
  }
}

function toSharedStep(note: Note): SharedStep {
  return {
    text: note.content.sections.nextSteps,
    date: toCalendarDate(note.nextStepMetAt ?? note.createdAt),
  }
}

/** Binary search in 1 to `maxCount`. Returns 1 if no count satisfies `predicate`. */
function findLargestCount(maxCount: number, predicate: (count: number) => boolean): number {
  let low = 1
  let high = maxCount
  while (low < high) {
    const middle = Math.ceil((low + high) / 2)
    if (predicate(middle)) low = middle
    else high = middle - 1
  }
  return low
}

function isWithinSizeLimit(payload: SharedPayload): boolean {
  return encodePayload(payload).length <= MAX_PAYLOAD_BYTE_COUNT
}

/** Omits the oldest notes, and their met steps, as far as needed to fit in one record. */
export function buildProfilePayload(
  notebook: Notebook,
  student: Student,
  now: number,
): ProfilePayload {
  const header = buildPayloadHeader(notebook, student)
  const finalNotes = listFinalNotes(notebook, student.id)
  const sharedNotes = finalNotes.map((note) => toSharedNote(notebook, note, header.language))
  const currentStepNote = findCurrentStepNote(finalNotes)
  const themes = listRecurringThemes(notebook, student.id, now)

  const buildWithNoteCount = (noteCount: number): ProfilePayload => ({
    ...header,
    kind: 'profile',
    currentStep: currentStepNote && toSharedStep(currentStepNote),
    metSteps: listMetStepNotes(finalNotes.slice(0, noteCount)).map(toSharedStep),
    themes,
    notes: sharedNotes.slice(0, noteCount),
    omittedNoteCount: finalNotes.length - noteCount,
  })

  const completePayload = buildWithNoteCount(finalNotes.length)
  if (isWithinSizeLimit(completePayload)) return completePayload
  return buildWithNoteCount(
    findLargestCount(finalNotes.length, (count) => isWithinSizeLimit(buildWithNoteCount(count))),
  )
}

export function buildNotePayload(notebook: Notebook, note: Note): NotePayload {
  const header = buildPayloadHeader(notebook, getById(notebook.students, note.studentId))
  return { ...header, kind: 'note', note: toSharedNote(notebook, note, header.language) }
}
