import type { SharedRecord } from '@saywell/core/domain/sharedPayload'
import { getFirestore, type Timestamp } from 'firebase-admin/firestore'

const TOKEN_PATTERN = /^[0-9a-f]{32}$/

/** The Firestore rules enforce this shape on every write. */
type StoredRecord = Omit<SharedRecord, 'updatedAt'> & { updatedAt: Timestamp }

const getRecords = () => getFirestore().collection('shared')

/** Returns only the public fields: never `secret` or `ownerUid`. */
export async function findSharedRecord(token: unknown): Promise<SharedRecord | undefined> {
  if (typeof token !== 'string' || !TOKEN_PATTERN.test(token)) return undefined
  const snapshot = await getRecords().doc(token).get()
  if (!snapshot.exists) return undefined
  const { kind, ciphertext, iv, updatedAt } = snapshot.data() as StoredRecord
  return { kind, ciphertext, iv, updatedAt: updatedAt.toDate().toISOString() }
}

export async function deleteRecordsByOwner(ownerUid: string): Promise<void> {
  // `select()` without fields reads ids only, so memory use does not depend on record size.
  const { docs } = await getRecords().where('ownerUid', '==', ownerUid).select().get()
  const writer = getFirestore().bulkWriter()
  const deletions = docs.map(({ ref }) => writer.delete(ref))
  // `close()` never rejects. Only the individual promises report a failed delete.
  await Promise.all([...deletions, writer.close()])
}
