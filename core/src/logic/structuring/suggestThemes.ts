import { memoize, uniqBy } from 'es-toolkit'
import { KEYWORDS_BY_THEME } from '../../data/structuring/themeKeywords'
import type { Sections } from '../../domain/sections'
import { toComparisonKey } from '../normalizeText'
import { createPhraseMatcher } from './text/createPhraseMatcher'
import { isFormIn, type Token, tokenize } from './text/tokenize'

const MAX_SUGGESTION_COUNT = 5
/** Chinese and Japanese do not separate words with spaces. */
const UNSPACED_SCRIPT = /[\u3040-\u30ff\u4e00-\u9fff]/

interface ThemeRequest {
  sections: Sections
  /** The teacher's own tags, most used first. */
  earlierThemes: readonly string[]
  selectedThemes: readonly string[]
}

interface ParsedTheme {
  key: string
  text: string
  tokens: readonly Token[]
}

const matchTheme = createPhraseMatcher(KEYWORDS_BY_THEME)

/** Memoised because every tag is compared on each keystroke. The cache has one entry per tag. */
const parseTheme = memoize((theme: string): ParsedTheme => {
  const text = toComparisonKey(theme)
  const key = text.replace(/z/g, 's').replace(/our\b/g, 'or').replace(/s$/, '')
  return { key, text, tokens: tokenize(text) }
})

/** Tags for the growth areas and next steps: the teacher's earlier tags, then built-in themes. */
export function suggestThemes({ sections, earlierThemes, selectedThemes }: ThemeRequest): string[] {
  const text = toComparisonKey(`${sections.growthAreas} ${sections.nextSteps}`)
  const tokens = tokenize(text)
  const wordForms = new Set(tokens.flatMap(({ forms }) => forms))
  const builtInThemes = tokens.flatMap((_, index) => matchTheme(tokens, index)?.label ?? [])
  const builtInKeys = new Set(builtInThemes.map(toThemeKey))
  const selectedKeys = new Set(selectedThemes.map(toThemeKey))

  const matchingEarlierThemes = earlierThemes.filter(
    (theme) => builtInKeys.has(toThemeKey(theme)) || isMentioned(theme, text, wordForms),
  )
  return uniqBy([...matchingEarlierThemes, ...builtInThemes], toThemeKey)
    .filter((theme) => !selectedKeys.has(toThemeKey(theme)))
    .slice(0, MAX_SUGGESTION_COUNT)
}

function isMentioned(theme: string, noteText: string, wordForms: ReadonlySet<string>): boolean {
  const { text, tokens } = parseTheme(theme)
  if (UNSPACED_SCRIPT.test(text)) return noteText.includes(text)
  return text !== '' && tokens.every((token) => isFormIn(token, wordForms))
}

/** Equal for tags that differ only in case, a plural "s" or British and American spelling. */
function toThemeKey(theme: string): string {
  return parseTheme(theme).key
}
