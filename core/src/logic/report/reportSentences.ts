import { upperFirst } from 'es-toolkit'
import { REPORT_STOP_WORDS } from '../../data/reportStopWords'
import { collapseWhitespace, foldCaseAndAccents } from '../normalizeText'
import { splitSentences } from '../structuring/splitSentences'

const LIST_MARKER = /^(?:[-–•*]|\d{1,2}[.)]) /
/** A list heading, or a line with no letters. */
const NON_SENTENCE = /[:：]$|^\P{L}*$/u
/** An English opening that depends on the previous sentence, which a draft may leave out. */
const BACK_REFERENCE =
  /^(?:it|that|these|those|and|but|so|then|because|for example|this(?! (?:week|month|term|year|time)))\b/i
const LOWERCASE_FIRST_WORD = /^\p{Ll}{2,}(?!\p{L})/u
const TERMINATED = /[.!?…。！？؟।]\s?["'”“’»)\]」』）]*$/
const ENDS_WITH_CJK = /[\u3040-\u9fff]$/
/** A run of Han or katakana characters, or a word in a script that uses spaces. */
const TOKEN = /[\u30a0-\u9fff]+|(?:(?![\u3040-\u9fff])[\p{L}\p{M}\p{N}])+/gu
const ENGLISH_SUFFIX = /(?<=.{3})(?:ing|ed|ly|es|s|e)$/
/** The fraction of the shorter sentence's terms that the other must hold to be a repeat. */
const REPEAT_OVERLAP = 0.8

export interface Sentence {
  text: string
  /** The stems of the words that carry the topic. */
  terms: ReadonlySet<string>
}

/** The sentences of `text` that can stand alone. `ignoredTerms` are left out of their `terms`. */
export function extractSentences(text: string, ignoredTerms: readonly string[]): Sentence[] {
  return splitSentences(text)
    .map((sentence) => collapseWhitespace(sentence).replace(LIST_MARKER, ''))
    .filter((sentence) => !NON_SENTENCE.test(sentence))
    .filter((sentence, index) => index === 0 || !BACK_REFERENCE.test(sentence))
    .map((sentence) => ({
      text: terminateSentence(sentence.replace(LOWERCASE_FIRST_WORD, upperFirst)),
      terms: new Set(extractTerms(sentence).filter((term) => !ignoredTerms.includes(term))),
    }))
}

export function extractTerms(text: string): string[] {
  return (foldCaseAndAccents(text).normalize('NFC').match(TOKEN) ?? [])
    .filter((token) => !REPORT_STOP_WORDS.has(token))
    .flatMap((token) =>
      ENDS_WITH_CJK.test(token) ? listBigrams(token) : token.replace(ENGLISH_SUFFIX, ''),
    )
}

/** Whether the two say the same thing. Sentences of general praise alone all repeat each other. */
export function isRepeat(left: Sentence, right: Sentence): boolean {
  const sharedCount = [...left.terms].filter((term) => right.terms.has(term)).length
  const minTermCount = Math.min(left.terms.size, right.terms.size)
  const maxTermCount = Math.max(left.terms.size, right.terms.size)
  return minTermCount < 2
    ? sharedCount === maxTermCount
    : sharedCount / minTermCount >= REPEAT_OVERLAP
}

/** Chinese and Japanese sentences take no space after them. */
export function joinSentences(sentences: readonly string[]): string {
  return sentences
    .map((sentence) => (/[。！？][”」]?$/.test(sentence) ? sentence : `${sentence} `))
    .join('')
    .trimEnd()
}

function terminateSentence(sentence: string): string {
  if (TERMINATED.test(sentence)) return sentence
  const clause = sentence.replace(/[,;，、；]$/, '')
  return clause + (ENDS_WITH_CJK.test(clause) ? '。' : '.')
}

function listBigrams(token: string): string[] {
  return Array.from({ length: Math.max(token.length - 1, 1) }, (_, index) =>
    token.slice(index, index + 2),
  )
}
