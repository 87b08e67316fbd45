import type { Assignment } from '../domain/assignment'
import type { Notebook } from '../domain/notebook'
import { assertPlanAllows } from '../logic/plan'
import { getById, removeById, updateById } from '../logic/records'
import type { Runtime } from '../ports/runtime'

export type AssignmentFields = Pick<Assignment, 'title' | 'dueDate' | 'description'>

export function createAssignment(
  classId: string,
  fields: AssignmentFields,
  runtime: Runtime,
): Assignment {
  return { id: runtime.createId(), classId, ...fields, createdAt: runtime.getTime() }
}

export function addAssignment(notebook: Notebook, assignment: Assignment, now: number): Notebook {
  assertPlanAllows(notebook, { type: 'editClass', classId: assignment.classId }, now)
  return { ...notebook, assignments: [...notebook.assignments, assignment] }
}

export function editAssignment(
  notebook: Notebook,
  assignmentId: string,
  fields: AssignmentFields,
  now: number,
): Notebook {
  const { classId } = getById(notebook.assignments, assignmentId)
  assertPlanAllows(notebook, { type: 'editClass', classId }, now)
  const assignments = updateById(notebook.assignments, assignmentId, (record) => ({
    ...record,
    ...fields,
  }))
  return { ...notebook, assignments }
}

/** Its notes are kept: an `assignmentId` that matches no record reads as no assignment. */
export function deleteAssignment(notebook: Notebook, assignmentId: string): Notebook {
  return { ...notebook, assignments: removeById(notebook.assignments, assignmentId) }
}
