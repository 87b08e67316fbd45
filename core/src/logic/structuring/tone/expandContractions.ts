const ADVERB = String.raw`(?:(?:not|never|always|already|just|also|now|still|\w{2,12}ly) )?`
/** Participles after which "'s" is "has" and "'d" is "had". */
const PERFECT = `${ADVERB}(?:been|got|had|made|done|shown|come|become|grown|taken|forgotten|learnt|learned|worked|improved|tried|started|begun|managed|mastered)\\b`
/** After any other participle, "'s" could be "is" or "has", so it stays contracted. */
const PARTICIPLE = String.raw`${ADVERB}(?:\w{2,20}ed|written|given|chosen|spoken|broken|fallen|seen|drawn|gone|lost|left|kept|built|found|met|put|read|set|brought|caught|taught|thought|understood|spent|won|said|told|sent|paid|held|run|sung)\b`

const EXPANSIONS: readonly (readonly [RegExp, string])[] = [
  [/\b(c)an['’]t\b/gi, '$1annot'],
  [/\b(w)on['’]t\b/gi, '$1ill not'],
  [/\b(is|are|was|were|do|does|did|has|have|had|could|would|should|must|need)n['’]t\b/gi, '$1 not'],
  [/\b(let)['’]s\b/gi, '$1 us'],
  [/\b(I)['’]m\b/gi, '$1 am'],
  [/\b(you|we|they)['’]re\b/gi, '$1 are'],
  [/\b(I|you|we|they|could|would|should)['’]ve\b/gi, '$1 have'],
  [/\b(I|you|he|she|it|we|they|that)['’]ll\b/gi, '$1 will'],
  [
    new RegExp(
      `\\b(I|you|he|she|it|we|they)['’]d(?= (?:better\\b|(?!come|become|put|read|set|run|need)(?:${PERFECT}|${PARTICIPLE})))`,
      'gi',
    ),
    '$1 had',
  ],
  [/\b(I|you|he|she|it|we|they)['’]d\b/gi, '$1 would'],
  [
    new RegExp(
      `\\b(he|she|it|that|there)['’]s(?= (?:${PERFECT}|${PARTICIPLE} (?:the|an?|his|her|some|all) ))`,
      'gi',
    ),
    '$1 has',
  ],
  [new RegExp(`\\b(he|she|it|that|there|here)['’]s\\b(?! ${PARTICIPLE})`, 'gi'), '$1 is'],
]

/** A question is left as it is, because "why don't you" cannot be expanded in place. */
export function expandContractions(text: string): string {
  if (!/['’]/.test(text) || text.includes('?') || /^why\b/i.test(text)) return text
  return EXPANSIONS.reduce(
    (result, [pattern, expansion]) => result.replace(pattern, expansion),
    text,
  )
}
