import {
  AMBIGUOUS_PRONOUNS,
  DEFINITE_DETERMINERS,
  DETERMINERS,
  MODAL_VERBS,
  OBJECT_PRONOUNS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
} from '../../../data/structuring/functionWords'
import { ACTION_VERBS, AMBIGUOUS_VERBS, DESCRIPTIVE_VERBS } from '../../../data/structuring/verbs'
import {
  canEndClause,
  endsNounPhrase,
  followsAttributiveCue,
  followsPossibleSubject,
  isClearEnding,
  takesClause,
  takesObject,
} from './clauseEndings'
import {
  findVerbAfterSubject,
  matchIntroduction,
  skipIntroductions,
  startsAdvice,
  startsInstruction,
  startsStatement,
  startsSuggestion,
} from './clauseStarts'
import type { TaggedTokens } from '../text/tagCues'
import { isFormIn, isWordIn } from '../text/tokenize'
import {
  hasSuffix,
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

function startsRunOnInstruction(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  const next = tokens[index + 1]
  if (!next || followsPossibleSubject(tokens, index)) return false
  if (token?.cue === 'criticism' || followsAttributiveCue(tokens, index)) return false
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

  const verbIndex = findVerbAfterSubject(tokens, index) ?? index
  const verb = tokens[verbIndex]
  // In "you forgot the units check them", the noun phrase is an object before an imperative.
  if (!isContentWord(token))
    return !(isWordIn(verb, ACTION_VERBS) && isFiniteVerb(tokens, index - 1))
  // Without a determiner, the subject's first word is known only after a clear ending.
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
  return isWordIn(verb, MODAL_VERBS)
}

/** An adjective takes no object, so "the hem" in "is neat the hem puckers" is a subject. */
function startsDetachedNounPhrase(tokens: TaggedTokens, index: number): boolean {
  const previous = tokens[index - 1]
  const followsAdjective =
    isPredicative(tokens, index - 1) && isContentWord(previous) && !hasSuffix(previous, 'ing')
  return followsAdjective && isWordIn(tokens[index], DEFINITE_DETERMINERS)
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
