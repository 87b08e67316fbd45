import { describe, expect, it } from 'vitest'
import { LANGUAGES } from '../domain/language'
import { SECTION_KEYS } from '../domain/sections'
import { TONES } from '../domain/tone'
import { fillPlaceholders, getPlaceholder } from './placeholders'

describe('getPlaceholder', () => {
  it.each(SECTION_KEYS)('has distinct wording for %s in every tone and language', (section) => {
    const placeholders = LANGUAGES.flatMap((language) =>
      TONES.map((tone) => getPlaceholder(section, tone, language)),
    )

    expect(new Set(placeholders).size).toBe(LANGUAGES.length * TONES.length)
  })
})

describe('fillPlaceholders', () => {
  it('replaces empty and whitespace-only sections and keeps the others', () => {
    const sections = { strengths: ' Clear. ', growthAreas: '', nextSteps: ' \n', closing: 'Bye.' }

    expect(fillPlaceholders(sections, 'formal', 'en')).toEqual({
      strengths: ' Clear. ',
      growthAreas: 'Growth areas are not covered in this note.',
      nextSteps: 'Next steps are not covered in this note.',
      closing: 'Bye.',
    })
  })
})
