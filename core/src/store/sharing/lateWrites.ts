import { attemptAsync } from 'es-toolkit'
import { awaitResponse } from '../../logic/sharing/cloudTimeout'
import { findShare, UNPUBLISHED_STATE } from '../../logic/sharing/shares'
import { commitSharePatch, runExclusively } from './context'
import type { Session } from './session'

export interface RecordWrite {
  type: 'upload' | 'delete'
  request: Promise<void>
}

/** Deletes a record whose upload completed after its share was revoked, reset or deleted. */
export async function deleteOrphanedRecord(session: Session, token: string): Promise<void> {
  await commitSharePatch(session, token, { mayBeOnline: true, ownerUid: session.account.uid })
  await awaitResponse(session.cloud.deleteRecord(token))
  await commitSharePatch(session, token, UNPUBLISHED_STATE)
}

/**
 * A timed-out write cannot be cancelled, and may undo a later operation on the same record. This
 * waits for the write to settle and then corrects the record or the status. It never rejects: if
 * the correction fails, `mayBeOnline` stays set and the record can be revoked again.
 */
export async function reconcileLateWrite(
  session: Session,
  token: string,
  { type, request }: RecordWrite,
): Promise<void> {
  const shareAtTimeout = findShare(session.store.getNotebook(), token)

  async function reconcileShare() {
    const share = findShare(session.store.getNotebook(), token)
    if (type === 'upload' && !share?.mayBeOnline) {
      await deleteOrphanedRecord(session, token)
    } else if (share?.publication && share.publication !== shareAtTimeout?.publication) {
      await commitSharePatch(session, token, {
        publication: { ...share.publication, fingerprint: '' },
      })
    }
  }

  await Promise.allSettled([request])
  await attemptAsync(() => runExclusively(session, reconcileShare))
}
