import type { Note, NoteContent } from '../domain/note'
import type { Notebook } from '../domain/notebook'
import { FEEDBACK_SECTION_KEYS, mapSections } from '../domain/sections'
import type { Student } from '../domain/student'
import { includesName, replaceName } from '../logic/nameMentions'
import { appendSentence } from '../logic/notes/sentences'
import { assertStudentEditable } from '../logic/plan'
import { findById, getById, updateById } from '../logic/records'
import { selectClosing } from '../logic/structuring/selectClosing'
import { insertNote } from './notes'

/** Replaces the name of `source` with that of `target` in all text. */
function readdressContent(content: NoteContent, source: Student, target: Student): NoteContent {
  const readdressText = (text: string) => replaceName(text, source, target)
  return {
    ...content,
    transcript: readdressText(content.transcript),
    structuredTranscript:
      content.structuredTranscript && readdressText(content.structuredTranscript),
    sections: mapSections((key) => readdressText(content.sections[key])),
  }
}

/** Feedback that already names `target` means `source` as a classmate, so only the closing changes. */
function moveContent(content: NoteContent, source: Student, target: Student): NoteContent {
  const { sections } = content
  const assignmentId = source.classId === target.classId ? content.assignmentId : undefined
  if (!FEEDBACK_SECTION_KEYS.some((key) => includesName(sections[key], target, source))) {
    return { ...readdressContent(content, source, target), assignmentId }
  }
  return {
    ...content,
    assignmentId,
    sections: { ...sections, closing: replaceName(sections.closing, source, target) },
  }
}

interface NoteMove {
  noteId: string
  studentId: string
  /** Given to the batch step that reserved `noteId`, if any, so that the step is reset. */
  replacementNoteId: string
}

/** Drops the note's link, which the first student's family may hold. Revoke it beforehand. */
export function moveNote(
  notebook: Notebook,
  { noteId, studentId, replacementNoteId }: NoteMove,
  now: number,
): Notebook {
  assertStudentEditable(notebook, studentId, now)
  const target = getById(notebook.students, studentId)
  const notes = updateById(notebook.notes, noteId, (note) => {
    const source = getById(notebook.students, note.studentId)
    return {
      ...note,
      studentId,
      content: moveContent(note.content, source, target),
      unsavedContent: note.unsavedContent && moveContent(note.unsavedContent, source, target),
      share: undefined,
      nextStepMetAt: undefined,
      updatedAt: now,
    }
  })
  const batch = notebook.batch && {
    ...notebook.batch,
    steps: notebook.batch.steps.map((step) =>
      step.noteId === noteId ? { ...step, noteId: replacementNoteId, isDeferred: false } : step,
    ),
  }
  return { ...notebook, notes, batch }
}

/** Appends the tone's closing unless the note's closing already names `student`. */
function personalizeClosing(note: Note, student: Student): Note {
  const { sections, tone } = note.content
  if (includesName(sections.closing, student)) return note
  const namedClosing = selectClosing({ tone, firstName: student.firstName, seed: note.id })
  const closing = appendSentence(sections.closing, namedClosing)
  return { ...note, content: { ...note.content, sections: { ...sections, closing } } }
}

/** Gives each recipient of a final group note a copy in their own name, without the audio. */
export function distributeGroupNote(notebook: Notebook, noteId: string): Notebook {
  const { recipientIds, ...original } = getById(notebook.notes, noteId)
  if (!recipientIds) return notebook

  const source = getById(notebook.students, original.studentId)
  const copies = recipientIds.flatMap((studentId, index) => {
    const target = findById(notebook.students, studentId)
    if (!target || target === source) return []
    const content = { ...readdressContent(original.content, source, target), recordings: [] }
    return personalizeClosing(
      { ...original, id: `${noteId}-${index + 1}`, studentId, content },
      target,
    )
  })
  const notes = updateById(notebook.notes, noteId, () => personalizeClosing(original, source))
  return copies.reduce(insertNote, { ...notebook, notes })
}
