import { assertPlanAllows } from '../logic/plan'
import { getById } from '../logic/records'
import type { PlannedRow } from '../logic/roster/planImport'
import type { NotebookStore } from '../ports/notebookStore'
import type { Runtime } from '../ports/runtime'
import { createStudent } from './students'

export interface ImportSummary {
  addedCount: number
  updatedCount: number
}

/** Saves all of `rows` or none. An update changes only the name and `externalId`. */
export async function importRoster(
  { store, runtime }: { store: NotebookStore; runtime: Runtime },
  classId: string,
  rows: readonly PlannedRow[],
): Promise<ImportSummary> {
  const now = runtime.getTime()
  const addedStudents = rows
    .filter(({ status }) => status === 'new')
    .map(({ firstName, lastName, externalId }) =>
      createStudent(classId, { firstName, lastName, privateNote: '', externalId }, runtime),
    )
  const updatesByStudentId = new Map(
    rows.flatMap((row) => (row.status === 'updated' ? [[row.existing.id, row] as const] : [])),
  )

  await store.commit((notebook) => {
    assertPlanAllows(notebook, { type: 'rosterImport' }, now)
    // Throws if the class was deleted after the preview.
    getById(notebook.classes, classId)
    const students = notebook.students.map((student) => {
      const update = updatesByStudentId.get(student.id)
      if (!update) return student
      const { firstName, lastName, externalId } = update
      return { ...student, firstName, lastName, externalId, updatedAt: now }
    })
    return { ...notebook, students: [...students, ...addedStudents] }
  })
  return { addedCount: addedStudents.length, updatedCount: updatesByStudentId.size }
}
