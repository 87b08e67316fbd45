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
import { isAdverb, isAuxiliary, isContentWord, isFiniteVerb, isVerb } from '../parsing/wordClasses'
import { resolveByPosition } from './resolveByPosition'

type CueOverrides = Partial<Record<Cue, Cue>>

/** How a cue changes the meaning of the cues after it in the clause. */
const OVERRIDES_BY_CUE: Partial<Record<Cue, CueOverrides>> = {
  exclusion: { praise: 'criticism', mildPraise: 'criticism' },
  prediction: { praise: 'advice', mildPraise: 'advice' },
  negator: {},
}
const REVERSING_CUES: readonly Cue[] = ['negator', 'exclusion', 'resolver']
const TOPIC_CUES: readonly Cue[] = ['criticism', 'growthAreasMention']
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
    if (hasPraise && TOPIC_CUES.includes(cue) && isTopic(tokens, index)) return undefined
    hasPraise ||= cue === 'praise'
    if (REVERSING_CUES.includes(cue) && precedesFault(tokens, index)) {
      overrides = OVERRIDES_AFTER_REVERSAL
      return 'praise'
    }
    overrides = OVERRIDES_BY_CUE[cue] ?? overrides
    return overrides[cue] ?? cue
  })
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
