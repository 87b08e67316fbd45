import { wording } from '@saywell/core/data/wording'
import { commitWithAudioCleanup } from '@saywell/core/store/audioCleanup'
import { discardUnsavedContent } from '@saywell/core/store/notes'
import { saveFinalNotes } from '@saywell/core/store/saveNotes'
import { useAction } from '../../app/useAction'
import { confirmDiscard } from '../../app/useDiscardGuard'
import { useApp } from '../../store/useApp'
import { useNotebookSelector } from '../../store/useNotebook'
import { showSnackbar } from '../../ui/Snackbar'
import type { NoteEditorModel } from './useNoteEditor'

const text = wording.notes

/** The two buttons beside the record button, for a draft or for a final note. */
export function useSaveActions(
  { noteId, isStored, selectNote }: NoteEditorModel,
  closeScreen: () => void,
) {
  const app = useApp()
  const status = useNotebookSelector((notebook) => selectNote(notebook).status)
  const hasUnsavedContent = useNotebookSelector((notebook) =>
    Boolean(selectNote(notebook).unsavedContent),
  )

  const saveFinal = useAction(async () => {
    await app.recorder.stopRecording()
    if (app.dictation.isTranscribing(noteId)) {
      showSnackbar(text.stillTranscribing)
      return
    }
    await saveFinalNotes(app, [noteId])
    closeScreen()
    showSnackbar(text.saved)
  })

  const saveDraft = useAction(async () => {
    await app.recorder.stopRecording()
    void app.structurer.structureChanges(noteId)
    // The draft is already in memory. An empty commit confirms that storage accepted it.
    await app.store.commit((notebook) => notebook)
    closeScreen()
    showSnackbar(text.draftSaved)
  })

  const discardChanges = useAction(async () => {
    await app.recorder.stopRecording()
    if (!(await confirmDiscard(text.discardWarning))) return
    app.structurer.cancelStructuring(noteId)
    await commitWithAudioCleanup(app, (notebook) => discardUnsavedContent(notebook, noteId))
    closeScreen()
  })

  if (status === 'draft') {
    return {
      secondaryAction: { label: text.saveDraft, onPress: saveDraft.run, isDisabled: !isStored },
      primaryAction: { label: text.saveFinal, onPress: saveFinal.run },
    }
  }
  return {
    secondaryAction: {
      label: text.discardChanges,
      onPress: discardChanges.run,
      isDisabled: !hasUnsavedContent,
    },
    primaryAction: {
      label: text.saveChanges,
      onPress: saveFinal.run,
      isDisabled: !hasUnsavedContent,
    },
  }
}
