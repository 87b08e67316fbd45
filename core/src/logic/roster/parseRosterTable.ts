import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { maxBy } from 'es-toolkit'
import Papa from 'papaparse'
import { getHeader, hasUndecodedBytes } from './cells'
import { findHeaderIndex, HEADER_SEARCH_ROW_COUNT } from './headers'
import type { FileProblem, RosterRow, RosterTable } from './types'

export const MAX_ROSTER_BYTE_COUNT = 5 * 1024 * 1024
export const MAX_ROSTER_ROW_COUNT = 5000
/** Later columns are ignored, which bounds the cost of each row. */
const MAX_COLUMN_COUNT = 500
/** The comma is last so that it loses a tie: the other formats leave commas unquoted. */
const DELIMITERS = ['\t', ';', '|', ',']
const DELIMITER_SAMPLE_LENGTH = 64 * 1024

/** ZIP (.xlsx, .ods, .numbers) and OLE2 (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
]
/** The start of a PDF, RTF, JSON, HTML or XML document. */
const DOCUMENT_START = /^\s*(%PDF|\{|\[\s*\{|<[!?a-z])/i
const EXCEL_SEPARATOR_LINE = /^"?sep=.*/i
/** A row without a letter, a digit or an undecoded byte is blank, or a rule such as "-----". */
const CONTENT_CHARACTER = /[\p{L}\p{N}\ufffd]/u

interface ParsedRows {
  rows: RosterRow[]
  unclosedQuoteLine?: number
}

function isWorkbook(bytes: Uint8Array): boolean {
  return WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  )
}

/** Excel can pad a file with a million rows of bare delimiters, which are slow to parse. */
function trimTrailingBlankRows(text: string): string {
  const padding = new Set([...DELIMITERS, '\n'])
  let contentEnd = text.length
  while (padding.has(text.charAt(contentEnd - 1))) contentEnd -= 1
  const lineEnd = text.indexOf('\n', contentEnd)
  return lineEnd === -1 ? text : text.slice(0, lineEnd + 1)
}

/** A stray quote is harmless within one line. Across lines, it has merged the rows after it. */
function hasUnclosedQuote({ data, errors }: Papa.ParseStepResult<string[]>): boolean {
  if (errors.length === 0) return false
  return (
    errors.some(({ code }) => code === 'MissingQuotes') || data.some((cell) => cell.includes('\n'))
  )
}

/** Parses up to `maxRowCount` non-blank rows. `text` must have LF line endings. */
function parseRows(text: string, delimiter: string, maxRowCount: number): ParsedRows {
  const parsed: ParsedRows = { rows: [] }
  let line = 1
  let offset = 0
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, so it cannot stop early.
    fastMode: false,
    step: (result, parser) => {
      const rowText = text.slice(offset, result.meta.cursor)
      if (CONTENT_CHARACTER.test(rowText)) {
        parsed.rows.push({ line, cells: result.data.slice(0, MAX_COLUMN_COUNT) })
      }
      if (hasUnclosedQuote(result)) parsed.unclosedQuoteLine ??= line
      if (parsed.rows.length === maxRowCount) parser.abort()
      line += rowText.split('\n').length - 1
      offset = result.meta.cursor
    },
  })
  return parsed
}

/**
 * Returns the delimiter that yields the widest roster header. Title rows and "Last, First" names
 * mislead the parser's own guess, so that decides only for a file without a header.
 */
function findDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH)
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { rows } = parseRows(sample, delimiter, HEADER_SEARCH_ROW_COUNT)
    const header = getHeader(rows, findHeaderIndex(rows))
    return header ? { delimiter, columnCount: header.cells.length } : []
  })
  const widest = maxBy(candidates, ({ columnCount }) => columnCount)
  return (
    widest?.delimiter ?? Papa.parse(sample, { preview: 1, skipEmptyLines: true }).meta.delimiter
  )
}

function findTableProblem(table: RosterTable): FileProblem | undefined {
  const headerIndex = findHeaderIndex(table)
  const dataRowCount = headerIndex === undefined ? table.length : table.length - headerIndex - 1
  if (dataRowCount === 0) return { code: 'empty' }
  if (dataRowCount > MAX_ROSTER_ROW_COUNT) {
    return { code: 'tooManyRows', maxRowCount: MAX_ROSTER_ROW_COUNT }
  }
  const header = table[headerIndex ?? 0]
  return header?.cells.some(hasUndecodedBytes)
    ? { code: 'unreadableText', line: header.line }
    : undefined
}

export function parseRosterTable(
  bytes: Uint8Array,
): { table: RosterTable } | { problem: FileProblem } {
  if (isWorkbook(bytes)) return { problem: { code: 'workbook' } }
  if (bytes.length > MAX_ROSTER_BYTE_COUNT) {
    return { problem: { code: 'tooLarge', maxByteCount: MAX_ROSTER_BYTE_COUNT } }
  }

  const text = legacyHookDecode(bytes, 'utf-8')
    .replace(/\r\n?/g, '\n')
    .replace(EXCEL_SEPARATOR_LINE, '')
  if (DOCUMENT_START.test(text) || text.includes('\0')) return { problem: { code: 'notCsv' } }

  const maxRowCount = HEADER_SEARCH_ROW_COUNT + MAX_ROSTER_ROW_COUNT + 1
  const { rows, unclosedQuoteLine } = parseRows(
    trimTrailingBlankRows(text),
    findDelimiter(text),
    maxRowCount,
  )
  if (unclosedQuoteLine !== undefined) {
    return { problem: { code: 'unclosedQuote', line: unclosedQuoteLine } }
  }
  const problem = findTableProblem(rows)
  return problem ? { problem } : { table: rows }
}
