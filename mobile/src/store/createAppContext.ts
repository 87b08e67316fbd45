import type { Microphone } from '@saywell/core/ports/microphone'
import { deleteDiscardedAudio } from '@saywell/core/store/audioCleanup'
import { createDictation, type DictationState } from '@saywell/core/store/createDictation'
import { createNotebookStore, type NotebookState } from '@saywell/core/store/createNotebookStore'
import { createRecorder, IDLE_RECORDER_STATE } from '@saywell/core/store/createRecorder'
import { createStructurer } from '@saywell/core/store/createStructurer'
import { discardBlankDrafts } from '@saywell/core/store/notes'
import { openNotebook } from '@saywell/core/store/storage/openNotebook'
import { createStore } from 'zustand'
import type { Services } from '../app/services'

/** Opens the notebook, binds core's use cases to zustand stores and resumes interrupted work. */
export async function createAppContext(services: Services, microphone: Microphone) {
  const { notebook, saveNotebook } = await openNotebook(services.storage, services.runtime)
  const notebookState = createStore<NotebookState>(() => ({ notebook, hasSaveFailed: false }))
  const dictationState = createStore<DictationState>(() => ({ jobs: [] }))
  const recorderState = createStore(() => IDLE_RECORDER_STATE)

  const store = createNotebookStore(notebookState, saveNotebook)
  const structurer = createStructurer({ ...services, store })
  const dictation = createDictation({ ...services, store, structurer }, dictationState)
  const recorder = createRecorder(microphone, dictation.addRecording, recorderState)

  store.update(discardBlankDrafts)
  dictation.resumeTranscriptions()
  void deleteDiscardedAudio({ ...services, store })

  return {
    ...services,
    microphone,
    store,
    structurer,
    dictation,
    recorder,
    notebookState,
    dictationState,
    recorderState,
  }
}

export type AppContext = Awaited<ReturnType<typeof createAppContext>>
