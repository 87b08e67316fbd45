import type { FeedbackSectionKey } from '../../../domain/sections'
import type { ScoredClause } from './assignSections'
import { hasCue, SKILL_SCORE } from './scoreClause'

/** Enough to leave the clause that a pronoun refers to: "Good plot. It ends mid-sentence." */
const INFERRED_SCORE = 1.8

/**
 * A note with advice usually also has a fault and some praise. If `clauses` have no cue for one of
 * the two, this scores a clause that has no cue at all for that section.
 */
export function inferMissingSection(clauses: readonly ScoredClause[]): readonly ScoredClause[] {
  const observations = clauses.filter((clause) => !hasTopCueFor(clause, 'nextSteps'))
  if (observations.length < 2 || observations.length === clauses.length) return clauses

  const faultIndex = observations.findIndex((clause) => hasTopCueFor(clause, 'growthAreas'))
  if (faultIndex === -1) {
    const candidates = observations.filter(canBeFault)
    return setInferredScore(clauses, candidates[candidates.length - 1], 'growthAreas')
  }

  // A clause after the fault is more likely to describe it than to be praise.
  const hasPraise = observations.some((clause) => hasTopCueFor(clause, 'strengths'))
  return hasPraise || faultIndex === 0
    ? clauses
    : setInferredScore(clauses, observations[0], 'strengths')
}

/** Excludes a fragment that opens the note, which is a title, or that continues a sentence. */
function canBeFault({ link, scores }: ScoredClause, index: number): boolean {
  // Without a cue, only a statement has a score for growth areas.
  const standsAlone = scores.growthAreas > 0 || (index > 0 && link === 'independent')
  return standsAlone && scores.strengths < SKILL_SCORE
}

function hasTopCueFor({ scores }: ScoredClause, section: FeedbackSectionKey): boolean {
  return (
    hasCue(scores) &&
    scores[section] === Math.max(scores.strengths, scores.growthAreas, scores.nextSteps)
  )
}

function setInferredScore(
  clauses: readonly ScoredClause[],
  target: ScoredClause | undefined,
  section: FeedbackSectionKey,
): ScoredClause[] {
  return clauses.map((clause) =>
    clause === target
      ? { ...clause, scores: { ...clause.scores, [section]: INFERRED_SCORE } }
      : clause,
  )
}
