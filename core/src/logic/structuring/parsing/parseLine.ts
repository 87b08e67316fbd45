import { FOREIGN_FUNCTION_WORDS } from '../../../data/structuring/functionWords'
import type { SectionKey } from '../../../domain/sections'
import { removeFillers } from './removeFillers'
import { splitAtHeadings } from './splitAtHeadings'
import { type Clause, splitClauses } from './splitClauses'
import { splitSentences } from '../splitSentences'
import { tagCues } from '../text/tagCues'
import { isWordIn, type Token, tokenize } from '../text/tokenize'
import { isContentWord, isVerb } from './wordClasses'

const BULLET = /^\s*[-–•*]\s/
const NON_ASCII_CHARACTER = /[^ -~]/

/** The clauses from one spoken heading, or from the start of the line, to the next heading. */
export interface Block {
  heading: SectionKey | undefined
  /** Whether the first clause is the first text after `heading`. */
  isHeadingStart: boolean
  clauses: Clause[]
}

/** Parses one line. The first block holds the text before any heading, and can be empty. */
export function parseLine(line: string): Block[] {
  let block: Block = { heading: undefined, isHeadingStart: false, clauses: [] }
  const blocks = [block]
  for (const sentence of splitSentences(line.replace(BULLET, ''))) {
    const tokens = tokenize(sentence)
    if (isForeign(tokens)) {
      block.clauses.push(createForeignClause(tokens))
      continue
    }
    for (const passage of splitAtHeadings(removeFillers(tokens))) {
      if (passage.heading) {
        block = { heading: passage.heading, isHeadingStart: true, clauses: [] }
        blocks.push(block)
      }
      for (const clause of splitClauses(tagCues(passage.tokens))) block.clauses.push(clause)
    }
  }
  return blocks
}

/** Whether more of the sentence's words point to another language than to English. */
function isForeign(tokens: readonly Token[]): boolean {
  const foreignWords = tokens.filter(
    (token) => isWordIn(token, FOREIGN_FUNCTION_WORDS) || NON_ASCII_CHARACTER.test(token.word),
  )
  if (foreignWords.length === 0) return false

  const englishWords = tagCues(tokens).filter(
    (token) => token.cue !== undefined || isVerb(token) || !isContentWord(token),
  )
  return foreignWords.length > englishWords.length
}

/** The English rules do not apply, so the sentence stays whole and follows the one before it. */
function createForeignClause(tokens: readonly Token[]): Clause {
  return {
    tokens: tokens.map((token) => ({ ...token, cue: undefined, isCueContinuation: false })),
    link: 'continuation',
    isSentenceStart: true,
  }
}
