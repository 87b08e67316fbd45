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
  /** The accepted words at each position after the first. Parsed on first use. */
  tail: ReadonlySet<string>[] | undefined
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
        const tail = (pattern.tail ??= parseTail(pattern.phrase))
        if (tail.length >= (longest?.tokenCount ?? 0) && matchesTail(tokens, index, tail)) {
          longest = { label: pattern.label, tokenCount: tail.length + 1 }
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
      const pattern = { label, phrase, tail: undefined }
      const spaceIndex = phrase.indexOf(' ')
      const firstPosition = spaceIndex === -1 ? phrase : phrase.slice(0, spaceIndex)
      if (!firstPosition.includes('|')) addPattern(firstPosition, pattern)
      else for (const word of firstPosition.split('|')) addPattern(word, pattern)
    }
  }
  return patternIndex
}

function parseTail(phrase: string): ReadonlySet<string>[] {
  return phrase
    .split(' ')
    .slice(1)
    .map((words) => new Set(words.split('|')))
}

/** Whether `tail` follows the token at `index`. A phrase does not match across a pause. */
function matchesTail(
  tokens: readonly Token[],
  index: number,
  tail: readonly ReadonlySet<string>[],
): boolean {
  return tail.every(
    (words, offset) =>
      !tokens[index + offset]?.hasPause && isFormIn(tokens[index + offset + 1], words),
  )
}
