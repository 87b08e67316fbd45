import { orderBy } from 'es-toolkit'
import type { Phrase } from '../domain/phrase'
import type { SectionKey } from '../domain/sections'

export function formatPhrase(phrase: Phrase, firstName: string): string {
  return phrase.segments.join(firstName)
}

/** Most used first. Ties go to phrases kept from `section`, then to the newest. */
export function rankPhrases(phrases: readonly Phrase[], section: SectionKey): Phrase[] {
  return orderBy(
    phrases,
    ['useCount', (phrase) => phrase.section === section, 'createdAt'],
    ['desc'],
  )
}
