import type { AudioStore } from '@saywell/core/ports/files'
import { Directory, File, Paths } from 'expo-file-system'
import { deleteDirectory, ensureDirectory } from './directories'

/** Where expo-audio writes a take in the cache, on iOS and on Android. */
const RECORDER_DIRECTORY_NAMES = ['ExpoAudio', 'Audio']

const getAudioDirectory = () => new Directory(Paths.document, 'recordings')

export const expoAudioStore: AudioStore = {
  async saveRecording(temporaryUri) {
    const file = new File(temporaryUri)
    await file.move(ensureDirectory(getAudioDirectory()))
    return file.name
  },

  async resolveUri(fileName) {
    const file = new File(getAudioDirectory(), fileName)
    return file.exists ? file.uri : undefined
  },

  async deleteRecording(fileName) {
    const file = new File(getAudioDirectory(), fileName)
    if (file.exists) file.delete()
  },

  async deleteAllRecordings() {
    deleteDirectory(getAudioDirectory())
    for (const name of RECORDER_DIRECTORY_NAMES) deleteDirectory(new Directory(Paths.cache, name))
  },
}
