import { hasFailureReason, SharingError } from '../../domain/sharingError'
import { assertPlanAllows } from '../../logic/plan'
import { awaitResponse } from '../../logic/sharing/cloudTimeout'
import type { Account } from '../../ports/cloud'
import { assertOnline } from '../assertOnline'
import type { SharingContext } from './context'

export interface Session extends SharingContext {
  account: Account
}

/** Prompts for sign-in unless a stored session is still valid. */
export async function openSession(context: SharingContext): Promise<Session> {
  const { cloud } = context
  await assertOnline(context)

  const restoredAccount = await awaitResponse(cloud.restoreSession())
  if (restoredAccount) return { ...context, account: restoredAccount }

  // The prompt waits for the user, so it has no timeout.
  const idToken = await cloud.promptForIdToken()
  if (idToken === undefined) throw new SharingError('signInCancelled')
  return { ...context, account: await awaitResponse(cloud.signIn(idToken)) }
}

/** Asks `billing` first, because the cached entitlement may predate a renewal. */
async function requireProReceipt({ store, runtime, billing }: SharingContext): Promise<string> {
  const notebook = store.getNotebook()
  const now = runtime.getTime()
  const entitlement = billing
    ? { ...(await awaitResponse(billing.getEntitlement())), lastChecked: now }
    : notebook.entitlement
  assertPlanAllows({ ...notebook, entitlement }, { type: 'publishing' }, now)
  if (entitlement.receipt === undefined) throw new SharingError('receiptRejected')
  return entitlement.receipt
}

/** Opens a session in which the server allows uploads. */
export async function openPublishingSession(context: SharingContext): Promise<Session> {
  const receipt = await requireProReceipt(context)
  const session = await openSession(context)
  try {
    await awaitResponse(context.cloud.submitReceipt(receipt))
  } catch (error) {
    throw hasFailureReason(error, 'refused')
      ? new SharingError('receiptRejected', { cause: error })
      : error
  }
  return session
}
