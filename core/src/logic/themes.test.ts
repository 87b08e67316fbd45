import { expect, it } from 'vitest'
import { buildNote, buildNotebook } from '../../../test/fakes/records'
import { NOW } from '../../../test/fakes/runtime'
import { setTimeZone } from '../../../test/support/timeZone'
import { mapSections } from '../domain/sections'
import { offerThemes } from './offerThemes'
import { addTheme, listRecurringThemes } from './themes'

const buildTaggedNote = (themes, overrides = {}) => buildNote({ content: { themes }, ...overrides })
const listThemes = (notes, now = NOW) =>
  listRecurringThemes(buildNotebook({ notes }), 'student-1', now)

it('ranks the themes of two or more notes by count', () => {
  const notes = [['spelling', 'fractions'], ['spelling', 'fractions', 'once'], ['fractions']]
  expect(listThemes(notes.map((themes) => buildTaggedNote(themes)))).toEqual([
    { theme: 'fractions', count: 3 },
    { theme: 'spelling', count: 2 },
  ])
})

it('matches tags regardless of case and spacing', () => {
  const notes = [buildTaggedNote(['place value']), buildTaggedNote([' Place  VALUE'])]
  expect(listThemes(notes)).toEqual([{ theme: 'place value', count: 2 }])
})

it('does not count drafts', () => {
  expect(listThemes([buildTaggedNote(['a']), buildTaggedNote(['a'], { status: 'draft' })])).toEqual(
    [],
  )
})

it.each([
  ['UTC', '2027-01-08T12:00Z', '2026-01-08T00:00Z'],
  ['UTC', '2028-02-29T12:00Z', '2027-02-28T00:00Z'],
  // 10 March is in daylight-saving time in 2026, but not in 2027.
  ['America/New_York', '2027-03-10T23:30-05:00', '2026-03-10T00:00-04:00'],
])('in %s at %s, the window opens at %s', (timeZone, now, windowStart) => {
  setTimeZone(timeZone)
  const notes = [1, 0, -1].map((offsetMs) =>
    buildTaggedNote(['fractions'], { createdAt: Date.parse(windowStart) + offsetMs }),
  )
  expect(listThemes(notes, Date.parse(now))).toEqual([{ theme: 'fractions', count: 2 }])
})

it.each([
  [' place   value ', ['fractions', 'place value']],
  ['FRACTIONS', ['fractions']],
  [' ', ['fractions']],
])('adding the tag %j gives %j', (theme, expected) => {
  expect(addTheme(['fractions'], theme)).toEqual(expected)
})

it('offers unselected earlier tags that match the typed text', () => {
  const themes = offerThemes({
    sections: mapSections(() => ''),
    earlierThemes: ['Fractions', 'subtraction', 'spelling'],
    selectedThemes: ['fractions'],
    typedText: 'RACT',
  })
  expect(themes).toEqual(['subtraction'])
})
