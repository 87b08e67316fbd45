import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { createDeferredTranscriber } from '../../../test/fakes/deferredServices'
import { buildDraft } from '../../../test/fakes/drafts'
import {
  buildClass,
  buildNotebook,
  buildStudent,
  PRO_ENTITLEMENT,
} from '../../../test/fakes/records'
import { createCoreContext, loadNotebook } from '../../../test/support/coreContext'
import { EmptyFeedbackError, PlanLimitError } from '../domain/errors'
import { formatBatchProgress, summarizeBatch } from '../logic/batchSummary'
import { advanceBatch, setBatchStepIndex } from './batch'
import { saveBatchStep, saveFinalNotes } from './saveNotes'
import { deleteStudents } from './students'

const STUDENT_IDS = ['ann', 'ben', 'cai']
const steps = STUDENT_IDS.map((id) => ({ studentId: id, noteId: `${id}-note`, isDeferred: false }))
const batch = { classId: 'class-1', tone: 'encouraging', steps, stepIndex: 0 }
const students = STUDENT_IDS.map((id) => buildStudent({ id }))

const buildStepDraft = (studentId, transcript = 'Reading is strong.') =>
  buildDraft(transcript, { id: `${studentId}-note`, studentId })
const buildBatchNotebook = (notes = []) => buildNotebook({ students, batch, notes })
const getSummary = ({ store }) => summarizeBatch(store.getNotebook(), store.getNotebook().batch)

beforeEach(() => void vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

it('counts saved and skipped steps', async () => {
  const context = await createCoreContext(
    buildBatchNotebook(STUDENT_IDS.map((id) => buildStepDraft(id))),
  )
  await saveBatchStep(context, 'ann-note')
  context.store.update((notebook) => advanceBatch(notebook, 'ben-note'))
  await saveBatchStep(context, 'cai-note')
  expect(getSummary(context)).toEqual({
    savedCount: 2,
    skippedStudentIds: ['ben'],
    reviewNotes: [],
  })
})

it('advances one step when a step is saved twice', async () => {
  const context = await createCoreContext(buildBatchNotebook([buildStepDraft('ann')]))
  await Promise.all([saveBatchStep(context, 'ann-note'), saveBatchStep(context, 'ann-note')])
  await context.store.flush()
  expect((await loadNotebook(context.storage)).batch.stepIndex).toBe(1)
})

it('stays on a step that has no feedback', async () => {
  const context = await createCoreContext(buildBatchNotebook([buildStepDraft('ann', '')]))
  await expect(saveBatchStep(context, 'ann-note')).rejects.toThrow(EmptyFeedbackError)
  expect(context.store.getNotebook().batch.stepIndex).toBe(0)
})

it('defers a step saved while recording, and fills in its draft later', async () => {
  const transcriber = createDeferredTranscriber()
  const context = await createCoreContext(buildBatchNotebook([buildStepDraft('ann', '')]), {
    transcriber,
  })
  context.recorder.startRecording('ann-note')
  await vi.advanceTimersByTimeAsync(1000)
  await saveBatchStep(context, 'ann-note')
  transcriber.calls[0].resolve('Reading is strong.')
  await vi.runAllTimersAsync()
  expect(getSummary(context).reviewNotes).toMatchObject([
    {
      studentId: 'ann',
      status: 'draft',
      content: { sections: { strengths: 'Reading is strong.' } },
    },
  ])
})

it('finalizes none of the reviewed drafts if one has no feedback', async () => {
  const notebook = buildBatchNotebook([buildStepDraft('ann'), buildStepDraft('ben', '')])
  const context = await createCoreContext(notebook)
  await expect(saveFinalNotes(context, ['ann-note', 'ben-note'])).rejects.toThrow(
    EmptyFeedbackError,
  )
  expect(context.store.getNotebook()).toEqual(notebook)
})

it('keeps the draft and the step when the plan lapses during a batch', async () => {
  const notebook = {
    ...buildBatchNotebook([buildStepDraft('ann')]),
    classes: [buildClass({ id: 'oldest', createdAt: 0 }), buildClass()],
    entitlement: PRO_ENTITLEMENT,
  }
  const context = await createCoreContext(notebook)
  context.runtime.time = PRO_ENTITLEMENT.expiresAt
  await expect(saveBatchStep(context, 'ann-note')).rejects.toThrow(PlanLimitError)
  expect(context.store.getNotebook()).toEqual(notebook)
})

it.each([
  ['ann', 'ben'],
  ['ben', 'cai'],
  ['cai', 'ben'],
])('on the second step, deleting %s continues with %s', (deletedId, expectedId) => {
  const notebook = deleteStudents(setBatchStepIndex(buildBatchNotebook(), 1), [deletedId])
  expect(notebook.batch.steps[notebook.batch.stepIndex].studentId).toBe(expectedId)
})

it('ends when all of its students are deleted', () => {
  expect(deleteStudents(buildBatchNotebook(), STUDENT_IDS).batch).toBeUndefined()
})

it.each([
  [-1, '1 of 3'],
  [1, '2 of 3'],
  [3, '3 of 3'],
])('shows step index %i as "%s"', (stepIndex, expected) => {
  expect(formatBatchProgress(setBatchStepIndex(buildBatchNotebook(), stepIndex).batch)).toBe(
    expected,
  )
})
