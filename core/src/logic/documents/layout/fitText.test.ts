import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { splitToFit, truncateSentences, truncateWords } from './fitText'
import { measureText } from './measureText'

const FRAGMENTS = [
  'plan',
  'WORK',
  'well-read',
  ' ',
  '. ',
  ', ',
  '\n',
  '分数',
  '。',
  'عمل',
  'ที่',
  '👩🏽‍🔬',
  '🇯🇵',
  'e\u0301',
]
const textArbitrary = fc.string({
  unit: fc.constantFrom(...FRAGMENTS),
  maxLength: 120,
  size: 'max',
})
const boxArbitrary = fc.record({
  widthEm: fc.integer({ min: 10, max: 40 }),
  indentEm: fc.integer({ min: 0, max: 4 }),
  maxLineCount: fc.integer({ min: 1, max: 6 }),
})

describe('truncateWords', () => {
  it('keeps text that fits', () => {
    expect(truncateWords('Fractions quiz', { widthEm: 10, maxLineCount: 1 })).toBe('Fractions quiz')
  })

  it('cuts after a word and drops the comma', () => {
    expect(truncateWords('Neat, accurate, thoughtful work', { widthEm: 10, maxLineCount: 1 })).toBe(
      'Neat, accurate…',
    )
  })

  it('cuts between Chinese characters', () => {
    expect(truncateWords('分数的概念掌握得很扎实', { widthEm: 4, maxLineCount: 2 })).toBe(
      '分数的概念掌握…',
    )
  })

  it('never cuts inside a grapheme', () => {
    const segmenter = new Intl.Segmenter()
    fc.assert(
      fc.property(textArbitrary, boxArbitrary, (text, box) => {
        const line = text.replace(/\s/g, '')
        const boundaries = [
          ...Array.from(segmenter.segment(line), ({ index }) => index),
          line.length,
        ]
        expect(boundaries).toContain(truncateWords(line, box).replace('…', '').length)
      }),
    )
  })
})

describe('truncateSentences', () => {
  const text = 'Reading is strong. The summary covered every main point.'

  it('keeps only whole sentences', () => {
    expect(truncateSentences(text, { widthEm: 18, maxLineCount: 1 })).toBe('Reading is strong.')
  })

  it('cuts the first sentence if it does not fit', () => {
    expect(truncateSentences(text, { widthEm: 7, maxLineCount: 1 })).toBe('Reading is…')
  })

  it('always fits the box', () => {
    fc.assert(
      fc.property(textArbitrary, boxArbitrary, (text, box) => {
        const truncated = truncateSentences(text, box)
        expect(measureText(truncated, box).fittingLength).toBe(truncated.length)
      }),
      { numRuns: 1000 },
    )
  })
})

describe('splitToFit', () => {
  it('splits at a sentence end', () => {
    expect(
      splitToFit('Reading is strong. Writing is improving.', { widthEm: 14, maxLineCount: 1 }),
    ).toEqual(['Reading is strong.', 'Writing is improving.'])
  })

  it('loses only whitespace', () => {
    fc.assert(
      fc.property(textArbitrary, boxArbitrary, (text, box) => {
        expect(splitToFit(text, box).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''))
      }),
    )
  })
})
