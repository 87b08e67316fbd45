import {
  AMBIGUOUS_PRONOUNS,
  AUXILIARIES,
  CONJUNCTIONS,
  DEGREE_ADVERBS,
  DETERMINERS,
  FINAL_ADVERBS,
  MEDIAL_ADVERBS,
  NON_ADVERBS_IN_LY,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../../../data/structuring/functionWords'
import { ACTION_VERBS } from '../../../data/structuring/verbs'

/** `content` covers nouns, adjectives and main verbs, which only their context tells apart. */
export type WordClass = 'pronounWithVerb' | 'auxiliary' | 'adverb' | 'function' | 'content'

/** Excludes names such as "Emily". */
const MIN_DERIVED_ADVERB_LENGTH = 6
const PRONOUN_WITH_VERB = /^(?:i|you|he|she|it|we|they|that|there)'/

const FUNCTION_WORDS = new Set([
  ...AMBIGUOUS_PRONOUNS,
  ...CONJUNCTIONS,
  ...DETERMINERS,
  ...FINAL_ADVERBS,
  ...OBJECT_PRONOUNS,
  ...PARTICLES,
  ...PREPOSITIONS,
  ...SUBJECT_PRONOUNS,
  ...SUBORDINATORS,
])

/** Classifies a normalised `word` without its context. */
export function classifyWord(word: string): WordClass {
  if (PRONOUN_WITH_VERB.test(word)) return 'pronounWithVerb'
  if (AUXILIARIES.has(word) || word.endsWith("n't")) return 'auxiliary'
  if (MEDIAL_ADVERBS.has(word) || DEGREE_ADVERBS.has(word) || isDerivedAdverb(word)) return 'adverb'
  return FUNCTION_WORDS.has(word) ? 'function' : 'content'
}

function isDerivedAdverb(word: string): boolean {
  return (
    word.endsWith('ly') &&
    word.length >= MIN_DERIVED_ADVERB_LENGTH &&
    !NON_ADVERBS_IN_LY.has(word) &&
    !ACTION_VERBS.has(word)
  )
}
