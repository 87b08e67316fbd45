import { getFirestore, Timestamp } from 'firebase-admin/firestore'
import type { VerifiedPurchase } from './purchaseVerifier'

const getEntitlements = () => getFirestore().collection('entitlements')

/** A purchase serves one account at a time, so this removes it from any other account. */
export async function grantEntitlement(
  uid: string,
  { purchaseId, expiresAt }: VerifiedPurchase,
): Promise<void> {
  await getFirestore().runTransaction(async (transaction) => {
    const holders = await transaction.get(getEntitlements().where('purchaseId', '==', purchaseId))
    for (const holder of holders.docs) {
      if (holder.id !== uid) transaction.delete(holder.ref)
    }
    transaction.set(getEntitlements().doc(uid), {
      purchaseId,
      expiresAt: Timestamp.fromMillis(expiresAt),
    })
  })
}

export async function deleteEntitlement(uid: string): Promise<void> {
  await getEntitlements().doc(uid).delete()
}
