import {
  DEFINITE_DETERMINERS,
  DEPENDENT_OPENERS,
  PREPOSITIONS,
} from '../../../data/structuring/functionWords'
import { FEEDBACK_SECTION_KEYS, type FeedbackSectionKey } from '../../../domain/sections'
import {
  skipIntroductions,
  startsInstruction,
  startsPurpose,
  startsStatement,
} from '../parsing/clauseStarts'
import { resolveCues } from './resolveCues'
import { type Cue, isJudgement, type TaggedTokens } from '../text/tagCues'
import { isWordIn, isWordInAny } from '../text/tokenize'
import { isFiniteVerb } from '../parsing/wordClasses'

export type Scores = Record<FeedbackSectionKey, number>

export const SKILL_SCORE = 0.5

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
  resolver: { strengths: SKILL_SCORE },
  skill: { strengths: SKILL_SCORE },
  mildAdvice: { nextSteps: 1.4 },
  faintPraise: { strengths: 0.25 },
}

/** A statement with no cue is more often an unlisted fault than unlisted praise or advice. */
const STATEMENT_SCORES: Scores = { strengths: 0, growthAreas: 0.2, nextSteps: -0.5 }
const FRAGMENT_SCORES: Scores = { strengths: 0, growthAreas: 0, nextSteps: 0 }
/** Below every mild cue and above every faint one. */
export const MIN_CUE_SCORE = 1
const BACKGROUND_FACTOR = 0.3
/** The tokens that a background marker covers. Unpunctuated speech does not mark its end. */
const BACKGROUND_LENGTH = 8

export function scoreClause(tokens: TaggedTokens): Scores {
  const scores = { ...(isStatement(tokens) ? STATEMENT_SCORES : FRAGMENT_SCORES) }
  let backgroundEnd = 0
  resolveCues(tokens).forEach((cue, index) => {
    const factor = index < backgroundEnd ? BACKGROUND_FACTOR : 1
    const cueScores = cue && SCORES_BY_CUE[cue]
    if (cueScores) raiseScores(scores, cueScores, factor)
    if (cue === 'background' && index > 0) backgroundEnd = index + BACKGROUND_LENGTH
    if (tokens[index]?.hasPause) backgroundEnd = 0
  })
  if (scores.growthAreas > scores.strengths) scores.strengths = 0
  return hasInstruction(tokens) ? { ...scores, ...SCORES_BY_CUE.advice } : scores
}

function raiseScores(scores: Scores, cueScores: Partial<Scores>, factor: number): void {
  for (const section of FEEDBACK_SECTION_KEYS) {
    const score = cueScores[section]
    if (score) scores[section] = Math.max(scores[section], score * factor)
  }
}

export function hasCue({ strengths, growthAreas, nextSteps }: Scores): boolean {
  return Math.max(strengths, growthAreas, nextSteps) >= MIN_CUE_SCORE
}

export function isStatement(tokens: TaggedTokens): boolean {
  const head = skipIntroductions(tokens, 0)
  return (
    startsStatement(tokens, head) || (head === 0 && isWordIn(tokens[head], DEFINITE_DETERMINERS))
  )
}

/** Finds an imperative at the start, or after an opening phrase: "Before you start, plan it". */
function hasInstruction(tokens: TaggedTokens): boolean {
  const head = skipIntroductions(tokens, 0)
  if (startsInstruction(tokens, head) || startsPurpose(tokens, 0)) return true

  const openingEnd = tokens.findIndex(({ hasPause }, index) => index >= head && hasPause) + 1
  const isOpeningComplete =
    !isWordInAny(tokens[head], DEPENDENT_OPENERS, PREPOSITIONS) &&
    tokens
      .slice(0, openingEnd)
      .some((token, index) => isJudgement(token) || isFiniteVerb(tokens, index))
  return !isOpeningComplete && startsInstruction(tokens, skipIntroductions(tokens, openingEnd))
}
