/** Parses a whitespace-separated list of words. */
export function parseWords(list: string): ReadonlySet<string> {
  return new Set(list.trim().split(/\s+/))
}

/**
 * Parses a comma-separated list of phrases, none of which may span lines. In a phrase, `a|b` accepts
 * either word, and a base form also accepts its inflections. Lists use British "-ise" spelling, which
 * also accepts "-ize".
 */
export function parsePhrases(list: string): readonly string[] {
  return list.trim().split(/,\s+/)
}
