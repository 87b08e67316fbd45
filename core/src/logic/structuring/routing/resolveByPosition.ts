import { DIFFICULTY_WORDS } from '../../../data/structuring/criticismCues'
import { DETERMINERS } from '../../../data/structuring/functionWords'
import {
  hasSuffix,
  isAdverb,
  isContentWord,
  isFiniteVerb,
  isPredicative,
} from '../parsing/wordClasses'
import type { Cue, TaggedToken, TaggedTokens } from '../text/tagCues'
import { isWordIn } from '../text/tokenize'

/** The most tokens between a verb and the word that follows its object. */
const MAX_OBJECT_LENGTH = 6

/** The cue of the token at `index`, which the words beside it can strengthen or cancel. */
export function resolveByPosition(tokens: TaggedTokens, index: number): Cue | undefined {
  const token = tokens[index]
  if (!token?.cue) return undefined

  const next = token.hasPause ? undefined : tokens[index + 1]
  // "Too" is criticism only before the word that it modifies: "too fast", but "neat too".
  if (token.word === 'too' && !isGradable(next)) return undefined
  // After a determiner, a reporting verb is a noun or an adjective: "the finished plan".
  const isReportingVerb = token.cue === 'skill' || token.cue === 'faintPraise'
  if (isReportingVerb && isWordIn(tokens[index - 1], DETERMINERS)) return undefined
  if (token.cue === 'need' && isParticipleModifier(tokens, index)) return undefined
  if (token.cue === 'mildCriticism' && isWordIn(token, DIFFICULTY_WORDS)) {
    // "Difficult texts" describes the task. "Finds reading difficult" describes the student.
    if (isContentWord(next) && !hasSuffix(next, 'ing') && !isPredicative(tokens, index)) {
      return undefined
    }
    if (listPrecedingTokens(tokens, index - 1).some(({ forms }) => forms.includes('find'))) {
      return 'criticism'
    }
  }
  if (!isPredicative(tokens, index) || isAdverb(token)) return token.cue
  if (token.cue === 'mildPraise') return 'praise'
  return token.cue === 'mildCriticism' ? 'criticism' : token.cue
}

function isGradable(token: TaggedToken | undefined): boolean {
  return isContentWord(token) || isAdverb(token) || token?.word === 'many' || token?.word === 'few'
}

/** True for "the required parts" and "has the skills needed". False for "the intro needed more". */
function isParticipleModifier(tokens: TaggedTokens, index: number): boolean {
  const previous = tokens[index - 1]
  if (!hasSuffix(tokens[index], 'ed')) return false
  if (isWordIn(previous, DETERMINERS)) return previous?.word !== 'this'

  const preceding = listPrecedingTokens(tokens, index)
  return (
    isContentWord(previous) &&
    preceding.some((token, offset) => hasSuffix(token, 'ed') || isFiniteVerb(preceding, offset)) &&
    !isGradable(tokens[index + 1])
  )
}

function listPrecedingTokens(tokens: TaggedTokens, index: number): TaggedTokens {
  return tokens.slice(Math.max(0, index - MAX_OBJECT_LENGTH), Math.max(0, index))
}
