import { CONCESSION_WORDS, JOINING_WORDS } from '../../../data/structuring/functionWords'
import type { Clause } from '../parsing/splitClauses'
import { isWordIn, isWordInAny, joinTokens, type Token } from '../text/tokenize'
import { isAuxiliary, isVerb, skipAdverbs } from '../parsing/wordClasses'

/** Excludes symbols whose case matters: "pH", "x = 4". */
const LOWERCASE_START = /^["'“‘(¿¡]?[a-zà-öø-þ](?![A-Z]|\s?[=<>+])/
const TRAILING_PAUSE = /\s?[,;:—–]$|\s--?$/
const UNTERMINATED_LATIN_END = /[A-Za-zÀ-ɏ\d%°]["'”’)\]]?$/

/** Joins `clauses` into a sentence with a capital and a final stop. Empty if no text remains. */
export function formatSentence(clauses: readonly Clause[]): string {
  const tokens = clauses.flatMap((clause) => clause.tokens)
  const start = startsWithJoiningWord(tokens, clauses[0]?.isSentenceStart === true) ? 1 : 0
  const text = joinTokens(tokens.map(capitalizePronounI).slice(start)).replace(TRAILING_PAUSE, '')
  return capitalizeSentence(UNTERMINATED_LATIN_END.test(text) ? `${text}.` : text)
}

export function capitalizeSentence(sentence: string): string {
  return sentence.replace(LOWERCASE_START, (start) => start.toUpperCase())
}

function startsWithJoiningWord(tokens: readonly Token[], isSentenceStart: boolean): boolean {
  const [first] = tokens
  if (!isSentenceStart) return isWordInAny(first, JOINING_WORDS, CONCESSION_WORDS)
  // "Although" is dropped only if its main clause went to another section.
  if (isWordIn(first, CONCESSION_WORDS)) return tokens[tokens.length - 1]?.hasPause === true
  return (
    isWordIn(first, JOINING_WORDS) && /^(?:[Aa]nd,?|[Bb]ut,?|[Hh]owever,) $/.test(first?.text ?? '')
  )
}

/** Only before a verb, because "i" can also be a letter or a variable. */
function capitalizePronounI(token: Token, index: number, tokens: readonly Token[]): Token {
  if (token.word !== 'i' && !token.word.startsWith("i'")) return token

  const next = tokens[skipAdverbs(tokens, index, 1)]
  const isPronoun = token.word !== 'i' || isVerb(next) || isAuxiliary(next)
  return isPronoun ? { ...token, text: token.text.replace('i', 'I') } : token
}
