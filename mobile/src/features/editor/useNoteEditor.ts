import type { Note, NoteContent } from '@saywell/core/domain/note'
import type { Notebook } from '@saywell/core/domain/notebook'
import type { Student } from '@saywell/core/domain/student'
import { getWorkingContent } from '@saywell/core/logic/notes/content'
import { findPlanLimit } from '@saywell/core/logic/plan'
import { findById, getById } from '@saywell/core/logic/records'
import {
  type ContentEdit,
  createBlankNote,
  discardBlankDrafts,
  editNoteContent,
  insertNote,
  type NoteFields,
} from '@saywell/core/store/notes'
import { useCallback, useEffect, useMemo } from 'react'
import { useStore } from 'zustand'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'

export interface NoteEditorModel {
  notebook: Notebook
  note: Note
  content: NoteContent
  student: Student
  /** False for a new note until its first edit. */
  isStored: boolean
  isReadOnly: boolean
  isTranscribing: boolean
  editContent: (edit: ContentEdit) => void
}

/** Edits the note with `fields.id`. If there is none, the first edit creates it as a draft. */
export function useNoteEditor({
  id,
  studentId,
  assignmentId,
  tone,
  recipientIds,
}: NoteFields): NoteEditorModel {
  const { store, runtime, recorder, dictation, dictationState } = useApp()
  const notebook = useNotebook()
  const now = useNow()
  const isTranscribing = useStore(dictationState, () => dictation.isTranscribing(id))
  const blankNote = useMemo(
    () => createBlankNote({ id, studentId, assignmentId, tone, recipientIds }, runtime.getTime()),
    [id, studentId, assignmentId, tone, recipientIds, runtime],
  )

  const editContent = useCallback(
    (edit: ContentEdit) =>
      store.update((current) =>
        editNoteContent(insertNote(current, blankNote), blankNote.id, edit, runtime.getTime()),
      ),
    [store, blankNote, runtime],
  )

  useEffect(() => {
    async function closeNote() {
      await recorder.stopRecording()
      recorder.clearFailure()
      store.update((current) => discardBlankDrafts(current, (note) => note.id === id))
    }
    return () => void closeNote()
  }, [recorder, store, id])

  const note = findById(notebook.notes, id) ?? blankNote
  const student = getById(notebook.students, note.studentId)
  return {
    notebook,
    note,
    content: getWorkingContent(note),
    student,
    isStored: note !== blankNote,
    isReadOnly:
      findPlanLimit(notebook, { type: 'editClass', classId: student.classId }, now) !== undefined,
    isTranscribing,
    editContent,
  }
}
