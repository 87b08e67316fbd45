import { partition } from 'es-toolkit'
import {
  ADULT_ROLE_WORDS,
  AMBIGUOUS_LABEL_WORDS,
  FALSE_VALUES,
  INACTIVE_STATUS_WORDS,
  LABEL_WORDS,
} from '../../data/roster/cellValues'
import { isFilled, readCell, splitFoldedWords } from './cells'
import { findColumns } from './headers'
import type { RosterRow, RowError } from './types'

/** The columns that tell enrolled students from other people. */
export type EnrollmentColumns = Record<'role' | 'status' | 'activeFlag', number | undefined>

export function findEnrollmentColumns(header: RosterRow | undefined): EnrollmentColumns {
  return {
    role: findColumns(header, 'role')[0],
    status: findColumns(header, 'status')[0],
    activeFlag: findColumns(header, 'activeFlag')[0],
  }
}

/** True for text such as "Points Possible", "Total: 24" or "Class 7B". */
export function isLabel(text: string): boolean {
  const [numbers, words] = partition(splitFoldedWords(text), (word) => /^\d/.test(word))
  const hasOnlyLabelWords =
    words.length > 0 &&
    words.every((word) => LABEL_WORDS.has(word) || AMBIGUOUS_LABEL_WORDS.has(word))
  return hasOnlyLabelWords && (numbers.length > 0 || words.some((word) => LABEL_WORDS.has(word)))
}

function includesAnyWord(text: string, words: ReadonlySet<string>): boolean {
  return splitFoldedWords(text).some((word) => words.has(word))
}

/** Returns an error if `row` is not an enrolled student. `nameText` is its name cells, joined. */
export function findExclusion(
  row: RosterRow,
  nameText: string,
  columns: EnrollmentColumns,
): RowError | undefined {
  const { line } = row
  const value = nameText || readCell(row, row.cells.findIndex(isFilled))
  if (isLabel(value) || includesAnyWord(readCell(row, columns.role), ADULT_ROLE_WORDS)) {
    return { line, code: 'notStudent', value }
  }
  const isInactive =
    includesAnyWord(readCell(row, columns.status), INACTIVE_STATUS_WORDS) ||
    FALSE_VALUES.has(readCell(row, columns.activeFlag).toLowerCase())
  return isInactive ? { line, code: 'inactive', value } : undefined
}
