import { toBase64url } from '@exodus/bytes/base64.js'
import { toHex } from '@exodus/bytes/hex.js'
import { utf8fromString } from '@exodus/bytes/utf8.js'
import { sha256 } from '@noble/hashes/sha2.js'
import type { Share } from '../../domain/share'
import type { Runtime } from '../../ports/runtime'

/** 24 bytes encode to 32 base64url characters. */
const SECRET_BYTE_COUNT = 24
const KEY_BYTE_COUNT = 32
const TOKEN_LENGTH = 32

export function deriveToken(secret: string): string {
  return toHex(sha256(utf8fromString(secret))).slice(0, TOKEN_LENGTH)
}

export function createShare({ getRandomBytes }: Pick<Runtime, 'getRandomBytes'>): Share {
  const secret = toBase64url(getRandomBytes(SECRET_BYTE_COUNT))
  return {
    secret,
    token: deriveToken(secret),
    key: toBase64url(getRandomBytes(KEY_BYTE_COUNT)),
    mayBeOnline: false,
    isRevoked: false,
  }
}
