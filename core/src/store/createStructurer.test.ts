import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { createDeferredRefiner } from '../../../test/fakes/deferredServices'
import { buildDraft } from '../../../test/fakes/drafts'
import { createMemoryNotebookStore } from '../../../test/fakes/notebookStore'
import { buildNotebook, buildStudent } from '../../../test/fakes/records'
import { createFakeRuntime, NOW } from '../../../test/fakes/runtime'
import { mapSections } from '../domain/sections'
import { appendTranscript, setSection, setTranscript } from '../logic/notes/content'
import { createStructurer } from './createStructurer'
import { editNoteContent } from './notes'
import { moveNote } from './reassignNotes'
import { deleteStudents } from './students'

const TRANSCRIPT = 'Reading is strong. Needs to show working. Next time try a plan.'
const REFINED = { strengths: 'Fluent.', growthAreas: '', nextSteps: 'Plan.', closing: 'Go, Maya.' }

beforeEach(() => void vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

const createRefiner = (refine) => ({ isAvailable: async () => true, refine })

/** Starts structuring a draft and returns once the refiner has been called. */
async function startStructuring(refiner) {
  const students = [buildStudent(), buildStudent({ id: 'student-2', firstName: 'Ben' })]
  const store = createMemoryNotebookStore(
    buildNotebook({ students, notes: [buildDraft(TRANSCRIPT)] }),
  )
  const structurer = createStructurer({ store, runtime: createFakeRuntime(), refiner })
  const completion = structurer.structureNote('note-1')
  await vi.advanceTimersByTimeAsync(0)
  return {
    store,
    structurer,
    getContent: () => store.getNotebook().notes[0].content,
    editContent: (edit) =>
      store.update((notebook) => editNoteContent(notebook, 'note-1', edit, NOW)),
    async deliverResult() {
      refiner.calls[0].resolve(REFINED)
      await completion
    },
  }
}

it('sends the refiner only the transcript, tone and first name', async () => {
  const refiner = createDeferredRefiner()
  await startStructuring(refiner)
  const expected = { transcript: TRANSCRIPT, tone: 'encouraging', firstName: 'Maya' }
  expect(refiner.calls[0].request).toEqual(expected)
})

it.each([
  ['is absent', undefined],
  ['is unavailable', { isAvailable: async () => false, refine: async () => REFINED }],
  ['fails its availability check', { isAvailable: () => Promise.reject(new Error('Failed')) }],
  ['fails', createRefiner(() => Promise.reject(new Error('Failed')))],
  ['returns a string', createRefiner(async () => 'Fluent.')],
  ['omits a section', createRefiner(async () => ({ strengths: 'Fluent.' }))],
  ['returns a wrong type', createRefiner(async () => ({ ...REFINED, nextSteps: ['Plan.'] }))],
  ['returns blank sections', createRefiner(async () => mapSections(() => ' '))],
])('uses the template if the refiner %s', async (_, refiner) => {
  const { getContent } = await startStructuring(refiner)
  expect(getContent()).toMatchObject({
    engine: 'template',
    sections: { strengths: 'Reading is strong.' },
  })
})

it('accepts a result that arrives just within 20 s', async () => {
  const { getContent, deliverResult } = await startStructuring(createDeferredRefiner())
  await vi.advanceTimersByTimeAsync(19_999)
  await deliverResult()
  expect(getContent()).toMatchObject({ engine: 'device', sections: REFINED })
})

it('uses the template at 20 s and ignores the late result', async () => {
  const { getContent, deliverResult } = await startStructuring(createDeferredRefiner())
  await vi.advanceTimersByTimeAsync(20_000)
  await deliverResult()
  expect(getContent().engine).toBe('template')
})

it('keeps a section that was edited during the request', async () => {
  const { getContent, editContent, deliverResult } = await startStructuring(createDeferredRefiner())
  editContent((content) => setSection(content, 'strengths', 'My own words.'))
  await deliverResult()
  expect(getContent().sections.strengths).toBe('My own words. Reading is strong.')
})

it('structures the current transcript if it changed during the request', async () => {
  const { getContent, editContent, deliverResult } = await startStructuring(createDeferredRefiner())
  editContent((content) => setTranscript(content, 'Spelling is excellent.'))
  await deliverResult()
  expect(getContent().sections.strengths).toBe('Spelling is excellent.')
})

it('ignores the result of a superseded request', async () => {
  const refiner = createDeferredRefiner()
  const { structurer, getContent, deliverResult } = await startStructuring(refiner)
  const secondRequest = structurer.structureNote('note-1')
  await deliverResult()
  refiner.calls[1].resolve({ ...REFINED, strengths: 'Newer.' })
  await secondRequest
  expect(getContent().sections.strengths).toBe('Newer.')
})

it('ignores the result of a cancelled request', async () => {
  const { structurer, getContent, deliverResult } = await startStructuring(createDeferredRefiner())
  structurer.cancelStructuring('note-1')
  await deliverResult()
  expect(getContent().engine).toBeUndefined()
})

it('ignores the result for a deleted student', async () => {
  const { store, deliverResult } = await startStructuring(createDeferredRefiner())
  store.update((notebook) => deleteStudents(notebook, ['student-1']))
  await deliverResult()
  expect(store.getNotebook().notes).toEqual([])
})

it('does not name the previous student in a note moved during the request', async () => {
  const { store, getContent, deliverResult } = await startStructuring(createDeferredRefiner())
  const move = { noteId: 'note-1', studentId: 'student-2', replacementNoteId: 'note-2' }
  store.update((notebook) => moveNote(notebook, move, NOW))
  await deliverResult()
  expect(getContent().sections.closing).toContain('Ben')
})

it('merges added text into edited sections without calling the refiner again', async () => {
  const refiner = createRefiner(vi.fn(async () => REFINED))
  const { structurer, getContent, editContent } = await startStructuring(refiner)
  editContent((content) => setSection(content, 'strengths', 'My own words.'))
  editContent((content) => appendTranscript(content, 'Spelling is excellent.'))
  await structurer.structureChanges('note-1')
  expect(getContent().sections.strengths).toBe('My own words. Spelling is excellent.')
  expect(refiner.refine).toHaveBeenCalledOnce()
})
