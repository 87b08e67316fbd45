import { SharingError } from '../../domain/sharingError'
import { findById, updateById } from '../../logic/records'
import { createShare } from '../../logic/sharing/createShare'
import { computeNoteFingerprint, computeProfileFingerprint } from '../../logic/sharing/fingerprint'
import { formatShareLink } from '../../logic/sharing/link'
import { buildNotePayload, buildProfilePayload } from '../../logic/sharing/payload'
import { runExclusively, type SharingContext } from './context'
import { createBulkRunner, type TaskResult } from './createBulkRunner'
import { uploadRecord } from './recordWrites'
import { openPublishingSession, type Session } from './session'

interface UploadSummary {
  omittedNoteCount: number
}

export type PublishResult = { studentId: string } & (
  TaskResult<UploadSummary> | { outcome: 'skipped' }
)

async function uploadProfile(session: Session, studentId: string): Promise<UploadSummary> {
  const notebook = session.store.getNotebook()
  const now = session.runtime.getTime()
  const student = findById(notebook.students, studentId)
  if (!student) throw new SharingError('notShareable')
  const payload = buildProfilePayload(notebook, student, now)
  const fingerprint = computeProfileFingerprint(notebook, student, now)
  await uploadRecord(session, student.share, { payload, fingerprint })
  return { omittedNoteCount: payload.omittedNoteCount }
}

/** Publishes or updates one profile, even if it was revoked. */
export function publishProfile(context: SharingContext, studentId: string): Promise<UploadSummary> {
  return runExclusively(context, async () =>
    uploadProfile(await openPublishingSession(context), studentId),
  )
}

/**
 * Returns a result per student, in the order of `studentIds`. Revoked students are skipped.
 * Rejects only if no upload could start.
 */
export function publishProfiles(
  context: SharingContext,
  studentIds: readonly string[],
  onProgress?: (completedCount: number) => void,
): Promise<PublishResult[]> {
  return runExclusively(context, async () => {
    const session = await openPublishingSession(context)
    const { students } = context.store.getNotebook()
    const runTask = createBulkRunner()
    let completedCount = 0

    return Promise.all(
      studentIds.map(async (studentId) => {
        const result = findById(students, studentId)?.share.isRevoked
          ? { outcome: 'skipped' as const }
          : await runTask(() => uploadProfile(session, studentId))
        completedCount += 1
        onProgress?.(completedCount)
        return { studentId, ...result }
      }),
    )
  })
}

/** Creates or updates the link of a final note, and returns it. A revoked link is never reused. */
export function publishNoteLink(context: SharingContext, noteId: string): Promise<string> {
  const { store, runtime, cloud } = context
  return runExclusively(context, async () => {
    const session = await openPublishingSession(context)
    const notebook = store.getNotebook()
    const note = findById(notebook.notes, noteId)
    if (note?.status !== 'final') throw new SharingError('notShareable')

    const share = note.share?.mayBeOnline ? note.share : createShare(runtime)
    await store.commit((current) => ({
      ...current,
      notes: updateById(current.notes, noteId, (record) => ({ ...record, share })),
    }))
    await uploadRecord(session, share, {
      payload: buildNotePayload(notebook, note),
      fingerprint: computeNoteFingerprint(notebook, note),
    })
    return formatShareLink(cloud.viewerUrl, share)
  })
}
