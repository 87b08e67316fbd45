import { range } from 'es-toolkit'

/** At most 750 KB as UTF-8. Android cannot read back a value over about 2 MB. */
export const MAX_VALUE_LENGTH = 250_000
/** A chunked value's own key holds `chunks:<id>:<count>`. */
const CHUNK_POINTER = /^chunks:([\w-]+):(\d{1,4})$/
/** A chunk's key is `<key>#<id>#<index>`. */
const CHUNK_KEY_SUFFIX = /#[\w-]+#\d+$/

export type Entry = [key: string, value: string]

export function isChunkKey(key: string): boolean {
  return CHUNK_KEY_SUFFIX.test(key)
}

export function getParentKey(chunkKey: string): string {
  return chunkKey.replace(CHUNK_KEY_SUFFIX, '')
}

/** Empty unless `storedValue` is a chunk pointer. */
export function listChunkKeys(key: string, storedValue: string): string[] {
  const [, id, count] = CHUNK_POINTER.exec(storedValue) ?? []
  return id ? range(Number(count)).map((index) => `${key}#${id}#${index}`) : []
}

/** `id` must be new, so that no chunk of the previous value is overwritten. */
export function splitIntoChunks(
  [key, value]: Entry,
  id: string,
): { pointer: string; chunks: Entry[] } {
  const chunks: Entry[] = []
  let start = 0
  while (start < value.length) {
    const limit = start + MAX_VALUE_LENGTH
    const splitsSurrogatePair = (value.codePointAt(limit - 1) ?? 0) > 0xffff
    const end = splitsSurrogatePair ? limit - 1 : limit
    chunks.push([`${key}#${id}#${chunks.length}`, value.slice(start, end)])
    start = end
  }
  return { pointer: `chunks:${id}:${chunks.length}`, chunks }
}
