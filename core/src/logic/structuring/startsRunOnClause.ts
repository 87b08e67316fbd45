import {
  AMBIGUOUS_PRONOUNS,
  CLAUSE_TAKING_WORDS,
  CONJUNCTIONS,
  DEFINITE_DETERMINERS,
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
import {
  ACTION_VERBS,
  AMBIGUOUS_VERBS,
  CAUSATIVE_VERBS,
  DESCRIPTIVE_VERBS,
} from '../../data/structuring/verbs'
import {
  findVerbAfterSubject,
  matchIntroduction,
  skipIntroductions,
  startsAdvice,
  startsInstruction,
  startsStatement,
  startsSuggestion,
} from './clauseStarts'
import type { TaggedTokens } from './tagCues'
import { isFormIn, isWordIn, type Token } from './tokenize'
import {
  hasSuffix,
  isAdverb,
  isAuxiliary,
  isContentWord,
  isFiniteVerb,
  isPredicative,
  isPronounWithVerb,
  isVerb,
  skipAdverbs,
} from './wordClasses'

const MAX_GERUND_SUBJECT_LENGTH = 9

/** Whether a clause starts at `index` with no punctuation or conjunction to mark it. */
export function startsRunOnClause(tokens: TaggedTokens, index: number): boolean {
  if (index === tokens.length - 1) return false
  if (isWordIn(tokens[index], SUBJECT_PRONOUNS) || isPronounWithVerb(tokens[index])) {
    return !takesClause(tokens[index - 1])
  }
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

/** A run-on clause that is marked by a capital, a personal subject or a cue for advice or need. */
export function startsEvidentClause(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  const isMarked =
    /^[A-Z][a-z]/.test(token?.text ?? '') ||
    ['he', 'she', 'your', 'his', 'her'].includes(token?.word ?? '') ||
    token?.cue === 'advice' ||
    token?.cue === 'need' ||
    startsSuggestion(tokens, index)
  return isMarked && startsRunOnClause(tokens, index)
}

/** False for a word that needs a complement, such as "the", "with", "is" or "think". */
export function canEndClause(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  const lastNonAdverb = tokens[skipAdverbs(tokens, index + 1, -1)]
  if (isAuxiliary(lastNonAdverb) || isWordIn(lastNonAdverb, SUBJECT_PRONOUNS, CONJUNCTIONS)) {
    return false
  }
  if (['to', 'too', 'not', 'be', 'been'].includes(lastNonAdverb?.word ?? '')) return false
  if (token?.isCueContinuation && token.word === 'on') return token.cue === 'praise'
  if (isWordIn(token, PARTICLES, FINAL_ADVERBS, STANDALONE_DETERMINERS)) return true
  return (
    !isWordIn(token, DETERMINERS, PREPOSITIONS, SUBORDINATORS, DEGREE_ADVERBS) &&
    !isFormIn(token, CLAUSE_TAKING_WORDS) &&
    token?.word !== "let's"
  )
}

/** Whether a subject after `token` belongs to the same sentence: "when she", "could he". */
function takesClause(token: Token | undefined): boolean {
  return (
    isAuxiliary(token) ||
    isWordIn(token, SUBORDINATORS, CONJUNCTIONS) ||
    isFormIn(token, CLAUSE_TAKING_WORDS)
  )
}

function startsRunOnInstruction(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  const next = tokens[index + 1]
  if (!next || followsPossibleSubject(tokens, index)) return false
  if (followsAttributiveCue(tokens, index)) return false
  if (startsSuggestion(tokens, index)) return true
  if (isWordIn(token, ACTION_VERBS)) return startsInstruction(tokens, index)

  const hasObject = isWordIn(token, AMBIGUOUS_VERBS)
    ? (isWordIn(next, DETERMINERS, OBJECT_PRONOUNS) && next.word !== 'this') ||
      ['up', 'out', 'down'].includes(next.word)
    : isWordIn(next, OBJECT_PRONOUNS)
  const followsEnding = isClearEnding(tokens, index - 1) || hasSuffix(tokens[index - 1], 's')
  return (
    (hasObject || (followsEnding && isWordIn(next, PREPOSITIONS))) &&
    startsInstruction(tokens, index) &&
    !startsStatement(tokens, index + 1)
  )
}

function startsRunOnStatement(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  if (startsGerundSubject(tokens, index) || startsDetachedNounPhrase(tokens, index)) return true
  if (!startsStatement(tokens, index)) return false
  if (token?.word === 'you' || token?.word === 'there') return true
  if (takesObject(tokens, index - 1) || token?.word === 'that') return false
  if (!isContentWord(token)) return true

  // Without a determiner, the subject's first word is known only after a clear ending.
  const verbIndex = findVerbAfterSubject(tokens, index) ?? index
  const verb = tokens[verbIndex]
  if (isClearEnding(tokens, index - 1)) return !isWordIn(verb, ACTION_VERBS) || isAuxiliary(verb)
  return (
    verbIndex <= skipAdverbs(tokens, index, 1) + (endsNounPhrase(tokens, index - 1) ? 1 : 0) &&
    (isAuxiliary(verb) || verb?.cue === 'need') &&
    !startsInstruction(tokens, verbIndex) &&
    isContentWord(tokens[index - 1]) &&
    !followsAttributiveCue(tokens, index)
  )
}

/** Whether an "-ing" subject leads to a prediction: "using a checklist would help". */
function startsGerundSubject(tokens: TaggedTokens, index: number): boolean {
  if (!hasSuffix(tokens[index], 'ing') || !isVerb(tokens[index])) return false
  const verb = tokens
    .slice(index + 1, index + MAX_GERUND_SUBJECT_LENGTH)
    .find((token) => isAuxiliary(token) || isWordIn(token, SUBJECT_PRONOUNS, AMBIGUOUS_PRONOUNS))
  return ['would', 'will', 'might', 'may', 'could', 'should'].includes(verb?.word ?? '')
}

/** An adjective takes no object, so "the hem" in "is neat the hem puckers" is a subject. */
function startsDetachedNounPhrase(tokens: TaggedTokens, index: number): boolean {
  const previous = tokens[index - 1]
  const followsAdjective =
    isPredicative(tokens, index - 1) && !isVerb(previous) && !hasSuffix(previous, 'ing')
  return followsAdjective && isWordIn(tokens[index], DEFINITE_DETERMINERS)
}

/** A noun phrase tends to end at a plural, or at its second content word. */
function endsNounPhrase(tokens: TaggedTokens, index: number): boolean {
  const isSecondWord =
    isContentWord(tokens[index - 1]) && !tokens[index - 1]?.cue && !isFiniteVerb(tokens, index - 1)
  return (hasSuffix(tokens[index], 's') || isSecondWord) && !isFiniteVerb(tokens, index)
}

/** Report style omits the subject: "reads well needs to slow down". */
function startsRunOnPredicate(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  return (
    (token?.cue === 'need' || token?.cue === 'criticism') &&
    hasSuffix(token, 's') &&
    isFormIn(token, DESCRIPTIVE_VERBS) &&
    isWordIn(tokens[index + 1], PREPOSITIONS) &&
    !followsPossibleSubject(tokens, index)
  )
}

/** True for the verb in "you always check" and in "help him check". */
function followsPossibleSubject(tokens: TaggedTokens, index: number): boolean {
  const subjectIndex = skipAdverbs(tokens, index, -1)
  const word = tokens[subjectIndex]?.word
  return word === 'you' || isFormIn(tokens[subjectIndex - 1], CAUSATIVE_VERBS)
}

/** The word after an adjective is its noun: "a good start". */
function followsAttributiveCue(tokens: TaggedTokens, index: number): boolean {
  const cue = tokens[index - 1]?.cue
  const isPraise = cue === 'praise' || cue === 'mildPraise'
  return isPraise && !tokens[index - 1]?.isCueContinuation && !isClearEnding(tokens, index - 1)
}

function takesObject(tokens: TaggedTokens, index: number): boolean {
  const isInfinitive = tokens[index - 1]?.word === 'to' && !tokens[index - 1]?.isCueContinuation
  return isInfinitive || tokens[index]?.word === 'in' || isWordIn(tokens[index], DETERMINERS)
}

/** Whether the word at `index` is unlikely to be followed by a noun of the same clause. */
function isClearEnding(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  return (
    isWordIn(token, FINAL_ADVERBS, OBJECT_PRONOUNS) ||
    isAdverb(token) ||
    (isPredicative(tokens, index) && isContentWord(token) && !hasSuffix(token, 'ing'))
  )
}
