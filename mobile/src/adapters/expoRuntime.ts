import type { Runtime } from '@saywell/core/ports/runtime'
import { getRandomValues, randomUUID } from 'expo-crypto'

export const expoRuntime: Runtime = {
  getTime: () => Date.now(),
  createId: randomUUID,
  // expo-crypto's own getRandomBytes falls back to Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
}
