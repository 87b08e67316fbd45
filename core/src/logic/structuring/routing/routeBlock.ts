import { zip } from 'es-toolkit'
import {
  FEEDBACK_SECTION_KEYS,
  type FeedbackSectionKey,
  type SectionKey,
} from '../../../domain/sections'
import { assignSections, type ScoredClause } from './assignSections'
import type { Block } from '../parsing/parseLine'
import { inferMissingSection } from './inferMissingSection'
import { hasCue, isStatement, MIN_CUE_SCORE, scoreClause, type Scores } from './scoreClause'
import type { Clause } from '../parsing/splitClauses'

/** Above every mild cue and below every strong one. */
const HEADING_BONUS = 2.4

interface BlockContext {
  /** The sections that have a heading of their own on this line. */
  headedSections: ReadonlySet<SectionKey>
  /** The section of the last routed sentence, if there is one. */
  previousSection: FeedbackSectionKey | undefined
}

export interface RoutedSentence {
  section: SectionKey
  clauses: Clause[]
}

/** Assigns a section to each clause and joins neighbours that share a sentence and a section. */
export function routeBlock(block: Block, context: BlockContext): RoutedSentence[] {
  const sections = selectSections(block, context)
  const sentences: RoutedSentence[] = []
  for (const [clause, section] of zip(block.clauses, sections)) {
    const sentence = sentences[sentences.length - 1]
    if (sentence?.section === section && !startsSentence(clause)) sentence.clauses.push(clause)
    else sentences.push({ section, clauses: [clause] })
  }
  return sentences
}

function selectSections(
  { heading, isHeadingStart, clauses }: Block,
  { headedSections, previousSection }: BlockContext,
): SectionKey[] {
  if (heading === 'closing') return clauses.map(() => heading)
  if (!heading) {
    const scored = inferMissingSection(
      clauses.map(({ link, tokens }) => ({ link, scores: scoreClause(tokens) })),
    )
    return assignSections(scored, previousSection ?? selectOpeningSection(scored))
  }

  const fixedCount = isHeadingStart ? countFirstSentenceClauses(clauses) : 0
  const scored = clauses.slice(fixedCount).map((clause) => ({
    link: clause.link,
    scores: scoreUnderHeading(clause, heading, headedSections),
  }))
  return [...clauses.slice(0, fixedCount).map(() => heading), ...assignSections(scored, heading)]
}

/** Notes tend to open with praise, but text with no known judgement at all may be criticism. */
function selectOpeningSection(clauses: readonly ScoredClause[]): FeedbackSectionKey {
  const hasJudgement = clauses.some(
    ({ scores }) => scores.strengths > 0 || scores.growthAreas >= MIN_CUE_SCORE,
  )
  return hasJudgement ? 'strengths' : 'growthAreas'
}

/**
 * After the first sentence under `heading`, a clause can leave only on a strong cue, and only for a
 * section without a heading of its own. Praise must be a statement: "strong verbs" is a list item.
 */
function scoreUnderHeading(
  { tokens }: Clause,
  heading: FeedbackSectionKey,
  headedSections: ReadonlySet<SectionKey>,
): Scores {
  const scores = scoreClause(tokens)
  if (!isStatement(tokens)) scores.strengths = 0
  for (const section of FEEDBACK_SECTION_KEYS) {
    if (section === heading) scores[section] += HEADING_BONUS
    else if (headedSections.has(section)) scores[section] = -Infinity
  }
  return scores
}

function countFirstSentenceClauses(clauses: readonly Clause[]): number {
  const count = clauses.findIndex((clause, index) => index > 0 && startsSentence(clause))
  return count === -1 ? clauses.length : count
}

function startsSentence({ isSentenceStart, link, tokens }: Clause): boolean {
  if (isSentenceStart) return true
  if (link !== 'independent' && link !== 'reference') return false
  // A run-on clause without a cue may be a relative clause: "the words you chose".
  return hasCue(scoreClause(tokens))
}
