import {
  AMBIGUOUS_ABBREVIATIONS,
  NON_FINAL_ABBREVIATIONS,
  NUMBER_ABBREVIATIONS,
  SENTENCE_OPENERS,
} from '../../data/structuring/abbreviations'

const LINE_BREAK = /[\n\r\u2028\u2029]/
/** Sentence-final punctuation, with any closing quotation marks and brackets. */
const TERMINATOR = /[.!?…。！？؟।]+["'”’»)\]」』）]*/g
const CJK_TERMINATOR = /[。！？]/
/** Latin, Greek and Cyrillic letters. `\p{L}` is slow to compile. */
const INITIALS = /^(?:[a-zà-ӿ]\.)*[a-zà-ӿ]$/
const LIST_NUMBER = /^\s*\d{1,2}$/
/** The number of characters read on each side of a terminator. The bound keeps the scan linear. */
const CONTEXT_LENGTH = 24

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK)
}

/** Splits punctuated `text` into trimmed substrings. Only whitespace is dropped. */
export function splitSentences(text: string): string[] {
  return splitLines(text)
    .flatMap(splitLine)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '')
}

function splitLine(line: string): string[] {
  const sentences: string[] = []
  let start = 0
  for (const { 0: terminator, index } of line.matchAll(TERMINATOR)) {
    const end = index + terminator.length
    const before = line.slice(Math.max(start, index - CONTEXT_LENGTH), index)
    const after = line.slice(end, end + CONTEXT_LENGTH)
    if (isSentenceEnd(before, terminator, after)) {
      sentences.push(line.slice(start, end))
      start = end
    }
  }
  return [...sentences, line.slice(start)]
}

function isSentenceEnd(before: string, terminator: string, after: string): boolean {
  if (CJK_TERMINATOR.test(terminator)) return true
  if (!/^\s/.test(after)) return false

  const nextText = after.trimStart()
  const isEllipsisOrQuotation = /\.\.|[…"'”’»)\]]/.test(terminator)
  if (isEllipsisOrQuotation) return !/^\p{Ll}/u.test(nextText)
  if (terminator !== '.') return true
  return !LIST_NUMBER.test(before) && !isMidSentenceAbbreviation(before, nextText)
}

function isMidSentenceAbbreviation(before: string, nextText: string): boolean {
  const word = /[^\s("“]*$/.exec(before)?.[0].toLowerCase() ?? ''
  if (NON_FINAL_ABBREVIATIONS.has(word)) return true
  if (NUMBER_ABBREVIATIONS.has(word) && /^\d/.test(nextText)) return true
  if (!AMBIGUOUS_ABBREVIATIONS.has(word) && !INITIALS.test(word)) return false

  const capitalizedWord = /^[A-Z][a-z]*\b(?!\.)/.exec(nextText)?.[0] ?? ''
  return !SENTENCE_OPENERS.has(capitalizedWord.toLowerCase())
}
