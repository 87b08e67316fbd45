import { FAULT_NOUNS, REVERSIBLE_FAULTS } from '../../../data/structuring/criticismCues'
import {
  CONJUNCTIONS,
  PREPOSITIONS,
  SUBORDINATORS,
  TOPIC_PREPOSITIONS,
} from '../../../data/structuring/functionWords'
import { LIGHT_VERBS } from '../../../data/structuring/verbs'
import type { Cue, TaggedToken, TaggedTokens } from '../text/tagCues'
import { isFormIn, isWordIn, isWordInAny } from '../text/tokenize'
import {
  isAdverb,
  isAuxiliary,
  isContentWord,
  isFiniteVerb,
  isPredicative,
  isVerb,
} from '../parsing/wordClasses'

type CueOverrides = Partial<Record<Cue, Cue>>

/** How a cue changes the meaning of the cues after it in the clause. */
const OVERRIDES_BY_CUE: Partial<Record<Cue, CueOverrides>> = {
  exclusion: { praise: 'criticism', mildPraise: 'criticism' },
  prediction: { praise: 'advice', mildPraise: 'advice' },
  negator: {},
}
const REVERSING_CUES: readonly Cue[] = ['negator', 'exclusion', 'resolver']
const OVERRIDES_AFTER_REVERSAL: CueOverrides = {
  criticism: 'neutral',
  mildCriticism: 'neutral',
  need: 'neutral',
}
/** The most tokens between a negator and the criticism that it reverses. */
const MAX_NEGATION_GAP = 4
const MAX_TOPIC_DISTANCE = 2

/** The cue that starts at each token, after negation and position are taken into account. */
export function resolveCues(tokens: TaggedTokens): (Cue | undefined)[] {
  let overrides: CueOverrides = {}
  let hasPraise = false
  return tokens.map(({ isCueContinuation }, index) => {
    const cue = isCueContinuation ? undefined : resolveByPosition(tokens, index)
    if (!cue) return undefined
    if (hasPraise && cue === 'criticism' && isTopic(tokens, index)) return undefined
    hasPraise ||= cue === 'praise'
    if (REVERSING_CUES.includes(cue) && precedesFault(tokens, index)) {
      overrides = OVERRIDES_AFTER_REVERSAL
      return 'praise'
    }
    overrides = OVERRIDES_BY_CUE[cue] ?? overrides
    return overrides[cue] ?? cue
  })
}

function resolveByPosition(tokens: TaggedTokens, index: number): Cue | undefined {
  const token = tokens[index]
  const next = tokens[index + 1]
  // "Too" is criticism only before the word that it modifies: "too fast", but "neat too".
  if (token?.word === 'too' && (token.hasPause || !isGradable(next))) return undefined
  if (!isPredicative(tokens, index) || isAdverb(token)) return token?.cue
  if (token?.cue === 'mildPraise') return 'praise'
  return token?.cue === 'mildCriticism' ? 'criticism' : token?.cue
}

/** Whether the word at `index` names what the work is about: "great essay on crop failure". */
function isTopic(tokens: TaggedTokens, index: number): boolean {
  const preceding = tokens.slice(Math.max(0, index - MAX_TOPIC_DISTANCE), index)
  return (
    preceding.some((token) => isWordIn(token, TOPIC_PREPOSITIONS) && !token.cue) &&
    !preceding.some((token) => token.hasPause || isAuxiliary(token)) &&
    !isFiniteVerb(tokens, index)
  )
}

function isGradable(token: TaggedToken | undefined): boolean {
  return isContentWord(token) || isAdverb(token) || token?.word === 'many' || token?.word === 'few'
}

/** True for "not make a single mistake". False for "not check for mistakes". */
function precedesFault(tokens: TaggedTokens, start: number): boolean {
  let hasModifier = false
  for (let index = start + 1; index <= start + 1 + MAX_NEGATION_GAP; index++) {
    const token = tokens[index]
    if (!token || tokens[index - 1]?.hasPause) return false
    if (token.isCueContinuation) continue
    if (isFormIn(token, FAULT_NOUNS)) return token.cue !== 'neutral'
    if (isReversible(token)) return !hasModifier
    if (isFormIn(token, LIGHT_VERBS) || isAdverb(token)) continue
    if (blocksNegation(token)) return false
    hasModifier ||= isContentWord(token)
  }
  return false
}

function isReversible(token: TaggedToken): boolean {
  return token.cue === 'criticism' || token.cue === 'need' || isFormIn(token, REVERSIBLE_FAULTS)
}

function blocksNegation(token: TaggedToken): boolean {
  return (
    token.cue !== undefined ||
    isWordInAny(token, CONJUNCTIONS, PREPOSITIONS, SUBORDINATORS) ||
    (isVerb(token) && token.word !== 'spelling')
  )
}
