import { describe, expect, it } from 'vitest'
import { buildNotebook, buildStudent } from '../../../../test/fakes/records'
import { readDocumentTexts } from '../../../../test/support/documentText'
import { buildReportSheets, formatReportText } from './reportSheets'

const NOTEBOOK = buildNotebook({
  students: [
    buildStudent({ id: 'maya' }),
    buildStudent({ id: 'tom', firstName: 'Tom' }),
    buildStudent({ id: 'ana', firstName: 'Ana', language: 'es' }),
  ],
})
const COMMENTS = [
  { studentId: 'maya', text: 'Reads well.\n' },
  { studentId: 'tom', text: ' ' },
  { studentId: 'ana', text: 'Knows 1 < 2.' },
]

const buildSheets = (comments) =>
  buildReportSheets(NOTEBOOK, {
    comments,
    fromDate: '2026-09-01',
    toDate: '2026-12-18',
    paperSize: 'a4',
  })

describe('buildReportSheets', () => {
  it("has a page in the student's language for each comment that is not blank", () => {
    expect(readDocumentTexts(buildSheets(COMMENTS), 'page')).toEqual([
      expect.stringMatching(/Maya Okafor .* September 1, 2026 – December 18, 2026 Reads well\./),
      expect.stringMatching(/^Comentario del boletín Ana Okafor .* Knows 1 < 2\./),
    ])
  })

  it('names a file of several comments after the class', () => {
    expect(buildSheets(COMMENTS).fileName).toBe('Report comment - 5B Maths.pdf')
  })

  it('names a file of one comment after the student', () => {
    expect(buildSheets([COMMENTS[0]]).fileName).toBe('Report comment - Maya Okafor.pdf')
  })

  it('throws if every comment is blank', () => {
    expect(() => buildSheets([COMMENTS[1]])).toThrow(RangeError)
  })
})

describe('formatReportText', () => {
  it('lists each comment that is not blank under its name', () => {
    expect(formatReportText(NOTEBOOK, COMMENTS)).toBe(
      'Maya Okafor\nReads well.\n\nAna Okafor\nKnows 1 < 2.',
    )
  })
})
