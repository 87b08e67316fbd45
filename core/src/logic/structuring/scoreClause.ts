import { REVERSIBLE_FAULTS } from '../../data/structuring/criticismCues'
import { LIGHT_VERBS } from '../../data/structuring/verbs'
import { FEEDBACK_SECTION_KEYS, type FeedbackSectionKey } from '../../domain/sections'
import { skipIntroductions, startsInstruction, startsStatement } from './clauseStarts'
import { isJudgement } from './findBoundary'
import type { Cue, TaggedToken } from './tagCues'
import { isFormIn, isWordIn } from './tokenize'
import { isContentWord, isFiniteVerb, isPredicative, isVerb, isAdverb } from './wordClasses'
import { DEPENDENT_OPENERS, PREPOSITIONS, CONJUNCTIONS } from '../../data/structuring/functionWords'

type Tokens = readonly TaggedToken[]
export type Scores = Record<FeedbackSectionKey, number>

/**
 * A section scores its strongest cue, not the sum of its cues, and criticism outranks praise. No
 * amount of praise in a clause can therefore carry its criticism into strengths.
 */
const SCORES_BY_CUE: Partial<Record<Cue, Partial<Scores>>> = {
  strengthsMention: { strengths: 6 },
  growthAreasMention: { growthAreas: 6 },
  nextStepsMention: { nextSteps: 6 },
  advice: { nextSteps: 5 },
  criticism: { growthAreas: 4 },
  negator: { growthAreas: 4 },
  need: { growthAreas: 4, nextSteps: 2.5 },
  praise: { strengths: 3 },
  prediction: { nextSteps: 2.2 },
  mildCriticism: { growthAreas: 2 },
  exclusion: { growthAreas: 2 },
  mildPraise: { strengths: 1.5 },
  resolver: { strengths: 0.5 },
  mildAdvice: { nextSteps: 1.4 },
  faintPraise: { strengths: 0.25 },
}

/** A statement with no cue is more often an unlisted fault than unlisted praise or advice. */
const STATEMENT_SCORES: Scores = { strengths: 0, growthAreas: 0.2, nextSteps: -0.5 }
const FRAGMENT_SCORES: Scores = { strengths: 0, growthAreas: 0, nextSteps: 0 }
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
const BACKGROUND_FACTOR = 0.3
/** The most tokens between a negator and the criticism that it reverses. */
const MAX_NEGATION_GAP = 4

export function scoreClause(tokens: Tokens): Scores {
  const scores = { ...(isStatement(tokens) ? STATEMENT_SCORES : FRAGMENT_SCORES) }
  let factor = 1
  for (const [index, cue] of resolveCues(tokens).entries()) {
    const cueScores = cue && SCORES_BY_CUE[cue]
    for (const section of FEEDBACK_SECTION_KEYS) {
      const score = cueScores?.[section]
      if (score) scores[section] = Math.max(scores[section], score * factor)
    }
    if (cue === 'background' && index > 0) factor = BACKGROUND_FACTOR
    if (tokens[index]?.hasPause) factor = 1
  }
  return hasInstruction(tokens) ? { ...scores, ...SCORES_BY_CUE.advice } : scores
}

export function isStatement(tokens: Tokens): boolean {
  return startsStatement(tokens, skipIntroductions(tokens, 0))
}

/** Finds an imperative at the start, or after an opening phrase: "Before you start, plan it". */
function hasInstruction(tokens: Tokens): boolean {
  const head = skipIntroductions(tokens, 0)
  if (startsInstruction(tokens, head)) return true

  const openingEnd = tokens.findIndex(({ hasPause }, index) => index >= head && hasPause) + 1
  const isOpeningComplete =
    !isWordIn(tokens[head], DEPENDENT_OPENERS, PREPOSITIONS) &&
    tokens
      .slice(0, openingEnd)
      .some((token, index) => isJudgement(token) || isFiniteVerb(tokens, index))
  return !isOpeningComplete && startsInstruction(tokens, skipIntroductions(tokens, openingEnd))
}

/** The cue that starts at each token, after negation and position are taken into account. */
function resolveCues(tokens: Tokens): (Cue | undefined)[] {
  let overrides: CueOverrides = {}
  return tokens.map(({ isCueContinuation }, index) => {
    const cue = isCueContinuation ? undefined : resolveByPosition(tokens, index)
    if (!cue) return undefined
    if (REVERSING_CUES.includes(cue) && precedesFault(tokens, index)) {
      overrides = OVERRIDES_AFTER_REVERSAL
      return 'praise'
    }
    overrides = OVERRIDES_BY_CUE[cue] ?? overrides
    return overrides[cue] ?? cue
  })
}

function resolveByPosition(tokens: Tokens, index: number): Cue | undefined {
  const token = tokens[index]
  const next = tokens[index + 1]
  // "Too" is criticism only before the word that it modifies: "too fast", but "neat too".
  if (token?.word === 'too' && (token.hasPause || !isGradable(next))) return undefined
  if (!isPredicative(tokens, index) || isAdverb(token)) return token?.cue
  if (token?.cue === 'mildPraise') return 'praise'
  return token?.cue === 'mildCriticism' ? 'criticism' : token?.cue
}

function isGradable(token: TaggedToken | undefined): boolean {
  return isContentWord(token) || isAdverb(token) || token?.word === 'many' || token?.word === 'few'
}

/** True for "not make a single mistake". False for "not check for mistakes". */
function precedesFault(tokens: Tokens, start: number): boolean {
  for (let index = start + 1; index <= start + 1 + MAX_NEGATION_GAP; index++) {
    const token = tokens[index]
    if (!token || tokens[index - 1]?.hasPause) return false
    if (token.isCueContinuation) continue
    if (token.cue === 'criticism' || token.cue === 'need') return true
    if (token.cue === 'mildCriticism') return isFormIn(token, REVERSIBLE_FAULTS)
    if (isFormIn(token, LIGHT_VERBS)) continue
    if (token.cue || isWordIn(token, CONJUNCTIONS, PREPOSITIONS)) return false
    if (isVerb(token) && !token.word.endsWith('ing')) return false
  }
  return false
}
