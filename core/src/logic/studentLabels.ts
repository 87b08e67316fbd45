import { groupBy, uniq } from 'es-toolkit'
import type { Notebook } from '../domain/notebook'
import type { Student } from '../domain/student'
import { memoizeByReference } from './memoizeByReference'
import { formatFullName } from './names'
import { toComparisonKey } from './normalizeText'

/** Uses only ordinals if a roster id equals another student's id or ordinal. */
function listSuffixes(namesakes: readonly Student[]): string[] {
  if (namesakes.length === 1) return []
  const suffixes = namesakes.map(({ externalId }, index) => ` (${externalId ?? index + 1})`)
  const areDistinct = uniq(suffixes).length === suffixes.length
  return areDistinct ? suffixes : namesakes.map((_, index) => ` (${index + 1})`)
}

const buildLabels = memoizeByReference((students: readonly Student[]) => {
  const groups = groupBy(
    students,
    (student) => `${student.classId}/${toComparisonKey(formatFullName(student))}`,
  )
  const labels = new Map<string, string>()
  for (const namesakes of Object.values(groups)) {
    const suffixes = listSuffixes(namesakes)
    for (const [index, student] of namesakes.entries()) {
      labels.set(student.id, formatFullName(student) + (suffixes[index] ?? ''))
    }
  }
  return labels
})

/** The name shown to the teacher. Namesakes in one class get their roster id or an ordinal. */
export function getStudentLabel(notebook: Notebook, studentId: string): string {
  return buildLabels(notebook.students).get(studentId) ?? ''
}
