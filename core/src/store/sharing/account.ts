import { awaitResponse } from '../../logic/sharing/cloudTimeout'
import { listOnlineShares } from '../../logic/sharing/onlineShares'
import { markOwnedSharesUnpublished } from '../../logic/sharing/shares'
import { runExclusively, type SharingContext } from './context'
import { deleteRecords } from './recordWrites'
import { openSession } from './session'

export async function signIn(context: SharingContext): Promise<void> {
  await runExclusively(context, () => openSession(context))
}

export function signOut(context: SharingContext): Promise<void> {
  return runExclusively(context, () => awaitResponse(context.cloud.signOut()))
}

/**
 * Deletes every record of the account, including those this device does not know. Rejects with
 * `otherAccount` afterwards if a record in the notebook stays online under another account.
 */
export function stopSharingEverything(context: SharingContext): Promise<void> {
  const { cloud, store } = context
  return runExclusively(context, async () => {
    const session = await openSession(context)
    await awaitResponse(cloud.deleteAllRecords())
    await store.commit((notebook) => markOwnedSharesUnpublished(notebook, session.account.uid))
    // The remaining shares have another owner or, after a restore, an unknown one.
    await deleteRecords(session, listOnlineShares(store.getNotebook()))
  })
}

/** Deletes the account and its cloud records, and signs out. The notebook stays on the device. */
export function deleteAccount(context: SharingContext): Promise<void> {
  const { cloud, store } = context
  return runExclusively(context, async () => {
    const { account } = await openSession(context)
    await awaitResponse(cloud.deleteAccount())
    await awaitResponse(cloud.signOut())
    await store.commit((notebook) => markOwnedSharesUnpublished(notebook, account.uid))
  })
}
