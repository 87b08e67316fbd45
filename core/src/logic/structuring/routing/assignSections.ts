import { FEEDBACK_SECTION_KEYS, type FeedbackSectionKey } from '../../../domain/sections'
import type { Link } from '../parsing/findBoundary'
import type { Scores } from './scoreClause'

/** The score that a clause must gain to leave the section of the clause before it. */
const SWITCH_COSTS: Record<Link, number> = {
  contrast: 0,
  independent: 0.3,
  coordination: 0.9,
  continuation: 1.6,
  reference: 1.2,
  mainClause: 6,
}

/** The cost of staying in a section across a contrast. What follows "good, but" is rarely praise. */
const CONTRAST_STAY_COSTS: Scores = { strengths: 1.7, growthAreas: 0.3, nextSteps: 0 }

/** Advice tends to follow a fault, so an unclear clause between praise and advice is one. */
const SKIPPED_GROWTH_AREA_COST = 0.15

/** Keeps an unclear first clause in the initial section. */
const FIRST_CLAUSE_SWITCH_COST = 0.25

export interface ScoredClause {
  link: Link
  scores: Scores
}

interface Path {
  section: FeedbackSectionKey
  total: number
  previous?: Path
}

/** Finds the sequence of sections with the highest total score, by the Viterbi algorithm. */
export function assignSections(
  clauses: readonly ScoredClause[],
  initialSection: FeedbackSectionKey,
): FeedbackSectionKey[] {
  let paths: Path[] = [{ section: initialSection, total: 0 }]
  for (const clause of clauses) {
    paths = FEEDBACK_SECTION_KEYS.map((section) =>
      selectBestPath(paths.map((path) => extendPath(path, clause, section))),
    )
  }

  const sections: FeedbackSectionKey[] = []
  for (let path = selectBestPath(paths); path.previous; path = path.previous) {
    sections.push(path.section)
  }
  return sections.reverse()
}

function extendPath(previous: Path, clause: ScoredClause, section: FeedbackSectionKey): Path {
  const leavesInitialSection = !previous.previous && section !== previous.section
  const cost =
    getTransitionCost(previous.section, section, clause.link) +
    (leavesInitialSection ? FIRST_CLAUSE_SWITCH_COST : 0)
  return { section, total: previous.total + clause.scores[section] - cost, previous }
}

function getTransitionCost(from: FeedbackSectionKey, to: FeedbackSectionKey, link: Link): number {
  if (from === to) return link === 'contrast' ? CONTRAST_STAY_COSTS[to] : 0
  const skipsGrowthArea = from === 'strengths' && to === 'nextSteps'
  return SWITCH_COSTS[link] + (skipsGrowthArea ? SKIPPED_GROWTH_AREA_COST : 0)
}

/** A tie goes to the later section, which keeps an unclear clause out of strengths. */
function selectBestPath(paths: readonly Path[]): Path {
  return paths.reduce((best, path) => (path.total >= best.total ? path : best))
}
