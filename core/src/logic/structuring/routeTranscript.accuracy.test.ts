import { describe, expect, it } from 'vitest'
import { removePunctuation, scoreFixture } from '../../../../test/fixtures/dictation/scoreFixture'

describe.each([
  { name: 'notes', fileName: 'development-notes.txt', minAccuracy: 0.97 },
  {
    name: 'unpunctuated notes',
    fileName: 'development-notes.txt',
    transformText: removePunctuation,
    minAccuracy: 0.9,
  },
  { name: 'report comments', fileName: 'development-comments.txt', minAccuracy: 0.96 },
])('development $name', ({ fileName, transformText, minAccuracy }) => {
  const score = scoreFixture(fileName, transformText)

  it(`routes at least ${minAccuracy} of the key phrases correctly`, () => {
    expect(score.accuracy).toBeGreaterThanOrEqual(minAccuracy)
  })

  it('routes under a twentieth of the criticism to strengths', () => {
    expect(score.criticismInStrengthsCount / score.criticismCount).toBeLessThan(0.05)
  })
})
