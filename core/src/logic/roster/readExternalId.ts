import { ID_PLACEHOLDERS } from '../../data/roster/cellValues'
import { readCell } from './cells'
import type { RosterRow } from './types'

/** The prefixes with which exports stop a spreadsheet from dropping leading zeros. */
const TEXT_MARKER = /^[#']/
const INTEGER_WITH_DECIMAL_POINT = /^(\d+)\.0$/
/** A rounded id such as "1.23457E+11", or a formula error such as "#REF!". */
const SPREADSHEET_ARTIFACT = /^\d([.,]\d+)?E\+\d+$|^#.+[!?]$/i
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u

/** Returns undefined for a value that different students can share, which would merge them. */
export function readExternalId(row: RosterRow, column: number | undefined): string | undefined {
  const cell = readCell(row, column)
  if (!LETTER_OR_DIGIT.test(cell) || SPREADSHEET_ARTIFACT.test(cell)) return undefined
  const id = cell.replace(TEXT_MARKER, '').replace(INTEGER_WITH_DECIMAL_POINT, '$1')
  return ID_PLACEHOLDERS.has(id.toLowerCase()) ? undefined : id
}
