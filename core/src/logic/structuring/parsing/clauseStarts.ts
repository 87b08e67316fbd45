import { PURPOSE_VERBS } from '../../../data/structuring/adviceCues'
import {
  FRAGMENT_OPENERS,
  INTRODUCTIONS,
  SUGGESTION_OPENERS,
} from '../../../data/structuring/clauseOpeners'
import {
  AMBIGUOUS_PRONOUNS,
  CONJUNCTIONS,
  CONTRAST_WORDS,
  DEGREE_ADVERBS,
  DETERMINERS,
  OBJECT_OPENERS,
  OBJECT_PRONOUNS,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from '../../../data/structuring/functionWords'
import {
  ACTION_VERBS,
  AMBIGUOUS_VERBS,
  NOUN_LIKE_ACTION_VERBS,
} from '../../../data/structuring/verbs'
import { createPhraseMatcher } from '../text/createPhraseMatcher'
import { isJudgement, type TaggedTokens } from '../text/tagCues'
import { isWordIn, isWordInAny } from '../text/tokenize'
import {
  isAuxiliary,
  isContentWord,
  isFiniteVerb,
  isPronounWithVerb,
  isVerb,
  skipAdverbs,
} from './wordClasses'

const MAX_SUBJECT_LENGTH = 6
const MAX_INTRODUCTION_COUNT = 4
const ADVICE_WINDOW_LENGTH = 3
const VERB_SUFFIX = /.{3}(?:[lnt]ise|orise|ify)$/

export const matchIntroduction = createPhraseMatcher(INTRODUCTIONS)
const matchSuggestionOpener = createPhraseMatcher({ suggestion: SUGGESTION_OPENERS })

/** The index after any joining words and introductory phrases: "and next time, please". */
export function skipIntroductions(tokens: TaggedTokens, start: number): number {
  let index = start
  for (let count = 0; count < MAX_INTRODUCTION_COUNT; count++) {
    const tokenCount = isWordInAny(tokens[index], CONJUNCTIONS, CONTRAST_WORDS)
      ? 1
      : matchIntroduction(tokens, index)?.tokenCount
    if (!tokenCount) break
    index += tokenCount
  }
  return index
}

/** Whether a subject and its verb start at `index`. */
export function startsStatement(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  if (isWordIn(token, SUBJECT_PRONOUNS) || isPronounWithVerb(token)) return true
  if (isWordIn(token, DETERMINERS) || isContentWord(token)) {
    return findVerbAfterSubject(tokens, index) !== undefined
  }
  return isWordIn(token, AMBIGUOUS_PRONOUNS) && isFiniteVerb(tokens, skipAdverbs(tokens, index, 1))
}

/** The index of the finite verb that follows a noun phrase at `start`. */
export function findVerbAfterSubject(tokens: TaggedTokens, start: number): number | undefined {
  for (let index = start + 1; index <= start + MAX_SUBJECT_LENGTH; index++) {
    const token = tokens[index]
    const previous = tokens[index - 1]
    const startsOtherNounPhrase =
      isWordInAny(token, DETERMINERS, AMBIGUOUS_PRONOUNS) &&
      !isWordInAny(previous, PREPOSITIONS, CONJUNCTIONS, DETERMINERS)
    const startsOtherClause =
      isWordInAny(token, SUBJECT_PRONOUNS, SUBORDINATORS, CONTRAST_WORDS) ||
      isPronounWithVerb(token)
    if (previous?.hasPause || startsOtherNounPhrase || startsOtherClause) return undefined
    if (isFiniteVerb(tokens, index)) return isWordIn(previous, CONJUNCTIONS) ? undefined : index
  }
  return undefined
}

/** Whether a phrase such as "try", "let's" or "how about" starts at `index`, uninflected. */
export function startsSuggestion(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  if (!matchSuggestionOpener(tokens, index)) return false
  const isInflectedVerb = isVerb(token) && !isWordIn(token, ACTION_VERBS) && token?.word !== "let's"
  return !isInflectedVerb
}

/** Whether the purpose of some advice starts at `index`: "to improve", "to reach the top band". */
export function startsPurpose(tokens: TaggedTokens, index: number): boolean {
  return tokens[index]?.word === 'to' && isWordIn(tokens[index + 1], PURPOSE_VERBS)
}

/** Whether an imperative or a suggestion starts at `index`, given that a clause starts there. */
export function startsInstruction(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  const next = tokens[index + 1]
  if (!token || token.cue === 'praise') return false
  if (startsSuggestion(tokens, index)) return true
  if (token.word === 'to') return startsPurpose(tokens, index)
  if (next?.word === 'of' || isAuxiliary(next)) return false
  if (token.word === 'have') return isWordInAny(next, DETERMINERS, OBJECT_PRONOUNS)

  const isSubject = findVerbAfterSubject(tokens, index) !== undefined
  if (isWordIn(token, ACTION_VERBS)) return !isSubject || !isWordIn(token, NOUN_LIKE_ACTION_VERBS)
  if (!next || token.hasPause || isSubject) return false
  if (!isWordIn(token, AMBIGUOUS_VERBS)) return isUnlistedImperative(tokens, index)
  // A judged noun, as in "answer wrong" or "correct method", is not an instruction.
  const isJudged = isJudgement(next) || [token.cue, next.cue].includes('mildPraise')
  return !isContentWord(next) || !isJudged
}

/** An uninflected, unknown word is a verb by its suffix or before an object: "varnish the lid". */
function isUnlistedImperative(tokens: TaggedTokens, index: number): boolean {
  const token = tokens[index]
  if (!token || token.cue || !isContentWord(token) || token.forms.length > 1) return false
  if (VERB_SUFFIX.test(token.word)) return true
  return isWordIn(tokens[index + 1], OBJECT_OPENERS) && !startsStatement(tokens, index + 1)
}

/** Whether a judgement without a verb starts at `start`: "really lovely colours". */
export function startsFragment(tokens: TaggedTokens, start: number): boolean {
  const index = isWordIn(tokens[start], DEGREE_ADVERBS) ? start + 1 : start
  const next = tokens[index + 1]
  if (tokens[index]?.word === 'well') return next?.word === 'done'
  if (tokens[index]?.word === 'little') return index > start
  return (
    isWordIn(tokens[index], FRAGMENT_OPENERS) &&
    (isContentWord(next) || ['much', 'many', 'so', 'enough', 'very'].includes(next?.word ?? ''))
  )
}

/** Whether an instruction, or a statement such as "she should", follows any introductions. */
export function startsAdvice(tokens: TaggedTokens, start: number): boolean {
  const index = skipIntroductions(tokens, start)
  if (startsSuggestion(tokens, start) || startsInstruction(tokens, index)) return true

  const opening = tokens.slice(index, index + ADVICE_WINDOW_LENGTH)
  return (
    startsStatement(tokens, index) &&
    opening.some(({ cue }) => cue === 'advice' || cue === 'need' || cue === 'nextStepsMention')
  )
}
