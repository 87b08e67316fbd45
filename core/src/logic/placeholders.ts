import { PLACEHOLDERS } from '../data/placeholders'
import type { Language } from '../domain/language'
import { mapSections, type SectionKey, type Sections } from '../domain/sections'
import type { Tone } from '../domain/tone'

export function getPlaceholder(section: SectionKey, tone: Tone, language: Language): string {
  return PLACEHOLDERS[language][tone][section]
}

/** Replaces each blank section with its placeholder. The result is for display, never stored. */
export function fillPlaceholders(sections: Sections, tone: Tone, language: Language): Sections {
  return mapSections((key) =>
    sections[key].trim() === '' ? getPlaceholder(key, tone, language) : sections[key],
  )
}
