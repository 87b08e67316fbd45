import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js'
import { hkdf } from '@noble/hashes/hkdf.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { concatBytes } from '@noble/hashes/utils.js'
import { isEqual } from 'es-toolkit'
import { type Backup, BackupError, backupSchema, MAX_BACKUP_BYTES } from '../../domain/backup'
import type { Cipher, EncryptedData } from '../../ports/cipher'
import { normalizeRecoveryCode } from './recoveryCode'

// Layout: signature (14 bytes) | version (1) | key check (8) | IV (12) | ciphertext with tag.
const SIGNATURE = utf8fromString('SAYWELL-BACKUP')
const FORMAT_VERSION = 1
const KEY_LENGTH = 32
const KEY_CHECK_LENGTH = 8
const IV_LENGTH = 12
const KEY_CHECK_OFFSET = SIGNATURE.length + 1
const IV_OFFSET = KEY_CHECK_OFFSET + KEY_CHECK_LENGTH
const CIPHERTEXT_OFFSET = IV_OFFSET + IV_LENGTH

export interface EncryptedBackup extends EncryptedData {
  /** Derived from the recovery code. It distinguishes a wrong code from a corrupt file. */
  keyCheck: Uint8Array
}

function deriveKey(recoveryCode: string) {
  const code = utf8fromString(normalizeRecoveryCode(recoveryCode))
  const bytes = hkdf(sha256, code, undefined, SIGNATURE, KEY_LENGTH + KEY_CHECK_LENGTH)
  return { key: bytes.slice(0, KEY_LENGTH), keyCheck: bytes.slice(KEY_LENGTH) }
}

export async function encryptBackup(
  backup: Backup,
  recoveryCode: string,
  cipher: Cipher,
): Promise<Uint8Array> {
  const { key, keyCheck } = deriveKey(recoveryCode)
  const { iv, ciphertext } = await cipher.encrypt(utf8fromString(JSON.stringify(backup)), key)
  const bytes = concatBytes(SIGNATURE, Uint8Array.of(FORMAT_VERSION), keyCheck, iv, ciphertext)
  // A file that restore would refuse must not pass for a backup.
  if (bytes.length > MAX_BACKUP_BYTES) throw new BackupError('tooLarge')
  return bytes
}

/** Checks everything that needs no recovery code. Throws `BackupError`. */
export function parseBackupFile(bytes: Uint8Array): EncryptedBackup {
  if (bytes.length > MAX_BACKUP_BYTES) throw new BackupError('tooLarge')
  if (!SIGNATURE.every((byte, index) => bytes[index] === byte)) throw new BackupError('notABackup')
  const version = bytes[SIGNATURE.length] ?? 0
  if (version > FORMAT_VERSION) throw new BackupError('newerVersion')
  if (version < FORMAT_VERSION || bytes.length <= CIPHERTEXT_OFFSET) {
    throw new BackupError('corrupt')
  }
  return {
    keyCheck: bytes.slice(KEY_CHECK_OFFSET, IV_OFFSET),
    iv: bytes.slice(IV_OFFSET, CIPHERTEXT_OFFSET),
    ciphertext: bytes.slice(CIPHERTEXT_OFFSET),
  }
}

/** Rejects with `BackupError`. */
export async function decryptBackup(
  encrypted: EncryptedBackup,
  recoveryCode: string,
  cipher: Cipher,
): Promise<Backup> {
  const { key, keyCheck } = deriveKey(recoveryCode)
  try {
    return backupSchema.parse(JSON.parse(utf8toString(await cipher.decrypt(encrypted, key))))
  } catch (cause) {
    // Compared only after a failure, so that a corrupt `keyCheck` cannot reject the right code.
    throw new BackupError(isEqual(keyCheck, encrypted.keyCheck) ? 'corrupt' : 'wrongCode', {
      cause,
    })
  }
}
