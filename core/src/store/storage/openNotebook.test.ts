import { range } from 'es-toolkit'
import fc from 'fast-check'
import { expect, it, vi } from 'vitest'
import { buildNote, buildNotebook, buildStudent } from '../../../../test/fakes/records'
import { DAY_MS, NOW } from '../../../../test/fakes/runtime'
import { createFakeStorage } from '../../../../test/fakes/storage'
import {
  createStorageWith,
  loadAndSaveNotebook,
  loadNotebook,
  openStorage,
} from '../../../../test/support/coreContext'
import { fromStorageEntries, toStorageEntries } from '../../../../test/support/storedNotebook'
import { NewerFormatError } from '../../domain/errors'
import { EMPTY_NOTEBOOK } from '../../domain/notebook'
import { insertNote } from '../notes'

const NEWER_VALUE = '{"version":2,"records":[]}'

const buildHistory = (noteCount) =>
  buildNotebook({
    notes: range(noteCount).map((index) =>
      buildNote({ id: `note-${index}`, createdAt: NOW - Math.floor(index / 10) * DAY_MS }),
    ),
  })

async function countWrittenCharacters(initialNotebook, change) {
  const storage = await createStorageWith(initialNotebook)
  const { notebook, saveNotebook } = await openStorage(storage)
  await saveNotebook(change(notebook))
  return storage.writtenCharacterCount
}

it('opens empty storage as an empty notebook', async () => {
  expect(await loadNotebook(createFakeStorage())).toEqual(EMPTY_NOTEBOOK)
})

it('round-trips any text, including a lone surrogate', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
      const notes = [buildNote({ content: { transcript: `${text}\ud83d ` } })]
      const notebook = buildNotebook({ notes })
      expect(await loadNotebook(await createStorageWith(notebook))).toEqual(notebook)
    }),
  )
})

it('loads notes newest first, whatever the order of the keys', async () => {
  const notebook = buildHistory(30)
  const entries = (await toStorageEntries(notebook)).reverse()
  expect((await fromStorageEntries(entries)).notes).toEqual(notebook.notes)
})

it('leaves the keys of other libraries untouched', async () => {
  const storage = createFakeStorage([['firebase:authUser', 'session']])
  await loadAndSaveNotebook(storage)
  expect(storage.entries.get('firebase:authUser')).toBe('session')
})

it('keeps every value of a class of 5,000 students under 1 MB', async () => {
  const student = buildStudent({ privateNote: '字'.repeat(500) })
  const students = range(5000).map((index) => ({ ...student, id: `student-${index}` }))
  const entries = await toStorageEntries(buildNotebook({ students }))
  const byteCounts = entries.map(([, value]) => Buffer.byteLength(value))
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000)
  expect((await fromStorageEntries(entries)).students).toHaveLength(5000)
})

it('writes nothing for an unchanged notebook', async () => {
  expect(await countWrittenCharacters(buildHistory(30), (notebook) => notebook)).toBe(0)
})

it('writes as much to save a note among 2,000 as among 20', async () => {
  const addNote = (notebook) => insertNote(notebook, buildNote({ id: 'new' }))
  const expectedCount = await countWrittenCharacters(buildHistory(20), addNote)
  expect(await countWrittenCharacters(buildHistory(2000), addNote)).toBe(expectedCount)
})

it.each(['settings', 'notes/1', 'journal', 'unknownCollection'])(
  'refuses a newer version under %s and writes nothing',
  async (key) => {
    const storage = await createStorageWith(buildHistory(1))
    const expectedEntries = new Map(storage.entries.set(`saywell/${key}`, NEWER_VALUE))
    await expect(loadAndSaveNotebook(storage)).rejects.toThrow(NewerFormatError)
    expect(storage.entries).toEqual(expectedEntries)
  },
)

it.each(['getAllKeys', 'multiGet'])('writes nothing after %s fails', async (method) => {
  const storage = await createStorageWith(buildHistory(1))
  const expectedEntries = new Map(storage.entries)
  vi.spyOn(storage, method).mockRejectedValue(new Error('Read failed'))
  await expect(loadAndSaveNotebook(storage)).rejects.toThrow('Read failed')
  expect(storage.entries).toEqual(expectedEntries)
})
