import { readFileSync } from 'node:fs'
import { afterEach, expect, it, vi } from 'vitest'
import { webCryptoCipher } from '../../../test/fakes/cipher'
import { createFakeStorage } from '../../../test/fakes/storage'
import { loadAndSaveNotebook, loadNotebook } from '../../../test/support/coreContext'
import { loadFeedback } from '../../../web/src/loadFeedback'
import { decryptBackup, parseBackupFile } from '../logic/backup/backupFile'
import { createBackup } from './backup'

// The fixtures hold released data. Never regenerate them: see docs/formats.md.
const readFixture = (fileName) =>
  readFileSync(new URL(`../../../test/fixtures/formats/v1/${fileName}`, import.meta.url))
const readJsonFixture = (fileName) => JSON.parse(readFixture(fileName).toString())

const expectedNotebook = readJsonFixture('notebook.json')
const createFixtureStorage = () =>
  createFakeStorage(Object.entries(readJsonFixture('storage.json')))

afterEach(() => vi.unstubAllGlobals())

it('opens the stored entries whole', async () => {
  expect(await loadNotebook(createFixtureStorage())).toEqual(expectedNotebook)
})

it('keeps the stored notebook whole through the first save', async () => {
  const storage = createFixtureStorage()
  await loadAndSaveNotebook(storage)
  expect(await loadNotebook(storage)).toEqual(expectedNotebook)
})

it('opens the backup file whole', async () => {
  const file = parseBackupFile(new Uint8Array(readFixture('backup.saywell')))
  const backup = await decryptBackup(
    file,
    readFixture('recovery-code.txt').toString(),
    webCryptoCipher,
  )
  expect(backup).toEqual(createBackup(expectedNotebook, Date.UTC(2027, 0, 8, 12)))
})

it.each(['profile', 'note'])('opens the shared %s whole through its link', async (kind) => {
  const { link, record, payload } = readJsonFixture(`shared-${kind}.json`)
  const { hash } = new URL(link)
  vi.stubGlobal('fetch', vi.fn().mockResolvedValue(Response.json(record)))
  expect(await loadFeedback(hash)).toEqual({ payload, updatedAt: record.updatedAt })
  expect(fetch).toHaveBeenCalledWith(`?token=${hash.slice(1, 33)}`, expect.anything())
})
