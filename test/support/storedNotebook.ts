import { openNotebook } from '../../core/src/store/storage/openNotebook'
import { createFakeRuntime } from '../fakes/runtime'
import { createFakeStorage } from '../fakes/storage'

/** The `[key, value]` entries that storage holds after `notebook` is saved. */
export async function toStorageEntries(notebook) {
  const storage = createFakeStorage()
  await (await openNotebook(storage, createFakeRuntime('writer'))).saveNotebook(notebook)
  return [...storage.entries]
}

/** The notebook that the app would load from `entries`. */
export async function fromStorageEntries(entries) {
  return (await openNotebook(createFakeStorage(entries), createFakeRuntime('reader'))).notebook
}
