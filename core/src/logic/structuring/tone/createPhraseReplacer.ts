import { escapeRegExp, groupBy, uniq, upperFirst } from 'es-toolkit'

/**
 * Creates a function that replaces whole phrases in one pass and mends a preceding "a" or "an".
 * A phrase with a capital inside the sentence may be a name, so it is replaced only at the start.
 */
export function createPhraseReplacer(
  replacements: Readonly<Record<string, string>>,
): (text: string) => string {
  const phrases = Object.keys(replacements).sort((left, right) => right.length - left.length)
  const phrasesByFirstWord = new Map(
    Object.entries(groupBy(phrases, (phrase) => listWords(phrase)[0] ?? '')),
  )

  return (text) => {
    // One pattern for all `phrases` is slow to compile, and most sentences contain none of them.
    const lowerCaseText = text.toLowerCase()
    const candidates = uniq(listWords(lowerCaseText).filter((word) => phrasesByFirstWord.has(word)))
      .flatMap((word) => phrasesByFirstWord.get(word) ?? [])
      .filter((phrase) => lowerCaseText.includes(phrase))
    if (candidates.length === 0) return text

    return text.replace(
      createPattern(candidates),
      (match, article: string | undefined, phrase: string, offset: number) => {
        const replacement = replacements[phrase.toLowerCase()]
        const isName = offset > 0 && /^[A-Z][a-z]/.test(phrase)
        if (replacement === undefined || isName) return match

        const result = article ? `${selectArticle(replacement)} ${replacement}` : replacement
        return offset === 0 && /^[A-Z]/.test(match) ? upperFirst(result) : result
      },
    )
  }
}

function listWords(lowerCaseText: string): string[] {
  return lowerCaseText.match(/[a-z\d]+/g) ?? []
}

function createPattern(phrases: readonly string[]): RegExp {
  return new RegExp(
    `(?<![^\\s(])(an? )??(${phrases.map(escapeRegExp).join('|')})(?=$|[\\s.,;:!?)])`,
    'gi',
  )
}

function selectArticle(phrase: string): string {
  return /^[aeiou]/.test(phrase) ? 'an' : 'a'
}
