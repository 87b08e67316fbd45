import { noop } from 'es-toolkit'

/** Returns a function that runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let tail: Promise<unknown> = Promise.resolve()
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = tail.then(task)
    tail = result.catch(noop)
    return result
  }
}
