import type { Note, NoteContent } from '@saywell/core/domain/note'
import type { Notebook } from '@saywell/core/domain/notebook'
import type { Student } from '@saywell/core/domain/student'
import { memoizeByReference } from '@saywell/core/logic/memoizeByReference'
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
import { useApp } from '../../store/useApp'
import { useNotebookSelector } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'

/** Holds no text, so that a keystroke re-renders only the fields that select it. */
export interface NoteEditorModel {
  noteId: string
  student: Student
  /** False for a new note until its first edit. */
  isStored: boolean
  isReadOnly: boolean
  selectNote: (notebook: Notebook) => Note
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
  const { store, runtime, recorder } = useApp()
  const now = useNow()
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

  // Memoized, because looking for a note that is not stored yet visits every note.
  const findStoredNote = useMemo(
    () => memoizeByReference(({ notes }: Notebook) => findById(notes, id) ?? null),
    [id],
  )
  const selectNote = (notebook: Notebook) => findStoredNote(notebook) ?? blankNote
  const isStored = useNotebookSelector((notebook) => findStoredNote(notebook) !== null)
  const student = useNotebookSelector((notebook) =>
    getById(notebook.students, selectNote(notebook).studentId),
  )
  const limit = useNotebookSelector((notebook) =>
    findPlanLimit(notebook, { type: 'editClass', classId: student.classId }, now),
  )
  return { noteId: id, student, isStored, isReadOnly: limit !== undefined, selectNote, editContent }
}

/** Selects from the content being edited. `selectValue` must not create an object. */
export function useEditedContent<Value>(
  { selectNote }: NoteEditorModel,
  selectValue: (content: NoteContent) => Value,
): Value {
  return useNotebookSelector((notebook) => selectValue(getWorkingContent(selectNote(notebook))))
}
