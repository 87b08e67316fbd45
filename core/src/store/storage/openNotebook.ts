import { StorageWriteError } from '../../domain/errors'
import type { Notebook } from '../../domain/notebook'
import type { KeyValueStore } from '../../ports/keyValueStore'
import type { Runtime } from '../../ports/runtime'
import { getParentKey } from './chunks'
import { decodeNotebook } from './decodeNotebook'
import { encodeChanges, partitionNotebook, type Partitions } from './encodeNotebook'
import { addJournal } from './journal'
import { recoverOrphans } from './recoverOrphans'
import { openValueStore, type ValueStore } from './valueStore'

/** Atomically writes what changed since the last successful call. Calls must not overlap. */
export type SaveNotebook = (notebook: Notebook) => Promise<void>

function createSaver(
  writeValues: ValueStore['writeValues'],
  storedPartitions: Partitions,
  corruptKeys: string[],
): SaveNotebook {
  /** Keys whose stored value may differ from `storedPartitions`. */
  let dirtyKeys = new Set(corruptKeys)

  return async (notebook) => {
    const partitions = partitionNotebook(notebook, storedPartitions)
    const changes = encodeChanges(storedPartitions, partitions, dirtyKeys)
    dirtyKeys = new Set(changes.keys())
    try {
      await writeValues(changes)
    } catch (cause) {
      throw new StorageWriteError({ cause })
    }
    dirtyKeys.clear()
    storedPartitions = partitions
  }
}

/**
 * Loads and validates the notebook without writing anything. Rejects if the read fails, or with
 * `NewerFormatError`. The first save sets corrupt values aside, atomically with replacing them.
 */
export async function openNotebook(
  storage: KeyValueStore,
  runtime: Runtime,
): Promise<{ notebook: Notebook; saveNotebook: SaveNotebook }> {
  const { values, orphanChunks, writeValues } = addJournal(await openValueStore(storage, runtime))
  const { notebook, partitions, corruptValues } = decodeNotebook(values)
  // If a corrupt value was a chunk pointer, its data is in the chunks that it no longer references.
  const corruptChunks = [...orphanChunks].filter(([key]) => corruptValues.has(getParentKey(key)))
  const unreadableValues = notebook.unreadableValues.concat(
    [...corruptValues, ...corruptChunks].map(([key, value]) => ({
      id: runtime.createId(),
      key,
      value,
      isAcknowledged: false,
    })),
  )
  return {
    notebook: recoverOrphans({ ...notebook, unreadableValues }, runtime),
    saveNotebook: createSaver(writeValues, partitions, [...corruptValues.keys()]),
  }
}
