import { attemptAsync, isEqual } from 'es-toolkit'
import { range } from 'es-toolkit'
import { describe, expect, it } from 'vitest'
import { buildDraft } from '../../../../test/fakes/drafts'
import {
  buildNote,
  buildNotebook,
  buildStudent,
  PRO_ENTITLEMENT,
} from '../../../../test/fakes/records'
import { DAY_MS, NOW } from '../../../../test/fakes/runtime'
import { createFakeStorage } from '../../../../test/fakes/storage'
import {
  containsText,
  createCoreContext,
  loadAndSaveNotebook,
  loadNotebook,
  openCoreContext,
} from '../../../../test/support/coreContext'
import { toStorageEntries } from '../../../../test/support/storedNotebook'
import { createBackup, restoreBackup } from '../backup'
import { advanceBatch } from '../batch'
import { importRoster } from '../importRoster'
import { deleteNote, finalizeNote, insertNote } from '../notes'
import { clearNotebook } from '../settings'
import { deleteStudents } from '../students'
import { MAX_VALUE_LENGTH } from './chunks'

const PRIVATE_TEXT = 'confidential'
/** Long enough for its value to be chunked. */
const LONG_PRIVATE_TEXT = PRIVATE_TEXT.repeat(MAX_VALUE_LENGTH / 10)

const classmate = buildStudent({ id: 'student-2', firstName: 'Ben' })
const classmateNote = buildNote({ id: 'note-3', studentId: classmate.id })
const longNote = buildNote({ content: { transcript: LONG_PRIVATE_TEXT } })
const smallNotebook = buildNotebook({ entitlement: PRO_ENTITLEMENT })
const largeNotebook = buildNotebook({
  entitlement: PRO_ENTITLEMENT,
  students: [buildStudent({ privateNote: LONG_PRIVATE_TEXT }), classmate],
  notes: [longNote, buildNote({ id: 'note-2', createdAt: NOW - DAY_MS }), classmateNote],
})
const batchNotebook = buildNotebook({
  notes: [buildDraft('Reading is strong.')],
  batch: {
    classId: 'class-1',
    tone: 'formal',
    steps: [{ studentId: 'student-1', noteId: 'note-1', isDeferred: false }],
    stepIndex: 0,
  },
})
const rosterRows = range(5).map((index) => ({
  status: 'new',
  firstName: 'Ann',
  lastName: `Lee ${index}`,
}))

const commitChange = (change) => (context) => context.store.commit(change)
const addLongNote = commitChange((notebook) => insertNote(notebook, longNote))
const deleteFirstStudent = commitChange((notebook) => deleteStudents(notebook, ['student-1']))
const deleteAllData = commitChange(clearNotebook)
const restoreFrom = (source) =>
  commitChange((notebook) => restoreBackup(notebook, createBackup(source, NOW)))

const OPERATIONS = [
  ['saving a chunked note', smallNotebook, addLongNote],
  [
    'saving a batch step',
    batchNotebook,
    commitChange((notebook) => advanceBatch(finalizeNote(notebook, 'note-1', NOW), 'note-1')),
  ],
  ['importing a roster', largeNotebook, (context) => importRoster(context, 'class-1', rosterRows)],
  [
    'deleting a chunked note',
    buildNotebook({ notes: [longNote] }),
    commitChange((notebook) => deleteNote(notebook, 'note-1')),
  ],
  ['deleting a student', largeNotebook, deleteFirstStudent],
  ['deleting all data', largeNotebook, deleteAllData],
  ['restoring a larger backup', smallNotebook, restoreFrom(largeNotebook)],
  ['restoring a smaller backup', largeNotebook, restoreFrom(batchNotebook)],
]

/** Yields a context for each write of `runOperation`, in which that write and all later ones failed. */
async function* interruptAtEachWrite(initialNotebook, runOperation) {
  const entries = await toStorageEntries(initialNotebook)
  for (let writeCount = 0; ; writeCount += 1) {
    const context = await openCoreContext(createFakeStorage(entries))
    context.storage.remainingWriteCount = writeCount
    const [error] = await attemptAsync(() => runOperation(context))
    if (context.storage.remainingWriteCount > 0) {
      if (error) throw error
      return
    }
    context.storage.remainingWriteCount = Infinity
    yield { ...context, hasSucceeded: error === null }
  }
}

describe.each(OPERATIONS)('%s, interrupted at any write', (_, oldNotebook, runOperation) => {
  const runInterrupted = () => interruptAtEachWrite(oldNotebook, runOperation)

  it('leaves the new notebook, or the old one if it did not report success', async () => {
    const reference = await createCoreContext(oldNotebook)
    const before = await loadNotebook(reference.storage)
    await runOperation(reference)
    const after = await loadNotebook(reference.storage)
    expect(isEqual(before, after)).toBe(false)

    for await (const { storage, hasSucceeded } of runInterrupted()) {
      const expected = hasSucceeded ? [after] : [before, after]
      expect(expected).toContainEqual(await loadNotebook(storage))
    }
  })

  it('loads the same notebook on the next two starts', async () => {
    for await (const { storage } of runInterrupted()) {
      const firstNotebook = await loadAndSaveNotebook(storage)
      expect(await loadNotebook(storage)).toEqual(firstNotebook)
    }
  })

  it('stores the in-memory notebook once storage has space again', async () => {
    for await (const { storage, store } of runInterrupted()) {
      await store.flush()
      expect(await loadNotebook(storage)).toEqual(store.getNotebook())
    }
  })

  it.each([
    ['the student', deleteFirstStudent],
    ['all data', deleteAllData],
  ])('leaves no private text after a restart and deleting %s', async (_, runDeletion) => {
    for await (const { storage } of runInterrupted()) {
      await runDeletion(await openCoreContext(storage))
      expect(containsText(storage, PRIVATE_TEXT)).toBe(false)
    }
  })
})

it('completes an interrupted deletion on the next start', async () => {
  for await (const { storage } of interruptAtEachWrite(largeNotebook, deleteFirstStudent)) {
    const { students } = await loadAndSaveNotebook(storage)
    const hasStudent = students.some(({ id }) => id === 'student-1')
    expect(containsText(storage, PRIVATE_TEXT)).toBe(hasStudent)
  }
})

it('survives a second kill at any write of the journal replay', async () => {
  for await (const { storage } of interruptAtEachWrite(batchNotebook, deleteAllData)) {
    const expected = await loadNotebook(storage)
    for (const writeCount of range(10)) {
      const copy = createFakeStorage(storage.entries)
      copy.remainingWriteCount = writeCount
      await attemptAsync(() => loadAndSaveNotebook(copy))
      expect(await loadNotebook(copy)).toEqual(expected)
    }
  }
})
