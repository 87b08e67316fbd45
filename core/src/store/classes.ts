import type { Notebook } from '../domain/notebook'
import type { SchoolClass } from '../domain/schoolClass'
import { assertPlanAllows, findPlanLimit } from '../logic/plan'
import { listStudents } from '../logic/queries'
import { removeById, updateById } from '../logic/records'
import type { Runtime } from '../ports/runtime'
import { deleteStudents } from './students'

export type ClassFields = Pick<SchoolClass, 'name' | 'subject' | 'year'>

export function createClass(fields: ClassFields, runtime: Runtime): SchoolClass {
  return { id: runtime.createId(), ...fields, isArchived: false, createdAt: runtime.getTime() }
}

function patchClass(notebook: Notebook, classId: string, patch: Partial<SchoolClass>): Notebook {
  const classes = updateById(notebook.classes, classId, (record) => ({ ...record, ...patch }))
  return { ...notebook, classes }
}

export function addClass(notebook: Notebook, schoolClass: SchoolClass, now: number): Notebook {
  assertPlanAllows(notebook, { type: 'activateClass', studentCount: 0 }, now)
  return { ...notebook, classes: [...notebook.classes, schoolClass] }
}

export function editClass(
  notebook: Notebook,
  classId: string,
  fields: ClassFields,
  now: number,
): Notebook {
  assertPlanAllows(notebook, { type: 'editClass', classId }, now)
  return patchClass(notebook, classId, fields)
}

export function archiveClass(notebook: Notebook, classId: string): Notebook {
  return patchClass(notebook, classId, { isArchived: true })
}

export function canUndoArchiving(notebook: Notebook, classId: string, now: number): boolean {
  const studentCount = listStudents(notebook, classId).length
  return !findPlanLimit(
    archiveClass(notebook, classId),
    { type: 'activateClass', studentCount },
    now,
  )
}

export function unarchiveClass(notebook: Notebook, classId: string, now: number): Notebook {
  const studentCount = listStudents(notebook, classId).length
  assertPlanAllows(notebook, { type: 'activateClass', studentCount }, now)
  return patchClass(notebook, classId, { isArchived: false })
}

export function deleteClass(notebook: Notebook, classId: string): Notebook {
  const studentIds = listStudents(notebook, classId).map(({ id }) => id)
  return {
    ...deleteStudents(notebook, studentIds),
    classes: removeById(notebook.classes, classId),
    assignments: notebook.assignments.filter((assignment) => assignment.classId !== classId),
    batch: notebook.batch?.classId === classId ? undefined : notebook.batch,
  }
}
