export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ')
}

/** A comparison key that ignores case, spacing and Unicode composition, but not accents. */
export function toComparisonKey(text: string): string {
  return collapseWhitespace(text).normalize('NFC').toLowerCase()
}

/** Lower-cases `text` and removes its combining diacritics. */
export function foldCaseAndAccents(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
}
