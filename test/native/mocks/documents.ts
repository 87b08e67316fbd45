import { randomUUID } from 'node:crypto'
import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import { writeFile } from './files'

/** The state of expo-print, expo-sharing and expo-document-picker. */
export const documents = {}

export function resetDocuments() {
  Object.assign(documents, {
    printJobs: [],
    sharedFiles: [],
    /** Set while the share sheet is open. */
    closeShareSheet: undefined,
    /** The content of the file that the user picks. Undefined cancels the picker. */
    pickedContent: undefined,
  })
}

/** The file holds the HTML in place of a rendered PDF. */
export async function printToFileAsync(options) {
  documents.printJobs.push(options)
  const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`)
  writeFile(file, options.html)
  return { uri: file.uri, numberOfPages: 1 }
}

/** Resolves when the sheet closes, whether or not the user shared the file. */
export async function shareAsync(uri, options) {
  if (Platform.OS === 'android' && documents.closeShareSheet) {
    throw new Error('Another share request is being processed now.')
  }
  const file = new File(uri)
  documents.sharedFiles.push({ ...options, uri, name: file.name, bytes: file.bytesSync() })
  await new Promise((resolve) => (documents.closeShareSheet = resolve))
  documents.closeShareSheet = undefined
}

export async function getDocumentAsync({ type = '*/*' } = {}) {
  // Android providers report CSV and backup files under many types, so a filter disables them.
  const isFileDisabled = Platform.OS === 'android' && type !== '*/*'
  if (documents.pickedContent === undefined || isFileDisabled) {
    return { canceled: true, assets: null }
  }
  const cachedCopy = new File(Paths.cache, 'DocumentPicker', randomUUID())
  writeFile(cachedCopy, documents.pickedContent)
  return { canceled: false, assets: [{ uri: cachedCopy.uri }] }
}
