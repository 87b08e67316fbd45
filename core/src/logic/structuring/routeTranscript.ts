import { type FeedbackSectionKey, mapSections, type SectionKey } from '../../domain/sections'
import { formatSentence } from './routing/formatSentence'
import { type Block, parseLine } from './parsing/parseLine'
import { routeBlock } from './routing/routeBlock'
import { splitLines } from './splitSentences'

/**
 * Sorts the sentences of `transcript` into sections. `closing` holds only a dictated closing.
 * A line is routed without reading later lines, so appending a line never changes earlier results.
 */
export function routeTranscript(transcript: string): Record<SectionKey, string[]> {
  const routed = mapSections<string[]>(() => [])
  let previousSection: FeedbackSectionKey | undefined

  for (const blocks of extendHeadings(splitLines(transcript).map(parseLine))) {
    const headedSections = new Set(blocks.flatMap(({ heading }) => heading ?? []))
    for (const block of blocks) {
      for (const { section, clauses } of routeBlock(block, { headedSections, previousSection })) {
        routed[section].push(formatSentence(clauses))
        if (section !== 'closing') previousSection = section
      }
    }
  }
  return mapSections((key) => routed[key].filter((sentence) => sentence !== ''))
}

/** A heading that ends its line covers the following lines, up to the next heading. */
function extendHeadings(lines: readonly Block[][]): Block[][] {
  let openHeading: SectionKey | undefined
  let isHeadingStart = false
  return lines.map((blocks) =>
    blocks.map((block) => {
      const isEmpty = block.clauses.length === 0
      if (block.heading) {
        openHeading = isEmpty ? block.heading : undefined
        isHeadingStart = isEmpty
        return block
      }
      const extendedBlock = { ...block, heading: openHeading, isHeadingStart }
      isHeadingStart &&= isEmpty
      return extendedBlock
    }),
  )
}
