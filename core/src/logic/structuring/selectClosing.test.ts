import fc from 'fast-check'
import { expect, it } from 'vitest'
import { CLOSINGS } from '../../data/structuring/closings'
import { TONES } from '../../domain/tone'
import { selectClosing } from './selectClosing'

const requests = fc.record({
  tone: fc.constantFrom(...TONES),
  firstName: fc.string(),
  seed: fc.uuid(),
})

it('selects the same closing for the same note', () => {
  fc.assert(
    fc.property(requests, (request) => {
      expect(selectClosing(request)).toBe(selectClosing({ ...request }))
    }),
  )
})

it('selects a different closing for each tone', () => {
  fc.assert(
    fc.property(requests, (request) => {
      const closings = TONES.map((tone) => selectClosing({ ...request, tone }))
      expect(new Set(closings).size).toBe(TONES.length)
    }),
  )
})

it.each(['Zoë', '$&', '{name}'])('inserts the name %j as plain text', (firstName) => {
  expect(selectClosing({ tone: 'formal', firstName, seed: 'note' })).toContain(firstName)
})

it.each(TONES)('uses every %s closing across a class', (tone) => {
  const closings = Array.from({ length: 30 }, (_, index) =>
    selectClosing({ tone, firstName: 'Sam', seed: `note-${index}` }),
  )
  expect(new Set(closings).size).toBe(CLOSINGS[tone].length)
})

it.each(TONES)('has no gendered word in a %s closing', (tone) => {
  const text = CLOSINGS[tone].map((formatClosing) => formatClosing('Sam')).join(' ')
  expect(text).not.toMatch(/\b(he|she|him|his|her|son|daughter|boy|girl)\b/i)
})
