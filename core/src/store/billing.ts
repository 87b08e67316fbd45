import { attemptAsync } from 'es-toolkit'
import { isPro } from '../logic/plan'
import type { BillingService, Offer, StoreEntitlement } from '../ports/billingService'
import type { Network } from '../ports/network'
import type { NotebookStore } from '../ports/notebookStore'
import type { Runtime } from '../ports/runtime'
import { assertOnline } from './assertOnline'

interface BillingContext {
  store: NotebookStore
  runtime: Runtime
  network: Network
  billing: BillingService
}

/** Uses `update`, so that a completed purchase takes effect even while storage is full. */
function cacheEntitlement(
  { store, runtime }: BillingContext,
  entitlement: StoreEntitlement,
): boolean {
  const now = runtime.getTime()
  store.update((notebook) => ({ ...notebook, entitlement: { ...entitlement, lastChecked: now } }))
  return isPro(store.getNotebook(), now)
}

export async function listOffers(context: BillingContext): Promise<Offer[]> {
  await assertOnline(context)
  return context.billing.getOffers()
}

/** Returns whether the teacher now has Pro. */
export async function purchasePlan(context: BillingContext, planId: string): Promise<boolean> {
  await assertOnline(context)
  const result = await context.billing.purchase(planId)
  return result !== 'cancelled' && cacheEntitlement(context, result)
}

/** Returns whether the teacher now has Pro. */
export async function restorePurchases(context: BillingContext): Promise<boolean> {
  await assertOnline(context)
  return cacheEntitlement(context, await context.billing.restore())
}

/** Fetches a renewal or a refund. Offline or on failure, the cached entitlement is retained. */
export async function refreshEntitlement(context: BillingContext): Promise<void> {
  const cachedEntitlement = context.store.getNotebook().entitlement
  const [, entitlement] = await attemptAsync(async () => {
    await assertOnline(context)
    return context.billing.getEntitlement()
  })
  // A purchase or restore that completed in the meantime is newer than this response.
  const isStale = context.store.getNotebook().entitlement !== cachedEntitlement
  if (entitlement && !isStale) cacheEntitlement(context, entitlement)
}
