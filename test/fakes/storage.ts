/**
 * An in-memory KeyValueStore that, like iOS, applies a batch one key at a time. Once
 * `remainingWriteCount` reaches 0, every write fails, as after a kill or on a full disk.
 */
export function createFakeStorage(initialEntries = []) {
  const entries = new Map(initialEntries)

  function consumeWrite() {
    if (storage.remainingWriteCount <= 0) throw new Error('Storage write failed')
    storage.remainingWriteCount -= 1
  }

  const storage = {
    entries,
    remainingWriteCount: Infinity,
    writtenCharacterCount: 0,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async multiSet(newEntries) {
      for (const [key, value] of newEntries) {
        consumeWrite()
        // Native storage holds UTF-8, which cannot represent a lone surrogate.
        entries.set(key, value.toWellFormed())
        storage.writtenCharacterCount += value.length
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        consumeWrite()
        entries.delete(key)
      }
    },
  }
  return storage
}
