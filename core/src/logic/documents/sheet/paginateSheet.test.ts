import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { SECTION_KEYS } from '../../../domain/sections'
import { paginateSheet } from './paginateSheet'
import { getSheetMetrics } from './sheetStyle'

const METRICS = getSheetMetrics('letter', 'compact')

const buildSheet = (overrides) => ({
  language: 'en',
  title: 'Feedback',
  studentName: 'Maya Okafor',
  fields: [{ label: 'Class', value: '5B Maths' }],
  ...overrides,
})
const buildCard = (text) => ({
  heading: 'January 8, 2027',
  rows: SECTION_KEYS.map((section) => ({ section, text })),
})
const joinCardText = (cards) =>
  cards.flatMap(({ rows }) => rows.map(({ text }) => text.replace(/\s/g, ''))).join('')

describe('paginateSheet', () => {
  it('keeps a short card on one page', () => {
    const cards = Array(12).fill(buildCard('Reading is strong.'))
    const pages = paginateSheet(buildSheet({ cards }), METRICS)

    expect(pages.length).toBeGreaterThan(1)
    expect(pages.flat()).toEqual(cards)
  })

  it('puts no more lines on a page than its height holds', () => {
    const pages = paginateSheet(
      buildSheet({ cards: [buildCard('x\n'.repeat(200).trim())] }),
      METRICS,
    )
    const maxLineCount = Math.max(...pages.map((cards) => joinCardText(cards).length))

    expect(maxLineCount * METRICS.bodyFont.lineHeight).toBeLessThan(METRICS.contentHeight)
  })

  it('keeps the text when the header alone exceeds a page', () => {
    const cards = [buildCard('Reading is strong.')]
    const pages = paginateSheet(buildSheet({ studentName: 'Maya '.repeat(500), cards }), METRICS)

    expect(joinCardText(pages.flat())).toBe(joinCardText(cards))
  })

  it('keeps all text in order', () => {
    const unit = fc.constantFrom(
      'Reading is strong. ',
      'and so ',
      '\n',
      '分数很好。',
      'W'.repeat(90),
    )
    const textArbitrary = fc.string({ unit, maxLength: 200, size: 'max' })
    fc.assert(
      fc.property(fc.array(textArbitrary.map(buildCard), { maxLength: 3 }), (cards) => {
        expect(joinCardText(paginateSheet(buildSheet({ cards }), METRICS).flat())).toBe(
          joinCardText(cards),
        )
      }),
      { numRuns: 30 },
    )
  })
})
