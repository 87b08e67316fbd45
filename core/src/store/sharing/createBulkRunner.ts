import { Semaphore } from 'es-toolkit'
import { OfflineError } from '../../domain/errors'
import { hasFailureReason } from '../../domain/sharingError'

const MAX_CONCURRENT_REQUESTS = 10

export type TaskResult<Value> =
  | { outcome: 'done'; value: Value }
  /** For `notAttempted`, `error` is the connection failure that stopped the run. */
  | { outcome: 'failed' | 'notAttempted'; error: unknown }

/**
 * Returns a function that runs tasks with limited concurrency and never rejects. Once a task fails
 * as offline or timed out, the tasks that have not started are not attempted.
 */
export function createBulkRunner() {
  const semaphore = new Semaphore(MAX_CONCURRENT_REQUESTS)
  let connectionError: unknown

  return async function runTask<Value>(task: () => Promise<Value>): Promise<TaskResult<Value>> {
    await semaphore.acquire()
    try {
      if (connectionError) return { outcome: 'notAttempted', error: connectionError }
      return { outcome: 'done', value: await task() }
    } catch (error) {
      if (error instanceof OfflineError || hasFailureReason(error, 'timeout')) {
        connectionError = error
      }
      return { outcome: 'failed', error }
    } finally {
      semaphore.release()
    }
  }
}
