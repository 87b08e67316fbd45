import type { KeyValueStore } from '../../ports/keyValueStore'
import type { Runtime } from '../../ports/runtime'
import {
  type Entry,
  getParentKey,
  isChunkKey,
  listChunkKeys,
  MAX_VALUE_LENGTH,
  splitIntoChunks,
} from './chunks'

const KEY_PREFIX = 'saywell/'
/** iOS keeps values of up to 1,024 characters in one manifest and rewrites it on each change. */
const MIN_VALUE_LENGTH = 1025

/** New values by key. `undefined` removes the key. */
export type ValueChanges = ReadonlyMap<string, string | undefined>

export interface ValueStore {
  /** The stored values at the time of opening. */
  values: Map<string, string>
  /** The chunks that no pointer referenced at the time of opening. The first write removes them. */
  orphanChunks: Map<string, string>
  /** After a rejection, the next call must include the keys of the failed one. */
  writeValues: (changes: ValueChanges) => Promise<void>
}

async function readEntries(storage: KeyValueStore): Promise<Entry[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX))
  const entries = await storage.multiGet(keys)
  return entries.map(([key, value]) => [key.slice(KEY_PREFIX.length), value ?? ''])
}

async function setEntries(storage: KeyValueStore, entries: Entry[]): Promise<void> {
  if (entries.length === 0) return
  await storage.multiSet(
    entries.map(([key, value]) => [KEY_PREFIX + key, value.padEnd(MIN_VALUE_LENGTH)]),
  )
}

async function removeEntries(storage: KeyValueStore, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys.map((key) => KEY_PREFIX + key))
}

function planWrite(changes: ValueChanges, runtime: Runtime) {
  const plan = { removedKeys: [] as string[], chunks: [] as Entry[], entries: [] as Entry[] }
  for (const [key, value] of changes) {
    if (value === undefined) {
      plan.removedKeys.push(key)
    } else if (value.length <= MAX_VALUE_LENGTH) {
      plan.entries.push([key, value])
    } else {
      const { pointer, chunks } = splitIntoChunks([key, value], runtime.createId())
      plan.chunks.push(...chunks)
      plan.entries.push([key, pointer])
    }
  }
  return plan
}

function createValueWriter(
  storage: KeyValueStore,
  runtime: Runtime,
  storedChunkKeys: Set<string>,
  orphanChunkKeys: ReadonlySet<string>,
) {
  async function removeChunks(chunkKeys: string[]) {
    await removeEntries(storage, chunkKeys)
    for (const key of chunkKeys) storedChunkKeys.delete(key)
  }

  async function writeChunks(chunks: Entry[]) {
    const chunkKeys = chunks.map(([key]) => key)
    for (const key of chunkKeys) storedChunkKeys.add(key)
    try {
      for (const chunk of chunks) await setEntries(storage, [chunk])
    } catch (error) {
      // Frees the space that a retry needs.
      await removeChunks(chunkKeys)
      throw error
    }
  }

  return async function writeValues(changes: ValueChanges) {
    const { removedKeys, chunks, entries } = planWrite(changes, runtime)
    const obsoleteChunkKeys = [...storedChunkKeys].filter(
      (key) => orphanChunkKeys.has(key) || changes.has(getParentKey(key)),
    )
    // In this order, a stored pointer never references a missing chunk.
    await removeEntries(storage, removedKeys)
    await writeChunks(chunks)
    await setEntries(storage, entries)
    await removeChunks(obsoleteChunkKeys)
  }
}

/** Stores JSON values of any length within AsyncStorage's limits, by padding and chunking them. */
export async function openValueStore(
  storage: KeyValueStore,
  runtime: Runtime,
): Promise<ValueStore> {
  const entries = await readEntries(storage)
  const chunks = new Map(entries.filter(([key]) => isChunkKey(key)))
  const orphanChunks = new Map(chunks)
  const values = new Map<string, string>()
  for (const [key, paddedValue] of entries) {
    if (chunks.has(key)) continue
    const chunkKeys = listChunkKeys(key, paddedValue.trimEnd())
    const parts = chunkKeys.map((chunkKey) => chunks.get(chunkKey))
    values.set(key, (parts.length > 0 ? parts.join('') : paddedValue).trimEnd())
    for (const chunkKey of chunkKeys) orphanChunks.delete(chunkKey)
  }
  const writeValues = createValueWriter(
    storage,
    runtime,
    new Set(chunks.keys()),
    new Set(orphanChunks.keys()),
  )
  return { values, orphanChunks, writeValues }
}
