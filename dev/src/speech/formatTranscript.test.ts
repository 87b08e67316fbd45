import { describe, expect, it } from 'vitest'
import { formatTranscript } from './formatTranscript'

describe('formatTranscript', () => {
  it('makes one sentence of each hypothesis', () => {
    expect(formatTranscript(['good work', 'try a plan'])).toBe('Good work. Try a plan.')
  })

  it('returns an empty string if no hypothesis has words', () => {
    expect(formatTranscript(['', ''])).toBe('')
  })

  it('capitalizes the pronoun "I" and its contractions only', () => {
    expect(formatTranscript(["so i think i'm in a taxi"])).toBe("So I think I'm in a taxi.")
  })

  it('adds no second period after a spelled letter', () => {
    expect(formatTranscript(['check part b.'])).toBe('Check part b.')
  })
})
