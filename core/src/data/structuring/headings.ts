import type { FeedbackSectionKey, SectionKey } from '../../domain/sections'
import { parsePhrases, parseWords } from './parseList'

/** Phrases that are a heading wherever they are not part of a sentence. */
export const HEADINGS: Record<SectionKey, readonly string[]> = {
  strengths: parsePhrases('strengths, what went|worked well, www, glows, areas of strength'),
  growthAreas: parsePhrases(`
    growth|development|improvement area, area for|of growth|improvement|development|concern,
    area to improve|develop, area|things to work on, things to improve, weaknesses, what needs work
  `),
  nextSteps: parsePhrases('next step, action points|items|steps|plan'),
  closing: parsePhrases('closing message|comment|remark|note, final message|comment, in closing'),
}

/** Ordinary words that are a heading only at the start of a sentence and before punctuation. */
export const PUNCTUATED_HEADINGS: Record<SectionKey, readonly string[]> = {
  strengths: parsePhrases('strength, positives, the positives, good|strong points, glow, stars'),
  growthAreas: parsePhrases('growth, grow, weakness, concerns, challenges, negatives, to work on'),
  nextSteps: parsePhrases('target, goal, action, recommendation, suggestion, wish, what next'),
  closing: parsePhrases('closing, to close, sign off, final word|thought'),
}

/** A sentence that names its own section keeps every word: "her next step is to read aloud". */
export const SECTION_MENTIONS: Record<FeedbackSectionKey, readonly string[]> = {
  strengths: parsePhrases('strengths are|include, what went|worked well'),
  growthAreas: HEADINGS.growthAreas,
  nextSteps: HEADINGS.nextSteps,
}

/** Before a heading phrase, these make it part of a sentence: "she has real strengths". */
export const HEADING_MODIFIERS = parseWords(`
  main key real big biggest greatest particular clear obvious only other important natural logical
  the a an your his her their its our my these those some many several no any one another of to as with
`)

/** After a heading phrase, these make it part of a sentence: "strengths include spelling". */
export const WORDS_AFTER_MENTION = parseWords(`
  is are was were will would should include includes lie lies of and for in
`)

/** Words that are dropped with the heading that they lead into: "and for next steps, …". */
export const HEADING_LEAD_INS = parseWords(`
  and now then so as for the your his her their
`)
