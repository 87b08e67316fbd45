import { IRREGULAR_VERBS } from '../../../data/structuring/verbs'

const MIN_BASE_LENGTH = 2

const BASE_BY_IRREGULAR_FORM = new Map(
  IRREGULAR_VERBS.flatMap((entry) => {
    const [base = '', ...forms] = entry.split(' ')
    return forms.map((form) => [form, base] as const)
  }),
)

interface BaseFormRule {
  pattern: RegExp
  replacement: string
}

/** Each rule proposes one base form. A proposal that is not a word matches no list. */
const RULES_BY_SUFFIX: Record<string, readonly BaseFormRule[]> = {
  s: [
    { pattern: /([^s])s$/, replacement: '$1' },
    { pattern: /(s|x|ch|sh|o)es$/, replacement: '$1' },
    { pattern: /ies$/, replacement: 'y' },
  ],
  ed: [
    { pattern: /ied$/, replacement: 'y' },
    { pattern: /ed$/, replacement: '' },
    { pattern: /(...|^us)ed$/, replacement: '$1e' },
    { pattern: /(.)\1ed$/, replacement: '$1' },
  ],
  ing: [
    { pattern: /ing$/, replacement: '' },
    { pattern: /(..)ing$/, replacement: '$1e' },
    { pattern: /(.)\1ing$/, replacement: '$1' },
  ],
  ly: [
    { pattern: /ily$/, replacement: 'y' },
    { pattern: /ly$/, replacement: '' },
    { pattern: /bly$/, replacement: 'ble' },
    { pattern: /ically$/, replacement: 'ic' },
  ],
  "'": [
    { pattern: /^.*n't$/, replacement: 'not' },
    { pattern: /^(?:(?:he|she|it|that|there)'s|.*'re|i'm)$/, replacement: 'be' },
    { pattern: /^.*'ve$/, replacement: 'have' },
    { pattern: /^.*'ll$/, replacement: 'will' },
    { pattern: /^.*'d$/, replacement: 'would' },
  ],
}
const SUFFIX = /'|(?:s|ed|ing|ly)$/

/** Most tokens match this, which is much cheaper to compile and run than `UNICODE_WORD`. */
const ASCII_WORD = /^[A-Za-z\d]+(?:['’.-][A-Za-z\d]+)*(?=[.,;:!? ]*$)/
const UNICODE_WORD = /[\p{L}\p{N}](?:.*[\p{L}\p{N}])?/u
const IZE_SUFFIX = /(...[iy])z(e|es|ed|ing|ation)$/

/** Words whose proposed base form would be an unrelated word: "noted" is not a form of "not". */
const BASE_FORM_EXCEPTIONS = new Map([
  ['cannot', 'not'],
  ['noted', 'note'],
  ['noting', 'note'],
  ['willing', 'willing'],
  ['thing', 'thing'],
  ['only', 'only'],
  ['lovely', 'lovely'],
])

/** Lower-cases `text`, strips its outer punctuation and maps "-ize" spellings to "-ise". */
export function normalizeWord(text: string): string {
  const match = ASCII_WORD.exec(text) ?? UNICODE_WORD.exec(text)
  const word = match?.[0].toLowerCase().replaceAll('’', "'") ?? ''
  return word.includes('z') ? word.replace(IZE_SUFFIX, '$1s$2') : word
}

/** Lists the normalised `word`, followed by its possible base forms. */
export function listWordForms(word: string): string[] {
  const knownBase = BASE_BY_IRREGULAR_FORM.get(word) ?? BASE_FORM_EXCEPTIONS.get(word)
  if (knownBase) return [word, knownBase]

  const suffix = SUFFIX.exec(word)?.[0]
  const rules = suffix && RULES_BY_SUFFIX[suffix]
  if (!rules) return [word]

  const bases = rules
    .filter(({ pattern }) => pattern.test(word))
    .map(({ pattern, replacement }) => word.replace(pattern, replacement))
    .filter((base) => base.length >= MIN_BASE_LENGTH)
  return [word, ...bases]
}
