import type { Note } from '../../domain/note'
import type { Notebook } from '../../domain/notebook'
import type { Student } from '../../domain/student'
import { computeNoteFingerprint, computeProfileFingerprint } from './fingerprint'

/** Reflects confirmed uploads only. Revoking applies whenever `Share.mayBeOnline` is set. */
export type ShareStatus = 'notShared' | 'shared' | 'needsUpdate'

export function getProfileStatus(notebook: Notebook, student: Student, now: number): ShareStatus {
  const { publication } = student.share
  if (!publication) return 'notShared'
  const isCurrent = publication.fingerprint === computeProfileFingerprint(notebook, student, now)
  return isCurrent ? 'shared' : 'needsUpdate'
}

export function getNoteLinkStatus(notebook: Notebook, note: Note): ShareStatus {
  const publication = note.share?.publication
  if (!publication) return 'notShared'
  const isCurrent = publication.fingerprint === computeNoteFingerprint(notebook, note)
  return isCurrent ? 'shared' : 'needsUpdate'
}
