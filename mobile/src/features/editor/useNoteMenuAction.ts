import { wording } from '@saywell/core/data/wording'
import type { Notebook } from '@saywell/core/domain/notebook'
import { listActiveClasses, listStudents } from '@saywell/core/logic/queries'
import { getById } from '@saywell/core/logic/records'
import { getStudentLabel } from '@saywell/core/logic/studentLabels'
import type { NotebookChange } from '@saywell/core/ports/notebookStore'
import { deleteNote } from '@saywell/core/store/notes'
import { moveNote } from '@saywell/core/store/reassignNotes'
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Trash from 'lucide-react-native/icons/trash'
import { toClassOption } from '../../app/options'
import { openActionMenu } from '../../app/openActionMenu'
import { useApp } from '../../store/useApp'
import type { IconAction } from '../../ui/IconButton'
import { requestChoice } from '../../ui/sheets/requestChoice'
import { confirmDestructiveAction } from '../../ui/sheets/requestConfirmation'
import { showSnackbar } from '../../ui/Snackbar'
import { commitDeletion } from '../sharing/commitDeletion'
import { offerProfileUpdate } from '../sharing/profileUpdates'
import type { NoteEditorModel } from './useNoteEditor'

const text = wording.notes

/** Asks for the class first, unless there is only one. */
async function requestStudent(notebook: Notebook, currentStudentId: string) {
  const classOptions = listActiveClasses(notebook).map(toClassOption)
  const currentClassId = getById(notebook.students, currentStudentId).classId
  const classChoice =
    classOptions.length > 1
      ? await requestChoice(wording.classes.label, classOptions, currentClassId)
      : { value: classOptions[0]?.value ?? currentClassId }
  if (!classChoice) return undefined
  const studentOptions = listStudents(notebook, classChoice.value).map(({ id }) => ({
    value: id,
    label: getStudentLabel(notebook, id),
  }))
  return requestChoice(text.move, studentOptions, currentStudentId)
}

/** The header button that moves or deletes the edited note. */
export function useNoteMenuAction(
  { noteId, student, selectNote }: NoteEditorModel,
  onRemoved?: () => void,
): IconAction {
  const app = useApp()
  const { store, runtime } = app

  async function removeFromStudent(change: NotebookChange, message: string) {
    const { status } = selectNote(store.getNotebook())
    app.structurer.cancelStructuring(noteId)
    if (!(await commitDeletion(app, change))) return
    onRemoved?.()
    showSnackbar(message)
    if (status === 'final') await offerProfileUpdate(app, student.id)
  }

  async function moveToStudent() {
    const choice = await requestStudent(store.getNotebook(), student.id)
    if (!choice || choice.value === student.id) return
    const move = { noteId, studentId: choice.value, replacementNoteId: runtime.createId() }
    await removeFromStudent(
      (notebook) => moveNote(notebook, move, runtime.getTime()),
      text.formatMoved(choice.label),
    )
  }

  async function confirmAndDelete() {
    if (!(await confirmDestructiveAction(text.delete, text.deleteWarning))) return
    await removeFromStudent((notebook) => deleteNote(notebook, noteId), text.deleted)
  }

  function openNoteMenu() {
    void app.recorder.stopRecording()
    const isGroupNote = selectNote(store.getNotebook()).recipientIds !== undefined
    openActionMenu(text.moreActions, [
      !isGroupNote && { icon: ArrowRightLeft, title: text.move, action: moveToStudent },
      { icon: Trash, title: text.delete, isDestructive: true, action: confirmAndDelete },
    ])
  }

  return { icon: Ellipsis, label: text.moreActions, onPress: openNoteMenu }
}
