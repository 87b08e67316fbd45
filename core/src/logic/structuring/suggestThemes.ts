import type { Sections } from '../../domain/sections'
import { toComparisonKey } from '../normalizeText'
import { includesTheme } from '../themes'

const MAX_SUGGESTION_COUNT = 5

interface ThemeRequest {
  sections: Sections
  earlierThemes: readonly string[]
  selectedThemes: readonly string[]
}

export function suggestThemes({ sections, earlierThemes, selectedThemes }: ThemeRequest): string[] {
  const text = toComparisonKey(`${sections.growthAreas} ${sections.nextSteps}`)
  return earlierThemes
    .filter((theme) => text.includes(toComparisonKey(theme)))
    .filter((theme) => !includesTheme(selectedThemes, theme))
    .slice(0, MAX_SUGGESTION_COUNT)
}
