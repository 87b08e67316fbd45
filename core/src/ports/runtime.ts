/** Time and randomness, injected so that core stays deterministic. */
export interface Runtime {
  /** Milliseconds since the Unix epoch. */
  getTime: () => number
  /** A version 4 UUID. */
  createId: () => string
  /** Cryptographically secure random bytes. */
  getRandomBytes: (byteCount: number) => Uint8Array
}
