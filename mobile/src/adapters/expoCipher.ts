import type { Cipher } from '@saywell/core/ports/cipher'
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto'

const TAG_BYTE_COUNT = 16

async function importKey(key: Uint8Array): Promise<AESEncryptionKey> {
  // expo-crypto types the result of `import` as an unexported base class of AESEncryptionKey.
  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment
  return await AESEncryptionKey.import(key)
}

/** The platform's AES-GCM. Only bytes cross the boundary: string handling differs by platform. */
export const expoCipher: Cipher = {
  async encrypt(plaintext, key) {
    const sealedData = await aesEncryptAsync(plaintext, await importKey(key))
    return {
      iv: await sealedData.iv(),
      ciphertext: await sealedData.ciphertext({ includeTag: true }),
    }
  },

  async decrypt({ iv, ciphertext }, key) {
    const sealedData = AESSealedData.fromParts(iv, ciphertext, TAG_BYTE_COUNT)
    const output = await aesDecryptAsync(sealedData, await importKey(key))
    // Android returns its whole output buffer, whose size is only an upper bound on the plaintext.
    return output.subarray(0, ciphertext.length - TAG_BYTE_COUNT)
  },
}
