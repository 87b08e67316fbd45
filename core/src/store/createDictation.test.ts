import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { buildRecording } from '../../../test/fakes/audioStore'
import {
  createDeferredRefiner,
  createDeferredTranscriber,
} from '../../../test/fakes/deferredServices'
import { buildDraft } from '../../../test/fakes/drafts'
import { buildNote, buildNotebook, buildStudent } from '../../../test/fakes/records'
import { NOW } from '../../../test/fakes/runtime'
import { createCoreContext, loadNotebook, openCoreContext } from '../../../test/support/coreContext'
import { removeRecording } from '../logic/notes/content'
import { commitWithAudioCleanup } from './audioCleanup'
import { TRANSCRIPTION_TIMEOUT_MS } from './createDictation'
import { deleteNote, editNoteContent } from './notes'
import { moveNote } from './reassignNotes'
import { deleteStudents } from './students'

const PRAISE = 'Reading is strong.'
const ADVICE = 'Next time try a plan.'
const students = [buildStudent(), buildStudent({ id: 'student-2', firstName: 'Ben' })]
const draftNotebook = buildNotebook({ students, notes: [buildDraft()] })

let context, transcriber

beforeEach(async () => {
  vi.useFakeTimers()
  transcriber = createDeferredTranscriber()
  context = await createCoreContext(draftNotebook, { transcriber })
})
afterEach(() => vi.useRealTimers())

const getNote = () => context.store.getNotebook().notes[0]
const flushPromises = () => vi.advanceTimersByTimeAsync(0)

async function addTake(uri = 'a.m4a') {
  await context.dictation.addRecording('note-1', { uri, durationMs: 2000 })
  await flushPromises()
}

async function deliverTranscript(text) {
  await flushPromises()
  transcriber.calls.shift().resolve(text)
  await flushPromises()
}

async function failTranscription() {
  transcriber.calls.shift().reject(new Error('Recognition failed'))
  await flushPromises()
}

async function restartApp() {
  transcriber = createDeferredTranscriber()
  context = await openCoreContext(context.storage, { transcriber, audioStore: context.audioStore })
  context.dictation.resumeTranscriptions()
  await flushPromises()
}

it('fails a transcription that never answers and goes on to the next take', async () => {
  await addTake('a.m4a')
  await addTake('b.m4a')
  transcriber.calls.shift()
  await vi.advanceTimersByTimeAsync(TRANSCRIPTION_TIMEOUT_MS)
  await deliverTranscript(PRAISE)
  expect(getNote().content.recordings).toMatchObject([
    { transcription: 'failed' },
    { transcription: 'done' },
  ])
})

it('persists the recording before its transcript arrives', async () => {
  await addTake()
  const { notes } = await loadNotebook(context.storage)
  expect(notes[0].content.recordings).toEqual([buildRecording('a.m4a', 'pending')])
})

it('publishes the progress of a job', async () => {
  await addTake()
  transcriber.calls[0].onProgress(0.4)
  expect(context.dictationState.getState().jobs).toMatchObject([{ progress: 0.4 }])
})

it('structures the transcript when it arrives', async () => {
  await addTake()
  await deliverTranscript(PRAISE)
  expect(getNote().content).toMatchObject({ transcript: PRAISE, sections: { strengths: PRAISE } })
  expect(context.dictation.isTranscribing('note-1')).toBe(false)
})

it('transcribes takes one at a time, in recording order', async () => {
  await addTake('a.m4a')
  await addTake('b.m4a')
  expect(transcriber.calls).toMatchObject([{ uri: 'a.m4a' }])
  await deliverTranscript(PRAISE)
  await deliverTranscript(ADVICE)
  expect(getNote().content.transcript).toBe(`${PRAISE}\n${ADVICE}`)
})

it.each([
  ['failed', failTranscription],
  ['empty', () => deliverTranscript(' ')],
])('keeps the audio of a transcription that ends as %s', async (outcome, settleTranscription) => {
  await addTake()
  await settleTranscription()
  expect(getNote().content.recordings).toEqual([buildRecording('a.m4a', outcome)])
  expect(context.audioStore.listFiles()).toEqual(['a.m4a'])
})

it('keeps the audio and adds no text without a transcriber', async () => {
  context = await createCoreContext(draftNotebook)
  await addTake()
  const recordings = [buildRecording('a.m4a', 'unavailable')]
  expect(getNote().content).toMatchObject({ transcript: '', recordings })
})

it('marks a recording as failed if its file is missing', async () => {
  await addTake()
  await context.audioStore.deleteAllRecordings()
  await restartApp()
  expect(getNote().content.recordings).toEqual([buildRecording('a.m4a', 'failed')])
})

it('transcribes once however often a retry is requested', async () => {
  const retryTranscription = () => void context.dictation.transcribeRecording('note-1', 'a.m4a')
  await addTake()
  await failTranscription()
  retryTranscription()
  retryTranscription()
  await deliverTranscript(PRAISE)
  retryTranscription()
  await flushPromises()
  expect(getNote().content.transcript).toBe(PRAISE)
  expect(transcriber.calls).toEqual([])
})

it('resumes a pending transcription after a restart', async () => {
  await addTake()
  await restartApp()
  await deliverTranscript(PRAISE)
  expect(getNote().content.sections.strengths).toBe(PRAISE)
})

it('resumes the structuring of a transcript after a restart', async () => {
  context = await createCoreContext(draftNotebook, {
    transcriber,
    refiner: createDeferredRefiner(),
  })
  await addTake()
  await deliverTranscript(PRAISE)
  await context.store.flush()
  await restartApp()
  expect(getNote().content.sections.strengths).toBe(PRAISE)
})

it('keeps a take on a final note apart from its saved content', async () => {
  context = await createCoreContext(buildNotebook({ notes: [buildNote()] }), { transcriber })
  await addTake()
  await deliverTranscript('Spelling is excellent.')
  expect(getNote().content).toEqual(buildNote().content)
  expect(getNote().unsavedContent.sections.strengths).toContain('Spelling is excellent.')
})

it('addresses the new student if the note was moved during transcription', async () => {
  await addTake()
  const move = { noteId: 'note-1', studentId: 'student-2', replacementNoteId: 'note-2' }
  await context.store.commit((notebook) => moveNote(notebook, move, NOW))
  await deliverTranscript(PRAISE)
  expect(getNote().content.sections.closing).toContain('Ben')
})

describe('a recording removed during transcription', () => {
  beforeEach(async () => {
    await addTake()
    await commitWithAudioCleanup(context, (notebook) =>
      editNoteContent(notebook, 'note-1', (content) => removeRecording(content, 'a.m4a'), NOW),
    )
  })

  it('adds no text', async () => {
    await deliverTranscript(PRAISE)
    expect(getNote().content.transcript).toBe('')
  })

  it('does not block saving the note', () => {
    expect(context.dictation.isTranscribing('note-1')).toBe(false)
  })
})

describe.each([
  ['note', (notebook) => deleteNote(notebook, 'note-1')],
  ['student', (notebook) => deleteStudents(notebook, ['student-1'])],
])('deleting the %s', (_, deletion) => {
  it('during transcription leaves no note, job or audio', async () => {
    await addTake()
    await commitWithAudioCleanup(context, deletion)
    await deliverTranscript(PRAISE)
    expect(getNote()).toBeUndefined()
    expect(context.dictationState.getState().jobs).toEqual([])
    expect(context.audioStore.listFiles()).toEqual([])
  })

  it('before the take is saved leaves no audio', async () => {
    await commitWithAudioCleanup(context, deletion)
    await addTake()
    expect(context.audioStore.listFiles()).toEqual([])
  })

  it('while the take is being saved leaves no audio', async () => {
    await Promise.all([commitWithAudioCleanup(context, deletion), addTake()])
    expect(context.audioStore.listFiles()).toEqual([])
  })
})
