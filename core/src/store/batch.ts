import { clamp } from 'es-toolkit'
import type { Batch } from '../domain/batch'
import type { Notebook } from '../domain/notebook'
import { assertPlanAllows } from '../logic/plan'
import type { Runtime } from '../ports/runtime'

export function createBatch(
  options: Pick<Batch, 'classId' | 'assignmentId' | 'tone'>,
  studentIds: readonly string[],
  runtime: Runtime,
): Batch {
  const steps = studentIds.map((studentId) => ({
    studentId,
    noteId: runtime.createId(),
    isDeferred: false,
  }))
  return { ...options, steps, stepIndex: 0 }
}

/** Replaces any unfinished batch. That batch's drafts are kept. */
export function startBatch(notebook: Notebook, batch: Batch, now: number): Notebook {
  assertPlanAllows(notebook, { type: 'editClass', classId: batch.classId }, now)
  return { ...notebook, batch }
}

/** Moves past the step of `noteId`. Idempotent, so a repeated call cannot skip a student. */
export function advanceBatch(
  notebook: Notebook,
  noteId: string,
  { isDeferred } = { isDeferred: false },
): Notebook {
  const { batch } = notebook
  if (batch?.steps[batch.stepIndex]?.noteId !== noteId) return notebook
  const steps = batch.steps.map((step) => (step.noteId === noteId ? { ...step, isDeferred } : step))
  return { ...notebook, batch: { ...batch, steps, stepIndex: batch.stepIndex + 1 } }
}

export function setBatchStepIndex(notebook: Notebook, stepIndex: number): Notebook {
  const { batch } = notebook
  if (!batch) return notebook
  return { ...notebook, batch: { ...batch, stepIndex: clamp(stepIndex, 0, batch.steps.length) } }
}

export function endBatch(notebook: Notebook): Notebook {
  return { ...notebook, batch: undefined }
}

/** Keeps the batch on the same student, or the next remaining one. Ends a batch left empty. */
export function removeBatchSteps(notebook: Notebook, studentIds: ReadonlySet<string>): Notebook {
  const { batch } = notebook
  if (!batch) return notebook
  const isKept = ({ studentId }: { studentId: string }) => !studentIds.has(studentId)
  const steps = batch.steps.filter(isKept)
  if (steps.length === batch.steps.length) return notebook
  const stepIndex = batch.steps.slice(0, batch.stepIndex).filter(isKept).length
  return { ...notebook, batch: steps.length > 0 ? { ...batch, steps, stepIndex } : undefined }
}
