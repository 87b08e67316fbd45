import type { Notebook } from '../domain/notebook'
import type { Student } from '../domain/student'
import { assertPlanAllows, assertStudentEditable } from '../logic/plan'
import { getById, updateById } from '../logic/records'
import { createShare } from '../logic/sharing/createShare'
import type { Runtime } from '../ports/runtime'
import { removeBatchSteps } from './batch'

export type StudentFields = Pick<
  Student,
  'firstName' | 'lastName' | 'privateNote' | 'externalId' | 'language'
>

export function createStudent(classId: string, fields: StudentFields, runtime: Runtime): Student {
  const now = runtime.getTime()
  return {
    id: runtime.createId(),
    classId,
    ...fields,
    share: createShare(runtime),
    createdAt: now,
    updatedAt: now,
  }
}

function patchStudent(notebook: Notebook, studentId: string, patch: Partial<Student>): Notebook {
  const students = updateById(notebook.students, studentId, (record) => ({ ...record, ...patch }))
  return { ...notebook, students }
}

export function addStudent(notebook: Notebook, student: Student, now: number): Notebook {
  assertPlanAllows(notebook, { type: 'addStudent', classId: student.classId }, now)
  return { ...notebook, students: [...notebook.students, student] }
}

export function editStudent(
  notebook: Notebook,
  studentId: string,
  fields: StudentFields,
  now: number,
): Notebook {
  assertStudentEditable(notebook, studentId, now)
  return patchStudent(notebook, studentId, { ...fields, updatedAt: now })
}

/** The student keeps their notes and QR code. */
export function moveStudent(
  notebook: Notebook,
  studentId: string,
  classId: string,
  now: number,
): Notebook {
  if (getById(notebook.students, studentId).classId === classId) return notebook
  assertPlanAllows(notebook, { type: 'addStudent', classId }, now)
  const moved = patchStudent(notebook, studentId, { classId, updatedAt: now })
  return removeBatchSteps(moved, new Set([studentId]))
}

/** Pass `undefined` to return to the generated report draft. */
export function setReportEdit(
  notebook: Notebook,
  studentId: string,
  reportEdit: Student['reportEdit'],
): Notebook {
  return patchStudent(notebook, studentId, { reportEdit })
}

export function deleteStudents(notebook: Notebook, studentIds: readonly string[]): Notebook {
  const deletedIds = new Set(studentIds)
  return {
    ...removeBatchSteps(notebook, deletedIds),
    students: notebook.students.filter(({ id }) => !deletedIds.has(id)),
    notes: notebook.notes.filter(({ studentId }) => !deletedIds.has(studentId)),
  }
}
