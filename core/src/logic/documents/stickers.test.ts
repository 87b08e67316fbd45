import { describe, expect, it } from 'vitest'
import {
  buildAssignment,
  buildNote,
  buildNotebook,
  buildStudent,
} from '../../../../test/fakes/records'
import { readDocumentTexts } from '../../../../test/support/documentText'
import { LABEL_STOCK_IDS } from '../../data/labelStock'
import { formatShareLink } from '../sharing/link'
import { renderQrCode } from './layout/qrCode'
import { buildStickers } from './stickers'

const VIEWER_URL = 'https://example.test/viewer'

const buildQuizNote = (overrides = {}) =>
  buildNote({ content: { assignmentId: 'assignment-1' }, ...overrides })
const buildQuizStickers = (records = {}, options = {}) =>
  buildStickers(buildNotebook({ assignments: [buildAssignment()], ...records }), {
    assignmentId: 'assignment-1',
    stockId: '5163',
    startIndex: 0,
    ...options,
  })
const readSticker = (note, options = {}) =>
  readDocumentTexts(buildQuizStickers({ notes: [note] }, options), 'cell')[0]

describe('buildStickers', () => {
  it('shows the name, assignment, strength and next step', () => {
    expect(readSticker(buildQuizNote())).toBe(
      'Maya Okafor Fractions quiz Strengths: Reading is strong. Next steps: Next time try a plan.',
    )
  })

  it('shows no feedback from a draft', () => {
    expect(readSticker(buildQuizNote({ status: 'draft' }))).toBe('Maya Okafor Fractions quiz')
  })

  it('leaves out a blank section', () => {
    expect(readSticker(buildQuizNote({ sections: { nextSteps: ' ' } }))).toBe(
      'Maya Okafor Fractions quiz Strengths: Reading is strong.',
    )
  })

  it.each(LABEL_STOCK_IDS)('keeps whole sentences of both long sections on %s', (stockId) => {
    const sections = {
      strengths: 'Reads well. '.repeat(100),
      nextSteps: 'Try a plan. '.repeat(100),
    }

    expect(readSticker(buildQuizNote({ sections }), { stockId })).toMatch(
      /Strengths:( Reads well\.){1,50} Next steps:( Try a plan\.){1,50}$/,
    )
  })

  it('starts at startIndex and continues on the first label of the next sheet', () => {
    const students = ['Baker', 'Young'].map((id) => buildStudent({ id, lastName: id }))
    const stickers = buildQuizStickers({ students }, { startIndex: 9 })
    const expected = ['Maya Baker Fractions quiz', 'Maya Young Fractions quiz']

    expect(readDocumentTexts(stickers, 'cell')).toEqual([...Array(9).fill(''), ...expected])
    expect(readDocumentTexts(stickers, 'page')).toEqual(expected)
  })

  it.each([-1, 0.5, 10])('rejects startIndex %s', (startIndex) => {
    expect(() => buildQuizStickers({}, { startIndex })).toThrow(RangeError)
  })

  it('throws for an empty class', () => {
    expect(() => buildQuizStickers({ students: [] }, { startIndex: 2 })).toThrow(RangeError)
  })

  it('has no QR code without viewerUrl', () => {
    expect(buildQuizStickers().html).not.toContain('class="qr"')
  })

  it("has the QR code of the student's profile with viewerUrl", () => {
    const expected = renderQrCode(formatShareLink(VIEWER_URL, buildStudent().share))

    expect(buildQuizStickers({}, { viewerUrl: VIEWER_URL }).html).toContain(expected.html)
  })
})
