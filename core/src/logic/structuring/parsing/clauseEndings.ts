import {
  ADVERBIAL_PARTICLES,
  CLAUSE_TAKING_WORDS,
  CONJUNCTIONS,
  DEGREE_ADVERBS,
  DETERMINERS,
  FINAL_ADVERBS,
  NON_FINAL_WORDS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
  STANDALONE_DETERMINERS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../../../data/structuring/functionWords'
import {
  ACTION_VERBS,
  CAUSATIVE_VERBS,
  NOUN_LIKE_ACTION_VERBS,
} from '../../../data/structuring/verbs'
import type { TaggedTokens } from '../text/tagCues'
import { isFormIn, isWordIn, isWordInAny, type Token } from '../text/tokenize'
import {
  hasSuffix,
  isAdverb,
  isAuxiliary,
  isContentWord,
  isFiniteVerb,
  isPredicative,
  skipAdverbs,
} from './wordClasses'

const NOUN_SUFFIX = /(?:cy|nce|ity|ness|ment|ion|ship|asm)$/

/** False for a word that needs a complement, such as "the", "with", "is" or "think". */
export function canEndClause(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  const lastNonAdverb = tokens[skipAdverbs(tokens, index + 1, -1)]
  if (isAuxiliary(lastNonAdverb) || isWordInAny(lastNonAdverb, SUBJECT_PRONOUNS, CONJUNCTIONS)) {
    return false
  }
  if (isWordIn(lastNonAdverb, NON_FINAL_WORDS)) return false
  if (token?.word === 'too') return !isContentWord(tokens[index + 1])
  // In "spot on" and "coming on", "on" is not a preposition.
  if (token?.isCueContinuation && token.word === 'on') return token.cue === 'praise'
  if (isWordInAny(token, PARTICLES, FINAL_ADVERBS, STANDALONE_DETERMINERS)) return true
  return (
    !isWordInAny(token, DETERMINERS, PREPOSITIONS, SUBORDINATORS, DEGREE_ADVERBS) &&
    !isFormIn(token, CLAUSE_TAKING_WORDS)
  )
}

/** Whether the word at `index` is unlikely to be followed by a noun of the same clause. */
export function isClearEnding(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  return (
    isWordInAny(token, FINAL_ADVERBS, OBJECT_PRONOUNS, ADVERBIAL_PARTICLES) ||
    isAdverb(token) ||
    (isPredicative(tokens, index) && isContentWord(token) && !hasSuffix(token, 'ing'))
  )
}

/** A noun phrase tends to end at a plural, or at its second content word. */
export function endsNounPhrase(tokens: TaggedTokens, index: number): boolean {
  const isSecondWord =
    isContentWord(tokens[index - 1]) && !tokens[index - 1]?.cue && !isFiniteVerb(tokens, index - 1)
  return (hasSuffix(tokens[index], 's') || isSecondWord) && !isFiniteVerb(tokens, index)
}

/** Whether a subject after `token` belongs to the same sentence: "when she", "could he". */
export function takesClause(token: Token | undefined): boolean {
  return (
    isAuxiliary(token) ||
    isWordInAny(token, SUBORDINATORS, CONJUNCTIONS) ||
    isFormIn(token, CLAUSE_TAKING_WORDS)
  )
}

export function takesObject(tokens: TaggedTokens, index: number): boolean {
  const isInfinitive = tokens[index - 1]?.word === 'to' && !tokens[index - 1]?.isCueContinuation
  const isBaseVerb =
    isWordIn(tokens[index], ACTION_VERBS) && !isWordIn(tokens[index], NOUN_LIKE_ACTION_VERBS)
  return (
    isInfinitive ||
    isBaseVerb ||
    tokens[index]?.word === 'in' ||
    isWordIn(tokens[index], DETERMINERS)
  )
}

/** The word after an adjective is its noun: "a good start". */
export function followsAttributiveCue(tokens: TaggedTokens, index: number): boolean {
  const cue = tokens[index - 1]?.cue
  const isPraise = cue === 'praise' || cue === 'mildPraise'
  const isNoun = NOUN_SUFFIX.test(tokens[index - 1]?.word ?? '')
  return (
    isPraise &&
    !isNoun &&
    !tokens[index - 1]?.isCueContinuation &&
    !isClearEnding(tokens, index - 1)
  )
}

/** True for the verb in "you always check", "help him check" and "how your ideas connect". */
export function followsPossibleSubject(tokens: TaggedTokens, index: number): boolean {
  const subjectIndex = skipAdverbs(tokens, index, -1)
  const word = tokens[subjectIndex]?.word
  const hasDeterminer = isWordIn(tokens[subjectIndex - 1], DETERMINERS)
  const governor = tokens[subjectIndex - (hasDeterminer ? 2 : 1)]
  const isPluralSubject = hasSuffix(tokens[subjectIndex], 's') && isWordIn(governor, SUBORDINATORS)
  return (
    word === 'you' ||
    isPluralSubject ||
    isFormIn(tokens[subjectIndex - 1], CAUSATIVE_VERBS) ||
    isWordIn(governor, CAUSATIVE_VERBS)
  )
}
