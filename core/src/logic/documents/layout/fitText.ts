import { collapseWhitespace } from '../../normalizeText'
import { splitSentences } from '../../structuring/splitSentences'
import { estimateWidthEm, measureText, type TextBox } from './measureText'

const ELLIPSIS = '…'
const TRAILING_SEPARATORS = /[\s,;:(–—、，；：،-]+$/
/** The characters that `splitSentences` needs after a full stop to classify it. */
const SENTENCE_LOOKAHEAD = 32
/** A page break moves back to a sentence end by at most this many characters. */
const MAX_PAGE_BREAK_SHIFT = 300

/** Cuts `text` after the last word that fits `box` and marks the cut with an ellipsis. */
export function truncateWords(text: string, box: TextBox): string {
  const line = collapseWhitespace(text)
  if (measureText(line, box).fittingLength === line.length) return line

  const { fittingLength } = measureText(line, { ...box, suffixEm: estimateWidthEm(ELLIPSIS) })
  return line.slice(0, fittingLength).replace(TRAILING_SEPARATORS, '') + ELLIPSIS
}

/** Keeps the whole sentences that fit `box`, or cuts the first sentence if none does. */
export function truncateSentences(text: string, box: TextBox): string {
  const lines = text.trim().replace(/\s*[\r\n]\s*/g, '\n')
  const sentenceEnd = findLastSentenceEnd(lines, measureText(lines, box).fittingLength)
  return sentenceEnd > 0 ? lines.slice(0, sentenceEnd) : truncateWords(lines, box)
}

/** Splits `text` into what fits `box` and the remainder, at a sentence end if one is near. */
export function splitToFit(text: string, box: TextBox): [fitting: string, remainder: string] {
  const { fittingLength } = measureText(text, box)
  if (fittingLength === text.length) return [text, '']

  const sentenceEnd = findLastSentenceEnd(text, fittingLength)
  const isSentenceEndNear = sentenceEnd > 0 && fittingLength - sentenceEnd <= MAX_PAGE_BREAK_SHIFT
  const index = isSentenceEndNear ? sentenceEnd : fittingLength
  return [text.slice(0, index).trimEnd(), text.slice(index).trimStart()]
}

/** The end index of the last sentence that ends at or before `maxIndex`, or 0 if none does. */
function findLastSentenceEnd(text: string, maxIndex: number): number {
  let lastEnd = 0
  for (const sentence of splitSentences(text.slice(0, maxIndex + SENTENCE_LOOKAHEAD))) {
    const end = text.indexOf(sentence, lastEnd) + sentence.length
    if (end > maxIndex) break
    lastEnd = end
  }
  return lastEnd
}
