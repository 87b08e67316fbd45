import { difference, uniq } from 'es-toolkit'
import { wording } from '../../data/wording'
import type { Notebook } from '../../domain/notebook'
import type { Runtime } from '../../ports/runtime'
import { removeBatchSteps } from '../batch'
import { createClass } from '../classes'
import { createStudent } from '../students'

function findMissingIds(referencedIds: string[], records: readonly { id: string }[]): string[] {
  return difference(
    uniq(referencedIds),
    records.map(({ id }) => id),
  )
}

/**
 * Recreates each missing student and class, so that records which refer to one stay reachable.
 * A batch loses the steps of missing students who have no notes.
 */
export function recoverOrphans(notebook: Notebook, runtime: Runtime): Notebook {
  const recoveryClassId = runtime.createId()
  const missingStudentIds = findMissingIds(
    notebook.notes.map(({ studentId }) => studentId),
    notebook.students,
  )
  const students = notebook.students.concat(
    missingStudentIds.map((id, index) => {
      const fields = {
        firstName: wording.storage.recoveredStudent,
        lastName: String(index + 1),
        privateNote: '',
      }
      return { ...createStudent(recoveryClassId, fields, runtime), id }
    }),
  )

  const referencedClassIds = [...students, ...notebook.assignments].map(({ classId }) => classId)
  const classes = notebook.classes.concat(
    findMissingIds(referencedClassIds, notebook.classes).map((id, index) => {
      const fields = {
        name: wording.storage.formatRecoveredClass(index + 1),
        subject: '',
        year: '',
      }
      return { ...createClass(fields, runtime), id }
    }),
  )

  const batchStudentIds = notebook.batch?.steps.map(({ studentId }) => studentId) ?? []
  return removeBatchSteps(
    { ...notebook, classes, students },
    new Set(findMissingIds(batchStudentIds, students)),
  )
}
