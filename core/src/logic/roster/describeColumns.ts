import { maxBy, range } from 'es-toolkit'
import { compareText } from '../names'
import { getHeader, isFilled, listDataRows, readCell, readColumn } from './cells'
import type { RosterLayout, RosterTable } from './types'

export interface ColumnDescription {
  column: number
  /** Empty if the column has no header. */
  header: string
  sample: string
}

export interface ColumnValue {
  value: string
  rowCount: number
}

/** Describes each column that has a header or a value. */
export function describeColumns(
  table: RosterTable,
  { headerIndex }: RosterLayout,
): ColumnDescription[] {
  const headerRow = getHeader(table, headerIndex)
  const rows = listDataRows(table, headerIndex)
  // Sampling the fullest row first skips sparse rows such as "Points Possible".
  const fullestRow = maxBy(rows, ({ cells }) => cells.filter(isFilled).length)
  const sampleRows = fullestRow ? [fullestRow, ...rows] : []
  const columnCount = maxBy(table, ({ cells }) => cells.length)?.cells.length ?? 0

  return range(columnCount).flatMap((column) => {
    const header = headerRow ? readCell(headerRow, column) : ''
    const sampleRow = sampleRows.find((row) => readCell(row, column) !== '')
    const sample = sampleRow ? readCell(sampleRow, column) : ''
    return header === '' && sample === '' ? [] : { column, header, sample }
  })
}

/** Lists the distinct non-empty values of `column`, sorted, as choices for a `RowFilter`. */
export function listColumnValues(
  table: RosterTable,
  { headerIndex }: RosterLayout,
  column: number,
): ColumnValue[] {
  const rowCounts = new Map<string, number>()
  for (const value of readColumn(listDataRows(table, headerIndex), column)) {
    rowCounts.set(value, (rowCounts.get(value) ?? 0) + 1)
  }
  return [...rowCounts]
    .map(([value, rowCount]) => ({ value, rowCount }))
    .sort((left, right) => compareText(left.value, right.value))
}
