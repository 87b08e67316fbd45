import type { Student } from '../../domain/student'
import { formatFullName } from '../names'
import { splitFoldedWords } from './cells'
import type { RosterStudent } from './types'

export type PlannedRow = RosterStudent &
  ({ status: 'new' } | { status: 'updated' | 'unchanged'; existing: Student })

type Identity = Pick<Student, 'firstName' | 'lastName' | 'externalId'>
type Matches = Map<RosterStudent, Student>

function hasId({ externalId }: Identity): boolean {
  return externalId !== undefined
}

function toExactNameKey({ firstName, lastName }: Identity): string {
  return JSON.stringify([firstName, lastName])
}

/** Ignores case, accents, punctuation and where the name was split. */
function toLooseNameKey(identity: Identity): string {
  return splitFoldedWords(formatFullName(identity)).join('')
}

/** Adds to `matches` the unmatched rows and students that share a key, paired in list order. */
function addMatches(
  matches: Matches,
  rows: readonly RosterStudent[],
  students: readonly Student[],
  getKey: (identity: Identity) => string | undefined,
): void {
  const matchedStudents = new Set(matches.values())
  const stacksByKey = new Map<string | undefined, Student[]>()
  for (const student of students.filter((student) => !matchedStudents.has(student)).reverse()) {
    const key = getKey(student)
    const stack = stacksByKey.get(key)
    if (stack) stack.push(student)
    else stacksByKey.set(key, [student])
  }
  for (const row of rows) {
    const student = matches.has(row) ? undefined : stacksByKey.get(getKey(row))?.pop()
    if (student) matches.set(row, student)
  }
}

function matchStudents(rows: readonly RosterStudent[], students: readonly Student[]): Matches {
  const matches: Matches = new Map()
  const rowsWithId = rows.filter(hasId)
  const rowsWithoutId = rows.filter((row) => !hasId(row))
  const studentsWithoutId = students.filter((student) => !hasId(student))

  addMatches(matches, rowsWithId, students, ({ externalId }) => externalId)
  // A row and a student with different ids are namesakes, so a name never pairs them.
  for (const getNameKey of [toExactNameKey, toLooseNameKey]) {
    addMatches(matches, rowsWithId, studentsWithoutId, getNameKey)
    addMatches(matches, rowsWithoutId, students, getNameKey)
  }
  return matches
}

/**
 * Matches each row to at most one of `classStudents`, and each student to at most one row.
 * Pass every row and select from the result: leaving a row out could change its namesake's match.
 */
export function planImport(
  rows: readonly RosterStudent[],
  classStudents: readonly Student[],
): PlannedRow[] {
  const matches = matchStudents(rows, classStudents)
  return rows.map((row) => {
    const existing = matches.get(row)
    if (!existing) return { ...row, status: 'new' }
    const externalId = row.externalId ?? existing.externalId
    const isUnchanged =
      externalId === existing.externalId && toExactNameKey(row) === toExactNameKey(existing)
    return { ...row, externalId, status: isUnchanged ? 'unchanged' : 'updated', existing }
  })
}
