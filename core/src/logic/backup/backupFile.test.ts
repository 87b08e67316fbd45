import fc from 'fast-check'
import { expect, it } from 'vitest'
import { webCryptoCipher } from '../../../../test/fakes/cipher'
import { buildNote, buildNotebook } from '../../../../test/fakes/records'
import { createFakeRuntime, NOW } from '../../../../test/fakes/runtime'
import { BackupError, MAX_BACKUP_BYTES } from '../../domain/backup'
import { createBackup } from '../../store/backup'
import { decryptBackup, encryptBackup, parseBackupFile } from './backupFile'
import { createRecoveryCode } from './recoveryCode'

const RECOVERY_CODE = '01AB-CDEF-GHJK-MNPQ-RSTV-WX10'
const VERSION_OFFSET = 14
const IV_OFFSET = 23
const notes = [buildNote({ content: { transcript: 'Zoë 😀 \ud83d' } })]
const backup = createBackup(buildNotebook({ notes }), NOW)
const fileBytes = await encryptBackup(backup, RECOVERY_CODE, webCryptoCipher)

const openFile = async (bytes, recoveryCode = RECOVERY_CODE) =>
  decryptBackup(parseBackupFile(bytes), recoveryCode, webCryptoCipher)
const flipBit = (offset) => fileBytes.with(offset, fileBytes[offset] ^ 1)
const expectFailure = (result, reason) => expect(result).rejects.toMatchObject({ reason })

it('holds no plaintext', () => {
  expect(Buffer.from(fileBytes).includes('Okafor')).toBe(false)
})

it('generates a recovery code of six groups without ambiguous letters', () => {
  expect(createRecoveryCode(createFakeRuntime())).toMatch(/^([0-9A-HJKMNP-TV-Z]{4}(-|$)){6}$/)
})

it.each([
  RECOVERY_CODE,
  '01abcdefghjkmnpqrstvwx10',
  ' OlAB CDEF–GHJK.MNPQ RSTV WXIo\n',
  '０１ＡＢ-CDEF-GHJK-MNPQ-RSTV-WX10',
])('opens with the code typed as %j', async (typedCode) => {
  expect(await openFile(fileBytes, typedCode)).toEqual(backup)
})

it.each(['', '😀', RECOVERY_CODE.replace('A', 'B')])(
  'rejects the wrong code %j',
  async (typedCode) => {
    await expectFailure(openFile(fileBytes, typedCode), 'wrongCode')
  },
)

it('rejects a newer version', async () => {
  await expectFailure(openFile(fileBytes.with(VERSION_OFFSET, 2)), 'newerVersion')
})

it('rejects an oversize file', async () => {
  await expectFailure(openFile(new Uint8Array(MAX_BACKUP_BYTES + 1)), 'tooLarge')
})

it('rejects invalid records', async () => {
  const bytes = await encryptBackup({ ...backup, notes: [{}] }, RECOVERY_CODE, webCryptoCipher)
  await expectFailure(openFile(bytes), 'corrupt')
})

it('opens a file in which only the key check is corrupt', async () => {
  expect(await openFile(flipBit(VERSION_OFFSET + 1))).toEqual(backup)
})

it.each([
  ['a flipped bit', flipBit],
  ['truncation', (offset) => fileBytes.slice(0, offset)],
])('detects %s in the encrypted data', async (_, corruptAt) => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: IV_OFFSET, max: fileBytes.length - 1 }), async (offset) => {
      await expectFailure(openFile(corruptAt(offset)), 'corrupt')
    }),
  )
})

it('rejects random bytes as not a backup', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ size: 'medium' }), async (bytes) => {
      await expectFailure(openFile(bytes), 'notABackup')
    }),
  )
})

it('rejects random bytes after any valid prefix with a BackupError', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(60), fc.uint8Array({ size: 'medium' }), async (length, suffix) => {
      const bytes = Uint8Array.of(...fileBytes.slice(0, length), ...suffix)
      await expect(openFile(bytes)).rejects.toThrow(BackupError)
    }),
  )
})
