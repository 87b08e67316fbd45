import { range } from 'es-toolkit'
import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { buildDraft } from '../../../test/fakes/drafts'
import { buildNote, buildNotebook } from '../../../test/fakes/records'
import { NOW } from '../../../test/fakes/runtime'
import { createCoreContext, loadNotebook } from '../../../test/support/coreContext'
import { EmptyFeedbackError, StorageWriteError } from '../domain/errors'
import { setTranscript } from '../logic/notes/content'
import { AUTOSAVE_DELAY_MS } from './createNotebookStore'
import { editNoteContent, finalizeNote, insertNote } from './notes'
import { updateSettings } from './settings'
import { deleteStudents } from './students'

const setTeacherName = (teacherName) => (notebook) => updateSettings(notebook, { teacherName })
const addNote = (notebook) => insertNote(notebook, buildNote())

let store, storage, notebookState

beforeEach(async () => {
  vi.useFakeTimers()
  const context = await createCoreContext(buildNotebook())
  store = context.store
  storage = context.storage
  notebookState = context.notebookState
})
afterEach(() => vi.useRealTimers())

function updateDuringNextWrite(change) {
  const { multiSet } = storage
  vi.spyOn(storage, 'multiSet').mockImplementationOnce((entries) => {
    store.update(change)
    return multiSet(entries)
  })
}

it('persists a burst of updates in one write', async () => {
  const multiSet = vi.spyOn(storage, 'multiSet')
  for (const name of ['M', 'Ms', 'Ms Lee']) store.update(setTeacherName(name))
  await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS)
  expect(multiSet).toHaveBeenCalledOnce()
  expect((await loadNotebook(storage)).settings.teacherName).toBe('Ms Lee')
})

it('persists during continuous typing', async () => {
  for (const length of range(1, 5)) {
    store.update(setTeacherName('x'.repeat(length)))
    await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS / 2)
  }
  expect((await loadNotebook(storage)).settings.teacherName).not.toBe('')
})

it('reports a failed autosave and keeps the update in memory', async () => {
  storage.remainingWriteCount = 0
  store.update(addNote)
  await store.flush()
  expect(notebookState.getState()).toMatchObject({
    hasSaveFailed: true,
    notebook: { notes: [buildNote()] },
  })
})

it('saves on a retry after storage was full', async () => {
  storage.remainingWriteCount = 0
  store.update(addNote)
  await store.flush()
  storage.remainingWriteCount = Infinity
  await store.flush()
  expect(notebookState.getState().hasSaveFailed).toBe(false)
  expect((await loadNotebook(storage)).notes).toHaveLength(1)
})

it('leaves the notebook unchanged when a commit fails', async () => {
  storage.remainingWriteCount = 0
  await expect(store.commit(addNote)).rejects.toThrow(StorageWriteError)
  expect(store.getNotebook().notes).toEqual([])
})

it('runs the next commit after one whose change throws', async () => {
  const failedCommit = store.commit((notebook) => finalizeNote(notebook, 'unknown', NOW))
  const results = await Promise.allSettled([failedCommit, store.commit(addNote)])
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled'])
})

it('keeps an update that arrives during a commit', async () => {
  updateDuringNextWrite(setTeacherName('Ms Lee'))
  await store.commit(addNote)
  await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS)
  const expected = { notes: [buildNote()], settings: { teacherName: 'Ms Lee' } }
  expect(store.getNotebook()).toMatchObject(expected)
  expect(await loadNotebook(storage)).toMatchObject(expected)
})

it('also deletes a note that is added while its student is being deleted', async () => {
  await store.commit(addNote)
  updateDuringNextWrite((notebook) => insertNote(notebook, buildNote({ id: 'note-2' })))
  await store.commit((notebook) => deleteStudents(notebook, ['student-1']))
  await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS)
  expect(await loadNotebook(storage)).toMatchObject({ students: [], notes: [] })
})

it('rolls a commit back if a concurrent update invalidates its change', async () => {
  await store.commit((notebook) => insertNote(notebook, buildDraft('Reading is strong.')))
  updateDuringNextWrite((notebook) =>
    editNoteContent(notebook, 'note-1', (content) => setTranscript(content, ''), NOW),
  )
  const commit = store.commit((notebook) => finalizeNote(notebook, 'note-1', NOW))
  await expect(commit).rejects.toThrow(EmptyFeedbackError)
  await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS)
  expect((await loadNotebook(storage)).notes[0].status).toBe('draft')
})
