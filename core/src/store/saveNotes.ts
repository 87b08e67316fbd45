import { identity } from 'es-toolkit'
import type { AudioStore } from '../ports/files'
import type { NotebookChange, NotebookStore } from '../ports/notebookStore'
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

/** Makes all of `noteIds` final in one commit, together with `followingChange`. */
export function saveFinalNotes(
  context: SaveContext,
  noteIds: readonly string[],
  followingChange: NotebookChange = identity,
): Promise<void> {
  for (const noteId of noteIds) context.structurer.cancelStructuring(noteId)
  const now = context.runtime.getTime()
  return commitWithAudioCleanup(context, (notebook) => {
    for (const noteId of noteIds) {
      notebook = distributeGroupNote(finalizeNote(notebook, noteId, now), noteId)
    }
    return followingChange(notebook)
  })
}

/** "Save & next". A note that is still being transcribed stays a draft, for the closing review. */
export async function saveBatchStep(context: SaveContext, noteId: string): Promise<void> {
  await context.recorder.stopRecording()
  if (context.dictation.isTranscribing(noteId)) {
    await context.store.commit((notebook) => advanceBatch(notebook, noteId, { isDeferred: true }))
  } else {
    await saveFinalNotes(context, [noteId], (notebook) => advanceBatch(notebook, noteId))
  }
}
