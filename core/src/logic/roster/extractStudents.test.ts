import { describe, expect, it } from 'vitest'
import { detectLayout } from './detectLayout'
import { extractStudents } from './extractStudents'
import { parseRosterTable } from './parseRosterTable'

const HEADER = 'First name,Last name,ID,Role,Status,Active'

function extractLines(lines, { layout, filter, encoding = 'utf8' } = {}) {
  const { table } = parseRosterTable(Buffer.from(lines.join('\n'), encoding))
  return extractStudents(table, layout ?? detectLayout(table), filter)
}

describe('extractStudents', () => {
  it.each([
    [',Lee,7', { code: 'missingName', field: 'firstName' }],
    ['Ann,,7', { code: 'missingName', field: 'lastName' }],
    [',,7', { code: 'missingName', field: 'fullName' }],
    [`Ann,${'e'.repeat(41)},7`, { code: 'tooLong', field: 'lastName', maxLength: 40 }],
    [`Ann,Lee,${'7'.repeat(256)}`, { code: 'tooLong', field: 'externalId', maxLength: 255 }],
    ['?ucja,Lee,7', { code: 'invalidName', value: '?ucja' }],
    ['InÃªs,Lee,7', { code: 'invalidName', value: 'InÃªs' }],
    ['Ann,#REF!,7', { code: 'invalidName', value: '#REF!' }],
    ['Ann,12,7', { code: 'invalidName', value: '12' }],
    ['Total:,24', { code: 'notStudent', value: 'Total: 24' }],
    ['Ann,Lee,7,Lead Teacher', { code: 'notStudent', value: 'Ann Lee' }],
    ['Ann,Lee,7,student,Withdrawn', { code: 'inactive', value: 'Ann Lee' }],
    ['Ann,Lee,7,student,,FALSE', { code: 'inactive', value: 'Ann Lee' }],
    ['Ann,Lee, Jr.,7,student,active,true', { code: 'extraCells' }],
  ])('skips the row %s', (row, error) => {
    const { students, errors } = extractLines([HEADER, row, 'Bo,Diaz,8', 'Cy,Wu,9'])
    expect(errors).toEqual([{ line: 2, ...error }])
    expect(students).toHaveLength(2)
  })

  it.each([
    ['="00123"', '00123'],
    ['"=""00123"""', '00123'],
    ["'00123", '00123'],
    [' "00123"', '00123'],
    ['1.23457E+11', undefined],
    ['123.0', '123'],
    ['#REF!', undefined],
    ['N/A', undefined],
    ['-', undefined],
  ])('reads the id %s as %s', (cell, externalId) => {
    expect(extractLines([HEADER, `Ann,Lee,${cell}`]).students).toMatchObject([{ externalId }])
  })

  it.each(['Max,Page', 'Von,Page', 'Grand,Lee'])('does not take %s for a label', (row) => {
    expect(extractLines([HEADER, row]).students).toHaveLength(1)
  })

  it('normalizes spacing, invisible characters and Unicode composition', () => {
    const { students } = extractLines([HEADER, '\u200bZoe\u0308\u00a0 Ann ,Lee\x1a'])
    expect(students).toEqual([{ line: 2, firstName: 'Zoë Ann', lastName: 'Lee' }])
  })

  it('ignores the title and header that a report repeats', () => {
    const roster = extractLines(['Oak School', HEADER, 'Ann,Lee', 'Oak School', HEADER, 'Bo,Diaz'])
    expect(roster).toMatchObject({ students: [{ line: 3 }, { line: 6 }], errors: [] })
  })

  it('merges identical rows with one id without an error', () => {
    const roster = extractLines([HEADER, 'Ann,Lee,7', 'Ann,Lee,7'])
    expect(roster).toMatchObject({ students: [{ line: 3 }], errors: [] })
  })

  it('reports the earlier of two names with one id', () => {
    const { errors } = extractLines([HEADER, 'Ann,Lee,7', 'Anne,Lee,7'])
    expect(errors).toEqual([{ line: 2, code: 'duplicateId', externalId: '7', keptLine: 3 }])
  })

  it('applies the filter before it validates and merges rows', () => {
    const lines = ['First,Last,ID,Class', 'Ann,Lee,7,5A', 'Ann,Lee,7,5B', ',Diaz,8,5B']
    const roster = extractLines(lines, { filter: { column: 3, value: '5A' } })
    expect(roster).toMatchObject({ students: [{ line: 2 }], errors: [] })
  })

  it('reads the first row as a student if the layout has no header', () => {
    const layout = { columns: { firstName: 1, lastName: 0 } }
    const { students } = extractLines(['Lee,Ann'], { layout })
    expect(students).toEqual([{ line: 1, firstName: 'Ann', lastName: 'Lee' }])
  })

  it('skips an unrecognized header that the layout names', () => {
    const layout = { headerIndex: 0, columns: { firstName: 1, lastName: 0 } }
    const { students } = extractLines(['Cognome,Nome', 'Lee,Ann'], { layout })
    expect(students).toEqual([{ line: 2, firstName: 'Ann', lastName: 'Lee' }])
  })

  it.each([
    ['noHeader', ['Lee,Ann']],
    ['missingNameColumns', ['First name,Cognome', 'Ann,Lee']],
    ['unknownNameOrder', ['Name,ID', 'Ellery Sutton,7']],
  ])('reports %s instead of guessing', (code, lines) => {
    expect(extractLines(lines)).toEqual({ problem: { code } })
  })

  it('refuses the file if a name is not UTF-8', () => {
    const result = extractLines([HEADER, 'Ann,Lee', 'Inês,Paz'], { encoding: 'latin1' })
    expect(result).toEqual({ problem: { code: 'unreadableText', line: 3 } })
  })

  it('accepts text that is not UTF-8 in an unused column', () => {
    const result = extractLines(['First,Last,Town', 'Ann,Lee,Köln'], { encoding: 'latin1' })
    expect(result.students).toHaveLength(1)
  })
})
