import { collapseWhitespace } from '../../normalizeText'
import { classifyWord, type WordClass } from './classifyWord'
import { listWordForms, normalizeWord } from './wordForms'

/** A word with its punctuation, a following dash and a following space. */
const TOKEN = /\S[^\s—]*(?: ?—| [-–]{1,2}(?= ))? ?/g
const TRAILING_PAUSE = /(?:[,;:—–…]|\.\.|\s--?) ?$/

export interface Token {
  /** The source text. Concatenating the tokens of a sentence restores it. */
  text: string
  word: string
  /** `word`, followed by its possible base forms. */
  forms: readonly string[]
  wordClass: WordClass
  /** Whether a comma, colon, semicolon, dash or ellipsis follows the word. */
  hasPause: boolean
}

export function tokenize(sentence: string): Token[] {
  return (collapseWhitespace(sentence).match(TOKEN) ?? []).map(createToken)
}

export function createToken(text: string): Token {
  const word = normalizeWord(text)
  return {
    text,
    word,
    forms: listWordForms(word),
    wordClass: classifyWord(word),
    hasPause: TRAILING_PAUSE.test(text),
  }
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens
    .map(({ text }) => text)
    .join('')
    .trim()
}

/** Whether the exact word of `token` is in `words`. */
export function isWordIn(token: Token | undefined, words: ReadonlySet<string>): boolean {
  return token !== undefined && words.has(token.word)
}

export function isWordInAny(
  token: Token | undefined,
  ...wordLists: ReadonlySet<string>[]
): boolean {
  return token !== undefined && wordLists.some((words) => words.has(token.word))
}

/** Whether `token` is any form of one of `words`. */
export function isFormIn(token: Token | undefined, words: ReadonlySet<string>): boolean {
  if (!token) return false
  return token.forms.length === 1
    ? words.has(token.word)
    : token.forms.some((form) => words.has(form))
}
