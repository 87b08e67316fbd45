const importKey = (key) =>
  crypto.subtle.importKey('raw', key, 'AES-GCM', false, ['encrypt', 'decrypt'])

/** The Cipher port on Node's Web Crypto. */
export const webCryptoCipher = {
  async encrypt(plaintext, key) {
    const iv = crypto.getRandomValues(new Uint8Array(12))
    const ciphertext = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      await importKey(key),
      plaintext,
    )
    return { iv, ciphertext: new Uint8Array(ciphertext) }
  },
  async decrypt({ iv, ciphertext }, key) {
    return new Uint8Array(
      await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, await importKey(key), ciphertext),
    )
  },
}
