import { parseWords } from '../../../data/structuring/parseList'

const ADVERBS = parseWords('not never always already just also now still')
/** Participles after which "'s" is "has" and "'d" is "had". */
const PERFECT_PARTICIPLES = parseWords(`
  been got had made done shown come become grown taken forgotten learnt learned worked improved
  tried started begun managed mastered
`)
/** After these and other words in "-ed", "'s" could be "is" or "has". */
const AMBIGUOUS_PARTICIPLES = parseWords(`
  written given chosen spoken broken fallen seen drawn gone lost left kept built found met put read
  set brought caught taught thought understood spent won said told sent paid held run sung
`)
/** Base verbs that look like participles. */
const BASE_VERBS = parseWords('come become put read set run need')
const OBJECT_OPENERS = parseWords('the a an his her some all')

const EXPANSIONS: readonly (readonly [RegExp, string])[] = [
  [/\b(c)an['’]t\b/gi, '$1annot'],
  [/\b(w)on['’]t\b/gi, '$1ill not'],
  [/\b(is|are|was|were|do|does|did|has|have|had|could|would|should|must|need)n['’]t\b/gi, '$1 not'],
  [/\b(let)['’]s\b/gi, '$1 us'],
  [/\b(I)['’]m\b/gi, '$1 am'],
  [/\b(you|we|they)['’]re\b/gi, '$1 are'],
  [/\b(I|you|we|they|could|would|should)['’]ve\b/gi, '$1 have'],
  [/\b(I|you|he|she|it|we|they|that)['’]ll\b/gi, '$1 will'],
]

const AMBIGUOUS_D = /\b(I|you|he|she|it|we|they)['’]d\b/gi
const AMBIGUOUS_S = /\b(he|she|it|that|there|here)['’]s\b/gi
/** The number of characters read after a contraction. The bound keeps the time linear. */
const CONTEXT_LENGTH = 48

/** A question is left as it is, because "why don't you" cannot be expanded in place. */
export function expandContractions(text: string): string {
  if (!/['’]/.test(text) || text.includes('?') || /^why\b/i.test(text)) return text
  return EXPANSIONS.reduce(
    (result, [pattern, expansion]) => result.replace(pattern, expansion),
    text,
  )
    .replace(AMBIGUOUS_D, expandHadOrWould)
    .replace(AMBIGUOUS_S, expandHasOrIs)
}

function expandHadOrWould(match: string, subject: string, offset: number, text: string): string {
  const [verb = ''] = listWordsAfter(text, offset + match.length)
  const isHad = verb === 'better' || (isParticiple(verb) && !BASE_VERBS.has(verb))
  return `${subject} ${isHad ? 'had' : 'would'}`
}

/** An ambiguous "'s" stays contracted, unless an object shows that it is "has". */
function expandHasOrIs(match: string, subject: string, offset: number, text: string): string {
  const [verb = '', next = ''] = listWordsAfter(text, offset + match.length)
  if (!isParticiple(verb)) return `${subject} is`
  return PERFECT_PARTICIPLES.has(verb) || OBJECT_OPENERS.has(next) ? `${subject} has` : match
}

function isParticiple(word: string): boolean {
  return PERFECT_PARTICIPLES.has(word) || AMBIGUOUS_PARTICIPLES.has(word) || /..ed$/.test(word)
}

/** The lower-case words from `start` to the next punctuation mark, without a leading adverb. */
function listWordsAfter(text: string, start: number): string[] {
  const [phrase = ''] = text.slice(start, start + CONTEXT_LENGTH).split(/[^\w ]/)
  const words = phrase.trim().toLowerCase().split(' ')
  const [first = ''] = words
  return ADVERBS.has(first) || first.endsWith('ly') ? words.slice(1) : words
}
