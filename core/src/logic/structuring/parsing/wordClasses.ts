import {
  AMBIGUOUS_PRONOUNS,
  DETERMINERS,
  LINKING_VERBS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  WORDS_AFTER_CONTRACTED_VERB,
} from '../../../data/structuring/functionWords'
import { ACTION_VERBS, AMBIGUOUS_VERBS, DESCRIPTIVE_VERBS } from '../../../data/structuring/verbs'
import type { TaggedTokens } from '../text/tagCues'
import { isFormIn, isWordIn, isWordInAny, type Token } from '../text/tokenize'

/** Bounds each scan over adverbs, so that a long run of them takes linear time. */
const MAX_ADVERB_COUNT = 3

const VERBS = new Set([...ACTION_VERBS, ...AMBIGUOUS_VERBS, ...DESCRIPTIVE_VERBS])

export function isContentWord(token: Token | undefined): boolean {
  return token?.wordClass === 'content'
}

export function isVerb(token: Token | undefined): boolean {
  return isFormIn(token, VERBS)
}

export function isAdverb(token: Token | undefined): boolean {
  return token?.wordClass === 'adverb'
}

/** Includes contractions: "isn't", "you've". */
export function isAuxiliary(token: Token | undefined): boolean {
  return token?.wordClass === 'auxiliary' || isPronounWithVerb(token)
}

export function isPronounWithVerb(token: Token | undefined): boolean {
  return token?.wordClass === 'pronounWithVerb'
}

export function hasSuffix(token: Token | undefined, suffix: string): boolean {
  return token?.word.endsWith(suffix) ?? false
}

/** The index of the nearest token after (`step` 1) or before (-1) `index` that is not an adverb. */
export function skipAdverbs(tokens: readonly Token[], index: number, step: 1 | -1): number {
  let distance = 1
  while (distance <= MAX_ADVERB_COUNT && isAdverb(tokens[index + distance * step])) distance++
  return index + distance * step
}

/** Whether the token at `index` is a verb with a tense, judged by its form and the word before. */
export function isFiniteVerb(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  const previous = tokens[skipAdverbs(tokens, index, -1)]
  if (previous?.word === 'to') return false
  if (isAuxiliary(token) && !isWordIn(token, ACTION_VERBS)) return true
  if (hasSuffix(token, "'s")) return isWordIn(tokens[index + 1], WORDS_AFTER_CONTRACTED_VERB)
  if (hasSuffix(token, 'ing')) return false
  if (isWordIn(previous, SUBJECT_PRONOUNS)) return isContentWord(token) || isVerb(token)
  if (isWordIn(previous, AMBIGUOUS_PRONOUNS) && !isWordIn(previous, DETERMINERS)) {
    return (
      isVerb(token) || hasSuffix(token, 'ed') || (isContentWord(token) && hasSuffix(token, 's'))
    )
  }
  if (isWordInAny(previous, DETERMINERS, PREPOSITIONS) && previous?.word !== 'this') return false
  // "Stops" is a noun in the listed phrase "full stops".
  if (token?.cue === 'neutral' || isFormIn(previous, LINKING_VERBS)) return false
  if (isWordIn(token, PREPOSITIONS) || isAdverb(token)) return false
  if (isWordInAny(token, ACTION_VERBS, DESCRIPTIVE_VERBS)) return hasSuffix(previous, 's')
  const isModifier = hasSuffix(previous, 'ing') && isContentWord(tokens[index + 1])
  if (hasSuffix(token, 'ed')) return !isModifier
  if (isFormIn(token, ACTION_VERBS) || isFormIn(token, DESCRIPTIVE_VERBS)) return true
  return (
    isVerb(token) &&
    hasSuffix(token, 's') &&
    (isAdverb(tokens[index - 1]) || tokens[index + 1]?.word === 'well')
  )
}

/** Whether the token at `index` follows a linking verb, as "flat" does in "sounds very flat". */
export function isPredicative(tokens: readonly Token[], index: number): boolean {
  return isFormIn(tokens[skipAdverbs(tokens, index, -1)], LINKING_VERBS)
}
