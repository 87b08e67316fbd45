import type { AudioStore } from '../ports/files'
import type { NotebookStore } from '../ports/notebookStore'
import type { Runtime } from '../ports/runtime'
import { commitWithAudioCleanup } from './audioCleanup'
import { advanceBatch } from './batch'
import type { Dictation } from './createDictation'
import type { Recorder } from './createRecorder'
import type { Structurer } from './createStructurer'
import { finalizeNote } from './notes'
import { distributeGroupNote } from './reassignNotes'

interface SaveContext {
  store: NotebookStore
  runtime: Runtime
  audioStore: AudioStore
  recorder: Recorder
  dictation: Dictation
  structurer: Structurer
}

/** Makes all of `noteIds` final in one commit. */
export function saveFinalNotes(context: SaveContext, noteIds: readonly string[]): Promise<void> {
  for (const noteId of noteIds) context.structurer.cancelStructuring(noteId)
  const now = context.runtime.getTime()
  return commitWithAudioCleanup(context, (notebook) => {
    for (const noteId of noteIds) {
      notebook = distributeGroupNote(finalizeNote(notebook, noteId, now), noteId)
    }
    return notebook
  })
}

/** "Save & next". A note that is still being transcribed stays a draft, for the closing review. */
export async function saveBatchStep(context: SaveContext, noteId: string): Promise<void> {
  await context.recorder.stopRecording()
  const isDeferred = context.dictation.isTranscribing(noteId)
  if (!isDeferred) await saveFinalNotes(context, [noteId])
  // If the app is killed before this is saved, the batch resumes on the note that was just saved.
  context.store.update((notebook) => advanceBatch(notebook, noteId, { isDeferred }))
}
