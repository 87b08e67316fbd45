import { REFERRING_PRONOUNS } from '../../../data/structuring/clauseOpeners'
import {
  CONTRAST_WORDS,
  DEPENDENT_OPENERS,
  PREPOSITIONS,
} from '../../../data/structuring/functionWords'
import { ACTION_VERBS, AMBIGUOUS_VERBS } from '../../../data/structuring/verbs'
import { canEndClause } from './clauseEndings'
import {
  matchIntroduction,
  skipIntroductions,
  startsAdvice,
  startsFragment,
  startsInstruction,
  startsStatement,
  startsSuggestion,
} from './clauseStarts'
import { startsEvidentClause, startsRunOnClause } from './startsRunOnClause'
import { isJudgement, type TaggedTokens } from '../text/tagCues'
import { isWordIn, isWordInAny } from '../text/tokenize'
import { isContentWord, isFiniteVerb, isVerb, skipAdverbs } from './wordClasses'

/** The number of tokens after a comma in which a judgement makes them a clause. */
const FRAGMENT_WINDOW_LENGTH = 5

/** How a clause is attached to the one before it. */
export type Link =
  'independent' | 'contrast' | 'coordination' | 'continuation' | 'reference' | 'mainClause'

/** What is known of the clause that a boundary would end. */
export interface OpenClause {
  /** It has a finite verb, an imperative or a judgement, so it can stand alone. */
  isComplete: boolean
  /** It has an infinitive or an imperative, which a later base verb can be coordinated with. */
  hasBaseVerb: boolean
  isAdvice: boolean
  /** Its sentence has punctuation, so an unmarked boundary needs more evidence. */
  isPunctuated: boolean
}

/** The link to a clause that starts at `index`, or `undefined` if `clause` continues there. */
export function findBoundary(
  tokens: TaggedTokens,
  index: number,
  clause: OpenClause,
): Link | undefined {
  const token = tokens[index]
  if (!token || token.isCueContinuation || !clause.isComplete) return undefined
  if (isWordIn(token, CONTRAST_WORDS)) {
    return startsContrast(tokens, index, clause) ? 'contrast' : undefined
  }
  if (token.word === 'so') return startsAdvice(tokens, index) ? 'coordination' : undefined
  if (token.word === 'and' || tokens[index - 1]?.hasPause) {
    return startsCoordinatedClause(tokens, index, clause) ? 'coordination' : undefined
  }
  if (clause.isPunctuated) return startsEvidentClause(tokens, index) ? 'continuation' : undefined
  if (startsRunOnClause(tokens, index)) {
    return isWordIn(token, REFERRING_PRONOUNS) ? 'reference' : 'independent'
  }

  if (clause.isAdvice || !canEndClause(tokens, index - 1)) return undefined
  // "Next time" and the like can end advice, but after anything else they begin it.
  if (token.cue === 'advice' && matchIntroduction(tokens, index)) {
    return skipIntroductions(tokens, index) < tokens.length ? 'independent' : undefined
  }

  const isObject =
    isFiniteVerb(tokens, index - 1) || (clause.hasBaseVerb && isVerb(tokens[index - 1]))
  return !isObject && startsFragment(tokens, index) ? 'coordination' : undefined
}

function startsContrast(tokens: TaggedTokens, index: number, clause: OpenClause): boolean {
  const word = tokens[index]?.word
  if (index === tokens.length - 1) return false
  if (tokens[index + 1]?.word === 'also' && !hasJudgementAhead(tokens, index)) return false
  // Without a pause before them, these two usually end a clause: "not there yet", "good though".
  if (word === 'yet' || word === 'though') {
    return tokens[index - 1]?.hasPause === true && !tokens[index]?.hasPause
  }
  return !clause.isAdvice || startsStatement(tokens, skipIntroductions(tokens, index))
}

function startsCoordinatedClause(tokens: TaggedTokens, start: number, clause: OpenClause): boolean {
  const index = skipIntroductions(tokens, start)
  const followsPause = tokens[start - 1]?.hasPause === true
  const hasIntroduction = index > start + (tokens[start]?.word === 'and' ? 1 : 0)
  if (startsInstruction(tokens, index)) {
    const isMarked = hasIntroduction || (followsPause && startsSuggestion(tokens, index))
    // In "needs time and support to finish", "support" is a noun.
    const isNoun =
      isWordIn(tokens[index], AMBIGUOUS_VERBS) && !followsPause && tokens[index + 1]?.word === 'to'
    return isMarked || (!clause.hasBaseVerb && !isNoun)
  }
  // In "you mixed up acids and bases make a table", "bases" is not a subject.
  if (
    !clause.isPunctuated &&
    isContentWord(tokens[index]) &&
    isWordIn(tokens[index + 1], ACTION_VERBS)
  ) {
    return false
  }
  if (startsStatement(tokens, index) || startsAdvice(tokens, start)) return true
  if (clause.isAdvice) return false
  if (followsPause && continuesList(tokens, start, clause)) return false
  if (isFiniteVerb(tokens, skipAdverbs(tokens, index - 1, 1))) return true
  return followsPause && hasJudgementAhead(tokens, index)
}

/** True after the comma in "a quiet, diligent student" and "to write clear, accurate notes". */
function continuesList(tokens: TaggedTokens, index: number, clause: OpenClause): boolean {
  const article = tokens[skipAdverbs(tokens, index - 1, -1)]?.word
  if (tokens[index - 1]?.cue && (article === 'a' || article === 'an')) return true
  if (tokens[index]?.cue !== 'praise' || startsFragment(tokens, index)) return false
  return clause.hasBaseVerb || tokens[index - 1]?.cue === 'praise'
}

function hasJudgementAhead(tokens: TaggedTokens, index: number): boolean {
  if (isWordInAny(tokens[index], DEPENDENT_OPENERS, PREPOSITIONS)) return false
  return tokens.slice(index, index + FRAGMENT_WINDOW_LENGTH).some(isJudgement)
}
