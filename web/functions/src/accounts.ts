import { FirebaseAuthError, getAuth } from 'firebase-admin/auth'
import { deleteEntitlement } from './entitlements'
import { deleteRecordsByOwner } from './records'

/**
 * The entitlement is deleted first, so that the rules refuse any upload still in flight. The app
 * submits its receipt again before it next publishes.
 */
export async function deleteAccountData(uid: string): Promise<void> {
  await deleteEntitlement(uid)
  await deleteRecordsByOwner(uid)
}

/** Idempotent. The user is deleted last, so that they can retry after a partial failure. */
export async function deleteAccount(uid: string): Promise<void> {
  await deleteAccountData(uid)
  try {
    await getAuth().deleteUser(uid)
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof FirebaseAuthError && error.code === 'auth/user-not-found'
    if (!isAlreadyDeleted) throw error
  }
}
