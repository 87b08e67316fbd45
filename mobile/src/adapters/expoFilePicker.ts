import { FileTooLargeError } from '@saywell/core/domain/errors'
import type { FilePicker } from '@saywell/core/ports/files'
import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

export const expoFilePicker: FilePicker = {
  async pickFile(maxByteCount) {
    // Android disables many CSV files under a narrower MIME type.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0]
    if (!asset) return undefined
    const cachedCopy = new File(asset.uri)
    try {
      if (cachedCopy.size > maxByteCount) throw new FileTooLargeError(cachedCopy.size, maxByteCount)
      return await cachedCopy.bytes()
    } finally {
      cachedCopy.delete()
    }
  },
}
