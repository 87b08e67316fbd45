/** An in-memory AudioStore. A recording's file name and URI equal its temporary URI. */
export function createFakeAudioStore(initialFileNames = []) {
  const fileNames = new Set(initialFileNames)
  return {
    listFiles: () => [...fileNames],
    async saveRecording(temporaryUri) {
      fileNames.add(temporaryUri)
      return temporaryUri
    },
    resolveUri: async (fileName) => (fileNames.has(fileName) ? fileName : undefined),
    deleteRecording: async (fileName) => void fileNames.delete(fileName),
    deleteAllRecordings: async () => fileNames.clear(),
  }
}

export const buildRecording = (fileName, transcription = 'done') => ({
  fileName,
  durationMs: 2000,
  transcription,
})
