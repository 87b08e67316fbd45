import { once } from 'es-toolkit'
import { isFormIn, type Token } from './tokenize'

export interface PhraseMatch<Label> {
  label: Label
  tokenCount: number
}

type PhraseMatcher<Label> = (
  tokens: readonly Token[],
  index: number,
) => PhraseMatch<Label> | undefined

interface Pattern<Label> {
  label: Label
  phrase: string
  /** The accepted words at each position. Parsed on first use, which most phrases never reach. */
  positions: ReadonlySet<string>[] | undefined
}

/**
 * Creates a function that finds the longest phrase that starts at a token. Between phrases of equal
 * length, an exact first word beats an inflected one. The index is built on the first call.
 */
export function createPhraseMatcher<Label extends string>(
  phrasesByLabel: Record<Label, Iterable<string>>,
): PhraseMatcher<Label> {
  const getPatternIndex = once(() => indexByFirstWord(phrasesByLabel))

  return (tokens, index) => {
    const patternIndex = getPatternIndex()
    let longest: PhraseMatch<Label> | undefined
    tokens[index]?.forms.forEach((form) => {
      patternIndex.get(form)?.forEach((pattern) => {
        const positions = (pattern.positions ??= parsePositions(pattern.phrase))
        if (positions.length > (longest?.tokenCount ?? 0) && matchesAt(tokens, index, positions)) {
          longest = { label: pattern.label, tokenCount: positions.length }
        }
      })
    })
    return longest
  }
}

function indexByFirstWord<Label extends string>(
  phrasesByLabel: Record<Label, Iterable<string>>,
): Map<string, Pattern<Label>[]> {
  const patternIndex = new Map<string, Pattern<Label>[]>()

  function addPattern(word: string, pattern: Pattern<Label>): void {
    const patterns = patternIndex.get(word)
    if (patterns) patterns.push(pattern)
    else patternIndex.set(word, [pattern])
  }

  for (const label in phrasesByLabel) {
    for (const phrase of phrasesByLabel[label]) {
      const pattern = { label, phrase, positions: undefined }
      const spaceIndex = phrase.indexOf(' ')
      const firstPosition = spaceIndex === -1 ? phrase : phrase.slice(0, spaceIndex)
      if (!firstPosition.includes('|')) addPattern(firstPosition, pattern)
      else for (const word of firstPosition.split('|')) addPattern(word, pattern)
    }
  }
  return patternIndex
}

function parsePositions(phrase: string): ReadonlySet<string>[] {
  return phrase.split(' ').map((words) => new Set(words.split('|')))
}

/** A phrase does not match across a pause. */
function matchesAt(
  tokens: readonly Token[],
  index: number,
  positions: readonly ReadonlySet<string>[],
): boolean {
  return positions.every((words, offset) => {
    const token = tokens[index + offset]
    return isFormIn(token, words) && (offset === positions.length - 1 || !token?.hasPause)
  })
}
