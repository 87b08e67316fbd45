import type { NotebookStore } from '../ports/notebookStore'
import type { Runtime } from '../ports/runtime'
import { type ContentEdit, editNoteContent } from './notes'

/** Applies `editNoteContent` in memory at the current time. The autosave persists it. */
export function updateNoteContent(
  { store, runtime }: { store: NotebookStore; runtime: Runtime },
  noteId: string,
  edit: ContentEdit,
): void {
  store.update((notebook) => editNoteContent(notebook, noteId, edit, runtime.getTime()))
}
