import { fromBase64url, toBase64 } from '@exodus/bytes/base64.js'
import type { Share } from '../../domain/share'
import type { SharedPayload } from '../../domain/sharedPayload'
import { hasFailureReason, SharingError } from '../../domain/sharingError'
import { awaitResponse } from '../../logic/sharing/cloudTimeout'
import { encodePayload, MAX_PAYLOAD_BYTE_COUNT } from '../../logic/sharing/payload'
import { findShare, UNPUBLISHED_STATE } from '../../logic/sharing/shares'
import type { RecordUpload } from '../../ports/cloud'
import { commitSharePatch } from './context'
import { createBulkRunner } from './createBulkRunner'
import { deleteOrphanedRecord, reconcileLateWrite, type RecordWrite } from './lateWrites'
import type { Session } from './session'

/** `share` is the state before the write. A refusal had no effect, so it restores that state. */
async function awaitWrite(session: Session, share: Share, write: RecordWrite): Promise<void> {
  const { token, mayBeOnline, ownerUid } = share
  try {
    await awaitResponse(write.request)
  } catch (error) {
    if (hasFailureReason(error, 'timeout')) void reconcileLateWrite(session, token, write)
    if (!hasFailureReason(error, 'refused')) throw error

    await commitSharePatch(session, token, { mayBeOnline, ownerUid })
    const hasOtherOwner = mayBeOnline && ownerUid !== session.account.uid
    throw hasOtherOwner ? new SharingError('otherAccount', { cause: error }) : error
  }
}

async function encryptRecord(
  { cipher, account }: Session,
  { token, secret, key }: Share,
  payload: SharedPayload,
): Promise<RecordUpload> {
  const plaintext = encodePayload(payload)
  if (plaintext.length > MAX_PAYLOAD_BYTE_COUNT) throw new SharingError('tooLarge')
  const { ciphertext, iv } = await cipher.encrypt(plaintext, fromBase64url(key))
  return {
    token,
    secret,
    ownerUid: account.uid,
    kind: payload.kind,
    ciphertext: toBase64(ciphertext),
    iv: toBase64(iv),
  }
}

/**
 * `payload` and `fingerprint` must come from the same notebook, so that an edit made during the
 * upload leaves the status stale.
 */
export async function uploadRecord(
  session: Session,
  share: Share,
  { payload, fingerprint }: { payload: SharedPayload; fingerprint: string },
): Promise<void> {
  const { account, cloud, runtime, store } = session
  const record = await encryptRecord(session, share, payload)

  // Persisted before the request, so that the record can be revoked even if the app is killed.
  await commitSharePatch(session, share.token, {
    mayBeOnline: true,
    ownerUid: share.ownerUid ?? account.uid,
  })
  await awaitWrite(session, share, { type: 'upload', request: cloud.uploadRecord(record) })

  if (!findShare(store.getNotebook(), share.token)) {
    await deleteOrphanedRecord(session, share.token)
    throw new SharingError('notShareable')
  }
  await commitSharePatch(session, share.token, {
    publication: { publishedAt: runtime.getTime(), fingerprint },
    ownerUid: account.uid,
    isRevoked: false,
  })
}

/** Applies `patch` to the share in the same commit that records the deletion. */
export async function deleteRecord(
  session: Session,
  share: Share,
  patch: Partial<Share> = {},
): Promise<void> {
  const request = session.cloud.deleteRecord(share.token)
  await awaitWrite(session, share, { type: 'delete', request })
  await commitSharePatch(session, share.token, { ...UNPUBLISHED_STATE, ...patch })
}

/** Deletes as many records as it can, then rejects with the first failure, if any. */
export async function deleteRecords(
  session: Session,
  shares: Share[],
  patch?: Partial<Share>,
): Promise<void> {
  const runTask = createBulkRunner()
  const results = await Promise.all(
    shares.map((share) => runTask(() => deleteRecord(session, share, patch))),
  )
  for (const result of results) {
    if (result.outcome === 'failed') throw result.error
  }
}
