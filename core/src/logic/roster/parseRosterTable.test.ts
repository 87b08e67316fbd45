import { describe, expect, it } from 'vitest'
import { MAX_ROSTER_BYTE_COUNT, MAX_ROSTER_ROW_COUNT, parseRosterTable } from './parseRosterTable'

const parseText = (text) => parseRosterTable(new TextEncoder().encode(text))
const buildCsv = (rowCount) => `Class list\nFirst,Last\n${'Ann,Lee\n\n'.repeat(rowCount)}`

describe('parseRosterTable', () => {
  it('numbers rows by file line across blank rows, multi-line cells and mixed line endings', () => {
    const { table } = parseText(
      'sep=,\r\nFirst,Last,Note\n\nAnn,Lee,"a\r\nb\nc"\r,,\n---\nBo,Diaz,',
    )
    expect(table.map(({ line }) => line)).toEqual([2, 4, 9])
  })

  it.each([
    ['under a title with commas', 'Maths, 5B, autumn\nName;ID\nLee, Ann;7', ['Lee, Ann', '7']],
    ['with a comma in the header', 'Name, Vorname;ID\nLee, Ann;7', ['Lee, Ann', '7']],
    ['of one column with unquoted commas', 'Student\nLee, Ann', ['Lee, Ann']],
    ['without a header', 'sep=;\nBo;Diaz\nAnn;Lee\n', ['Ann', 'Lee']],
    [
      'with unescaped quotes inside a cell',
      'First,Last\n"Ann "Jo" Mae",Lee\n',
      ['Ann "Jo" Mae', 'Lee'],
    ],
  ])('splits a table %s', (_, text, cells) => {
    expect(parseText(text).table.at(-1).cells).toEqual(cells)
  })

  it('does not count titles, the header or blank rows towards the row limit', () => {
    expect(parseText(buildCsv(MAX_ROSTER_ROW_COUNT)).table).toHaveLength(MAX_ROSTER_ROW_COUNT + 2)
  })

  it.each([
    ['no bytes', '', { code: 'empty' }],
    ['blank rows only', '\ufeff,,\n \n,,\n', { code: 'empty' }],
    ['a header only', 'First name,Last name\n', { code: 'empty' }],
    ['a PDF', '%PDF-1.7\n', { code: 'notCsv' }],
    ['HTML', '<html><table></table></html>', { code: 'notCsv' }],
    ['binary data', 'GIF89a\0\0', { code: 'notCsv' }],
    [
      'a quote that never closes',
      'First,Last\nAnn,Lee\n"Bo,Diaz',
      { code: 'unclosedQuote', line: 3 },
    ],
    [
      'a quote that merges rows',
      'First,Last\n"Ann,Lee\n"Bo",Diaz',
      { code: 'unclosedQuote', line: 2 },
    ],
    ['one row too many', buildCsv(MAX_ROSTER_ROW_COUNT + 1), { code: 'tooManyRows' }],
    ['one byte too many', 'a'.repeat(MAX_ROSTER_BYTE_COUNT + 1), { code: 'tooLarge' }],
  ])('refuses %s', (_, text, problem) => {
    expect(parseText(text)).toMatchObject({ problem })
  })

  it('refuses a binary .xls workbook', () => {
    const bytes = Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1)
    expect(parseRosterTable(bytes)).toEqual({ problem: { code: 'workbook' } })
  })

  it('refuses a header that is not UTF-8', () => {
    const bytes = Buffer.from('Nom;Prénom\nMartin;Paul', 'latin1')
    expect(parseRosterTable(bytes)).toEqual({ problem: { code: 'unreadableText', line: 1 } })
  })
})
