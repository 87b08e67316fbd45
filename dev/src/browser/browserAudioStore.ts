import type { AudioStore } from '@saywell/core/ports/files'
import { clear, createStore, del, get, set } from 'idb-keyval'

const recordings = createStore('saywell-audio', 'recordings')

/** Keeps recordings in IndexedDB, because a `blob:` URL does not survive a reload. */
export const browserAudioStore: AudioStore = {
  async saveRecording(temporaryUri) {
    const fileName = `${crypto.randomUUID()}.webm`
    await set(fileName, await (await fetch(temporaryUri)).blob(), recordings)
    return fileName
  },

  async resolveUri(fileName) {
    const blob = await get<Blob>(fileName, recordings)
    return blob && URL.createObjectURL(blob)
  },

  deleteRecording: (fileName) => del(fileName, recordings),
  deleteAllRecordings: () => clear(recordings),
}
