/** Parses a whitespace-separated list of words. */
export function parseWords(list: string): ReadonlySet<string> {
  return new Set(list.trim().split(/\s+/))
}

/** Parses a comma-separated list of phrases. */
export function parsePhrases(list: string): readonly string[] {
  return list.split(',').map((phrase) => phrase.trim().replace(/\s+/g, ' '))
}
