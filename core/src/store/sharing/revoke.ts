import type { Share } from '../../domain/share'
import { getById } from '../../logic/records'
import { createShare } from '../../logic/sharing/createShare'
import { listRemovedShares } from '../../logic/sharing/onlineShares'
import type { NotebookChange } from '../../ports/notebookStore'
import { commitSharePatch, runExclusively, type SharingContext } from './context'
import { deleteRecord, deleteRecords } from './recordWrites'
import { openSession } from './session'

/** Needs no network or sign-in unless the profile may be online. */
function unpublishProfile(
  context: SharingContext,
  studentId: string,
  patch: Partial<Share>,
): Promise<void> {
  return runExclusively(context, async () => {
    const { share } = getById(context.store.getNotebook().students, studentId)
    if (share.mayBeOnline) await deleteRecord(await openSession(context), share, patch)
    else await commitSharePatch(context, share.token, patch)
  })
}

/** Keeps the QR code, and excludes the student from bulk publishing. Note links are unaffected. */
export function revokeProfile(context: SharingContext, studentId: string): Promise<void> {
  return unpublishProfile(context, studentId, { isRevoked: true })
}

/** Deletes the old record, then replaces the QR code. A revoked student stays revoked. */
export function resetProfileCode(context: SharingContext, studentId: string): Promise<void> {
  const { secret, token, key } = createShare(context.runtime)
  return unpublishProfile(context, studentId, {
    secret,
    token,
    key,
    resetAt: context.runtime.getTime(),
  })
}

/** Call before committing `change`. Needs no network or sign-in unless it removes an online share. */
export function revokeRemovedShares(
  context: SharingContext,
  change: NotebookChange,
): Promise<void> {
  return runExclusively(context, async () => {
    const shares = listRemovedShares(context.store.getNotebook(), change)
    if (shares.length > 0) {
      await deleteRecords(await openSession(context), shares, { isRevoked: true })
    }
  })
}

export function revokeNoteLink(context: SharingContext, noteId: string): Promise<void> {
  return runExclusively(context, async () => {
    const { share } = getById(context.store.getNotebook().notes, noteId)
    if (share?.mayBeOnline) {
      await deleteRecord(await openSession(context), share, { isRevoked: true })
    }
  })
}
