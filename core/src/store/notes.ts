import { EmptyFeedbackError } from '../domain/errors'
import type { Note, NoteContent } from '../domain/note'
import type { Notebook } from '../domain/notebook'
import { hasFeedback, mapSections } from '../domain/sections'
import {
  getWorkingContent,
  isBlankContent,
  removeRecording,
  isSameContent,
} from '../logic/notes/content'
import { type ClosingOptions, mergeTranscriptChanges } from '../logic/notes/template'
import { assertStudentEditable } from '../logic/plan'
import { findById, getById, removeById, updateById } from '../logic/records'

export type NoteFields = Pick<Note, 'id' | 'studentId' | 'recipientIds'> &
  Pick<NoteContent, 'assignmentId' | 'tone'>
export type ContentEdit = (content: NoteContent) => NoteContent

export function createBlankNote(
  { assignmentId, tone, ...identity }: NoteFields,
  now: number,
): Note {
  const sections = mapSections(() => '')
  const content = {
    assignmentId,
    recordings: [],
    transcript: '',
    tone,
    sections,
    hasManualEdits: false,
    themes: [],
  }
  return { ...identity, status: 'draft', content, createdAt: now, updatedAt: now }
}

export function getClosingOptions(notebook: Notebook, note: Note): ClosingOptions {
  return { firstName: getById(notebook.students, note.studentId).firstName, seed: note.id }
}

function patchNote(notebook: Notebook, noteId: string, patch: Partial<Note>): Notebook {
  return {
    ...notebook,
    notes: updateById(notebook.notes, noteId, (note) => ({ ...note, ...patch })),
  }
}

/** Does nothing if the note already exists or its student does not. */
export function insertNote(notebook: Notebook, note: Note): Notebook {
  if (findById(notebook.notes, note.id) || !findById(notebook.students, note.studentId)) {
    return notebook
  }
  const notes = notebook.notes.slice()
  const index = notes.findIndex(({ createdAt }) => createdAt <= note.createdAt)
  notes.splice(index === -1 ? notes.length : index, 0, note)
  return { ...notebook, notes }
}

/**
 * Edits a draft in place, and a final note in `unsavedContent`. It has no plan check, so that a
 * transcript which arrives after the plan lapses is kept.
 */
export function editNoteContent(
  notebook: Notebook,
  noteId: string,
  edit: ContentEdit,
  now: number,
): Notebook {
  const note = findById(notebook.notes, noteId)
  if (!note) return notebook
  const content = edit(getWorkingContent(note))
  if (content === getWorkingContent(note)) return notebook
  if (note.status === 'draft') return patchNote(notebook, noteId, { content, updatedAt: now })
  return patchNote(notebook, noteId, {
    unsavedContent: isSameContent(content, note.content) ? undefined : content,
  })
}

/** Saves the working content as final, first structuring any text that was typed but not merged. */
export function finalizeNote(notebook: Notebook, noteId: string, now: number): Notebook {
  const note = findById(notebook.notes, noteId)
  if (!note) throw new EmptyFeedbackError(noteId)
  assertStudentEditable(notebook, note.studentId, now)
  const content = mergeTranscriptChanges(getWorkingContent(note), getClosingOptions(notebook, note))
  if (!hasFeedback(content.sections)) throw new EmptyFeedbackError(noteId)
  if (note.status === 'final' && content === note.content) return notebook
  return patchNote(notebook, noteId, {
    status: 'final',
    content,
    unsavedContent: undefined,
    updatedAt: now,
  })
}

/** Takes effect at once, also on a final note. */
export function deleteRecording(notebook: Notebook, noteId: string, fileName: string): Notebook {
  const { content, unsavedContent } = getById(notebook.notes, noteId)
  return patchNote(notebook, noteId, {
    content: removeRecording(content, fileName),
    unsavedContent: unsavedContent && removeRecording(unsavedContent, fileName),
  })
}

export function discardUnsavedContent(notebook: Notebook, noteId: string): Notebook {
  return patchNote(notebook, noteId, { unsavedContent: undefined })
}

export function discardBlankDrafts(
  notebook: Notebook,
  isCandidate: (note: Note) => boolean = () => true,
): Notebook {
  const notes = notebook.notes.filter(
    (note) => !(note.status === 'draft' && isCandidate(note) && isBlankContent(note.content)),
  )
  return notes.length === notebook.notes.length ? notebook : { ...notebook, notes }
}

export function setNextStepMet(
  notebook: Notebook,
  noteId: string,
  isMet: boolean,
  now: number,
): Notebook {
  assertStudentEditable(notebook, getById(notebook.notes, noteId).studentId, now)
  return patchNote(notebook, noteId, { nextStepMetAt: isMet ? now : undefined })
}

export function deleteNote(notebook: Notebook, noteId: string): Notebook {
  return { ...notebook, notes: removeById(notebook.notes, noteId) }
}
