import { compact, isEqual, orderBy } from 'es-toolkit'
import {
  CONNECTORS,
  HEADER_SYNONYMS,
  type HeaderKind,
  STUDENT_WORDS,
} from '../../data/roster/headers'
import { foldCaseAndAccents } from '../normalizeText'
import { isFilled } from './cells'
import type { RosterRow, RosterTable } from './types'

export const HEADER_SEARCH_ROW_COUNT = 50
const MAX_HEADER_LENGTH = 80

const ANNOTATION = /\((s|n|e|a|required|optional)\)/g
const NAME_KINDS: readonly HeaderKind[] = ['firstName', 'lastName', 'genericName', 'fullName']

interface HeaderMatch {
  column: number
  kind: HeaderKind
  /** The synonym's index in its list. */
  rank: number
  /** Whether the header mentions the student, as "Student first name" does. */
  isQualified: boolean
}

/** Reduces a header to its letters and digits, in lower case and without accents. */
export function toHeaderKey(header: string): string {
  return foldCaseAndAccents(header)
    .replace(ANNOTATION, '')
    .replace(/#\s*$/, 'number')
    .replace(/[^\p{L}\p{N}]|º/gu, '')
}

const SYNONYMS_BY_KEY = new Map(
  (Object.keys(HEADER_SYNONYMS) as HeaderKind[]).flatMap((kind) =>
    HEADER_SYNONYMS[kind].map((synonym, rank) => [toHeaderKey(synonym), { kind, rank }] as const),
  ),
)

/** Lists each way to remove the student word from a key such as "studentsurname" or "nomeleve". */
function listBaseKeys(key: string): string[] {
  const prefixes = STUDENT_WORDS.filter((word) => key.startsWith(word))
  const suffixes = STUDENT_WORDS.filter((word) => key.endsWith(word))
    .flatMap((word) => CONNECTORS.map((connector) => connector + word))
    .filter((suffix) => key.endsWith(suffix))
  return [
    ...prefixes.map((prefix) => key.slice(prefix.length)),
    ...suffixes.map((suffix) => key.slice(0, -suffix.length)),
  ]
}

function matchHeader(header: string, column: number): HeaderMatch | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined
  const key = toHeaderKey(header)
  for (const baseKey of listBaseKeys(key)) {
    const synonym = SYNONYMS_BY_KEY.get(`student${baseKey}`) ?? SYNONYMS_BY_KEY.get(baseKey)
    if (synonym) return { ...synonym, column, isQualified: true }
  }
  const synonym = SYNONYMS_BY_KEY.get(key)
  return synonym && { ...synonym, column, isQualified: false }
}

function matchHeaders(row: RosterRow | undefined): HeaderMatch[] {
  return row?.cells.flatMap((cell, column) => matchHeader(cell, column) ?? []) ?? []
}

/** Returns the columns of `header` that hold `kind`, most preferred first. */
export function findColumns(header: RosterRow | undefined, kind: HeaderKind): number[] {
  const matches = matchHeaders(header).filter((match) => match.kind === kind)
  return orderBy(matches, ['isQualified', 'rank'], ['desc', 'asc']).map(({ column }) => column)
}

/** Counts the distinct header kinds in `row`. Returns 0 if none of them is a name. */
function scoreHeader(row: RosterRow, adjacentRows: RosterTable): number {
  // A cell that recurs in a different, adjacent row is data, such as the role "Student".
  const differentRows = adjacentRows.filter(({ cells }) => !isEqual(cells, row.cells))
  const kinds = matchHeaders(row)
    .filter(({ column }) => differentRows.every(({ cells }) => cells[column] !== row.cells[column]))
    .map(({ kind }) => kind)
  return kinds.some((kind) => NAME_KINDS.includes(kind)) ? new Set(kinds).size : 0
}

/** Returns the index of the highest-scoring row. Ties go to the fuller row, then the earlier. */
export function findHeaderIndex(table: RosterTable): number | undefined {
  const candidates = table
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, index) => ({
      index,
      score: scoreHeader(row, compact([table[index - 1], table[index + 1]])),
      cellCount: row.cells.filter(isFilled).length,
    }))
    .filter(({ score }) => score > 0)
  return orderBy(candidates, ['score', 'cellCount'], ['desc', 'desc'])[0]?.index
}
