import {
  CONTINUATION_OPENERS,
  CONTRAST_OPENERS,
  REFERRING_PRONOUNS,
  SUGGESTION_OPENERS,
} from '../../../data/structuring/clauseOpeners'
import {
  CONCESSION_WORDS,
  CONDITION_OPENERS,
  DEPENDENT_OPENERS,
  PREPOSITIONS,
} from '../../../data/structuring/functionWords'
import { ACTION_VERBS, AMBIGUOUS_VERBS } from '../../../data/structuring/verbs'
import {
  skipIntroductions,
  startsAdvice,
  startsFragment,
  startsInstruction,
  startsStatement,
} from './clauseStarts'
import { createPhraseMatcher } from '../text/createPhraseMatcher'
import { findBoundary, type Link, type OpenClause } from './findBoundary'
import { isJudgement, type TaggedTokens } from '../text/tagCues'
import { isWordIn, isWordInAny } from '../text/tokenize'
import { isAuxiliary, isContentWord, isFiniteVerb, skipAdverbs } from './wordClasses'

/** The longest opening clause, such as "When you slow down,", that is searched for its comma. */
const MAX_DEPENDENT_CLAUSE_LENGTH = 20
const MAX_PUNCTUATED_PHRASE_LENGTH = 24
/** A clause of this many tokens is assumed to have a verb, even if none was recognised. */
const ASSUMED_COMPLETE_LENGTH = 4

export interface Clause {
  tokens: TaggedTokens
  link: Link
  /** Whether punctuation or a heading ended the text before this clause. */
  isSentenceStart: boolean
}

const matchSentenceLink = createPhraseMatcher({
  independent: SUGGESTION_OPENERS,
  contrast: CONTRAST_OPENERS,
  continuation: CONTINUATION_OPENERS,
  reference: REFERRING_PRONOUNS,
})

/** Splits a sentence wherever its section could change. Every token is in exactly one clause. */
export function splitClauses(tokens: TaggedTokens): Clause[] {
  const clauses: Clause[] = []
  const isPunctuated = hasPunctuation(tokens)
  let start = 0
  let link = getSentenceLink(tokens)
  while (start < tokens.length) {
    const next = findNextClause(tokens, start, isPunctuated)
    clauses.push({ tokens: tokens.slice(start, next.start), link, isSentenceStart: start === 0 })
    start = next.start
    link = next.link
  }
  return clauses
}

/** A final stop alone is not enough: some recognisers add one to a whole unpunctuated take. */
function hasPunctuation(tokens: TaggedTokens): boolean {
  const phraseCount = tokens.filter(({ hasPause }) => hasPause).length + 1
  const hasFinalStop = /[.!?]/.test(tokens[tokens.length - 1]?.text ?? '')
  return hasFinalStop && tokens.length / phraseCount <= MAX_PUNCTUATED_PHRASE_LENGTH
}

function getSentenceLink(tokens: TaggedTokens): Link {
  const lastWord = tokens[tokens.length - 1]?.word ?? ''
  if (['though', 'however'].includes(lastWord)) return 'contrast'
  if (['too', 'either', 'especially'].includes(lastWord)) return 'continuation'
  return matchSentenceLink(tokens, 0)?.label ?? 'independent'
}

function findNextClause(
  tokens: TaggedTokens,
  start: number,
  isPunctuated: boolean,
): { start: number; link: Link } {
  const commaEnd = findCommaEnd(tokens, start)
  if (commaEnd && start === 0 && isWordIn(tokens[start], CONCESSION_WORDS)) {
    return { start: commaEnd, link: 'contrast' }
  }

  const opener = tokens[skipIntroductions(tokens, start)]
  const isDependent = isWordIn(opener, DEPENDENT_OPENERS) || opener?.word === 'to'
  const mainStart = isDependent && commaEnd ? commaEnd : start
  const head = skipIntroductions(tokens, mainStart)
  const isInstruction = startsInstruction(tokens, head)
  const clause: OpenClause = {
    isComplete: isInstruction,
    hasBaseVerb: isInstruction,
    isAdvice: startsAdvice(tokens, mainStart),
    isPunctuated,
  }
  const isFragment = !isPunctuated && startsFragment(tokens, head)
  const hasSubject = !isInstruction && !isFragment && startsStatement(tokens, head)

  for (let index = head; index < tokens.length; index++) {
    const token = tokens[index]
    const link = index > head && findBoundary(tokens, index, clause)
    if (link) {
      const isMainClause = link !== 'contrast' && isOpeningPhrase(tokens.slice(head, index))
      return { start: index, link: isMainClause ? 'mainClause' : link }
    }

    clause.isComplete ||=
      isFiniteVerb(tokens, index) ||
      (!hasSubject && (isJudgement(token) || index - head + 1 >= ASSUMED_COMPLETE_LENGTH))
    clause.hasBaseVerb ||= isGovernedBaseVerb(tokens, index)
    clause.isAdvice ||= token?.cue === 'advice'
  }
  return { start: tokens.length, link: 'independent' }
}

/** True for "for your next draft" and "if he slows down", which wait for a main clause. */
function isOpeningPhrase(tokens: TaggedTokens): boolean {
  const [opener, next] = tokens
  if (!isWordInAny(opener, PREPOSITIONS, CONDITION_OPENERS) || tokens.some(isJudgement)) {
    return false
  }

  const verbCount = tokens.filter((_, index) => isFiniteVerb(tokens, index)).length
  const hasOwnVerb = isWordIn(opener, CONDITION_OPENERS) && !isContentWord(next)
  return verbCount <= (hasOwnVerb ? 1 : 0)
}

/** The index after the first pause near `start`, if more text follows it. */
function findCommaEnd(tokens: TaggedTokens, start: number): number | undefined {
  const end = Math.min(start + MAX_DEPENDENT_CLAUSE_LENGTH, tokens.length - 1)
  const offset = tokens.slice(start, end).findIndex(({ hasPause }) => hasPause)
  return offset === -1 ? undefined : start + offset + 1
}

/** Whether the token at `index` is a base verb after "to", "you" or an auxiliary. */
function isGovernedBaseVerb(tokens: TaggedTokens, index: number): boolean {
  const previous = tokens[skipAdverbs(tokens, index, -1)]
  return (
    isWordInAny(tokens[index], ACTION_VERBS, AMBIGUOUS_VERBS) &&
    (['to', 'you', 'they', 'not'].includes(previous?.word ?? '') || isAuxiliary(previous))
  )
}
