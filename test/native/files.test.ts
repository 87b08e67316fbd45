import { Buffer } from 'node:buffer'
import { subtle } from 'node:crypto'
import { beforeEach, describe, expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { decryptBackup, parseBackupFile } from '../../core/src/logic/backup/backupFile'
import { buildNote, buildNotebook, PRO_ENTITLEMENT } from '../fakes/records'
import { storage } from './mocks/asyncStorage'
import { documents } from './mocks/documents'
import { listFiles } from './mocks/files'
import { enterText, launchApp, pressControls, readStoredNotebook } from './support/app'
import { advanceTime } from './support/device'
import { recordTake } from './support/recording'

const NOTEBOOK = buildNotebook({ notes: [buildNote()], settings: { paperSize: 'a4' } })

async function exportPdf() {
  await pressControls('Share note', 'Export PDF')
  documents.closeShareSheet()
  await advanceTime()
}

describe('PDF export', () => {
  beforeEach(async () => {
    await launchApp(NOTEBOOK)
    await pressControls('Maya Okafor')
    await exportPdf()
  })

  test('prints at the paper size without margins or font scaling', () => {
    expect(documents.printJobs).toEqual([
      {
        html: expect.stringContaining('Reading is strong.'),
        width: 595,
        height: 842,
        margins: { top: 0, right: 0, bottom: 0, left: 0 },
        textZoom: 100,
      },
    ])
  })

  test("shares a PDF under the student's name", () => {
    expect(documents.sharedFiles).toMatchObject([
      { name: expect.stringMatching(/Maya Okafor.*\.pdf$/), mimeType: 'application/pdf' },
    ])
  })

  test('a second export leaves the first file for the app that received it', async () => {
    await exportPdf()
    expect(listFiles()).toHaveLength(2)
    expect(listFiles().map(({ uri }) => uri)).toEqual(documents.sharedFiles.map(({ uri }) => uri))
  })
})

describe('roster import', () => {
  const ROSTER = 'First name,Last name\r\nZoë,Álvarez\r\n'

  beforeEach(async () => {
    await launchApp(buildNotebook({ students: [], entitlement: PRO_ENTITLEMENT }))
    await pressControls('Classes', '5B Maths', 'Import roster')
  })

  test.each([
    ['UTF-8', Buffer.from(ROSTER)],
    ['UTF-16', Buffer.from(`\uFEFF${ROSTER}`, 'utf16le')],
  ])('reads a %s file', async (_encoding, bytes) => {
    documents.pickedContent = bytes
    await pressControls('Choose file', 'Import 1 student')
    const { students } = await readStoredNotebook()
    expect(students).toMatchObject([{ firstName: 'Zoë', lastName: 'Álvarez' }])
  })

  test("deletes the picker's copy", async () => {
    documents.pickedContent = ROSTER
    await pressControls('Choose file')
    expect(screen.getByText('Import 1 student')).toBeOnTheScreen()
    expect(listFiles()).toEqual([])
  })

  test('a cancelled picker shows no error', async () => {
    await pressControls('Choose file')
    expect(screen.getByText('Choose file')).toBeOnTheScreen()
    expect(screen.queryByText(/That didn't work/)).toBeNull()
  })
})

describe('backup', () => {
  const readRecoveryCode = () => screen.getByText(/^(\w{4}-){5}\w{4}$/).props.children

  async function decryptWithWebCrypto({ iv, ciphertext }, keyBytes) {
    const key = await subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['decrypt'])
    return new Uint8Array(await subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext))
  }

  beforeEach(async () => {
    await launchApp(NOTEBOOK)
    await pressControls('Settings', 'Back up', 'Save backup file')
  })

  test('the file is standard AES-GCM, which Web Crypto opens', async () => {
    const file = parseBackupFile(documents.sharedFiles[0].bytes)
    const backup = await decryptBackup(file, readRecoveryCode(), { decrypt: decryptWithWebCrypto })
    expect(backup.notes).toEqual(NOTEBOOK.notes)
  })

  test('a second tap is ignored while the share sheet is open', async () => {
    await pressControls('Save backup file')
    expect(documents.sharedFiles).toHaveLength(1)
    expect(screen.queryByText(/That didn't work/)).toBeNull()
  })

  test('the file restores the notes on an empty phone', async () => {
    const recoveryCode = readRecoveryCode()
    documents.pickedContent = documents.sharedFiles[0].bytes
    screen.unmount()

    await launchApp(buildNotebook({ classes: [], students: [] }))
    await pressControls('Settings', 'Restore', 'Choose file')
    await enterText('Recovery code', recoveryCode)
    await pressControls('Open backup', 'Restore this backup')
    expect((await readStoredNotebook()).notes).toEqual(NOTEBOOK.notes)
  })
})

test('"Delete all data" leaves no record, recording or export', async () => {
  await launchApp(NOTEBOOK)
  await pressControls('Maya Okafor')
  await recordTake('a saved take')
  await recordTake('a take too short to save', 400)
  await exportPdf()
  expect(listFiles()).toHaveLength(3)

  await pressControls('Back', 'Settings', 'Delete all data')
  await enterText(/to confirm/, 'delete')
  await pressControls('Delete all data')
  expect(listFiles()).toEqual([])
  expect([...storage.entries.values()].join('')).not.toMatch(/Maya|Reading is strong/)
})
