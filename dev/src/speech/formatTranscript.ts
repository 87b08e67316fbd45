import { upperFirst } from 'es-toolkit'

/** Matches the "i" of "i" and "i'm", but not of the spelled letter "i.". */
const FIRST_PERSON_PRONOUN = /(?<=^| )i(?=$|[ '])/g

/** Joins lower-case, unpunctuated `hypotheses` into text with one sentence for each. */
export function formatTranscript(hypotheses: string[]): string {
  return hypotheses
    .filter((hypothesis) => hypothesis !== '')
    .map(formatSentence)
    .join(' ')
}

function formatSentence(hypothesis: string): string {
  const sentence = upperFirst(hypothesis.replace(FIRST_PERSON_PRONOUN, 'I'))
  return sentence.endsWith('.') ? sentence : `${sentence}.`
}
