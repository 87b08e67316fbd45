import { beforeEach, expect, it, vi } from 'vitest'
import { buildRecording, createFakeAudioStore } from '../../../test/fakes/audioStore'
import { buildAssignment, buildNote, buildNotebook } from '../../../test/fakes/records'
import { NOW } from '../../../test/fakes/runtime'
import { createCoreContext, openCoreContext } from '../../../test/support/coreContext'
import { StorageWriteError } from '../domain/errors'
import { deleteAssignment } from './assignments'
import { commitWithAudioCleanup, deleteDiscardedAudio } from './audioCleanup'
import { deleteClass } from './classes'
import { deleteNote, discardUnsavedContent, finalizeNote } from './notes'
import { clearNotebook } from './settings'
import { deleteStudents } from './students'

const { content } = buildNote({ content: { recordings: [buildRecording('saved.m4a')] } })
const unsavedContent = { ...content, recordings: [buildRecording('unsaved.m4a')] }
const notebook = buildNotebook({
  assignments: [buildAssignment()],
  notes: [buildNote({ content, unsavedContent })],
})
const ALL_FILES = ['saved.m4a', 'unsaved.m4a']

let context

beforeEach(async () => {
  context = await createCoreContext(notebook, { audioStore: createFakeAudioStore(ALL_FILES) })
})

it.each([
  ['deleting the note', [], (current) => deleteNote(current, 'note-1')],
  ['deleting the student', [], (current) => deleteStudents(current, ['student-1'])],
  ['deleting the class', [], (current) => deleteClass(current, 'class-1')],
  ['deleting all data', [], clearNotebook],
  ['deleting an assignment', ALL_FILES, (current) => deleteAssignment(current, 'assignment-1')],
  ['discarding edits', ['saved.m4a'], (current) => discardUnsavedContent(current, 'note-1')],
  ['saving edits', ['unsaved.m4a'], (current) => finalizeNote(current, 'note-1', NOW)],
])('%s leaves the files %j', async (_, expectedFiles, change) => {
  await commitWithAudioCleanup(context, change)
  expect(context.audioStore.listFiles()).toEqual(expectedFiles)
})

it('deletes no audio if the commit fails', async () => {
  context.storage.remainingWriteCount = 0
  await expect(commitWithAudioCleanup(context, clearNotebook)).rejects.toThrow(StorageWriteError)
  expect(context.audioStore.listFiles()).toEqual(ALL_FILES)
})

it('retries a failed file deletion after a restart', async () => {
  const { storage, audioStore } = context
  vi.spyOn(audioStore, 'deleteRecording').mockRejectedValueOnce(new Error('File is locked'))
  await commitWithAudioCleanup(context, clearNotebook)
  expect(audioStore.listFiles()).toEqual(['saved.m4a'])
  await deleteDiscardedAudio(await openCoreContext(storage, { audioStore }))
  expect(audioStore.listFiles()).toEqual([])
})
