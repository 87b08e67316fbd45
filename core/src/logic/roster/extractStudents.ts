import { median, sortBy } from 'es-toolkit'
import { formatFullName } from '../names'
import { getHeader, hasUndecodedBytes, isFilled, listDataRows, readCell } from './cells'
import { findEnrollmentColumns, findExclusion } from './exclusions'
import { readNameText, readStudent } from './readStudent'
import type {
  LayoutProblem,
  Roster,
  RosterLayout,
  RosterResult,
  RosterRow,
  RosterStudent,
  RosterTable,
  RowError,
  RowFilter,
} from './types'

function findLayoutProblem({
  headerIndex,
  columns,
  nameOrder,
}: RosterLayout): LayoutProblem | undefined {
  if (columns.fullName !== undefined) return nameOrder ? undefined : { code: 'unknownNameOrder' }
  if (columns.firstName !== undefined && columns.lastName !== undefined) return undefined
  return { code: headerIndex === undefined ? 'noHeader' : 'missingNameColumns' }
}

/** Content past `columnCount` means that an unquoted delimiter has shifted the row's cells. */
function findExtraCells({ line, cells }: RosterRow, columnCount: number): RowError | undefined {
  return cells.slice(columnCount).some(isFilled) ? { line, code: 'extraCells' } : undefined
}

/** Keeps the last row of each id. An earlier row is an error only if its name differs. */
function mergeDuplicateIds(students: readonly RosterStudent[]): Roster {
  const lastById = new Map(students.map((student) => [student.externalId, student]))
  const merged: Roster = { students: [], errors: [] }
  for (const student of students) {
    const { line, externalId } = student
    const kept = lastById.get(externalId) ?? student
    if (externalId === undefined || kept === student) {
      merged.students.push(student)
    } else if (formatFullName(kept) !== formatFullName(student)) {
      merged.errors.push({ line, code: 'duplicateId', externalId, keptLine: kept.line })
    }
  }
  return merged
}

/** Reads each data row as a student or an error. A row that fails `filter` is neither. */
export function extractStudents(
  table: RosterTable,
  layout: RosterLayout,
  filter?: RowFilter,
): RosterResult {
  const problem = findLayoutProblem(layout)
  if (problem) return { problem }

  const header = getHeader(table, layout.headerIndex)
  const enrollmentColumns = findEnrollmentColumns(header)
  const rows = listDataRows(table, layout.headerIndex)
  const columnCount = Math.max(
    header?.cells.length ?? 0,
    median(rows.map(({ cells }) => cells.length)),
  )

  const students: RosterStudent[] = []
  const errors: RowError[] = []
  for (const row of rows) {
    if (filter && readCell(row, filter.column) !== filter.value) continue
    const nameText = readNameText(row, layout.columns)
    const exclusion = findExclusion(row, nameText, enrollmentColumns)
    if (!exclusion && hasUndecodedBytes(nameText + readCell(row, layout.columns.externalId))) {
      return { problem: { code: 'unreadableText', line: row.line } }
    }
    const result = exclusion ?? findExtraCells(row, columnCount) ?? readStudent(row, layout)
    if ('code' in result) errors.push(result)
    else students.push(result)
  }

  const merged = mergeDuplicateIds(students)
  return { students: merged.students, errors: sortBy([...errors, ...merged.errors], ['line']) }
}
