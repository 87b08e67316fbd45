import { randomUUID } from 'node:crypto'
import { createDictation } from '../../core/src/store/createDictation'
import { createNotebookStore } from '../../core/src/store/createNotebookStore'
import { createRecorder, IDLE_RECORDER_STATE } from '../../core/src/store/createRecorder'
import { createStructurer } from '../../core/src/store/createStructurer'
import { openNotebook } from '../../core/src/store/storage/openNotebook'
import { createFakeAudioStore } from '../fakes/audioStore'
import { createFakeMicrophone } from '../fakes/microphone'
import { createFakeRuntime } from '../fakes/runtime'
import { createStateContainer } from '../fakes/stateContainer'
import { createFakeStorage } from '../fakes/storage'
import { toStorageEntries } from './storedNotebook'

/** Opens `storage` as a new process would: no generated id repeats one of an earlier process. */
export const openStorage = (storage) => openNotebook(storage, createFakeRuntime(randomUUID()))

export const createStorageWith = async (notebook) =>
  createFakeStorage(await toStorageEntries(notebook))

export const loadNotebook = async (storage) => (await openStorage(storage)).notebook

/** Opens `storage` and saves once, as the app does on start. Returns the loaded notebook. */
export async function loadAndSaveNotebook(storage) {
  const { notebook, saveNotebook } = await openStorage(storage)
  await saveNotebook(notebook)
  return notebook
}

export const containsText = (storage, text) =>
  [...storage.entries.values()].some((value) => value.includes(text))

/** Core's use cases, wired as in the app, over fakes that `overrides` can replace. */
export async function openCoreContext(storage, overrides = {}) {
  const services = {
    storage,
    runtime: createFakeRuntime(),
    audioStore: createFakeAudioStore(),
    ...overrides,
  }
  const { notebook, saveNotebook } = await openStorage(storage)
  const notebookState = createStateContainer({ notebook, hasSaveFailed: false })
  const dictationState = createStateContainer({ jobs: [] })
  const recorderState = createStateContainer(IDLE_RECORDER_STATE)
  const store = createNotebookStore(notebookState, saveNotebook)
  const structurer = createStructurer({ ...services, store })
  const dictation = createDictation({ ...services, store, structurer }, dictationState)
  const recorder = createRecorder(createFakeMicrophone(), dictation.addRecording, recorderState)
  return { ...services, store, structurer, dictation, recorder, notebookState, dictationState }
}

export const createCoreContext = async (notebook, overrides = {}) =>
  openCoreContext(await createStorageWith(notebook), overrides)
