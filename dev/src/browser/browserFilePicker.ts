import { FileTooLargeError } from '@saywell/core/domain/errors'
import type { FilePicker } from '@saywell/core/ports/files'
import { getDocumentAsync } from 'expo-document-picker'

export const browserFilePicker: FilePicker = {
  async pickFile(maxByteCount) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file
    if (!file) return undefined
    if (file.size > maxByteCount) throw new FileTooLargeError(file.size, maxByteCount)
    return new Uint8Array(await file.arrayBuffer())
  },
}
