import {
  HEADING_LEAD_INS,
  HEADING_MODIFIERS,
  HEADINGS,
  PUNCTUATED_HEADINGS,
  WORDS_AFTER_MENTION,
} from '../../../data/structuring/headings'
import type { SectionKey } from '../../../domain/sections'
import { createPhraseMatcher, type PhraseMatch } from '../text/createPhraseMatcher'
import { isWordIn, type Token } from '../text/tokenize'
import { hasSuffix, isAuxiliary } from './wordClasses'

const MAX_LEAD_IN_LENGTH = 4

export interface Passage {
  /** The section named by the spoken heading before `tokens`. */
  heading: SectionKey | undefined
  /** Empty if the heading ends its sentence. */
  tokens: readonly Token[]
}

const matchHeading = createPhraseMatcher(HEADINGS)
const matchPunctuatedHeading = createPhraseMatcher(PUNCTUATED_HEADINGS)

/** Splits a sentence at its spoken headings and removes their words. */
export function splitAtHeadings(tokens: readonly Token[]): Passage[] {
  const passages: Passage[] = []
  let heading: SectionKey | undefined
  let start = 0
  for (let index = 0; index < tokens.length; index++) {
    const match = index >= start && findHeading(tokens, index)
    if (!match) continue
    passages.push({ heading, tokens: tokens.slice(start, index) })
    heading = match.label
    start = index + match.tokenCount
  }
  return [...passages, { heading, tokens: tokens.slice(start) }]
}

function findHeading(tokens: readonly Token[], index: number): PhraseMatch<SectionKey> | undefined {
  const previous = tokens[index - 1]
  const isPhraseStart = !previous || previous.hasPause
  return (
    (isPhraseStart ? findPunctuatedHeading(tokens, index) : undefined) ??
    findBareHeading(tokens, index)
  )
}

/** Finds a heading that punctuation sets apart, with any lead-in: "And for next steps, …". */
function findPunctuatedHeading(
  tokens: readonly Token[],
  start: number,
): PhraseMatch<SectionKey> | undefined {
  let index = start
  while (index < start + MAX_LEAD_IN_LENGTH && isWordIn(tokens[index], HEADING_LEAD_INS)) index++

  const match =
    matchHeading(tokens, index) ?? (start === 0 ? matchPunctuatedHeading(tokens, index) : undefined)
  if (!match) return undefined
  const end = index + match.tokenCount
  const isSetApart = end === tokens.length || tokens[end - 1]?.hasPause
  return isSetApart ? { label: match.label, tokenCount: end - start } : undefined
}

/** Finds a heading in running speech, unless the words beside it make it part of a sentence. */
function findBareHeading(
  tokens: readonly Token[],
  index: number,
): PhraseMatch<SectionKey> | undefined {
  const match = matchHeading(tokens, index)
  if (!match) return undefined

  const previous = tokens[index - 1]
  const next = tokens[index + match.tokenCount]
  const isModified =
    !previous?.hasPause &&
    (isWordIn(previous, HEADING_MODIFIERS) || isAuxiliary(previous) || hasSuffix(previous, "'s"))
  return isModified || !next || isWordIn(next, WORDS_AFTER_MENTION) ? undefined : match
}
