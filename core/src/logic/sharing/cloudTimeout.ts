import { TimeoutError, withTimeout } from 'es-toolkit'
import { SharingError } from '../../domain/sharingError'

export const CLOUD_TIMEOUT_MS = 10_000

/** Stops waiting for `request` after `CLOUD_TIMEOUT_MS`. The request itself keeps running. */
export async function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(() => request, CLOUD_TIMEOUT_MS)
  } catch (error) {
    throw error instanceof TimeoutError ? new SharingError('timeout', { cause: error }) : error
  }
}
