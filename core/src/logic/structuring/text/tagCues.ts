import { ADVICE, MILD_ADVICE, PREDICTIONS } from '../../../data/structuring/adviceCues'
import { CRITICISM, MILD_CRITICISM, NEEDS } from '../../../data/structuring/criticismCues'
import { SECTION_MENTIONS } from '../../../data/structuring/headings'
import {
  BACKGROUND_MARKERS,
  EXCLUSIONS,
  NEGATORS,
  NEUTRAL_PHRASES,
  RESOLVERS,
} from '../../../data/structuring/modifierCues'
import {
  FAINT_PRAISE,
  MILD_PRAISE,
  PRAISE,
  SKILL_VERBS,
} from '../../../data/structuring/praiseCues'
import { createPhraseMatcher } from './createPhraseMatcher'
import { createToken, type Token } from './tokenize'

const PHRASES_BY_CUE = {
  neutral: NEUTRAL_PHRASES,
  strengthsMention: SECTION_MENTIONS.strengths,
  growthAreasMention: SECTION_MENTIONS.growthAreas,
  nextStepsMention: SECTION_MENTIONS.nextSteps,
  negator: NEGATORS,
  exclusion: EXCLUSIONS,
  prediction: PREDICTIONS,
  resolver: RESOLVERS,
  background: BACKGROUND_MARKERS,
  criticism: CRITICISM,
  need: NEEDS,
  advice: ADVICE,
  praise: PRAISE,
  mildCriticism: MILD_CRITICISM,
  mildAdvice: MILD_ADVICE,
  mildPraise: MILD_PRAISE,
  skill: SKILL_VERBS,
  faintPraise: FAINT_PRAISE,
}

export type Cue = keyof typeof PHRASES_BY_CUE

export interface TaggedToken extends Token {
  /** The cue whose phrase includes this token. */
  cue: Cue | undefined
  /** True for each token of a cue phrase except the first. */
  isCueContinuation: boolean
}

export type TaggedTokens = readonly TaggedToken[]

const NEGATIVE_PARTICIPLE = /^(?:un(?!i[ft])|over|mis).{3,}(?:ed|ing)$/

const matchCue = createPhraseMatcher(PHRASES_BY_CUE)

/** Tags non-overlapping cue phrases from left to right. */
export function tagCues(tokens: readonly Token[]): TaggedToken[] {
  let cue: Cue | undefined
  let cueEnd = 0
  return tokens.map(({ text, word, forms, wordClass, hasPause }, index) => {
    const isCueContinuation = index < cueEnd
    if (!isCueContinuation) {
      const match = matchCue(tokens, index)
      cue = match?.label ?? inferCueFromPrefix(word)
      cueEnd = index + (match?.tokenCount ?? 1)
    }
    return { text, word, forms, wordClass, hasPause, cue, isCueContinuation }
  })
}

/** Covers unlisted words such as "well-argued", "underdeveloped" and "unconvincing". */
function inferCueFromPrefix(word: string): Cue | undefined {
  if (word.startsWith('well-')) return 'praise'
  if (NEGATIVE_PARTICIPLE.test(word)) return 'criticism'
  if (!word.startsWith('un')) return undefined

  const rootCue = matchCue([createToken(word.slice('un'.length))], 0)?.label
  return rootCue === 'praise' || rootCue === 'mildPraise' ? 'criticism' : undefined
}

export function isJudgement(token: TaggedToken | undefined): boolean {
  const cue = token?.cue
  return cue === 'praise' || cue === 'criticism' || cue === 'need' || cue === 'negator'
}
