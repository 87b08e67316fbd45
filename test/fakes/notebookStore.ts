/** A NotebookStore without persistence. */
export function createMemoryNotebookStore(initialNotebook) {
  let notebook = initialNotebook
  const update = (change) => {
    notebook = change(notebook)
  }
  return { getNotebook: () => notebook, update, commit: async (change) => update(change) }
}
