import { StorageWriteError } from '../../domain/errors'
import type { Notebook } from '../../domain/notebook'
import type { KeyValueStore } from '../../ports/keyValueStore'
import type { Runtime } from '../../ports/runtime'
import { decodeNotebook } from './decodeNotebook'
import { encodeChanges } from './encodeNotebook'
import { addJournal } from './journal'
import { recoverOrphans } from './recoverOrphans'
import { openValueStore, type ValueStore } from './valueStore'

/** Atomically writes what changed since the last successful call. Calls must not overlap. */
export type SaveNotebook = (notebook: Notebook) => Promise<void>

function createSaver(
  writeValues: ValueStore['writeValues'],
  storedNotebook: Notebook,
  corruptKeys: string[],
): SaveNotebook {
  /** Keys whose stored value may differ from `storedNotebook`. */
  let dirtyKeys = new Set(corruptKeys)

  return async (notebook) => {
    const changes = encodeChanges(storedNotebook, notebook, dirtyKeys)
    dirtyKeys = new Set(changes.keys())
    try {
      await writeValues(changes)
    } catch (cause) {
      throw new StorageWriteError({ cause })
    }
    dirtyKeys.clear()
    storedNotebook = notebook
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
  const { values, writeValues } = addJournal(await openValueStore(storage, runtime))
  const { notebook, corruptValues } = decodeNotebook(values)
  const unreadableValues = notebook.unreadableValues.concat(
    [...corruptValues].map(([key, value]) => ({
      id: runtime.createId(),
      key,
      value,
      isAcknowledged: false,
    })),
  )
  return {
    notebook: recoverOrphans({ ...notebook, unreadableValues }, runtime),
    saveNotebook: createSaver(writeValues, notebook, [...corruptValues.keys()]),
  }
}
