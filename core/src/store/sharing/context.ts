import type { Share } from '../../domain/share'
import { createTaskQueue } from '../../logic/createTaskQueue'
import { memoizeByReference } from '../../logic/memoizeByReference'
import { patchShare } from '../../logic/sharing/shares'
import type { BillingService } from '../../ports/billingService'
import type { Cipher } from '../../ports/cipher'
import type { Cloud } from '../../ports/cloud'
import type { Network } from '../../ports/network'
import type { NotebookStore } from '../../ports/notebookStore'
import type { Runtime } from '../../ports/runtime'

export interface SharingContext {
  store: NotebookStore
  runtime: Runtime
  cloud: Cloud
  cipher: Cipher
  network: Network
  billing?: BillingService
}

const getTaskQueue = memoizeByReference(createTaskQueue)

/**
 * Runs the sharing operations of one `cloud` in call order, one at a time, so that a revoke cannot
 * overtake an upload. Not re-entrant.
 */
export function runExclusively<Result>(
  { cloud }: SharingContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  const enqueueTask = getTaskQueue(cloud)
  return enqueueTask(operation)
}

export function commitSharePatch(
  { store }: SharingContext,
  token: string,
  patch: Partial<Share>,
): Promise<void> {
  return store.commit((notebook) => patchShare(notebook, token, patch))
}
