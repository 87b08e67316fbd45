import { attemptAsync } from 'es-toolkit'
import { range } from 'es-toolkit'
import fc from 'fast-check'
import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import { createFakeAudioStore } from '../../../test/fakes/audioStore'
import { buildNotebook, buildStudent } from '../../../test/fakes/records'
import { createFakeRuntime, DAY_MS } from '../../../test/fakes/runtime'
import { createCoreContext, openCoreContext } from '../../../test/support/coreContext'
import { createModel, projectNotebook, TEACHER_ACTIONS } from '../../../test/support/teacherModel'
import { PlanLimitError } from '../domain/errors'

vi.setConfig({ testTimeout: 30_000 })

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(TEACHER_ACTIONS)),
  recordIndex: fc.nat(20),
  shouldRestart: fc.boolean(),
})

/** Nine students, so that short sequences reach the free plan's limit. */
const students = range(9).map((index) => buildStudent({ id: `student-${index}` }))

// Prevents the autosave of a context from running after its restart.
beforeEach(() => void vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

function selectId(records, index) {
  const ids = Object.keys(records)
  return ids[index % ids.length]
}

async function runStep(context, model, { name, recordIndex }, newId) {
  const action = TEACHER_ACTIONS[name]
  const ids = {
    newId,
    classId: selectId(model.classes, recordIndex),
    studentId: selectId(model.students, recordIndex),
    noteId: selectId(model.notes, recordIndex),
  }
  if (action.requiredIds.some((key) => ids[key] === undefined)) return

  const isAllowed = model.isPro || action.isFree(model, ids)
  const [error] = await attemptAsync(() => action.runOnCore(context, ids))
  expect(error).toEqual(isAllowed ? null : expect.any(PlanLimitError))
  if (isAllowed) action.runOnModel(model, ids)
}

it('matches a simple model through random actions, restarts and plan changes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async (steps) => {
      const services = { runtime: createFakeRuntime(), audioStore: createFakeAudioStore() }
      const model = createModel(
        'class-1',
        students.map(({ id }) => id),
      )
      let context = await createCoreContext(buildNotebook({ students }), services)

      for (const [index, step] of steps.entries()) {
        services.runtime.time += DAY_MS / 4
        await runStep(context, model, step, `record-${index}`)
        await context.store.flush()
        if (step.shouldRestart) context = await openCoreContext(context.storage, services)
        expect(projectNotebook(context.store.getNotebook())).toEqual(model)
        expect(services.audioStore.listFiles()).toEqual(Object.keys(model.notes))
      }
    }),
    { numRuns: 40 },
  )
})
