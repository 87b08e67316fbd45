import {
  CLAUSE_TAKING_WORDS,
  CONJUNCTIONS,
  DEGREE_ADVERBS,
  DETERMINERS,
  FINAL_ADVERBS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
  STANDALONE_DETERMINERS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../../data/structuring/functionWords'
import { ACTION_VERBS, AMBIGUOUS_VERBS, DESCRIPTIVE_VERBS } from '../../data/structuring/verbs'
import {
  findVerbAfterSubject,
  matchIntroduction,
  skipIntroductions,
  startsAdvice,
  startsInstruction,
  startsStatement,
  startsSuggestion,
} from './clauseStarts'
import type { TaggedToken } from './tagCues'
import { isFormIn, isWordIn } from './tokenize'
import {
  hasSuffix,
  isAuxiliary,
  isContentWord,
  isFiniteVerb,
  isPredicative,
  skipAdverbs,
} from './wordClasses'

type Tokens = readonly TaggedToken[]

/** Whether a clause starts at `index` with no punctuation or conjunction to mark it. */
export function startsRunOnClause(tokens: Tokens, index: number): boolean {
  if (!canEndClause(tokens, index - 1)) return false

  const introduction = matchIntroduction(tokens, index)
  if (introduction?.label === 'advice') return startsAdvice(tokens, index)
  if (introduction) return startsStatement(tokens, skipIntroductions(tokens, index))
  return (
    startsRunOnInstruction(tokens, index) ||
    startsRunOnStatement(tokens, index) ||
    startsRunOnPredicate(tokens, index)
  )
}

/** False for a word that needs a complement, such as "the", "with", "is" or "think". */
export function canEndClause(tokens: Tokens, index: number): boolean {
  const token = tokens[index]
  const lastNonAdverb = tokens[skipAdverbs(tokens, index + 1, -1)]
  if (isAuxiliary(lastNonAdverb) || isWordIn(lastNonAdverb, SUBJECT_PRONOUNS, CONJUNCTIONS)) {
    return false
  }
  if (lastNonAdverb?.word === 'to' || token?.word === 'not') return false
  if (isWordIn(token, PARTICLES, FINAL_ADVERBS, STANDALONE_DETERMINERS)) return true
  return (
    !isWordIn(token, DETERMINERS, PREPOSITIONS, SUBORDINATORS, DEGREE_ADVERBS) &&
    !isFormIn(token, CLAUSE_TAKING_WORDS) &&
    token?.word !== "let's"
  )
}

function startsRunOnInstruction(tokens: Tokens, index: number): boolean {
  const token = tokens[index]
  const next = tokens[index + 1]
  if (!next || followsPossibleSubject(tokens, index)) return false
  if (followsAttributiveCue(tokens, index)) return false
  if (startsSuggestion(tokens, index)) return true
  if (isWordIn(token, ACTION_VERBS)) return startsInstruction(tokens, index)
  return (
    isWordIn(token, AMBIGUOUS_VERBS) &&
    (isWordIn(next, DETERMINERS, OBJECT_PRONOUNS) || isClearEnding(tokens, index - 1)) &&
    startsInstruction(tokens, index) &&
    !startsStatement(tokens, index + 1)
  )
}

function startsRunOnStatement(tokens: Tokens, index: number): boolean {
  const token = tokens[index]
  if (!startsStatement(tokens, index)) return false
  if (isWordIn(token, SUBJECT_PRONOUNS) || isAuxiliary(token)) return true
  if (takesObject(tokens, index - 1) && token?.word !== 'you') return false
  if (!isContentWord(token)) return true

  // Without a determiner, the subject's first word is known only after a clear ending.
  const verbIndex = findVerbAfterSubject(tokens, index) ?? index
  const verb = tokens[verbIndex]
  if (isClearEnding(tokens, index - 1)) return !isWordIn(verb, ACTION_VERBS) || isAuxiliary(verb)
  return (
    verbIndex === skipAdverbs(tokens, index, 1) &&
    (isAuxiliary(verb) || verb?.cue === 'need') &&
    !startsInstruction(tokens, verbIndex) &&
    isContentWord(tokens[index - 1]) &&
    !followsAttributiveCue(tokens, index)
  )
}

/** Report style omits the subject: "reads well needs to slow down". */
function startsRunOnPredicate(tokens: Tokens, index: number): boolean {
  const token = tokens[index]
  return (
    (token?.cue === 'need' || token?.cue === 'criticism') &&
    hasSuffix(token, 's') &&
    isFormIn(token, DESCRIPTIVE_VERBS) &&
    isWordIn(tokens[index + 1], PREPOSITIONS) &&
    !followsPossibleSubject(tokens, index)
  )
}

/** A verb after one of these pronouns belongs to it: "you always check", "help him check". */
function followsPossibleSubject(tokens: Tokens, index: number): boolean {
  const word = tokens[skipAdverbs(tokens, index, -1)]?.word ?? ''
  return ['you', 'him', 'her', 'me', 'us'].includes(word)
}

/** The word after an adjective is its noun: "a good start". */
function followsAttributiveCue(tokens: Tokens, index: number): boolean {
  const cue = tokens[index - 1]?.cue
  const isPraise = cue === 'praise' || cue === 'mildPraise'
  return isPraise && !tokens[index - 1]?.isCueContinuation && !isClearEnding(tokens, index - 1)
}

function takesObject(tokens: Tokens, index: number): boolean {
  const isInfinitive = tokens[index - 1]?.word === 'to' && !tokens[index - 1]?.isCueContinuation
  return isInfinitive || tokens[index]?.word === 'in' || isWordIn(tokens[index], DETERMINERS)
}

/** Whether the word at `index` is unlikely to be followed by a noun of the same clause. */
function isClearEnding(tokens: Tokens, index: number): boolean {
  const token = tokens[index]
  return (
    isWordIn(token, FINAL_ADVERBS, OBJECT_PRONOUNS) ||
    hasSuffix(token, 'ly') ||
    (isPredicative(tokens, index) && isContentWord(token) && !hasSuffix(token, 'ing'))
  )
}
