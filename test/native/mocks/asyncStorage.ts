import { Buffer } from 'node:buffer'
import { Platform } from 'react-native'

const ANDROID_MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024

/** Once `remainingWriteCount` reaches 0, every write fails, as on a full disk. */
export const storage = { entries: new Map(), remainingWriteCount: Infinity }

export function resetStorage(entries = []) {
  Object.assign(storage, { entries: new Map(entries), remainingWriteCount: Infinity })
}

function readValue(key) {
  const value = storage.entries.get(key) ?? null
  if (
    Platform.OS === 'android' &&
    Buffer.byteLength(value ?? '') > ANDROID_MAX_READABLE_BYTE_COUNT
  ) {
    throw new Error('Row too big to fit into CursorWindow')
  }
  return value
}

/** A batch is atomic on Android. iOS keeps the entries that it wrote before a failure. */
async function multiSet(entries) {
  if (Platform.OS === 'android' && entries.length > storage.remainingWriteCount) {
    throw new Error('database or disk is full')
  }
  for (const [key, value] of entries) {
    if (storage.remainingWriteCount === 0) throw new Error('Failed to write value')
    storage.remainingWriteCount -= 1
    storage.entries.set(key, value)
  }
}

export default {
  getItem: async (key) => readValue(key),
  getAllKeys: async () => [...storage.entries.keys()],
  multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
  multiSet,
  multiRemove: async (keys) => keys.forEach((key) => storage.entries.delete(key)),
}
