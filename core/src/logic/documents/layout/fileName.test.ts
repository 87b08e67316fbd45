import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { formatFileStem } from './fileName'

describe('formatFileStem', () => {
  it.each([
    ["Zoë O'Neil & 王小明", "Feedback - Zoë O'Neil & 王小明"],
    ['Unit 3/4: "Why?"', 'Feedback - Unit 3 4 Why'],
    ['100% #1', 'Feedback - 100 1'],
    ['???', 'Feedback'],
  ])('formats %s', (subject, expected) => {
    expect(formatFileStem(['Feedback', subject])).toBe(expected)
  })

  it('gives a valid file name for any subject', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (subject) => {
        const fileName = `${formatFileStem(['フィードバックの記録', subject, '2027-01-08'])}.pdf`
        expect(fileName).not.toMatch(/[\\/:*?"<>|\p{Cc}\p{Cs}]/u)
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255)
      }),
    )
  })
})
