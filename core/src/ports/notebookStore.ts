import type { Notebook } from '../domain/notebook'

/** Must be pure: `commit` applies it again if the notebook changed during the write. */
export type NotebookChange = (notebook: Notebook) => Notebook

export interface NotebookStore {
  getNotebook: () => Notebook
  /** Applies `change` in memory now and persists it shortly afterwards. For typing. */
  update: (change: NotebookChange) => void
  /**
   * Persists `change` atomically, then applies it in memory. If `change` throws or the write fails
   * (`StorageWriteError`), it rejects and the notebook is unchanged.
   */
  commit: (change: NotebookChange) => Promise<void>
}
