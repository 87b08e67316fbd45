import { wording } from '../data/wording'
import type { Backup } from '../domain/backup'
import type { Note, Recording } from '../domain/note'
import type { Notebook } from '../domain/notebook'
import type { Settings } from '../domain/settings'
import type { Share } from '../domain/share'
import type { Student } from '../domain/student'
import { encryptBackup } from '../logic/backup/backupFile'
import { toCalendarDate } from '../logic/dates'
import type { Cipher } from '../ports/cipher'
import type { ExportedFile } from '../ports/files'

function setRecordings(note: Note, recordings: Recording[]): Note {
  return {
    ...note,
    content: { ...note.content, recordings },
    unsavedContent: note.unsavedContent && { ...note.unsavedContent, recordings },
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
    notes: notes.map((note) => setRecordings(note, [])),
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

/** The record may have been published, updated or revoked since the backup was made. */
function markPossiblyOnline(share: Share): Share {
  return {
    ...share,
    mayBeOnline: true,
    publication: share.publication && { ...share.publication, fingerprint: '' },
  }
}

/** A reset or revoke that this device knows of is never undone. */
function restoreStudent(student: Student, currentShare: Share | undefined): Student {
  const isResetOnDevice = currentShare && (currentShare.resetAt ?? 0) > (student.share.resetAt ?? 0)
  const share = markPossiblyOnline(isResetOnDevice ? currentShare : student.share)
  if (!currentShare?.isRevoked) return { ...student, share }
  return { ...student, share: { ...share, isRevoked: true, publication: undefined } }
}

/** A device that has made backups keeps its recovery code, so that those files can still be opened. */
function restoreSettings(settings: Settings, current: Settings, lastBackupAt: number): Settings {
  const { recoveryCode } = current.lastBackupAt === undefined ? settings : current
  return { ...settings, recoveryCode, lastBackupAt, hasCompletedOnboarding: true }
}

/** The note keeps any recordings that it has on this device. */
function restoreNote({ share, ...note }: Note, current: Note | undefined): Note {
  const restored = setRecordings(note, current?.content.recordings ?? [])
  const isRevokedOnDevice = current?.share?.isRevoked && current.share.token === share?.token
  // A revoked link is dropped, so that sharing the note again cannot reuse its token.
  if (!share || share.isRevoked || isRevokedOnDevice) return restored
  return { ...restored, share: markPossiblyOnline(share) }
}

/** Replaces every record. The entitlement and unreadable values belong to the device and stay. */
export function restoreBackup(notebook: Notebook, { createdAt, ...records }: Backup): Notebook {
  const currentShares = new Map(notebook.students.map(({ id, share }) => [id, share]))
  const currentNotes = new Map(notebook.notes.map((note) => [note.id, note]))
  return {
    ...notebook,
    ...records,
    students: records.students.map((student) =>
      restoreStudent(student, currentShares.get(student.id)),
    ),
    notes: records.notes.map((note) => restoreNote(note, currentNotes.get(note.id))),
    settings: restoreSettings(records.settings, notebook.settings, createdAt),
    batch: undefined,
  }
}
