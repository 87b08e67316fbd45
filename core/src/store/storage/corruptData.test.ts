import { attemptAsync } from 'es-toolkit'
import { range } from 'es-toolkit'
import { describe, expect, it } from 'vitest'
import { buildClass, buildNote, buildNotebook, buildStudent } from '../../../../test/fakes/records'
import { createFakeRuntime, DAY_MS, NOW } from '../../../../test/fakes/runtime'
import {
  containsText,
  createStorageWith,
  loadAndSaveNotebook,
  loadNotebook,
  openCoreContext,
  openStorage,
} from '../../../../test/support/coreContext'
import { createBatch } from '../batch'
import { deleteNote, insertNote } from '../notes'
import { clearNotebook } from '../settings'
import { deleteStudents } from '../students'
import { MAX_VALUE_LENGTH } from './chunks'
import { encodeRecords } from './envelope'

const NOTES_KEY = `notes/${Math.floor(NOW / (7 * DAY_MS))}`
const TRUNCATED_VALUE = '{"version":1,"records":[{"id":"trunca'
const note = buildNote()
const chunkedNotebook = buildNotebook({
  notes: [buildNote({ content: { transcript: `FIRST${'x'.repeat(MAX_VALUE_LENGTH)}LAST` } })],
})

async function createCorruptStorage(key, value, notebook = buildNotebook({ notes: [note] })) {
  const storage = await createStorageWith(notebook)
  storage.entries.set(`saywell/${key}`, value)
  return storage
}

/** Returns the notebook as the second start loads it. */
async function restartTwice(storage) {
  await loadAndSaveNotebook(storage)
  return loadAndSaveNotebook(storage)
}

const getUnreadableText = ({ unreadableValues }) =>
  unreadableValues.map(({ value }) => value).join('')

it.each([NOTES_KEY, 'settings', 'journal', 'unreadableValues/1', 'unknownCollection'])(
  'sets a corrupt %s aside once, verbatim',
  async (key) => {
    const { unreadableValues } = await restartTwice(
      await createCorruptStorage(key, TRUNCATED_VALUE),
    )
    expect(unreadableValues).toMatchObject([{ key, value: TRUNCATED_VALUE, isAcknowledged: false }])
  },
)

it('keeps a corrupt value when killed at any write of setting it aside', async () => {
  for (const writeCount of range(6)) {
    const storage = await createCorruptStorage(NOTES_KEY, TRUNCATED_VALUE)
    storage.remainingWriteCount = writeCount
    await attemptAsync(() => loadAndSaveNotebook(storage))
    expect(getUnreadableText(await loadNotebook(storage))).toBe(TRUNCATED_VALUE)
  }
})

it('keeps a corrupt value when a new note is saved under its key', async () => {
  const storage = await createCorruptStorage(NOTES_KEY, TRUNCATED_VALUE)
  const { notebook, saveNotebook } = await openStorage(storage)
  await saveNotebook(insertNote(notebook, note))
  expect(await loadNotebook(storage)).toMatchObject({
    notes: [note],
    unreadableValues: [{ value: TRUNCATED_VALUE }],
  })
})

describe('a value with one invalid record', () => {
  const invalidRecord = { id: 'note-2', status: 'unknown' }
  const value = encodeRecords([invalidRecord, note])

  it('loads the valid record and sets the invalid one aside', async () => {
    const notebook = await restartTwice(await createCorruptStorage(NOTES_KEY, value))
    expect(notebook.notes).toEqual([note])
    expect(getUnreadableText(notebook)).toContain(JSON.stringify(invalidRecord))
  })

  it('keeps no copy of the valid record after its student is deleted', async () => {
    const { store, storage } = await openCoreContext(await createCorruptStorage(NOTES_KEY, value))
    await store.commit((notebook) => deleteStudents(notebook, ['student-1']))
    expect(containsText(storage, 'Maya')).toBe(false)
  })
})

it.each(['chunks:trunca', 'chunks:unknown-id:2', 'chunks:writer-2:1', ''])(
  'sets aside the chunks of the corrupt pointer "%s"',
  async (pointer) => {
    const storage = await createCorruptStorage(NOTES_KEY, pointer, chunkedNotebook)
    const unreadableText = getUnreadableText(await restartTwice(storage))
    expect(unreadableText.match(/FIRST|LAST/g)).toEqual(['FIRST', 'LAST'])
  },
)

it('sets aside the remainder of a value that lost a chunk', async () => {
  const storage = await createStorageWith(chunkedNotebook)
  storage.entries.delete([...storage.entries.keys()].find((key) => key.endsWith('#0')))
  expect(getUnreadableText(await restartTwice(storage))).toContain('LAST')
})

it('replays no entry of a partly corrupt journal', async () => {
  const journal = encodeRecords([{ key: NOTES_KEY }, { key: 'classes', valux: '' }])
  const notebook = await restartTwice(await createCorruptStorage('journal', journal))
  expect(notebook).toMatchObject({ notes: [note], classes: [buildClass()] })
})

it('keeps every entry of a partly corrupt journal', async () => {
  const journal = encodeRecords([{ key: NOTES_KEY, value: 'valid' }, { key: 1 }])
  const notebook = await restartTwice(await createCorruptStorage('journal', journal))
  expect(getUnreadableText(notebook)).toBe(journal)
})

it('deletes a record that was stored under the wrong key', async () => {
  const storage = await createCorruptStorage('notes/1', encodeRecords([note]), buildNotebook())
  const { notebook, saveNotebook } = await openStorage(storage)
  await saveNotebook(deleteNote(notebook, note.id))
  expect((await loadNotebook(storage)).notes).toEqual([])
})

it('removes unreadable values with all data', async () => {
  const { store, storage } = await openCoreContext(await createCorruptStorage(NOTES_KEY, 'private'))
  await store.flush()
  await store.commit(clearNotebook)
  expect(containsText(storage, 'private')).toBe(false)
})

describe('orphaned records', () => {
  it('recreates the student of a note, in a recovery class', async () => {
    const notebook = await restartTwice(await createCorruptStorage('students/class-1', '?'))
    expect(notebook.notes).toEqual([note])
    expect(notebook.students).toMatchObject([{ id: 'student-1', classId: notebook.classes[1].id }])
  })

  it('recreates the class of a student', async () => {
    const notebook = await restartTwice(await createCorruptStorage('classes', '?'))
    expect(notebook).toMatchObject({ classes: [{ id: 'class-1' }], students: [buildStudent()] })
  })

  it('ends a batch whose students are unreadable', async () => {
    const options = { classId: 'class-1', tone: 'formal' }
    const batch = createBatch(options, ['student-1'], createFakeRuntime())
    const storage = await createCorruptStorage('students/class-1', '?', buildNotebook({ batch }))
    expect((await loadNotebook(storage)).batch).toBeUndefined()
  })
})
