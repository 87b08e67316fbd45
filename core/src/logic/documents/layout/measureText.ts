import { memoize, sumBy } from 'es-toolkit'

/** Advance widths in em, rounded up from the documents' fonts. The first match applies. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ ijlI.,:;'’!|]/, 0.28],
  [/[frt()/-]/, 0.35],
  [/[cksvxyz]/, 0.52],
  [/[mwMæœжмфшщыю]/, 0.87],
  [/[WÆŒЖФШЩЮ]/, 1],
  [/\p{Lu}/u, 0.73],
  [/[\p{Script=Latin}\d"“”«»?]/u, 0.56],
  [/[\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Hebrew}\p{Script=Arabic}]/u, 0.6],
  [/[\p{Script=Devanagari}\p{Script=Thai}]/u, 0.65],
  [/\p{Extended_Pictographic}/u, 1.3],
]
const DEFAULT_CHARACTER_WIDTH = 1

/** How much wider bold text is than the regular weight. */
export const BOLD_WIDTH_RATIO = 1.08

const CJK = '\\u2e80-\\u9fff\\uf900-\\ufaff\\uff00-\\uffef'
/** A line break, a space, a CJK character with its closing punctuation, or a word up to a hyphen. */
const SEGMENT = new RegExp(`\\r\\n|\\s|[${CJK}][、。，！？：；」』）]*|[^-\\s${CJK}]+-*|-+`, 'g')
const LINE_BREAK = /^[\r\n]/
/** A flag, or a character with its marks, skin tone and joined emoji. */
const GRAPHEME = /\p{Regional_Indicator}{2}|.(?:\p{M}|\p{Emoji_Modifier}|\u200d.)*/gsu

export interface TextBox {
  widthEm: number
  /** The width that other content takes from the first line. */
  indentEm?: number
  /** The width that other content takes from line `maxLineCount`. */
  suffixEm?: number
  maxLineCount?: number
}

interface TextMeasurement {
  /** At most `maxLineCount`. */
  lineCount: number
  /** The length of the longest prefix that fits the box. */
  fittingLength: number
}

const getCharacterWidth = memoize(
  (character: string) =>
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH,
)

export function estimateWidthEm(text: string): number {
  return sumBy(Array.from(text), getCharacterWidth)
}

/** Estimates how `text` wraps. Printed documents run no scripts, so it cannot be measured there. */
export function measureText(text: string, box: TextBox): TextMeasurement {
  const { widthEm, indentEm = 0, suffixEm = 0, maxLineCount = Infinity } = box
  let lineCount = 1
  let lineWidth = indentEm
  let fittingLength = 0

  /** Returns false if `part` needs a line beyond `maxLineCount`. */
  function appendPart(part: string, startsLine: boolean): boolean {
    const width = LINE_BREAK.test(part) ? 0 : estimateWidthEm(part)
    const maxLineWidth = lineCount === maxLineCount ? widthEm - suffixEm : widthEm
    if (startsLine || (lineWidth > 0 && lineWidth + width > maxLineWidth && part !== ' ')) {
      if (lineCount >= maxLineCount) return false
      lineCount += 1
      lineWidth = 0
    }
    lineWidth += width
    fittingLength += part.length
    return true
  }

  for (const { 0: segment, index } of text.matchAll(SEGMENT)) {
    // A word wider than a line starts a new line and breaks between graphemes.
    const isOverlong = estimateWidthEm(segment) > widthEm - suffixEm - (index === 0 ? indentEm : 0)
    const parts = isOverlong ? (segment.match(GRAPHEME) ?? []) : [segment]
    const startsLine = LINE_BREAK.test(segment) || (isOverlong && index > 0 && lineWidth > 0)
    if (!parts.every((part, partIndex) => appendPart(part, startsLine && partIndex === 0))) break
  }
  return { lineCount, fittingLength }
}
