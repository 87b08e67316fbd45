import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import Papa from 'papaparse'
import { describe, expect, it } from 'vitest'
import { readRoster } from './readRoster'

const readFixture = (fileName) =>
  readFileSync(new URL(`../../../../test/fixtures/rosters/${fileName}`, import.meta.url))
const readText = (text) => readRoster(new TextEncoder().encode(text))

const READABLE_FIXTURES = Object.entries(JSON.parse(readFixture('expected.json'))).filter(
  ([, expected]) => expected.students,
)

describe.each(READABLE_FIXTURES)('readRoster on %s', (fileName, expected) => {
  const { students, errors } = readRoster(readFixture(fileName))

  it('reads exactly the expected students', () => {
    const actual = students.map(({ firstName, lastName, externalId = null }) => ({
      firstName,
      lastName,
      externalId,
    }))
    expect(actual).toHaveLength(expected.students.length)
    for (const {
      externalId = null,
      externalIdAnyOf = [externalId],
      ...name
    } of expected.students) {
      expect(actual).toContainEqual({ ...name, externalId: expect.toBeOneOf(externalIdAnyOf) })
    }
  })

  it('lists the invalid lines', () => {
    const lines = errors.map(({ line }) => line)
    const requiredLines = lines.filter((line) => !expected.optionalLines?.includes(line))
    expect(requiredLines).toEqual(expected.skippedLines)
  })
})

describe('readRoster', () => {
  it.each([
    ['no-header-ambiguous.csv', { code: 'noHeader' }],
    ['workbook-renamed.csv', { code: 'workbook' }],
    ['excel-windows-1252.csv', { code: 'unreadableText', line: 2 }],
  ])('names the problem of %s', (fileName, problem) => {
    expect(readRoster(readFixture(fileName))).toEqual({ problem })
  })

  it('reads the same students for any delimiter, line ending, quoting, column order and title', () => {
    const name = fc.constantFrom(
      'Zoë',
      "O'Neil",
      'de la Cruz',
      'Jo "JJ"',
      'Lee, Jr.',
      '欧阳',
      'سلمى',
    )
    const people = fc.array(fc.record({ firstName: name, lastName: name }), { minLength: 1 })
    const format = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
      columns: fc.shuffledSubarray(['firstName', 'lastName', 'externalId'], { minLength: 3 }),
    })
    const titles = fc.subarray(['Oak School', '', 'Maths, 5B; autumn'])
    fc.assert(
      fc.property(people, format, titles, (names, options, titleLines) => {
        const students = names.map((entry, index) => ({
          ...entry,
          externalId: `00${index}`,
          line: titleLines.length + index + 2,
        }))
        const text = [...titleLines, Papa.unparse(students, options)].join(options.newline)
        expect(readText(text)).toEqual({ students, errors: [] })
      }),
    )
  })

  it('reports a problem for random bytes', () => {
    const byteOrderMark = fc.constantFrom([], [0xef, 0xbb, 0xbf], [0xff, 0xfe], [0xfe, 0xff])
    fc.assert(
      fc.property(byteOrderMark, fc.uint8Array({ size: 'medium' }), (prefix, bytes) => {
        expect(readRoster(Uint8Array.of(...prefix, ...bytes))).toHaveProperty('problem.code')
      }),
      { numRuns: 300 },
    )
  })

  it('returns only trimmed, decoded names of 1 to 40 characters from malformed rows', () => {
    const header = fc.constantFrom('First,Last,ID\n', 'Student name;ID\n')
    const unit = fc.constantFrom(
      'Ann',
      'LEE',
      'de',
      'Jr.',
      'é'.repeat(20),
      '7',
      '\ufffd',
      ...' ,,;"\n\n',
    )
    fc.assert(
      fc.property(header, fc.string({ unit, maxLength: 30, size: 'max' }), (headerLine, body) => {
        const { students = [] } = readText(headerLine + body)
        const names = students.flatMap(({ firstName, lastName }) => [firstName, lastName])
        const isValid = (name) => name === name.trim() && /^[^\ufffd]{1,40}$/.test(name)
        expect(names.filter((name) => !isValid(name))).toEqual([])
      }),
      { numRuns: 300 },
    )
  })
})
