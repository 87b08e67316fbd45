import { splitSentences } from '../structuring/splitSentences'

/** Starts a new line if `text` ends without punctuation, so that the sentences stay separate. */
export function appendSentence(text: string, sentence: string): string {
  const separator = /[.!?…]["'”’)]*\s*$/.test(text) ? ' ' : '\n'
  return `${text.trimEnd()}${separator}${sentence}`.trim()
}

/** Keeps one of the two separators around a removed sentence, preferring a line break. */
function joinRemainder(before: string, after: string): string {
  const endedLine = /^\s*\n/.test(after)
  return (endedLine ? before.trimEnd() + after : before + after.trimStart()).trim()
}

/** Removes the first whole sentence equal to `sentence`, preserving the line breaks elsewhere. */
export function removeSentence(text: string, sentence: string): string {
  let end = 0
  for (const candidate of splitSentences(text)) {
    const start = text.indexOf(candidate, end)
    end = start + candidate.length
    if (candidate === sentence) return joinRemainder(text.slice(0, start), text.slice(end))
  }
  return text
}
