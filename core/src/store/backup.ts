import { wording } from '../data/wording'
import type { Backup } from '../domain/backup'
import type { Note } from '../domain/note'
import type { Notebook } from '../domain/notebook'
import type { Share } from '../domain/share'
import { encryptBackup } from '../logic/backup/backupFile'
import { toCalendarDate } from '../logic/dates'
import type { Cipher } from '../ports/cipher'
import type { ExportedFile } from '../ports/files'

function removeRecordings(note: Note): Note {
  return {
    ...note,
    content: { ...note.content, recordings: [] },
    unsavedContent: note.unsavedContent && { ...note.unsavedContent, recordings: [] },
  }
}

export function createBackup(
  { classes, students, assignments, notes, phrases, settings }: Notebook,
  createdAt: number,
): Backup {
  return {
    createdAt,
    classes,
    students,
    assignments,
    notes: notes.map(removeRecordings),
    phrases,
    settings,
  }
}

export async function createBackupFile(
  notebook: Notebook,
  recoveryCode: string,
  cipher: Cipher,
  now: number,
): Promise<ExportedFile> {
  return {
    fileName: wording.backup.formatFileName(toCalendarDate(now)),
    mimeType: 'application/octet-stream',
    bytes: await encryptBackup(createBackup(notebook, now), recoveryCode, cipher),
  }
}

/** Replaces every record. The entitlement and unreadable values belong to the device and stay. */
export function restoreBackup(notebook: Notebook, { createdAt, ...records }: Backup): Notebook {
  const revokedStudentIds = new Set(
    notebook.students.filter(({ share }) => share.isRevoked).map(({ id }) => id),
  )
  const revokedLinkTokens = new Set(
    [...notebook.notes, ...records.notes].flatMap(({ share }) =>
      share?.isRevoked ? share.token : [],
    ),
  )

  // The record may have been published, updated or revoked since the backup was made.
  const markUncertain = (share: Share): Share => ({
    ...share,
    mayBeOnline: true,
    publication: share.publication && { ...share.publication, fingerprint: '' },
  })

  return {
    ...notebook,
    ...records,
    students: records.students.map((student) => {
      const isRevoked = student.share.isRevoked || revokedStudentIds.has(student.id)
      return { ...student, share: { ...markUncertain(student.share), isRevoked } }
    }),
    // A revoked link is dropped, so that sharing the note again cannot revive its old address.
    notes: records.notes.map(({ share, ...note }) =>
      share && !revokedLinkTokens.has(share.token)
        ? { ...note, share: markUncertain(share) }
        : note,
    ),
    settings: { ...records.settings, hasCompletedOnboarding: true, lastBackupAt: createdAt },
    batch: undefined,
  }
}
