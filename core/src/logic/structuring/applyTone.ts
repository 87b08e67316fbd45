import { flow } from 'es-toolkit'
import { REPLACEMENTS_BY_TONE } from '../../data/structuring/toneWording'
import type { Tone } from '../../domain/tone'
import { createPhraseReplacer } from './tone/createPhraseReplacer'
import { expandContractions } from './tone/expandContractions'
import { removeHedges } from './tone/removeHedges'

/** Quoted words and words under discussion ("the word awesome") must stay exactly as they are. */
const QUOTATION =
  /["“‘«]|(?:^|\s)'\w|\b(?:the (?:word|phrase|term)|apostrophes?|contractions?|slang)\b(?! (?:count|limit|problem|order))/i
const NEGATION = /\b(?:no|not|never|nothing|none|neither|rarely)\b|n['’]t\b/i

const softenWording = createPhraseReplacer(REPLACEMENTS_BY_TONE.encouraging)

const REWRITERS: Record<Tone, (sentence: string) => string> = {
  // Softer wording adds a negation, which would reverse "never fails to impress".
  encouraging: (sentence) => rewriteBefore(NEGATION, sentence, softenWording),
  formal: flow(expandContractions, createPhraseReplacer(REPLACEMENTS_BY_TONE.formal)),
  parentFriendly: createPhraseReplacer(REPLACEMENTS_BY_TONE.parentFriendly),
  concise: flow(createPhraseReplacer(REPLACEMENTS_BY_TONE.concise), removeHedges),
}

/** Rewords `sentence` for `tone` without changing a fact. Text from a quotation onwards is kept. */
export function applyTone(sentence: string, tone: Tone): string {
  return rewriteBefore(QUOTATION, sentence, REWRITERS[tone])
}

/** Applies `rewrite` to the text before the first match of `pattern`, or to all of `text`. */
function rewriteBefore(pattern: RegExp, text: string, rewrite: (text: string) => string): string {
  const end = pattern.exec(text)?.index ?? text.length
  return rewrite(text.slice(0, end)) + text.slice(end)
}
