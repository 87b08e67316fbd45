import { uniqBy } from 'es-toolkit'
import type { Sections } from '../domain/sections'
import { toComparisonKey } from './normalizeText'
import { suggestThemes } from './structuring/suggestThemes'
import { includesTheme } from './themes'

const MAX_OFFERED_THEMES = 6

interface ThemeOfferInput {
  sections: Sections
  earlierThemes: readonly string[]
  selectedThemes: readonly string[]
  typedText: string
}

/** Tags suggested by the note's text, then the teacher's earlier tags, narrowed by `typedText`. */
export function offerThemes({ typedText, ...input }: ThemeOfferInput): string[] {
  const typedKey = toComparisonKey(typedText)
  return uniqBy([...suggestThemes(input), ...input.earlierThemes], (theme) =>
    toComparisonKey(theme),
  )
    .filter(
      (theme) =>
        toComparisonKey(theme).includes(typedKey) && !includesTheme(input.selectedThemes, theme),
    )
    .slice(0, MAX_OFFERED_THEMES)
}
