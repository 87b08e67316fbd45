import {
  ADVERBIAL_PARTICLES,
  AMBIGUOUS_PRONOUNS,
  DEFINITE_DETERMINERS,
  DETERMINERS,
  LINKING_VERBS,
  MODAL_VERBS,
  NOUNS_IN_ING,
  OBJECT_PRONOUNS,
  PREPOSITIONS,
  STANDALONE_DETERMINERS,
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
import { isJudgement, type TaggedTokens } from '../text/tagCues'
import { isFormIn, isWordIn, isWordInAny } from '../text/tokenize'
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
const ADJECTIVE_SUFFIX = /(?:ic|al|ive|ed)$/

/** Whether a clause starts at `index` with no punctuation or conjunction to mark it. */
export function startsRunOnClause(tokens: TaggedTokens, index: number): boolean {
  if (index === tokens.length - 1) return false
  if (isWordIn(tokens[index], SUBJECT_PRONOUNS) || isPronounWithVerb(tokens[index])) {
    return !takesClause(tokens[index - 1])
  }
  if (
    tokens[index + 1]?.cue === 'nextStepsMention' &&
    isWordIn(tokens[index], DEFINITE_DETERMINERS)
  ) {
    return startsStatement(tokens, index)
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

  return (
    hasVerbContext(tokens, index) &&
    startsInstruction(tokens, index) &&
    !startsStatement(tokens, index + 1)
  )
}

/** Whether its neighbours suggest that an ambiguous or unlisted word is a verb. */
function hasVerbContext(tokens: TaggedTokens, index: number): boolean {
  const next = tokens[index + 1]
  if (isWordIn(next, OBJECT_PRONOUNS)) return true

  const hasComplement = isWordInAny(next, DETERMINERS, ADVERBIAL_PARTICLES) && next?.word !== 'this'
  const followsEnding = isClearEnding(tokens, index - 1) || hasSuffix(tokens[index - 1], 's')
  if (followsEnding) return hasComplement || isWordIn(next, PREPOSITIONS)
  return hasComplement && isWordIn(tokens[index], AMBIGUOUS_VERBS)
}

function startsRunOnStatement(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  if (startsGerundSubject(tokens, index) || startsDetachedNounPhrase(tokens, index)) return true
  if (!startsStatement(tokens, index)) return false
  if (token?.word === 'you' || token?.word === 'there') return true
  if (takesObject(tokens, index - 1) || token?.word === 'that') return false
  if (isWordIn(token, AMBIGUOUS_PRONOUNS)) {
    return token?.cue !== 'neutral' && !startsInstruction(tokens, skipAdverbs(tokens, index, 1))
  }

  const verbIndex = findVerbAfterSubject(tokens, index) ?? index
  if (isContentWord(token)) return startsBareSubject(tokens, index, verbIndex)
  // The noun phrase is an object in "you forgot the units check them" and "left the lid unglued".
  const isAmbiguousVerb =
    isWordIn(tokens[verbIndex], ACTION_VERBS) ||
    (hasSuffix(tokens[verbIndex], 'ed') && !isFormIn(tokens[verbIndex], LINKING_VERBS))
  const isObject = isAmbiguousVerb && isFiniteVerb(tokens, index - 1)
  const isBareNumber = verbIndex === index + 1 && isWordIn(token, STANDALONE_DETERMINERS)
  return !isObject && !isBareNumber
}

/** Without a determiner, a subject is taken to be the one or two words before its verb. */
function startsBareSubject(tokens: TaggedTokens, index: number, verbIndex: number): boolean {
  const verb = tokens[verbIndex]
  if (startsInstruction(tokens, verbIndex)) return false
  if (isClearEnding(tokens, index - 1)) return true

  const canBeModifier =
    endsNounPhrase(tokens, index - 1) ||
    startsPluralCompound(tokens, index) ||
    ADJECTIVE_SUFFIX.test(tokens[index]?.word ?? '')
  return (
    verbIndex <= skipAdverbs(tokens, index, 1) + (canBeModifier ? 1 : 0) &&
    (isAuxiliary(verb) || isJudgement(verb) || isFormIn(verb, LINKING_VERBS)) &&
    isContentWord(tokens[index - 1]) &&
    !followsAttributiveCue(tokens, index)
  )
}

/** True for "speech marks" in "on the page speech marks are", where "the page" is complete. */
function startsPluralCompound(tokens: TaggedTokens, index: number): boolean {
  return (
    hasSuffix(tokens[index + 1], 's') &&
    !hasSuffix(tokens[index], 's') &&
    isWordInAny(tokens[index - 2], DETERMINERS, PREPOSITIONS)
  )
}

/** Whether an "-ing" subject starts at `index`: "using notes would help", "sharing the ball is". */
function startsGerundSubject(tokens: TaggedTokens, index: number): boolean {
  if (!hasSuffix(tokens[index], 'ing') || !isVerb(tokens[index])) return false
  const hasObject =
    isWordIn(tokens[index + 1], DEFINITE_DETERMINERS) &&
    !isWordIn(tokens[index], NOUNS_IN_ING) &&
    !followsAttributiveCue(tokens, index) &&
    !isFiniteVerb(tokens, index - 1)
  if (hasObject && startsStatement(tokens, index + 1)) return true

  const verb = tokens
    .slice(index + 1, index + MAX_GERUND_SUBJECT_LENGTH)
    .find((token) => isAuxiliary(token) || isWordInAny(token, SUBJECT_PRONOUNS, AMBIGUOUS_PRONOUNS))
  return isWordIn(verb, MODAL_VERBS)
}

/** An adjective takes no object, so "the hem" in "is neat the hem puckers" is a subject. */
function startsDetachedNounPhrase(tokens: TaggedTokens, index: number): boolean {
  const previous = tokens[index - 1]
  const followsAdjective =
    isPredicative(tokens, index - 1) &&
    isContentWord(previous) &&
    !hasSuffix(previous, 'ing') &&
    (!isVerb(previous) || hasSuffix(previous, 'ed'))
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
