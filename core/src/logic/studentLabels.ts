import { groupBy } from 'es-toolkit'
import type { Notebook } from '../domain/notebook'
import type { Student } from '../domain/student'
import { memoizeByReference } from './memoizeByReference'
import { formatFullName } from './names'
import { toComparisonKey } from './normalizeText'

const buildLabels = memoizeByReference((students: readonly Student[]) => {
  const groups = groupBy(
    students,
    (student) => `${student.classId}/${toComparisonKey(formatFullName(student))}`,
  )
  const labels = new Map<string, string>()
  for (const namesakes of Object.values(groups)) {
    for (const [index, student] of namesakes.entries()) {
      const suffix = namesakes.length > 1 ? ` (${student.externalId ?? index + 1})` : ''
      labels.set(student.id, formatFullName(student) + suffix)
    }
  }
  return labels
})

/** The name shown to the teacher. Namesakes in one class get their roster id or an ordinal. */
export function getStudentLabel(notebook: Notebook, studentId: string): string {
  return buildLabels(notebook.students).get(studentId) ?? ''
}
