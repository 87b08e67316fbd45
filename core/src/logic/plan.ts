import { minBy } from 'es-toolkit'
import { type PlanLimit, PlanLimitError, type ProFeature } from '../domain/errors'
import { FREE_PLAN_LIMITS } from '../domain/limits'
import type { Notebook } from '../domain/notebook'
import { getById } from './records'

/** Every operation that a plan can refuse. Archiving, deleting and revoking are always allowed. */
export type PlanOperation =
  | { type: ProFeature }
  | { type: 'activateClass'; studentCount: number }
  | { type: 'editClass'; classId: string }
  | { type: 'addStudent'; classId: string }

export function isPro({ entitlement }: Notebook, now: number): boolean {
  return entitlement.isPro && (entitlement.expiresAt === undefined || entitlement.expiresAt > now)
}

/** Returns the limit that refuses `operation`, or undefined if the plan allows it. */
export function findPlanLimit(
  notebook: Notebook,
  operation: PlanOperation,
  now: number,
): PlanLimit | undefined {
  if (isPro(notebook, now)) return undefined
  const activeClasses = notebook.classes.filter((schoolClass) => !schoolClass.isArchived)
  const editableClassId = minBy(activeClasses, (schoolClass) => schoolClass.createdAt)?.id

  switch (operation.type) {
    case 'activateClass':
      if (activeClasses.length >= FREE_PLAN_LIMITS.activeClassCount) return 'classCount'
      return operation.studentCount > FREE_PLAN_LIMITS.studentCount ? 'studentCount' : undefined
    case 'editClass':
      return operation.classId === editableClassId ? undefined : 'readOnlyClass'
    case 'addStudent': {
      if (operation.classId !== editableClassId) return 'readOnlyClass'
      const students = notebook.students.filter(({ classId }) => classId === operation.classId)
      return students.length >= FREE_PLAN_LIMITS.studentCount ? 'studentCount' : undefined
    }
    default:
      return operation.type
  }
}

export function assertPlanAllows(notebook: Notebook, operation: PlanOperation, now: number): void {
  const limit = findPlanLimit(notebook, operation, now)
  if (limit) throw new PlanLimitError(limit)
}

export function assertStudentEditable(notebook: Notebook, studentId: string, now: number): void {
  const { classId } = getById(notebook.students, studentId)
  assertPlanAllows(notebook, { type: 'editClass', classId }, now)
}
