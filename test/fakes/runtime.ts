import { createHash } from 'node:crypto'

export const NOW = Date.UTC(2027, 0, 8, 12)
export const DAY_MS = 86_400_000

/** A deterministic Runtime. Assign `time` to move its clock. */
export function createFakeRuntime(seed = 'id') {
  let callCount = 0
  const runtime = {
    time: NOW,
    getTime: () => runtime.time,
    createId: () => `${seed}-${++callCount}`,
    getRandomBytes: (byteCount) =>
      new Uint8Array(
        createHash('shake256', { outputLength: byteCount })
          .update(`${seed}-${++callCount}`)
          .digest(),
      ),
  }
  return runtime
}
