import {
  AMBIGUOUS_PRONOUNS,
  AUXILIARIES,
  CONJUNCTIONS,
  DEGREE_ADVERBS,
  DETERMINERS,
  FINAL_ADVERBS,
  LINKING_VERBS,
  MEDIAL_ADVERBS,
  NON_ADVERBS_IN_LY,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
  WORDS_AFTER_CONTRACTED_VERB,
} from '../../../data/structuring/functionWords'
import { ACTION_VERBS, AMBIGUOUS_VERBS, DESCRIPTIVE_VERBS } from '../../../data/structuring/verbs'
import { isFormIn, isWordIn, type Token } from '../text/tokenize'

/** Bounds each scan over adverbs, so that a long run of them takes linear time. */
const MAX_ADVERB_COUNT = 3
/** The minimum length excludes names such as "Emily". */
const DERIVED_ADVERB = /.{4}ly$/
const PRONOUN_WITH_VERB = /^(?:i|you|he|she|it|we|they|that|there)'/

const FUNCTION_WORDS = new Set([
  ...AMBIGUOUS_PRONOUNS,
  ...AUXILIARIES,
  ...CONJUNCTIONS,
  ...DEGREE_ADVERBS,
  ...DETERMINERS,
  ...FINAL_ADVERBS,
  ...MEDIAL_ADVERBS,
  ...OBJECT_PRONOUNS,
  ...PARTICLES,
  ...PREPOSITIONS,
  ...SUBJECT_PRONOUNS,
  ...SUBORDINATORS,
])

export function isContentWord(token: Token | undefined): boolean {
  if (!token) return false
  return !isWordIn(token, FUNCTION_WORDS) && !isAuxiliary(token) && !isAdverb(token)
}

export function isVerb(token: Token | undefined): boolean {
  return isFormIn(token, ACTION_VERBS, AMBIGUOUS_VERBS, DESCRIPTIVE_VERBS)
}

export function isAdverb(token: Token | undefined): boolean {
  if (isWordIn(token, MEDIAL_ADVERBS, DEGREE_ADVERBS)) return true
  return DERIVED_ADVERB.test(token?.word ?? '') && !isWordIn(token, NON_ADVERBS_IN_LY, ACTION_VERBS)
}

/** Includes contractions: "isn't", "you've". */
export function isAuxiliary(token: Token | undefined): boolean {
  return isWordIn(token, AUXILIARIES) || hasSuffix(token, "n't") || isPronounWithVerb(token)
}

export function isPronounWithVerb(token: Token | undefined): boolean {
  return PRONOUN_WITH_VERB.test(token?.word ?? '')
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
export function isFiniteVerb(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index]
  const previous = tokens[skipAdverbs(tokens, index, -1)]
  if (previous?.word === 'to') return false
  if (isAuxiliary(token) && !isWordIn(token, ACTION_VERBS)) return true
  if (hasSuffix(token, "'s")) return isWordIn(tokens[index + 1], WORDS_AFTER_CONTRACTED_VERB)
  if (hasSuffix(token, 'ing')) return false
  if (isWordIn(previous, SUBJECT_PRONOUNS)) return isContentWord(token) || isVerb(token)
  if (isWordIn(previous, AMBIGUOUS_PRONOUNS) && !isWordIn(previous, DETERMINERS)) {
    return isVerb(token) || hasSuffix(token, 'ed')
  }
  if (isWordIn(previous, DETERMINERS, PREPOSITIONS) && previous?.word !== 'this') return false
  if (isFormIn(previous, LINKING_VERBS)) return false
  if (isWordIn(token, PREPOSITIONS) || isAdverb(token)) return false
  if (isWordIn(token, ACTION_VERBS, DESCRIPTIVE_VERBS)) return hasSuffix(previous, 's')
  const isModifier = hasSuffix(previous, 'ing') && isContentWord(tokens[index + 1])
  if (hasSuffix(token, 'ed')) return !isModifier
  if (isFormIn(token, ACTION_VERBS, DESCRIPTIVE_VERBS)) return true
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
