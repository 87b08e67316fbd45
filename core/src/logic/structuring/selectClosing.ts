import { CLOSINGS } from '../../data/structuring/closings'
import type { Tone } from '../../domain/tone'

const HASH_MULTIPLIER = 31
const HASH_MODULUS = 1_000_003

interface ClosingRequest {
  tone: Tone
  firstName: string
  /** The note id. Equal seeds select the same template. */
  seed: string
}

export function selectClosing({ tone, firstName, seed }: ClosingRequest): string {
  const templates = CLOSINGS[tone]
  const formatClosing = templates[hashSeed(seed) % templates.length] ?? templates[0]
  return formatClosing(firstName)
}

function hashSeed(seed: string): number {
  let hash = 0
  for (let index = 0; index < seed.length; index++) {
    hash = (hash * HASH_MULTIPLIER + seed.charCodeAt(index)) % HASH_MODULUS
  }
  return hash
}
