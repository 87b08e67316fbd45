export interface EncryptedData {
  /** 12 bytes. */
  iv: Uint8Array
  /** Ends with the 16-byte authentication tag, as Web Crypto expects. */
  ciphertext: Uint8Array
}

/** AES-256-GCM. */
export interface Cipher {
  /** Generates a new random IV on every call. */
  encrypt(plaintext: Uint8Array, key: Uint8Array): Promise<EncryptedData>
  /** Rejects if `key` is wrong or `data` was modified. */
  decrypt(data: EncryptedData, key: Uint8Array): Promise<Uint8Array>
}
