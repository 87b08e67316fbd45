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
  /** The accepted words at each position. */
  positions: ReadonlySet<string>[]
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
    let longest: PhraseMatch<Label> | undefined
    for (const form of tokens[index]?.forms ?? []) {
      for (const { label, positions } of getPatternIndex().get(form) ?? []) {
        if (positions.length > (longest?.tokenCount ?? 0) && matchesAt(tokens, index, positions)) {
          longest = { label, tokenCount: positions.length }
        }
      }
    }
    return longest
  }
}

function indexByFirstWord<Label extends string>(
  phrasesByLabel: Record<Label, Iterable<string>>,
): Map<string, Pattern<Label>[]> {
  const patternIndex = new Map<string, Pattern<Label>[]>()
  for (const label in phrasesByLabel) {
    for (const phrase of phrasesByLabel[label]) {
      const positions = phrase.split(' ').map((words) => new Set(words.split('|')))
      for (const word of positions[0] ?? []) {
        patternIndex.set(word, [...(patternIndex.get(word) ?? []), { label, positions }])
      }
    }
  }
  return patternIndex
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
