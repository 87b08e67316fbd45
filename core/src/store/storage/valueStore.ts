import { range } from 'es-toolkit'
import type { KeyValueStore } from '../../ports/keyValueStore'
import type { Runtime } from '../../ports/runtime'

const KEY_PREFIX = 'saywell/'
/** iOS keeps values of up to 1,024 characters in one manifest and rewrites it on each change. */
const MIN_VALUE_LENGTH = 1025
/** At most 750 KB as UTF-8. Android cannot read back a value over about 2 MB. */
export const MAX_VALUE_LENGTH = 250_000
/** A chunked value's own key holds `chunks:<id>:<count>`. */
const CHUNK_POINTER = /^chunks:([\w-]+):(\d{1,4})$/

/** New values by key. `undefined` removes the key. */
export type ValueChanges = ReadonlyMap<string, string | undefined>

export interface ValueStore {
  /** The stored values at the time of opening. */
  values: Map<string, string>
  writeValues: (changes: ValueChanges) => Promise<void>
}

function listChunkKeys(key: string, pointer: string): string[] {
  const [, id, count] = CHUNK_POINTER.exec(pointer) ?? []
  return id ? range(Number(count)).map((index) => `${key}#${id}#${index}`) : []
}

function splitIntoChunks(value: string): string[] {
  const chunks = []
  let start = 0
  while (start < value.length) {
    const limit = start + MAX_VALUE_LENGTH
    const splitsSurrogatePair = (value.codePointAt(limit - 1) ?? 0) > 0xffff
    const end = splitsSurrogatePair ? limit - 1 : limit
    chunks.push(value.slice(start, end))
    start = end
  }
  return chunks
}

async function readEntries(storage: KeyValueStore): Promise<Map<string, string>> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX))
  const entries = await storage.multiGet(keys)
  return new Map(entries.map(([key, value]) => [key.slice(KEY_PREFIX.length), value ?? '']))
}

function createValueWriter(storage: KeyValueStore, runtime: Runtime, storedChunkKeys: Set<string>) {
  const setEntry = (key: string, value: string) => storage.multiSet([[KEY_PREFIX + key, value]])

  async function removeEntries(keys: string[]) {
    if (keys.length === 0) return
    await storage.multiRemove(keys.map((key) => KEY_PREFIX + key))
    for (const key of keys) storedChunkKeys.delete(key)
  }

  /** Returns the pointer to the new chunks. The old value stays intact until it is stored. */
  async function writeChunks(key: string, value: string): Promise<string> {
    const chunks = splitIntoChunks(value)
    const pointer = `chunks:${runtime.createId()}:${chunks.length}`
    const chunkKeys = listChunkKeys(key, pointer)
    try {
      for (const [index, chunkKey] of chunkKeys.entries()) {
        storedChunkKeys.add(chunkKey)
        await setEntry(chunkKey, chunks[index] ?? '')
      }
      return pointer
    } catch (error) {
      await removeEntries(chunkKeys)
      throw error
    }
  }

  return async function writeValues(changes: ValueChanges) {
    const obsoleteKeys = [...storedChunkKeys].filter((key) =>
      changes.has(key.slice(0, key.indexOf('#'))),
    )
    const entries: [string, string][] = []
    for (const [key, value] of changes) {
      if (value === undefined) {
        obsoleteKeys.push(key)
      } else {
        const stored = value.length > MAX_VALUE_LENGTH ? await writeChunks(key, value) : value
        entries.push([KEY_PREFIX + key, stored.padEnd(MIN_VALUE_LENGTH)])
      }
    }
    if (entries.length > 0) await storage.multiSet(entries)
    await removeEntries(obsoleteKeys)
  }
}

/** Stores JSON values of any length within AsyncStorage's limits, by padding and chunking them. */
export async function openValueStore(
  storage: KeyValueStore,
  runtime: Runtime,
): Promise<ValueStore> {
  const entries = await readEntries(storage)
  const storedChunkKeys = new Set([...entries.keys()].filter((key) => key.includes('#')))
  const values = new Map<string, string>()
  for (const [key, paddedValue] of entries) {
    if (storedChunkKeys.has(key)) continue
    const value = paddedValue.trimEnd()
    const chunks = listChunkKeys(key, value).map((chunkKey) => entries.get(chunkKey))
    values.set(key, chunks.length > 0 ? chunks.join('') : value)
  }
  return { values, writeValues: createValueWriter(storage, runtime, storedChunkKeys) }
}
