import { collapseWhitespace, foldCaseAndAccents } from '../normalizeText'
import type { RosterRow, RosterTable } from './types'

/** Soft hyphens, zero-width spaces and direction marks. Joiners stay: some scripts need them. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g
const CONTROL_CHARACTERS = /\p{Cc}/gu
/** Excel's `="00123"`, or quotes that the parser kept because a space preceded them. */
const QUOTED_TEXT = /^=?"([^"]*)"$/
const REPLACEMENT_CHARACTER = '\ufffd'
/** Far above any valid name or id. Later text is ignored, which bounds the cost of each cell. */
const MAX_CELL_LENGTH = 1000

/** Returns the normalized text of a cell, or '' if `column` is undefined or out of range. */
export function readCell(row: RosterRow, column: number | undefined): string {
  const cell = column === undefined ? undefined : row.cells[column]?.slice(0, MAX_CELL_LENGTH)
  if (!cell) return ''
  const visibleText = cell.replace(INVISIBLE_CHARACTERS, '').replace(CONTROL_CHARACTERS, ' ')
  return collapseWhitespace(visibleText.trim().replace(QUOTED_TEXT, '$1')).normalize('NFC')
}

/** Returns the non-empty values of `column`. */
export function readColumn(rows: RosterTable, column: number): string[] {
  return rows.map((row) => readCell(row, column)).filter((value) => value !== '')
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== ''
}

export function hasUndecodedBytes(text: string): boolean {
  return text.includes(REPLACEMENT_CHARACTER)
}

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitFoldedWords(text: string): string[] {
  return foldCaseAndAccents(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
}

export function getHeader(
  table: RosterTable,
  headerIndex: number | undefined,
): RosterRow | undefined {
  return headerIndex === undefined ? undefined : table[headerIndex]
}

/** The rows after the header, without the titles and headers that a report repeats on each page. */
export function listDataRows(table: RosterTable, headerIndex: number | undefined): RosterTable {
  if (headerIndex === undefined) return table
  const toRowKey = (row: RosterRow) => row.cells.join('\t').trim()
  const headingKeys = new Set(table.slice(0, headerIndex + 1).map(toRowKey))
  return table.slice(headerIndex + 1).filter((row) => !headingKeys.has(toRowKey(row)))
}

export function isTrueForMost<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): boolean {
  return items.filter(predicate).length > items.length / 2
}
