import { expect, it } from 'vitest'
import { suggestThemes } from './suggestThemes'

function suggestFor(sections, { earlierThemes = [], selectedThemes = [] } = {}) {
  return suggestThemes({
    sections: { strengths: '', growthAreas: '', nextSteps: '', closing: '', ...sections },
    earlierThemes,
    selectedThemes,
  })
}

it('suggests themes from growth areas and next steps', () => {
  const sections = { growthAreas: 'Commas are missing.', nextSteps: 'Compare the denominators.' }
  expect(suggestFor(sections)).toEqual(['punctuation', 'fractions'])
})

it('ignores strengths and the closing', () => {
  expect(suggestFor({ strengths: 'Great spelling.', closing: 'Enjoy fractions.' })).toEqual([])
})

it('lists an earlier tag first when any form of it is mentioned', () => {
  const sections = { growthAreas: 'Spelling is weak and the simile is forced.' }
  expect(suggestFor(sections, { earlierThemes: ['volcanoes', 'Similes'] })).toEqual([
    'Similes',
    'spelling',
  ])
})

it('prefers the teacher’s spelling of a built-in theme', () => {
  const sections = { nextSteps: 'Use a planner.' }
  expect(suggestFor(sections, { earlierThemes: ['Organization'] })).toEqual(['Organization'])
})

it('does not match a tag inside another word', () => {
  expect(suggestFor({ nextSteps: 'Start sooner.' }, { earlierThemes: ['art'] })).toEqual([])
})

it('matches a tag in a script without spaces', () => {
  expect(suggestFor({ nextSteps: '多练习分数。' }, { earlierThemes: ['分数'] })).toEqual(['分数'])
})

it('omits selected themes', () => {
  expect(suggestFor({ growthAreas: 'Fractions.' }, { selectedThemes: ['Fraction'] })).toEqual([])
})

it('suggests at most five themes', () => {
  const growthAreas = 'Spelling, commas, grammar, fractions, decimals, algebra and homework.'
  expect(suggestFor({ growthAreas })).toHaveLength(5)
})
