import { collapseWhitespace } from '../../normalizeText'

/** Reserved by a file system or in a file URI, unencodable, or able to reorder the extension. */
const UNSAFE_CHARACTER = /[\\/:*?"<>|#%[\]{}^`\p{Cc}\p{Cs}\p{Bidi_Control}]/gu
/** At 4 UTF-8 bytes a code point, one such part, a title and a date stay within 255 bytes. */
const MAX_PART_CODE_POINTS = 48

export function formatFileStem(parts: readonly string[]): string {
  return parts
    .map((part) => collapseWhitespace(part.replace(UNSAFE_CHARACTER, ' ')))
    .map((part) => Array.from(part).slice(0, MAX_PART_CODE_POINTS).join('').trimEnd())
    .filter((part) => part !== '')
    .join(' - ')
}
