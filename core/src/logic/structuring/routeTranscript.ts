import { type FeedbackSectionKey, mapSections, type SectionKey } from '../../domain/sections'
import { formatSentence } from './formatSentence'
import { parseLine } from './parseLine'
import { routeBlock } from './routeBlock'
import { splitLines } from './splitSentences'

/**
 * Sorts the sentences of `transcript` into sections. `closing` holds only a dictated closing.
 * A line is routed without reading later lines, so appending a line never changes earlier results.
 */
export function routeTranscript(transcript: string): Record<SectionKey, string[]> {
  const routed = mapSections<string[]>(() => [])
  let previousSection: FeedbackSectionKey = 'strengths'
  /** A heading at the end of a line covers the following lines, up to the next heading. */
  let openHeading: SectionKey | undefined

  for (const line of splitLines(transcript)) {
    const blocks = parseLine(line)
    const headedSections = new Set(blocks.flatMap(({ heading }) => heading ?? []))
    for (const block of blocks) {
      if (block.heading) openHeading = block.clauses.length === 0 ? block.heading : undefined
      const heading = block.heading ?? openHeading
      const isHeadingStart =
        block.heading !== undefined || (heading !== undefined && routed[heading].length === 0)
      const sentences = routeBlock(block.clauses, {
        heading,
        isHeadingStart,
        headedSections,
        previousSection,
      })
      for (const { section, clauses } of sentences) {
        routed[section].push(formatSentence(clauses))
        if (section !== 'closing') previousSection = section
      }
    }
  }
  return mapSections((key) => routed[key].filter((sentence) => sentence !== ''))
}
