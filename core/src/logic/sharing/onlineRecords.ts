import type { Notebook } from '../../domain/notebook'
import type { Share } from '../../domain/share'

export interface RecordSelection {
  /** Selects each student's profile and the links of all their notes. */
  studentIds?: readonly string[]
  noteIds?: readonly string[]
}

export type OnlineRecord =
  | { kind: 'profile'; studentId: string; share: Share }
  | { kind: 'note'; studentId: string; noteId: string; share: Share }

/** The selected profiles and note links that are, or after a failed request may be, online. */
export function listOnlineRecords(notebook: Notebook, selection: RecordSelection): OnlineRecord[] {
  const studentIds = new Set(selection.studentIds)
  const noteIds = new Set(selection.noteIds)
  const records: OnlineRecord[] = []
  for (const { id, share } of notebook.students) {
    if (share.mayBeOnline && studentIds.has(id)) {
      records.push({ kind: 'profile', studentId: id, share })
    }
  }
  for (const { id, studentId, share } of notebook.notes) {
    if (share?.mayBeOnline && (noteIds.has(id) || studentIds.has(studentId))) {
      records.push({ kind: 'note', studentId, noteId: id, share })
    }
  }
  return records
}
