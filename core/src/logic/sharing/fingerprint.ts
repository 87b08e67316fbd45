import type { Assignment } from '../../domain/assignment'
import type { Note } from '../../domain/note'
import type { Notebook } from '../../domain/notebook'
import type { Student } from '../../domain/student'
import { memoizeByReference } from '../memoizeByReference'
import { listFinalNotes } from '../queries'
import { getById } from '../records'
import { listThemeWindowNotes } from '../themes'
import { buildPayloadHeader } from './payload'

const FNV_OFFSET_BASIS = 0x811c9dc5
const FNV_PRIME = 0x01000193

/** 32-bit FNV-1a. A fingerprint only detects changes, so it needs no cryptographic hash. */
function hashText(text: string): string {
  let hash = FNV_OFFSET_BASIS
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME)
  }
  return (hash >>> 0).toString(16)
}

const indexTitlesById = memoizeByReference(
  (assignments: readonly Assignment[]) => new Map(assignments.map(({ id, title }) => [id, title])),
)

/** `updatedAt` represents the text of a note, so the cost does not depend on its length. */
function hashPayloadInputs(
  notebook: Notebook,
  student: Student,
  notes: Note[],
  otherInputs: unknown[] = [],
): string {
  const titles = indexTitlesById(notebook.assignments)
  const noteInputs = notes.map(({ id, updatedAt, content: { assignmentId } }) => [
    id,
    updatedAt,
    assignmentId && titles.get(assignmentId),
  ])
  const header = buildPayloadHeader(notebook, student)
  return hashText(JSON.stringify([header, student.updatedAt, noteInputs, otherInputs]))
}

export function computeProfileFingerprint(
  notebook: Notebook,
  student: Student,
  now: number,
): string {
  const notes = listFinalNotes(notebook, student.id)
  const stepMetTimes = notes.map((note) => note.nextStepMetAt)
  // Recurring themes change without an edit when a tagged note leaves their time window.
  const taggedNoteCount = listThemeWindowNotes(notebook, student.id, now).filter(
    (note) => note.content.themes.length > 0,
  ).length
  return hashPayloadInputs(notebook, student, notes, [stepMetTimes, taggedNoteCount])
}

export function computeNoteFingerprint(notebook: Notebook, note: Note): string {
  return hashPayloadInputs(notebook, getById(notebook.students, note.studentId), [note])
}
