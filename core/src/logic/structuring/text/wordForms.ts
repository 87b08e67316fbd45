import { IRREGULAR_VERBS } from '../../../data/structuring/verbs'

const MIN_BASE_LENGTH = 2

const BASE_BY_IRREGULAR_FORM = new Map(
  IRREGULAR_VERBS.flatMap((entry) => {
    const [base = '', ...forms] = entry.split(' ')
    return forms.map((form) => [form, base] as const)
  }),
)

/** Each rule proposes one base form. A proposal that is not a word matches no list. */
const BASE_FORM_RULES: readonly (readonly [RegExp, string])[] = [
  [/([^s'])s$/, '$1'],
  [/(s|x|ch|sh|o)es$/, '$1'],
  [/i(?:es|ed|ly)$/, 'y'],
  [/(?:ed|ing|ly)$/, ''],
  [/(...)ed$|(..)ing$|^(us)ed$/, '$1$2$3e'],
  [/(.)\1(?:ed|ing)$/, '$1'],
  [/bly$/, 'ble'],
  [/ically$/, 'ic'],
  [/^(?:.*n't|cannot)$/, 'not'],
  [/^(?:(?:he|she|it|that|there)'s|.*'re|i'm)$/, 'be'],
  [/^.*'ve$/, 'have'],
  [/^.*'ll$/, 'will'],
  [/^.*'d$/, 'would'],
]

/** Words whose proposed base form would be an unrelated word: "noted" is not a form of "not". */
const BASE_FORM_EXCEPTIONS = new Map([
  ['noted', 'note'],
  ['noting', 'note'],
  ['willing', 'willing'],
  ['thing', 'thing'],
  ['only', 'only'],
  ['lovely', 'lovely'],
])

/** Lower-cases `text`, strips its outer punctuation and maps "-ize" spellings to "-ise". */
export function normalizeWord(text: string): string {
  const word = /[\p{L}\p{N}](?:.*[\p{L}\p{N}])?/u.exec(text)?.[0] ?? ''
  return word
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/(...[iy])z(e|es|ed|ing|ation)$/, '$1s$2')
}

/** Lists the normalised `word`, followed by its possible base forms. */
export function listWordForms(word: string): string[] {
  const knownBase = BASE_BY_IRREGULAR_FORM.get(word) ?? BASE_FORM_EXCEPTIONS.get(word)
  if (knownBase) return [word, knownBase]

  const bases = BASE_FORM_RULES.filter(([suffix]) => suffix.test(word))
    .map(([suffix, replacement]) => word.replace(suffix, replacement))
    .filter((base) => base.length >= MIN_BASE_LENGTH)
  return [word, ...bases]
}
