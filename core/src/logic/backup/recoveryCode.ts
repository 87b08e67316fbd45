import { chunk } from 'es-toolkit'
import type { Runtime } from '../../ports/runtime'

/** Crockford's base 32, which omits the letters that resemble digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
/** 120 random bits: enough to need no slow key derivation. */
const CODE_LENGTH = 24
const GROUP_LENGTH = 4

export function createRecoveryCode({ getRandomBytes }: Runtime): string {
  const characters = Array.from(getRandomBytes(CODE_LENGTH), (byte) =>
    ALPHABET.charAt(byte % ALPHABET.length),
  )
  return chunk(characters, GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-')
}

/** Ignores case, character width and separators, and reads O as 0 and I or L as 1. */
export function normalizeRecoveryCode(code: string): string {
  return code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
}
