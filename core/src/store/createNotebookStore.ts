import { attemptAsync, throttle } from 'es-toolkit'
import type { Notebook } from '../domain/notebook'
import { createTaskQueue } from '../logic/createTaskQueue'
import type { NotebookChange, NotebookStore } from '../ports/notebookStore'
import type { StateContainer } from '../ports/stateContainer'
import type { SaveNotebook } from './storage/openNotebook'

export const AUTOSAVE_DELAY_MS = 400

export interface NotebookState {
  notebook: Notebook
  /** `notebook` holds changes that storage refused. */
  hasSaveFailed: boolean
}

export interface PersistentNotebookStore extends NotebookStore {
  /** Persists pending updates now. Never rejects: a failure sets `hasSaveFailed`. */
  flush: () => Promise<void>
}

export function createNotebookStore(
  state: StateContainer<NotebookState>,
  saveNotebook: SaveNotebook,
): PersistentNotebookStore {
  const enqueueWrite = createTaskQueue()
  const getNotebook = () => state.getState().notebook
  const scheduleFlush = throttle(() => void flush(), AUTOSAVE_DELAY_MS, { edges: ['trailing'] })

  function flush() {
    return enqueueWrite(async () => {
      const [error] = await attemptAsync(() => saveNotebook(getNotebook()))
      state.setState({ hasSaveFailed: error !== null })
    })
  }

  function update(change: NotebookChange) {
    state.setState({ notebook: change(getNotebook()) })
    scheduleFlush()
  }

  function commit(change: NotebookChange) {
    return enqueueWrite(async () => {
      const base = getNotebook()
      const committed = change(base)
      await saveNotebook(committed)
      const current = getNotebook()
      state.setState({
        notebook: current === base ? committed : change(current),
        hasSaveFailed: false,
      })
    })
  }

  return { getNotebook, update, commit, flush }
}
