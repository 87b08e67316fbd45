import { Buffer } from 'node:buffer'
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'
import { Platform } from 'react-native'

const ALGORITHM = 'aes-256-gcm'
const IV_BYTE_COUNT = 12

/** Both phones read a string input as base64. */
const toBuffer = (input) => Buffer.from(input, 'base64')

class EncryptionKey {
  buffer

  constructor(buffer) {
    this.buffer = buffer
  }

  static async import(bytes) {
    return new EncryptionKey(toBuffer(bytes))
  }
}

class SealedData {
  constructor(parts) {
    this.parts = parts
  }

  static fromParts(iv, ciphertextWithTag, tagLength = 16) {
    const buffer = toBuffer(ciphertextWithTag)
    return new SealedData({
      iv: toBuffer(iv),
      ciphertext: buffer.subarray(0, -tagLength),
      tag: buffer.subarray(-tagLength),
    })
  }

  async iv() {
    return new Uint8Array(this.parts.iv)
  }

  /** Both phones ignore the `encoding` option and return bytes. */
  async ciphertext({ includeTag = false } = {}) {
    const { ciphertext, tag } = this.parts
    return new Uint8Array(includeTag ? Buffer.concat([ciphertext, tag]) : ciphertext)
  }
}

async function encryptAsync(plaintext, key) {
  const iv = randomBytes(IV_BYTE_COUNT)
  const cipher = createCipheriv(ALGORITHM, key.buffer, iv)
  const ciphertext = Buffer.concat([cipher.update(toBuffer(plaintext)), cipher.final()])
  return new SealedData({ iv, ciphertext, tag: cipher.getAuthTag() })
}

async function decryptAsync({ parts: { iv, ciphertext, tag } }, key) {
  const decipher = createDecipheriv(ALGORITHM, key.buffer, iv).setAuthTag(tag)
  // Android returns a buffer of `Cipher.getOutputSize` bytes, which may count the tag.
  const padding = Buffer.alloc(Platform.OS === 'android' ? tag.length : 0)
  return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final(), padding]))
}

export default { EncryptionKey, SealedData, encryptAsync, decryptAsync }
