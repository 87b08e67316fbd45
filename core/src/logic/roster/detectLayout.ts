import type { HeaderKind } from '../../data/roster/headers'
import {
  getHeader,
  isTrueForMost,
  listDataRows,
  readCell,
  readColumn,
  splitFoldedWords,
} from './cells'
import { isLabel } from './exclusions'
import { detectNameOrder } from './fullName'
import { findColumns, findHeaderIndex } from './headers'
import { readExternalId } from './readExternalId'
import type { ColumnMapping, RosterLayout, RosterRow, RosterTable } from './types'

/** Whether most names in `column` have a comma or include the name in `partColumn`. */
function holdsFullNames(rows: RosterTable, column: number, partColumn: number): boolean {
  return isTrueForMost(rows, (row) => {
    const [partWord = ''] = splitFoldedWords(readCell(row, partColumn))
    const name = readCell(row, column)
    return name.includes(',') || splitFoldedWords(name).includes(partWord)
  })
}

function detectNameColumns(header: RosterRow, rows: RosterTable): ColumnMapping {
  const findColumn = (kind: HeaderKind) => {
    const columns = findColumns(header, kind)
    const isMostlyFilled = (column: number) =>
      isTrueForMost(rows, (row) => readCell(row, column) !== '')
    return columns.find(isMostlyFilled) ?? columns[0]
  }
  const firstName = findColumn('firstName')
  const lastName = findColumn('lastName')
  const genericName = findColumn('genericName')

  // "Name" is the last name beside "Vorname", and the first name beside "Surname".
  const knownPart = firstName ?? lastName
  const isNamePart =
    genericName !== undefined &&
    knownPart !== undefined &&
    !holdsFullNames(rows, genericName, knownPart)
  const otherPart = isNamePart ? genericName : undefined
  const parts = {
    firstName: firstName ?? otherPart ?? findColumn('preferredName'),
    lastName: lastName ?? otherPart,
    secondLastName: findColumn('secondLastName'),
  }
  if (parts.firstName !== undefined && parts.lastName !== undefined) return parts

  const fullName = findColumn('fullName') ?? genericName
  return fullName === undefined ? parts : { fullName }
}

/** Returns as much of the layout as the table shows. `extractStudents` reports what is missing. */
export function detectLayout(table: RosterTable): RosterLayout {
  const headerIndex = findHeaderIndex(table)
  const header = getHeader(table, headerIndex)
  if (!header) return { columns: {} }

  const rows = listDataRows(table, headerIndex)
  const nameColumns = detectNameColumns(header, rows)
  const { fullName } = nameColumns
  const externalId = findColumns(header, 'externalId').find((column) =>
    rows.some((row) => readExternalId(row, column) !== undefined),
  )
  const nameOrder =
    fullName === undefined
      ? undefined
      : detectNameOrder(
          readCell(header, fullName),
          readColumn(rows, fullName).filter((name) => !isLabel(name)),
        )
  const [classColumn] = findColumns(header, 'className')
  return { headerIndex, columns: { ...nameColumns, externalId }, nameOrder, classColumn }
}
