import { utf8fromString } from '@exodus/bytes/utf8.js'
import { wording } from '../data/wording'
import type { Notebook } from '../domain/notebook'
import type { ExportedFile } from '../ports/files'

export function buildUnreadableValuesFile({ unreadableValues }: Notebook): ExportedFile {
  const json = JSON.stringify(unreadableValues, ['key', 'value'], 2)
  return {
    fileName: wording.storage.unreadableFileName,
    mimeType: 'application/json',
    bytes: utf8fromString(json),
  }
}
